import { firstBy, partition } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import { listDates, shiftDate, type DateRange, type LocalDate } from '@/domain/dates';
import { findFreeCell } from '@/domain/meal-plan/cells';
import { listMealIngredients, type Meal, type PlanCell } from '@/domain/meal-plan/meals';
import { hasLeftoverLink } from '@/domain/meal-plan/meals';
import type { NextSession } from '@/domain/programs/next-session';
import { buildWorkoutVersion, hasShortVersion, type WorkoutVersion } from '@/domain/programs/workout-versions';
import { matchesDiet } from '@/domain/recipes/diet';
import { suitsSlot } from '@/domain/recipes/filters';
import { scaleIngredients } from '@/domain/recipes/scaling';
import type { PantryItem, Profile } from '@/domain/records';
import { listMissingIngredients } from '@/domain/shopping/coverage';

const LOOKAHEAD_DAYS = 6;
// Shopping is scored in minutes, so that it can be weighed against prep time.
const SHOP_VISIT_MINUTES = 10;
const MINUTES_PER_MISSING_INGREDIENT = 2;

type LowEffortInput = {
  today: LocalDate;
  /** The meals of `getLookaheadRange(today)`. */
  meals: Meal[];
  recipes: Recipe[];
  availableItems: PantryItem[];
  nextSessions: NextSession[];
  profile: Profile;
};

export type ShortWorkout = { nextSession: NextSession; shortVersion: WorkoutVersion };

export type DinnerOption = {
  recipe: Recipe;
  servings: number;
  missingCount: number;
  /** The entry that already plans this dinner, or null if it would be added. */
  plannedMeal: Meal | null;
};

/** `freeCell` is null when every dinner of the coming days is taken. */
export type DisplacedDinner = { meal: Meal; freeCell: PlanCell | null };

export type LowEffortDay = {
  shortWorkouts: ShortWorkout[];
  dinner: DinnerOption | null;
  displacedDinner: DisplacedDinner | null;
};

export function getLookaheadRange(today: LocalDate): DateRange {
  return { startDate: today, endDate: shiftDate(today, LOOKAHEAD_DAYS) };
}

function listShortWorkouts({ nextSessions, today, profile }: LowEffortInput): ShortWorkout[] {
  return nextSessions
    .filter(({ status, dueDate }) => status === 'pending' && dueDate === today)
    .filter(({ programDay, version }) => hasShortVersion(programDay) && !version.isShort)
    .map((nextSession) => ({
      nextSession,
      shortVersion: buildWorkoutVersion(nextSession.programDay, { ...nextSession.version, isShort: true }, profile),
    }));
}

function calculateEffortMinutes({ recipe, missingCount }: DinnerOption): number {
  if (missingCount === 0) return recipe.prepMinutes;
  return recipe.prepMinutes + SHOP_VISIT_MINUTES + missingCount * MINUTES_PER_MISSING_INGREDIENT;
}

/** Returns an option for each of `dinners` that still has to be cooked. */
function listPlannedOptions(dinners: Meal[], availableItems: PantryItem[]): DinnerOption[] {
  return dinners.flatMap((meal) => {
    if (meal.status !== 'planned' || meal.isLeftovers || !meal.recipeSnapshot) return [];
    const missingCount = listMissingIngredients(listMealIngredients(meal), availableItems).length;
    return [{ recipe: meal.recipeSnapshot, servings: meal.servings, missingCount, plannedMeal: meal }];
  });
}

function listUnplannedOptions(
  { recipes, meals, availableItems, profile }: LowEffortInput,
  servings: number
): DinnerOption[] {
  const plannedRecipeIds = new Set(meals.map(({ recipeId }) => recipeId));
  return recipes
    .filter((recipe) => suitsSlot(recipe, 'dinner') && matchesDiet(recipe, profile.dietTags))
    .filter((recipe) => !plannedRecipeIds.has(recipe.id))
    .map((recipe) => {
      const missingCount = listMissingIngredients(scaleIngredients(recipe, servings), availableItems).length;
      return { recipe, servings, missingCount, plannedMeal: null };
    });
}

function isEasier(option: DinnerOption, current: DinnerOption): boolean {
  const isQuicker = option.recipe.prepMinutes < current.recipe.prepMinutes;
  return isQuicker && calculateEffortMinutes(option) < calculateEffortMinutes(current);
}

function findFreeDinnerCell(today: LocalDate, meals: Meal[]): PlanCell | null {
  const laterDates = listDates(getLookaheadRange(today)).filter((date) => date !== today);
  const dinnerCells = laterDates.map((date): PlanCell => ({ date, slot: 'dinner' }));
  return findFreeCell(dinnerCells, meals) ?? null;
}

function proposeDinner(input: LowEffortInput): Omit<LowEffortDay, 'shortWorkouts'> {
  const { today, meals, availableItems, profile } = input;
  const dinners = meals.filter(({ slot }) => slot === 'dinner');
  const [dinnersToday, laterDinners] = partition(dinners, ({ date }) => date === today);

  const current = firstBy(listPlannedOptions(dinnersToday, availableItems), [calculateEffortMinutes, 'desc']);
  const canProposeDinner = dinnersToday.length === 0 || current !== undefined;
  if (!canProposeDinner) return { dinner: null, displacedDinner: null };

  // A later dinner is often bought already. One that provides leftovers stays, so that they keep their source.
  const movableDinners = laterDinners.filter((meal) => !hasLeftoverLink(meal));
  const options = [
    ...listPlannedOptions(movableDinners, availableItems),
    ...listUnplannedOptions(input, current?.servings ?? profile.defaultServings),
  ];
  const easierOptions = options.filter((option) => !current || isEasier(option, current));
  const dinner = firstBy(easierOptions, calculateEffortMinutes) ?? null;
  if (!dinner || !current?.plannedMeal) return { dinner, displacedDinner: null };

  const remainingDinners = laterDinners.filter((meal) => meal !== dinner.plannedMeal);
  return {
    dinner,
    displacedDinner: { meal: current.plannedMeal, freeCell: findFreeDinnerCell(today, remainingDinners) },
  };
}

/** Proposes the short version of today's workouts, the dinner of least effort, and a day for the dinner it replaces. */
export function proposeLowEffortDay(input: LowEffortInput): LowEffortDay {
  return { shortWorkouts: listShortWorkouts(input), ...proposeDinner(input) };
}
