import { listPantryItems } from '@/database/repositories/pantry-items';
import type { PantryItem } from '@/domain/records';
import { useStoreQuery } from '@/hooks/use-store-query';

export function usePantryItems(): PantryItem[] | undefined {
  return useStoreQuery({ key: ['pantryItems'], topics: ['pantryItem'], read: listPantryItems });
}
