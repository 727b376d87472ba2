import { useMemo, useState } from 'react';
import type { Recipe } from '@/api/generated/schema';
import { EMPTY_FILTERS, filterRecipes, type RecipeFilters } from '@/domain/recipes/filters';
import { buildRecipeIndex, searchRecipes } from '@/domain/recipes/search';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import { useProfile } from '@/hooks/use-profile';
import { useValueAfterPaint } from './use-value-after-paint';

type RecipeSearch = {
  /** Undefined while loading. */
  results: Recipe[] | undefined;
  query: string;
  setQuery: (query: string) => void;
  filters: RecipeFilters;
  updateFilters: (changes: Partial<RecipeFilters>) => void;
  /** Also clears a query that would still match nothing. */
  clearFilters: () => void;
};

/** The diet filter follows the profile until the member changes it here. */
export function useRecipeSearch(
  recipes: Recipe[] | undefined,
  favouriteIds: ReadonlySet<string> | undefined
): RecipeSearch {
  const { dietTags } = useProfile();
  const ingredientTable = useIngredientTable();
  const [query, setQuery] = useState('');
  const [filterChanges, setFilterChanges] = useState<Partial<RecipeFilters>>({});
  const filters = useMemo(() => ({ ...EMPTY_FILTERS, dietTags, ...filterChanges }), [dietTags, filterChanges]);
  // The typed character or the tapped chip is painted first, and the rows follow.
  const appliedQuery = useValueAfterPaint(query);
  const appliedFilters = useValueAfterPaint(filters);

  const index = useMemo(() => buildRecipeIndex(recipes ?? [], ingredientTable), [recipes, ingredientTable]);
  const queryMatches = useMemo(() => searchRecipes(index, appliedQuery), [index, appliedQuery]);
  const results = recipes && favouriteIds && filterRecipes(queryMatches, appliedFilters, favouriteIds);

  function updateFilters(changes: Partial<RecipeFilters>): void {
    setFilterChanges((previousChanges) => ({ ...previousChanges, ...changes }));
  }

  function clearFilters(): void {
    setFilterChanges(EMPTY_FILTERS);
    if (queryMatches.length === 0) setQuery('');
  }

  return { results, query, setQuery, filters, updateFilters, clearFilters };
}
