import { listUncheckedManualItems, readShoppingList } from '@/database/repositories/shopping-items';
import { shiftDate, type DateRange } from '@/domain/dates';
import type { ShoppingItem } from '@/domain/records';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';
import { useSelectedWeek } from '@/hooks/use-selected-week';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';

export type ShoppingList = {
  /** The week of `lines`, which trails the pager while the next week loads. */
  week: DateRange;
  lines: ShoppingLine[];
  /** The manual items that are still unchecked in the week before. */
  previousWeekItems: ShoppingItem[];
};

export function useShoppingList(): ShoppingList | undefined {
  const today = useToday();
  const { week } = useSelectedWeek();
  return useStoreQuery({
    key: ['shoppingList', week, today],
    topics: ['planEntry', 'ownRecipe', 'pantryItem', 'shoppingItem'],
    read: async (database) => ({
      week,
      lines: await readShoppingList(database, week, today),
      previousWeekItems: await listUncheckedManualItems(database, shiftDate(week.startDate, -7)),
    }),
    keepsPreviousData: true,
  });
}
