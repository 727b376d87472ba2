import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { PlanWeekButton, RepeatWeekButton } from './planner-buttons';

// In a shorter window the illustration and stacked buttons would push the other actions behind the tab bar.
const MIN_STACKED_WINDOW_HEIGHT = 700;

export function EmptyWeek({ onShowGrid }: { onShowGrid: () => void }) {
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  const size = isStacked ? 'regular' : 'small';

  return (
    <TabScrollView>
      <EmptyState
        illustration={isStacked ? 'plan' : undefined}
        title="Nothing planned yet"
        message="Pick meals. The list writes itself."
      >
        <View style={[styles.buttons, !isStacked && styles.row]}>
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
