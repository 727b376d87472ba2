import { useMemo } from 'react';
import { useCatalogRecipes } from '@/api/catalog';
import type { Recipe } from '@/api/generated/schema';
import { listOwnRecipes } from '@/database/repositories/own-recipes';
import { useStoreQuery } from '@/hooks/use-store-query';

type RecipesResult = {
  /** Own recipes, then the cached catalog. Undefined while there is nothing to show yet. */
  recipes: Recipe[] | undefined;
  /** True during the first download, when `recipes` holds own recipes only. */
  isCatalogPending: boolean;
  isCatalogOffline: boolean;
  refetchCatalog: () => Promise<unknown>;
};

export function useRecipes(): RecipesResult {
  const ownRecipes = useStoreQuery({ key: ['ownRecipes'], topics: ['ownRecipe'], read: listOwnRecipes });
  const { data: catalogRecipes, isPending, isError, refetch } = useCatalogRecipes();

  const recipes = useMemo(() => {
    if (!ownRecipes || (isPending && ownRecipes.length === 0)) return undefined;
    return [...ownRecipes, ...(catalogRecipes ?? [])];
  }, [ownRecipes, catalogRecipes, isPending]);

  return { recipes, isCatalogPending: isPending, isCatalogOffline: isError, refetchCatalog: refetch };
}
