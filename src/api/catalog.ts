import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { usePublicClient } from './client';
import type { Ingredient, Program, Recipe } from './generated/schema';
import { fetchAllPages } from './pagination';

export const CATALOG_QUERY_KEY = 'catalog';

const STALE_TIME_MS = 5 * 60 * 1000;

/** Downloads a whole collection, so that search, filters and planning work offline. */
function useCatalogCollection<Item>(path: string): UseQueryResult<Item[]> {
  const client = usePublicClient();
  return useQuery({
    queryKey: [CATALOG_QUERY_KEY, path],
    queryFn: () => fetchAllPages<Item>(client, path),
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
  });
}

export function useCatalogRecipes(): UseQueryResult<Recipe[]> {
  return useCatalogCollection('/recipes');
}

export function useCatalogIngredients(): UseQueryResult<Ingredient[]> {
  return useCatalogCollection('/ingredients');
}

export function useCatalogPrograms(): UseQueryResult<Program[]> {
  return useCatalogCollection('/programs');
}

/** The returned function downloads every collection again, or with `stale` only those past their stale time. */
export function useCatalogRefresh(): (filters?: { stale: true }) => Promise<void> {
  const queryClient = useQueryClient();
  return (filters) =>
    queryClient.refetchQueries({ queryKey: [CATALOG_QUERY_KEY], ...filters }, { cancelRefetch: false });
}
