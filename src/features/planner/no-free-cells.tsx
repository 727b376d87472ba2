import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { useToday } from '@/hooks/use-today';

export function NoFreeCells() {
  const today = useToday();
  const { week, shiftWeek, selectDate } = useSelectedWeek();

  if (week.endDate < today) {
    return (
      <EmptyState
        illustration="plan"
        isCompact
        title="That week has passed"
        message="Meals are proposed from today onwards."
      >
        <Button label="Plan this week" onPress={() => selectDate(null)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="plan"
      isCompact
      title="Nothing left to fill"
      message="These meals are settled for the week."
    >
      <Button label="Plan the next week" onPress={() => shiftWeek(1)} />
    </EmptyState>
  );
}
