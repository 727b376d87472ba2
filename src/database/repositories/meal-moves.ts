import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { getWeekRange, type LocalDate } from '@/domain/dates';
import type { Meal, PlanCell } from '@/domain/meal-plan/meals';
import { transferChecks } from '@/domain/shopping/check-transfer';
import { listLinks } from './leftovers';
import { findMeal, movePlanEntry } from './plan-entries';
import { listShoppingItems } from './shopping-items';

/** `weekStart` is the profile's weekday. */
type MealMove = { entryId: string; cell: PlanCell; weekStart: number };

/** A skipped meal that is postponed is planned again. A planned meal takes its checks into its new week. */
export async function moveMeal(writer: RecordWriter, { entryId, cell, weekStart }: MealMove): Promise<void> {
  const entry = await findRecord(writer.database, 'planEntry', entryId);
  if (!entry) return;

  const links = await listLinks(writer.database, entryId);
  await movePlanEntry(writer, entryId, cell);
  if (entry.status === 'skipped' && cell.date > entry.date) {
    await writer.updateRecord('planEntry', entryId, { status: 'planned' });
  }

  const sourceWeekStart = getWeekRange(entry.date, weekStart).startDate;
  // Leftovers that the move detaches are cooked on their own day, from what was bought for their source.
  const leftoverIds = links.filter(({ source }) => source.id === entryId).map(({ leftovers }) => leftovers.id);
  for (const id of [entryId, ...leftoverIds]) await moveChecks(writer, id, sourceWeekStart, weekStart);
}

async function moveChecks(
  writer: RecordWriter,
  entryId: string,
  sourceWeekStart: LocalDate,
  weekStart: number
): Promise<void> {
  const meal = await findMeal(writer.database, entryId);
  if (meal?.status !== 'planned') return;
  const targetWeekStart = getWeekRange(meal.date, weekStart).startDate;
  if (sourceWeekStart === targetWeekStart) return;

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
