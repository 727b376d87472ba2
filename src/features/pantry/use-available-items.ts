import { listPantryItems } from '@/database/repositories/pantry-items';
import { listShoppingItems } from '@/database/repositories/shopping-items';
import { getWeekRange, type LocalDate } from '@/domain/dates';
import type { PantryItem } from '@/domain/records';
import { listCheckedStock } from '@/domain/shopping/checked-items';
import { useProfile } from '@/hooks/use-profile';
import { useStoreQuery } from '@/hooks/use-store-query';

/** What there is to cook with on `date`: the pantry, plus the checked items of that week's list. */
export function useAvailableItems(date: LocalDate): PantryItem[] | undefined {
  const { weekStart } = useProfile();
  const { startDate } = getWeekRange(date, weekStart);
  return useStoreQuery({
    key: ['availableItems', startDate],
    topics: ['pantryItem', 'shoppingItem'],
    read: async (database) => [
      ...(await listPantryItems(database)),
      ...listCheckedStock(await listShoppingItems(database, startDate)),
    ],
    keepsPreviousData: true,
  });
}
