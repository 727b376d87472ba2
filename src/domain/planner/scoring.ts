import { sumBy } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import { hashToFraction } from '@/domain/hash';
import { normaliseName } from '@/domain/names';
import { matchesDiet } from '@/domain/recipes/diet';
import type { PantryItem } from '@/domain/records';
import type { PlanRequest } from './plan-request';

/** One point is worth one line of the shopping list. */
const POINTS = {
  ingredientToBuy: -1,
  ingredientAlreadyNeeded: 0.25,
  ingredientInPantry: 0.5,
  favourite: 4,
  dinnerLastWeek: -8,
  /** Multiplied by the square of the count, so a second meal of one cuisine is common and a third is rare. */
  sameCuisine: -1,
  maxSeededBonus: 2.5,
};

/** A recipe that suits the diet, with the part of its score that does not depend on the rest of the week. */
export type Candidate = { recipe: Recipe; baseScore: number; namesToBuy: string[] };

export function collectPantryNames(pantryItems: PantryItem[]): Set<string> {
  return new Set(pantryItems.filter(({ qty }) => qty !== 0).map(({ name }) => normaliseName(name)));
}

export function listCandidates(request: PlanRequest): Candidate[] {
  const pantryNames = collectPantryNames(request.pantryItems);
  const lastDinnerIds = request.lastWeekMeals.filter(({ slot }) => slot === 'dinner').map(({ recipeId }) => recipeId);

  return request.recipes
    .filter((recipe) => matchesDiet(recipe, request.dietTags))
    .map((recipe) => {
      const names = recipe.ingredients.map(({ name }) => normaliseName(name));
      const namesToBuy = names.filter((name) => !pantryNames.has(name));
      const baseScore =
        (names.length - namesToBuy.length) * POINTS.ingredientInPantry +
        (request.favouriteIds.has(recipe.id) ? POINTS.favourite : 0) +
        (lastDinnerIds.includes(recipe.id) ? POINTS.dinnerLastWeek : 0) +
        hashToFraction(`${request.seed}:${recipe.id}`) * POINTS.maxSeededBonus;
      return { recipe, baseScore, namesToBuy };
    });
}

/** `neededNames` are the week's ingredients so far, and `slotRecipes` its recipes in the slot that is being filled. */
export function calculateScore(candidate: Candidate, neededNames: Set<string>, slotRecipes: Recipe[]): number {
  const shoppingScore = sumBy(candidate.namesToBuy, (name) =>
    neededNames.has(name) ? POINTS.ingredientAlreadyNeeded : POINTS.ingredientToBuy
  );
  const sameCuisineCount = slotRecipes.filter(({ cuisine }) => cuisine === candidate.recipe.cuisine).length;
  return candidate.baseScore + shoppingScore + sameCuisineCount ** 2 * POINTS.sameCuisine;
}
