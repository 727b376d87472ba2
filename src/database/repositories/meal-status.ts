import type { Deduction, Unit } from '@/api/generated/schema';
import { findRecord, findRecords } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { getWeekRange } from '@/domain/dates';
import type { Meal } from '@/domain/meal-plan/meals';
import type { PlanEntry } from '@/domain/records';
import { QTY_TOLERANCE } from '@/domain/shopping/coverage';
import { calculateDeductions, sumDeductions } from '@/domain/shopping/deductions';
import { detachInactiveLinks } from './leftovers';
import { listPantryItems } from './pantry-items';
import { findMeal } from './plan-entries';
import { listShoppingItems } from './shopping-items';

/** `weekStart` is the profile's weekday, which decides the week whose checks the meal uses. */
type StatusChange = { entryId: string; status: PlanEntry['status']; weekStart: number };

/** Subtracts `deductions` from their records when `sign` is -1, and returns them when it is 1. */
async function adjustStock(writer: RecordWriter, deductions: Deduction[], sign: 1 | -1): Promise<void> {
  const recordIds = deductions.map(({ recordId }) => recordId);
  const pantryItems = await findRecords(writer.database, 'pantryItem', recordIds);
  const shoppingItems = await findRecords(writer.database, 'shoppingItem', recordIds);

  function adjustQty(id: string, qty: number, unit: Unit): number {
    const adjustedQty = qty + sign * sumDeductions(deductions, id, unit);
    return adjustedQty < QTY_TOLERANCE ? 0 : adjustedQty;
  }

  await writer.saveRecords(
    'pantryItem',
    pantryItems.map((item) => ({
      ...item,
      qty: item.qty === null ? null : adjustQty(item.id, item.qty, item.unit ?? 'piece'),
    }))
  );
  await writer.saveRecords(
    'shoppingItem',
    shoppingItems
      // An unchecked manual item was not bought after all. An unchecked plan line was moved to the pantry.
      .filter((item) => item.checked || item.source === 'plan')
      .map((item) => ({ ...item, checked: true, checkedQty: adjustQty(item.id, item.checkedQty, item.unit) }))
  );
}

async function deductIngredients(writer: RecordWriter, meal: Meal, weekStart: number): Promise<void> {
  const pantryItems = await listPantryItems(writer.database);
  const shoppingItems = await listShoppingItems(writer.database, getWeekRange(meal.date, weekStart).startDate);
  const deductions = calculateDeductions(meal, pantryItems, shoppingItems);
  await adjustStock(writer, deductions, -1);
  await detachInactiveLinks(writer, meal.id);
  await writer.updateRecord('planEntry', meal.id, { deductions });
}

/** Becoming `done` deducts the meal's ingredients, and leaving it returns them. Each change refreshes the snapshot. */
export async function setMealStatus(writer: RecordWriter, { entryId, status, weekStart }: StatusChange): Promise<void> {
  const entry = await findRecord(writer.database, 'planEntry', entryId);
  if (!entry || entry.status === status) return;

  // Every change passes through `planned`, in which an entry reads its current recipe and counts its leftovers.
  if (entry.status !== 'planned') {
    await adjustStock(writer, entry.deductions, 1);
    await writer.updateRecord('planEntry', entryId, { status: 'planned', deductions: [] });
  }
  const meal = await findMeal(writer.database, entryId);
  if (!meal) return;

  if (status === 'done') await deductIngredients(writer, meal, weekStart);
  await writer.updateRecord('planEntry', entryId, { status, recipeSnapshot: meal.recipeSnapshot });
}

/** A meal that is done deducts its ingredients again, for the new servings. */
export async function setMealServings(
  writer: RecordWriter,
  { entryId, servings, weekStart }: { entryId: string; servings: number; weekStart: number }
): Promise<void> {
  const isDone = (await findRecord(writer.database, 'planEntry', entryId))?.status === 'done';
  if (isDone) await setMealStatus(writer, { entryId, status: 'planned', weekStart });
  await writer.updateRecord('planEntry', entryId, { servings });
  if (isDone) await setMealStatus(writer, { entryId, status: 'done', weekStart });
}
