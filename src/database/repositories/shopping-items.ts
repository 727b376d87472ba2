import { between, eq } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { createRecordId } from '@/database/record-id';
import { findRecord } from '@/database/record-tables';
import type { RecordWriter } from '@/database/record-writer';
import { shoppingItems } from '@/database/schema/meals';
import { getWeekRange, shiftDate, type DateRange, type LocalDate } from '@/domain/dates';
import { normaliseName } from '@/domain/names';
import type { ShoppingItem } from '@/domain/records';
import { listCheckedStock } from '@/domain/shopping/checked-items';
import { buildCheckId, buildShoppingList, getLineKey, type ShoppingLine } from '@/domain/shopping/shopping-list';
import { addPantryItems, listPantryItems } from './pantry-items';
import { listMeals } from './plan-entries';

const DAYS_TO_MIDWEEK = 3;
const UNCHECKED = { checked: false, checkedQty: 0 };

export type ManualItemFields = Pick<ShoppingItem, 'name' | 'qty' | 'unit' | 'aisle'>;

export function listShoppingItems(database: Database, weekStart: LocalDate): Promise<ShoppingItem[]> {
  return database.select().from(shoppingItems).where(eq(shoppingItems.weekStart, weekStart)).orderBy(shoppingItems.id);
}

export async function listUncheckedManualItems(database: Database, weekStart: LocalDate): Promise<ShoppingItem[]> {
  return (await listShoppingItems(database, weekStart)).filter(
    ({ source, checked }) => source === 'manual' && !checked
  );
}

export async function readShoppingList(database: Database, week: DateRange, today: LocalDate): Promise<ShoppingLine[]> {
  const earlierDates = { startDate: today, endDate: shiftDate(week.startDate, -1) };
  const isInEarlierWeek = between(shoppingItems.weekStart, shiftDate(today, -6), earlierDates.endDate);
  return buildShoppingList({
    meals: await listMeals(database, week),
    earlierMeals: today < week.startDate ? await listMeals(database, earlierDates) : [],
    earlierItems: today < week.startDate ? await database.select().from(shoppingItems).where(isInEarlierWeek) : [],
    pantryItems: await listPantryItems(database),
    shoppingItems: await listShoppingItems(database, week.startDate),
  });
}

async function listItemsOfLines(database: Database, weekStart: LocalDate, lines: ShoppingLine[]) {
  const keys = new Set(lines.map(({ key }) => key));
  return (await listShoppingItems(database, weekStart)).filter((item) => keys.has(getLineKey(item)));
}

export function addManualItem(writer: RecordWriter, weekStart: LocalDate, fields: ManualItemFields): Promise<void> {
  const id = createRecordId();
  return writer.saveRecord('shoppingItem', { ...fields, ...UNCHECKED, id, weekStart, source: 'manual' });
}

export async function updateManualItem(writer: RecordWriter, id: string, fields: ManualItemFields): Promise<void> {
  const item = await findRecord(writer.database, 'shoppingItem', id);
  if (item) await writer.saveRecord('shoppingItem', { ...item, ...fields, checkedQty: item.checked ? fields.qty : 0 });
}

/** Stores the shortfall that `line` shows as bought. On a checked line, this takes in its `extraQty`. */
export async function checkLine(writer: RecordWriter, weekStart: LocalDate, line: ShoppingLine): Promise<void> {
  const { key, name, qty, unit, aisle, source } = line;
  const check = { checked: true, checkedQty: line.shortfallQty };
  if (source === 'manual') return writer.updateRecord('shoppingItem', key, check);

  const [storedCheck] = await listItemsOfLines(writer.database, weekStart, [line]);
  const id = storedCheck?.id ?? buildCheckId(weekStart, line);
  await writer.saveRecord('shoppingItem', { id, weekStart, name, qty, unit, aisle, source, ...check });
}

export async function uncheckLine(writer: RecordWriter, weekStart: LocalDate, line: ShoppingLine): Promise<void> {
  if (line.source === 'manual') return writer.updateRecord('shoppingItem', line.key, UNCHECKED);

  const checkIds = (await listItemsOfLines(writer.database, weekStart, [line])).map(({ id }) => id);
  await writer.deleteRecords('shoppingItem', checkIds);
}

export async function moveLinesToPantry(
  writer: RecordWriter,
  weekStart: LocalDate,
  lines: ShoppingLine[]
): Promise<void> {
  const checkedItems = (await listItemsOfLines(writer.database, weekStart, lines)).filter(({ checked }) => checked);
  const manualIds = checkedItems.filter(({ source }) => source === 'manual').map(({ id }) => id);
  // A cleared check is kept, so that reopening a meal can return what the meal deducted from it.
  const clearedChecks = checkedItems
    .filter(({ source }) => source === 'plan')
    .map((check) => ({ ...check, ...UNCHECKED }));

  const countedNames = (await listPantryItems(writer.database)).flatMap(({ name, qty }) =>
    qty ? normaliseName(name) : []
  );
  // An item without an amount would replace the counted quantity, and no meal would use it up.
  const additions = listCheckedStock(checkedItems).filter(
    ({ name, qty }) => qty !== null || !countedNames.includes(normaliseName(name))
  );

  await addPantryItems(writer, additions);
  await writer.deleteRecords('shoppingItem', manualIds);
  await writer.saveRecords('shoppingItem', clearedChecks);
}

/** Stores each of `lines` in the pantry without a quantity, which covers every later need. */
export async function keepLinesInPantry(
  writer: RecordWriter,
  weekStart: LocalDate,
  lines: ShoppingLine[]
): Promise<void> {
  const additions = lines.map(({ name, aisle }) => ({ name, aisle, qty: null, unit: null }));
  await addPantryItems(writer, additions);
  for (const line of lines) await uncheckLine(writer, weekStart, line);
}

export async function moveUncheckedManualItems(
  writer: RecordWriter,
  sourceWeekStart: LocalDate,
  weekStart: LocalDate
): Promise<void> {
  const items = await listUncheckedManualItems(writer.database, sourceWeekStart);
  const movedItems = items.map((item) => ({ ...item, weekStart }));
  await writer.saveRecords('shoppingItem', movedItems);
}

/**
 * Moves every item to the week that begins on the weekday `weekStart` and overlaps its own week most. Ids stay as they
 * are, because deductions refer to them.
 */
export async function moveShoppingItemsToWeekStart(writer: RecordWriter, weekStart: number): Promise<void> {
  const items = await writer.database.select().from(shoppingItems);
  const movedItems = items.flatMap((item) => {
    const { startDate } = getWeekRange(shiftDate(item.weekStart, DAYS_TO_MIDWEEK), weekStart);
    return startDate === item.weekStart ? [] : [{ ...item, weekStart: startDate }];
  });
  await writer.saveRecords('shoppingItem', movedItems);
}
