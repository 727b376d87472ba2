import { useState } from 'react';
import { WeekPager } from '@/components/week-pager';
import type { DateRange } from '@/domain/dates';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { EmptyWeek } from './empty-week';
import { WeekGrid } from './grid/week-grid';
import { WeekGridSkeleton } from './grid/week-grid-skeleton';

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
  return <EmptyWeek onShowGrid={() => setIsEmptyGridShown(true)} />;
}
