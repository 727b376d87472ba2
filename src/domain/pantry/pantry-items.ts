import { convertQuantity } from '@/domain/ingredients/units';
import { normaliseName } from '@/domain/names';
import type { PantryItem } from '@/domain/records';

/**
 * Returns the record to save when `addition` enters the pantry: an existing item of that name with the amounts
 * added, or `addition` itself when there is none or the units cannot be compared.
 */
export function mergePantryItem(pantryItems: PantryItem[], addition: PantryItem): PantryItem {
  const sameNameItems = pantryItems.filter((item) => normaliseName(item.name) === normaliseName(addition.name));
  for (const item of sameNameItems) {
    if (!item.qty || addition.qty === null) return { ...addition, id: item.id };

    const addedQty = convertQuantity({ qty: addition.qty, unit: addition.unit ?? 'piece' }, item.unit ?? 'piece');
    if (addedQty !== null) return { ...item, qty: item.qty + addedQty };
  }
  return addition;
}
