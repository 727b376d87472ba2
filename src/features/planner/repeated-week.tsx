import { router } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Text } from '@/components/text';
import { buildMeals } from '@/domain/meal-plan/meals';
import { formatCount } from '@/domain/numbers';
import { repeatLastWeek } from '@/domain/planner/repeat-week';
import { AcceptButton, type AcceptEntries } from './accept-button';
import { NoFreeCells } from './no-free-cells';
import type { WeekData } from './use-week-data';
import { WeekPreview } from './week-preview';

export function RepeatedWeek({ data, onAccept }: { data: WeekData; onAccept: AcceptEntries }) {
  const entries = repeatLastWeek(data.lastWeekMeals, data.freeCells, data.recipes);
  if (entries.length === 0) {
    return (
      <StackScrollView>
        {data.freeCells.length === 0 ? <NoFreeCells /> : <NothingToRepeat hasMeals={data.lastWeekMeals.length > 0} />}
      </StackScrollView>
    );
  }

  const leftovers = buildMeals(entries).filter(({ isLeftovers }) => isLeftovers);
  const items = entries.map((entry) => ({
    entry,
    caption: leftovers.some(({ id }) => id === entry.id) ? 'Leftovers' : formatCount(entry.servings, 'serving'),
  }));

  return (
    <StackScrollView footer={<AcceptButton items={items} onAccept={onAccept} />}>
      <Text color="textSecondary">The same meals on the same days. Anything you have already planned stays.</Text>
      <WeekPreview items={items} data={data} />
    </StackScrollView>
  );
}

function NothingToRepeat({ hasMeals }: { hasMeals: boolean }) {
  const message = hasMeals
    ? 'Those meals fall on days that have passed or are already planned.'
    : 'The week before this one has no meals.';
  return (
    <EmptyState illustration="plan" title="Nothing to repeat" message={message}>
      <Button label="Plan my week" onPress={() => router.setParams({ mode: 'generate' })} />
    </EmptyState>
  );
}
