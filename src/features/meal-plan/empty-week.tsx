import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { PlanWeekButton, RepeatWeekButton } from './planner-buttons';

export function EmptyWeek({ onShowGrid }: { onShowGrid: () => void }) {
  const isShortWindow = useIsShortWindow();
  const size = isShortWindow ? 'small' : 'regular';

  return (
    <TabScrollView>
      <EmptyState
        illustration="plan"
        isCompact
        title="Nothing planned yet"
        message="Pick meals. The list writes itself."
      >
        <View style={[styles.buttons, isShortWindow && styles.row]}>
          <PlanWeekButton size={size} />
          <Button
            label="Browse recipes"
            variant="outline"
            size={size}
            onPress={() => router.setParams({ view: 'recipes' })}
          />
        </View>
        <View style={styles.row}>
          <RepeatWeekButton variant="plain" />
          <Button label="Fill it in myself" icon={LayoutGrid} variant="plain" size="small" onPress={onShowGrid} />
        </View>
      </EmptyState>
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -20 },
});
