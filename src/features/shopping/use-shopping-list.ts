import { readShoppingList } from '@/database/repositories/shopping-items';
import type { DateRange } from '@/domain/dates';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { useStoreQuery } from '@/hooks/use-store-query';

/** `week` is the week of `lines`, which trails the pager while the next week loads. */
export type ShoppingList = { week: DateRange; lines: ShoppingLine[] };

export function useShoppingList(): ShoppingList | undefined {
  const { week } = useSelectedWeek();
  return useStoreQuery({
    key: ['shoppingList', week],
    topics: ['planEntry', 'ownRecipe', 'pantryItem', 'shoppingItem'],
    read: async (database) => ({ week, lines: await readShoppingList(database, week) }),
    keepsPreviousData: true,
  });
}
