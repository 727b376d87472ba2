import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePublicClient } from './client';
import type { Food } from './generated/schema';

/** A new `query` cancels the request for the previous one, whose results stay until the next arrive. */
export function useNutrientSearch(query: string): UseQueryResult<Food[]> {
  const client = usePublicClient();
  return useQuery({
    queryKey: ['nutrients', query],
    queryFn: async ({ signal }) => (await client.get<Food[]>('/nutrients', { params: { q: query }, signal })).data,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
