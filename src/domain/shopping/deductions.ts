import { sortBy, sumBy } from 'remeda';
import type { Deduction, Unit } from '@/api/generated/schema';
import { convertQuantity } from '@/domain/ingredients/units';
import { listMealIngredients, type Meal } from '@/domain/meal-plan/meals';
import type { PantryItem, ShoppingItem } from '@/domain/records';
import { listCheckedStock } from './checked-items';
import { calculateCoverage } from './coverage';

/** Returns what cooking `meal` takes from known pantry quantities, then from checked plan lines and manual items. */
export function calculateDeductions(meal: Meal, pantryItems: PantryItem[], shoppingItems: ShoppingItem[]): Deduction[] {
  const pantryIds = new Set(pantryItems.map(({ id }) => id));
  const checkedStock = listCheckedStock(sortBy(shoppingItems, ({ source }) => source === 'manual'));

  return calculateCoverage(listMealIngredients(meal), [...pantryItems, ...checkedStock])
    .flatMap(({ allocations }) => allocations)
    .map(({ itemId, qty, unit }) => ({
      recordType: pantryIds.has(itemId) ? 'pantryItem' : 'shoppingItem',
      recordId: itemId,
      qty,
      unit,
    }));
}

/** Returns the total deducted from one record in `unit`, which may have been edited since the deduction. */
export function sumDeductions(deductions: Deduction[], recordId: string, unit: Unit): number {
  return sumBy(deductions, (deduction) =>
    deduction.recordId === recordId ? (convertQuantity(deduction, unit) ?? 0) : 0
  );
}
