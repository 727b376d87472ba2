import type { Recipe } from '@/api/generated/schema';
import { shiftDate } from '@/domain/dates';
import { isSameCell } from '@/domain/meal-plan/cells';
import { buildPlanEntry, type Meal, type PlanCell } from '@/domain/meal-plan/meals';
import type { PlanEntry } from '@/domain/records';

/**
 * Returns planned copies of the `lastWeekMeals` whose cell is among `freeCells` a week later. A copy has the current
 * version of its recipe while that exists. It keeps the original's id until it is saved, so that leftovers stay linked.
 */
export function repeatLastWeek(lastWeekMeals: Meal[], freeCells: PlanCell[], recipes: Recipe[]): PlanEntry[] {
  const meals = lastWeekMeals
    .map((meal) => ({ ...meal, date: shiftDate(meal.date, 7) }))
    .filter((meal) => freeCells.some((cell) => isSameCell(cell, meal)));

  return meals.map((meal) => {
    const recipe = recipes.find(({ id }) => id === meal.recipeId) ?? meal.recipeSnapshot;
    const source = meals.find(({ id, isLeftovers }) => meal.isLeftovers && id === meal.sourceEntryId && !isLeftovers);
    return { ...buildPlanEntry({ ...meal, recipe }), sourceEntryId: source?.id ?? null };
  });
}
