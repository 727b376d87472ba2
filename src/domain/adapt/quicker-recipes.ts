import { sortBy } from 'remeda';
import type { DietTag, Recipe } from '@/api/generated/schema';
import { hasLeftoverLink, type Meal } from '@/domain/meal-plan/meals';
import { matchesDiet } from '@/domain/recipes/diet';
import { suitsSlot } from '@/domain/recipes/filters';
import { scaleIngredients } from '@/domain/recipes/scaling';
import type { PantryItem, PlanEntry } from '@/domain/records';
import { listMissingIngredients } from '@/domain/shopping/coverage';

export type RecipeOption = { recipe: Recipe; missingCount: number };

type Criteria = { recipes: Recipe[]; pantryItems: PantryItem[]; dietTags: DietTag[]; maxPrepMinutes: number };

type QuickerRecipes = {
  options: RecipeOption[];
  /** Nothing matches, so `options` are the quickest that there are. */
  isNearest: boolean;
};

/** Returns the time limits to offer for `entry`, in minutes. The last is the default. */
export function listPrepLimits(entry: PlanEntry): [number, number, number] {
  const prepMinutes = entry.recipeSnapshot?.prepMinutes ?? 30;
  if (prepMinutes > 30) return [15, 20, 30];
  return prepMinutes > 20 ? [10, 15, 20] : [5, 10, 15];
}

/** Ranks the recipes that could replace `entry` by fewest things to buy. Time and slot can give way; diet never does. */
export function rankQuickerRecipes(entry: PlanEntry, criteria: Criteria): QuickerRecipes {
  const { recipes, pantryItems, dietTags } = criteria;
  const maxPrepMinutes = Math.min(criteria.maxPrepMinutes, entry.recipeSnapshot?.prepMinutes ?? Infinity);
  const allowedRecipes = recipes.filter((recipe) => recipe.id !== entry.recipeId && matchesDiet(recipe, dietTags));
  const slotRecipes = allowedRecipes.filter((recipe) => suitsSlot(recipe, entry.slot));
  const quickRecipes = slotRecipes.filter((recipe) => recipe.prepMinutes <= maxPrepMinutes);

  const getMissingCount = (option: RecipeOption) => option.missingCount;
  const getPrepMinutes = (option: RecipeOption) => option.recipe.prepMinutes;
  const buildOption = (recipe: Recipe) => ({
    recipe,
    missingCount: listMissingIngredients(scaleIngredients(recipe, entry.servings), pantryItems).length,
  });

  if (quickRecipes.length > 0) {
    return { options: sortBy(quickRecipes.map(buildOption), getMissingCount, getPrepMinutes), isNearest: false };
  }
  const nearestRecipes = slotRecipes.length > 0 ? slotRecipes : allowedRecipes;
  return { options: sortBy(nearestRecipes.map(buildOption), getPrepMinutes, getMissingCount), isNearest: true };
}

/** Returns the later meal that already cooks `recipe`. Exchanging days with it needs its ingredients only once. */
export function findExchangeableMeal(meal: Meal, recipe: Recipe, laterMeals: Meal[]): Meal | undefined {
  // Moving either end of a leftover link can break it, which would add shopping.
  if (hasLeftoverLink(meal)) return undefined;

  return laterMeals.find(
    (other) =>
      other.recipeId === recipe.id && other.slot === meal.slot && other.status === 'planned' && !hasLeftoverLink(other)
  );
}
