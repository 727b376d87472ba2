import { sumBy } from 'remeda';
import type { LocalDate } from '@/domain/dates';
import { listMealIngredients, type Meal } from '@/domain/meal-plan/meals';
import type { ShoppingItem } from '@/domain/records';
import { isInStock } from './checked-items';
import { QTY_TOLERANCE } from './coverage';
import { buildCheckId, getLineKey, getMergeKey } from './shopping-list';

type Transfer = { sourceItems: ShoppingItem[]; targetItems: ShoppingItem[]; targetWeekStart: LocalDate };

/** Returns the checks to save in both weeks when `meal` takes what was bought for it into another week. */
export function transferChecks(meal: Meal, { sourceItems, targetItems, targetWeekStart }: Transfer): ShoppingItem[] {
  const ingredients = listMealIngredients(meal);

  return sourceItems.filter(isInStock).flatMap((check) => {
    const key = getLineKey(check);
    const lineIngredients = ingredients.filter((ingredient) => getMergeKey(ingredient) === key);
    if (lineIngredients.length === 0) return [];

    const neededQty = sumBy(lineIngredients, ({ qty }) => qty);
    const movedQty = check.checkedQty - neededQty < QTY_TOLERANCE ? check.checkedQty : neededQty;
    const targetCheck = targetItems.find((item) => getLineKey(item) === key);
    return [
      { ...check, checkedQty: check.checkedQty - movedQty },
      {
        ...check,
        id: targetCheck?.id ?? buildCheckId(targetWeekStart, check),
        weekStart: targetWeekStart,
        checkedQty: (targetCheck?.checkedQty ?? 0) + movedQty,
      },
    ];
  });
}
