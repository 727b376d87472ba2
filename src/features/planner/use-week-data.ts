import { shiftDate, type DateRange } from '@/domain/dates';
import { listFreeCells } from '@/domain/meal-plan/cells';
import type { PlanCell } from '@/domain/meal-plan/meals';
import type { PlanRequest } from '@/domain/planner/plan-request';
import { useAvailableItems } from '@/features/pantry/use-available-items';
import { useMeals } from '@/features/plan-entries/use-meals';
import { useUpcomingCells } from '@/features/plan-entries/use-upcoming-cells';
import { useTrainingDates } from '@/features/programs/use-training-dates';
import { useFavouriteIds } from '@/features/recipes/use-favourite-ids';
import { useRecipes } from '@/features/recipes/use-recipes';

export type WeekData = Pick<
  PlanRequest,
  'recipes' | 'trainingDates' | 'favouriteIds' | 'pantryItems' | 'weekMeals' | 'lastWeekMeals'
> & {
  /** The empty cells that are still ahead. */
  freeCells: PlanCell[];
};

/** Reads what a proposal for `week` is built from. Returns undefined while loading. */
export function useWeekData(week: DateRange): WeekData | undefined {
  const { recipes, isCatalogPending } = useRecipes();
  const trainingDates = useTrainingDates(week);
  const favouriteIds = useFavouriteIds();
  const pantryItems = useAvailableItems(week.startDate);
  const weekMeals = useMeals(week);
  const lastWeekMeals = useMeals({ startDate: shiftDate(week.startDate, -7), endDate: shiftDate(week.endDate, -7) });
  const upcomingCells = useUpcomingCells(week);

  if (isCatalogPending || !recipes || !trainingDates || !favouriteIds || !pantryItems || !weekMeals || !lastWeekMeals) {
    return undefined;
  }
  const freeCells = listFreeCells(upcomingCells, weekMeals);
  return { recipes, trainingDates, favouriteIds, pantryItems, weekMeals, lastWeekMeals, freeCells };
}
