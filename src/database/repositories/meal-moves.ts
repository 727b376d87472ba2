import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { getWeekRange } from '@/domain/dates';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';
import { transferChecks } from '@/domain/shopping/check-transfer';
import { findMeal, movePlanEntry } from './plan-entries';
import { listShoppingItems } from './shopping-items';

/** `weekStart` is the profile's weekday. */
type MealMove = { entryId: string; cell: PlanCell; weekStart: number };

/** A skipped meal that is postponed is planned again. An uncooked meal takes its checks into its new week. */
export async function moveMeal(writer: RecordWriter, { entryId, cell, weekStart }: MealMove): Promise<void> {
  const entry = await findRecord(writer.database, 'planEntry', entryId);
  if (!entry) return;

  await movePlanEntry(writer, entryId, cell);
  if (entry.status === 'skipped' && cell.date > entry.date) {
    await writer.updateRecord('planEntry', entryId, { status: 'planned' });
  }

  const sourceWeekStart = getWeekRange(entry.date, weekStart).startDate;
  const targetWeekStart = getWeekRange(cell.date, weekStart).startDate;
  const meal = await findMeal(writer.database, entryId);
  if (!meal || meal.status === 'done' || sourceWeekStart === targetWeekStart) return;

  const sourceItems = await listShoppingItems(writer.database, sourceWeekStart);
  const targetItems = await listShoppingItems(writer.database, targetWeekStart);
  await writer.saveRecords('shoppingItem', transferChecks(meal, { sourceItems, targetItems, targetWeekStart }));
}

export async function exchangeMeals(
  writer: RecordWriter,
  [first, second]: [Meal, Meal],
  weekStart: number
): Promise<void> {
  await moveMeal(writer, { entryId: first.id, cell: second, weekStart });
  await moveMeal(writer, { entryId: second.id, cell: first, weekStart });
}
