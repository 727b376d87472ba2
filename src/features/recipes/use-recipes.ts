import { useMemo } from 'react';
import { sortBy } from 'remeda';
import { useCatalogRecipes } from '@/api/catalog';
import type { Recipe } from '@/api/generated/schema';
import { listOwnRecipes } from '@/database/repositories/own-recipes';
import { useStoreQuery } from '@/hooks/use-store-query';

type RecipesResult = {
  /** Own recipes, then the cached catalog, each by name. Undefined while there is nothing to show yet. */
  recipes: Recipe[] | undefined;
  hasCatalog: boolean;
  /** True until the first download succeeds or fails. A retry does not make it true again. */
  isCatalogPending: boolean;
  isCatalogOffline: boolean;
  refetchCatalog: () => Promise<unknown>;
};

export function useRecipes(): RecipesResult {
  const ownRecipes = useStoreQuery({ key: ['ownRecipes'], topics: ['ownRecipe'], read: listOwnRecipes });
  const { data: catalogRecipes, isFetched, isSuccess, refetch } = useCatalogRecipes();

  const recipes = useMemo(() => {
    if (!ownRecipes || (!isFetched && ownRecipes.length === 0)) return undefined;
    return [...ownRecipes, ...sortBy(catalogRecipes ?? [], ({ name }) => name)];
  }, [ownRecipes, catalogRecipes, isFetched]);

  return {
    recipes,
    hasCatalog: catalogRecipes !== undefined,
    isCatalogPending: !isFetched,
    isCatalogOffline: isFetched && !isSuccess,
    refetchCatalog: refetch,
  };
}
