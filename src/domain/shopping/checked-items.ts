import type { PantryItem, ShoppingItem } from '@/domain/records';

/** Tells whether `item` is checked and not eaten yet. An item without an amount (`qty` 0) is never used up. */
export function isInStock(item: ShoppingItem): boolean {
  return item.checked && (item.checkedQty > 0 || item.qty === 0);
}

/** Returns what was bought and not eaten yet, as pantry items that keep the ids of `shoppingItems`. */
export function listCheckedStock(shoppingItems: ShoppingItem[]): PantryItem[] {
  return shoppingItems
    .filter(isInStock)
    .map(({ id, name, aisle, unit, checkedQty }) =>
      checkedQty > 0 ? { id, name, aisle, qty: checkedQty, unit } : { id, name, aisle, qty: null, unit: null }
    );
}
