import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { WeekPager } from '@/components/week-pager';
import type { DateRange } from '@/domain/dates';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { PlanWeekButton, RepeatWeekButton } from './planner-buttons';
import { WeekGrid } from './week-grid';
import { WeekGridSkeleton } from './week-grid-skeleton';

export function WeekPlanView() {
  const { week } = useSelectedWeek();
  return (
    <>
      <WeekPager />
      <WeekContent key={week.startDate} week={week} />
    </>
  );
}

function WeekContent({ week }: { week: DateRange }) {
  const meals = useMeals(week);
  const [isEmptyGridShown, setIsEmptyGridShown] = useState(false);

  if (!meals) return <WeekGridSkeleton />;
  // Reset with the first meal, so that deleting the last one shows the empty state again.
  if (meals.length > 0 && isEmptyGridShown) setIsEmptyGridShown(false);
  if (meals.length > 0 || isEmptyGridShown) return <WeekGrid week={week} meals={meals} />;

  return (
    <TabScrollView>
      <EmptyState illustration="plan" title="Nothing planned yet" message="Pick meals. The list writes itself.">
        <PlanWeekButton />
        <Button label="Browse recipes" variant="outline" onPress={() => router.setParams({ view: 'recipes' })} />
        <View style={styles.links}>
          <RepeatWeekButton variant="plain" />
          <Button
            label="Fill it in myself"
            icon={LayoutGrid}
            variant="plain"
            size="small"
            onPress={() => setIsEmptyGridShown(true)}
          />
        </View>
      </EmptyState>
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -12 },
});
