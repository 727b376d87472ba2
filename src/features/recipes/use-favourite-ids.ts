import { listFavouriteIds } from '@/database/repositories/favourites';
import { useStoreQuery } from '@/hooks/use-store-query';

export function useFavouriteIds(): ReadonlySet<string> | undefined {
  return useStoreQuery({ key: ['favouriteIds'], topics: ['favourite'], read: listFavouriteIds });
}
