import type { Cuisine, DietTag, MealSlot, Recipe } from '@/api/generated/schema';
import { matchesDiet } from './diet';

export type RecipeFilters = {
  dietTags: DietTag[];
  maxPrepMinutes: number | null;
  cuisine: Cuisine | null;
  isFavouritesOnly: boolean;
  isOwnOnly: boolean;
};

export const EMPTY_FILTERS: RecipeFilters = {
  dietTags: [],
  maxPrepMinutes: null,
  cuisine: null,
  isFavouritesOnly: false,
  isOwnOnly: false,
};

export function filterRecipes(recipes: Recipe[], filters: RecipeFilters, favouriteIds: ReadonlySet<string>): Recipe[] {
  const { dietTags, maxPrepMinutes, cuisine, isFavouritesOnly, isOwnOnly } = filters;
  return recipes.filter(
    (recipe) =>
      matchesDiet(recipe, dietTags) &&
      (maxPrepMinutes === null || recipe.prepMinutes <= maxPrepMinutes) &&
      (cuisine === null || recipe.cuisine === cuisine) &&
      (!isFavouritesOnly || favouriteIds.has(recipe.id)) &&
      (!isOwnOnly || recipe.ownerId !== null)
  );
}

/** A recipe that names no slot suits all of them. */
export function suitsSlot(recipe: Recipe, slot: MealSlot): boolean {
  return recipe.mealSlots.length === 0 || recipe.mealSlots.includes(slot);
}
