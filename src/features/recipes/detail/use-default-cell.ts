import type { Recipe } from '@/api/generated/schema';
import { shiftDate } from '@/domain/dates';
import { findFreeCell } from '@/domain/meal-plan/cells';
import type { PlanCell } from '@/domain/meal-plan/meals';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useUpcomingCells } from '@/features/plan-entries/use-upcoming-cells';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { useToday } from '@/hooks/use-today';

const SEARCHED_DAY_COUNT = 28;

/** The next free cell of the recipe's first meal slot, from now or from a later selected week. Undefined while loading. */
export function useDefaultCell(recipe: Recipe): PlanCell | undefined {
  const today = useToday();
  const { week } = useSelectedWeek();
  const startDate = week.startDate > today ? week.startDate : today;
  const range = { startDate, endDate: shiftDate(startDate, SEARCHED_DAY_COUNT - 1) };
  const slot = recipe.mealSlots[0] ?? 'dinner';
  const cells = useUpcomingCells(range).filter((cell) => cell.slot === slot);
  const meals = useMeals(range);
  return meals && (findFreeCell(cells, meals) ?? cells[0]);
}
