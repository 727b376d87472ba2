import { movePlanEntry } from '@/database/repositories/plan-entries';
import { formatCell } from '@/domain/meal-plan/cells';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

/** The returned function moves a meal, offers Undo, and resolves to whether it saved. */
export function useMoveMeal(): (meal: Meal, cell: PlanCell) => Promise<boolean> {
  const write = useWrite();
  const today = useToday();
  return (meal, cell) =>
    write((writer) => movePlanEntry(writer, meal.id, cell), { undoMessage: `Moved to ${formatCell(cell, today)}` });
}
