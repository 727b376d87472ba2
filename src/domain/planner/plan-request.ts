import type { DietTag, Recipe } from '@/api/generated/schema';
import type { LocalDate } from '@/domain/dates';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';
import type { PantryItem } from '@/domain/records';

export const BUSY_DAY_MAX_MINUTES = 20;
const TRAINING_DAY_MAX_MINUTES = 30;

export type Proposal = PlanCell & { recipe: Recipe };

export type PlanRequest = {
  /** The cells to fill. Those that hold one of `weekMeals` are left alone. */
  cells: PlanCell[];
  recipes: Recipe[];
  dietTags: DietTag[];
  busyDates: LocalDate[];
  trainingDates: LocalDate[];
  favouriteIds: ReadonlySet<string>;
  pantryItems: PantryItem[];
  weekMeals: Meal[];
  lastWeekMeals: Meal[];
  /** Varies the choice among recipes with similar scores. The same request always gives the same plan. */
  seed: string;
  /** Earlier proposals, which stay wherever they still meet the constraints. */
  keptProposals?: Proposal[];
  /** One id for each time that the member replaced a proposal. The least often replaced recipes come first. */
  replacedRecipeIds?: string[];
};

export function getMaxPrepMinutes(date: LocalDate, request: PlanRequest): number {
  if (request.busyDates.includes(date)) return BUSY_DAY_MAX_MINUTES;
  return request.trainingDates.includes(date) ? TRAINING_DAY_MAX_MINUTES : Infinity;
}
