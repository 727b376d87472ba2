import { sumBy } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import { hashToFraction } from '@/domain/hash';
import { normaliseName } from '@/domain/names';
import { matchesDiet } from '@/domain/recipes/diet';
import { collectPantryNames } from './ingredient-names';
import type { PlanRequest } from './plan-request';

const LONG_PREP_MINUTES = 45;

/** One point is worth one line of the shopping list. */
const POINTS = {
  ingredientToBuy: -1,
  ingredientAlreadyNeeded: 0.25,
  ingredientInPantry: 0.5,
  favourite: 4,
  dinnerLastWeek: -8,
  minuteBeyondLongPrep: -0.1,
  maxSeededBonus: 2.5,
  // These two are multiplied by the cube of their count, so a second such meal is common and a third is rare.
  sameCuisine: -1,
  sameFirstIngredient: -0.75,
};

/** A recipe that suits the diet, with the part of its score that does not depend on the rest of the week. */
export type Candidate = { recipe: Recipe; baseScore: number; namesToBuy: string[] };

export function listCandidates(request: PlanRequest): Candidate[] {
  const pantryNames = collectPantryNames(request.pantryItems);
  const lastDinnerIds = request.lastWeekMeals.filter(({ slot }) => slot === 'dinner').map(({ recipeId }) => recipeId);

  // Unicode normalisation is slow, and thousands of ingredients share a few hundred names.
  const distinctNames = new Set(request.recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));
  const normalisedNames = new Map([...distinctNames].map((name) => [name, normaliseName(name)]));

  return request.recipes
    .filter((recipe) => matchesDiet(recipe, request.dietTags))
    .map((recipe) => {
      const names = recipe.ingredients.map(({ name }) => normalisedNames.get(name) ?? name);
      const namesToBuy = names.filter((name) => !pantryNames.has(name));
      const baseScore =
        (names.length - namesToBuy.length) * POINTS.ingredientInPantry +
        (request.favouriteIds.has(recipe.id) ? POINTS.favourite : 0) +
        (lastDinnerIds.includes(recipe.id) ? POINTS.dinnerLastWeek : 0) +
        Math.max(0, recipe.prepMinutes - LONG_PREP_MINUTES) * POINTS.minuteBeyondLongPrep +
        hashToFraction(`${request.seed}:${recipe.id}`) * POINTS.maxSeededBonus;
      return { recipe, baseScore, namesToBuy };
    });
}

/** `neededNames` are the week's ingredients so far, and `slotRecipes` its recipes in the slot that is being filled. */
export function calculateScore(candidate: Candidate, neededNames: Set<string>, slotRecipes: Recipe[]): number {
  const shoppingScore = sumBy(candidate.namesToBuy, (name) =>
    neededNames.has(name) ? POINTS.ingredientAlreadyNeeded : POINTS.ingredientToBuy
  );
  return candidate.baseScore + shoppingScore + calculateVarietyScore(candidate.recipe, slotRecipes);
}

function calculateVarietyScore({ cuisine, ingredients }: Recipe, slotRecipes: Recipe[]): number {
  const cuisineCount = slotRecipes.filter((other) => other.cuisine === cuisine).length;
  const ingredientCount = slotRecipes.filter((other) => other.ingredients[0]?.name === ingredients[0]?.name).length;
  return cuisineCount ** 3 * POINTS.sameCuisine + ingredientCount ** 3 * POINTS.sameFirstIngredient;
}
