import { sortBy, unique } from 'remeda';
import type { DietTag, Recipe } from '@/api/generated/schema';
import type { Meal } from '@/domain/meal-plan/meals';
import { matchesDiet } from './diet';

// About 10 MB. Any other cover is cached when it is first shown.
const MAX_COVER_COUNT = 200;

type Input = { recipes: Recipe[]; meals: Meal[]; favouriteIds: ReadonlySet<string>; dietTags: DietTag[] };

/** Returns the paths of the catalog covers to keep offline: planned meals, favourites, the member's diet, the rest. */
export function listOfflineCoverPaths({ recipes, meals, favouriteIds, dietTags }: Input): string[] {
  const rankedRecipes = [
    ...meals.flatMap(({ recipeSnapshot }) => recipeSnapshot ?? []),
    ...sortBy(recipes, [({ id }) => favouriteIds.has(id), 'desc'], [(recipe) => matchesDiet(recipe, dietTags), 'desc']),
  ];
  const paths = rankedRecipes.filter(({ ownerId }) => ownerId === null).flatMap(({ imageUrl }) => imageUrl ?? []);
  return unique(paths).slice(0, MAX_COVER_COUNT);
}
