import type { MealSlot } from '@/api/generated/schema';
import { listDates } from '@/domain/dates';
import type { PlanCell } from '@/domain/meal-plan/meals';
import type { PlanRequest } from '@/domain/planner/plan-request';

/** Monday to Sunday. */
export const WEEK_DATES = listDates({ startDate: '2027-01-11', endDate: '2027-01-17' });

export function createCells(slot: MealSlot, dayCount = 7): PlanCell[] {
  return WEEK_DATES.slice(0, dayCount).map((date) => ({ date, slot }));
}

/** Requests Monday's dinner. */
export function createPlanRequest(overrides: Partial<PlanRequest> = {}): PlanRequest {
  return {
    cells: createCells('dinner', 1),
    recipes: [],
    dietTags: [],
    busyDates: [],
    trainingDates: [],
    favouriteIds: new Set(),
    pantryItems: [],
    weekMeals: [],
    lastWeekMeals: [],
    seed: 'seed',
    ...overrides,
  };
}
