import type { RecipeIngredient, Unit } from '@/api/generated/schema';
import { formatDate } from '@/domain/date-format';
import { listMealIngredients } from '@/domain/meal-plan/meals';
import { normaliseName } from '@/domain/names';
import type { PlanRequest, Proposal } from './plan-request';
import { collectPantryNames } from './scoring';

const SEASONING_UNITS: Unit[] = ['tsp', 'tbsp', 'pinch', 'clove'];

function isSeasoning({ aisle, unit }: RecipeIngredient): boolean {
  return aisle === 'spices' || SEASONING_UNITS.includes(unit);
}

/** Returns the strongest reason for `proposal` in a few words. `proposals` is the whole proposed week. */
export function explainProposal({ date, recipe }: Proposal, proposals: Proposal[], request: PlanRequest): string {
  if (request.favouriteIds.has(recipe.id)) return 'One of your favourites';

  // "Uses your salt" is true of every recipe.
  const names = recipe.ingredients.filter((ingredient) => !isSeasoning(ingredient)).map(({ name }) => name);
  const pantryNames = collectPantryNames(request.pantryItems);
  const pantryName = names.find((name) => pantryNames.has(normaliseName(name)));
  if (pantryName) return `Uses your ${pantryName}`;

  if (request.busyDates.includes(date)) return 'Quick for a busy day';
  if (request.trainingDates.includes(date)) return 'Quick for a training day';

  const mealsOnOtherDays = [
    ...request.weekMeals
      .filter(({ status }) => status === 'planned')
      .map((meal) => ({ date: meal.date, ingredients: listMealIngredients(meal) })),
    ...proposals.map((proposal) => ({ date: proposal.date, ingredients: proposal.recipe.ingredients })),
  ].filter((meal) => meal.date !== date);

  for (const name of names) {
    const sharingMeal = mealsOnOtherDays.find(({ ingredients }) =>
      ingredients.some((ingredient) => normaliseName(ingredient.name) === normaliseName(name))
    );
    if (sharingMeal) return `Shares ${name} with ${formatDate(sharingMeal.date, 'weekday')}`;
  }
  return 'Something different';
}
