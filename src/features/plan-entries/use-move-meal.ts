import { moveMeal } from '@/database/repositories/meal-moves';
import { formatCell } from '@/domain/meal-plan/cells';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

/** The returned function moves a meal, offers Undo, and resolves to whether it saved. */
export function useMoveMeal(): (meal: Meal, cell: PlanCell) => Promise<boolean> {
  const write = useWrite();
  const today = useToday();
  const { weekStart } = useProfile();
  return (meal, cell) =>
    write((writer) => moveMeal(writer, { entryId: meal.id, cell, weekStart }), {
      undoMessage: `Moved to ${formatCell(cell, today)}`,
    });
}
