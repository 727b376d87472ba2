import { getTableColumns, inArray } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'remeda';
import type { RecordOf, RecordType } from '@/domain/records';
import { MAX_ROWS_PER_STATEMENT, type Database } from './database';
import { favourites, ownRecipes, pantryItems, planEntries, shoppingItems } from './schema/meals';
import { checkIns, deviceRegistrations, profiles, reminders } from './schema/member';
import { enrollments, scheduleOverrides, setEntries, workoutSessions } from './schema/training';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

/** Every synced record type. The compiler checks each table against the server's record of that type. */
const RECORD_TABLES = {
  profile: profiles,
  ownRecipe: ownRecipes,
  favourite: favourites,
  planEntry: planEntries,
  shoppingItem: shoppingItems,
  pantryItem: pantryItems,
  enrollment: enrollments,
  scheduleOverride: scheduleOverrides,
  workoutSession: workoutSessions,
  setEntry: setEntries,
  checkIn: checkIns,
  reminder: reminders,
  deviceRegistration: deviceRegistrations,
} satisfies { [T in RecordType]: RecordTable & { $inferSelect: RecordOf<T> } };

/** Every field that this version of the app stores, as `type.field`. */
export const RECORD_FIELD_PATHS: ReadonlySet<string> = new Set(
  Object.entries(RECORD_TABLES).flatMap(([type, table]) =>
    Object.keys(getTableColumns(table)).map((field) => `${type}.${field}`)
  )
);

export async function findRecords<T extends RecordType>(
  database: Database,
  type: T,
  ids: string[]
): Promise<RecordOf<T>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const rows: unknown[] = [];
  for (const idChunk of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    rows.push(...(await database.select().from(table).where(inArray(table.id, idChunk))));
  }
  // Drizzle cannot infer the row type of a table chosen by a type parameter. RECORD_TABLES guarantees it.
  return rows as RecordOf<T>[];
}

export async function findRecord<T extends RecordType>(
  database: Database,
  type: T,
  id: string
): Promise<RecordOf<T> | null> {
  const [record] = await findRecords(database, type, [id]);
  return record ?? null;
}

/** Removes the rows of `ids` and inserts `rows`. Features write through `RecordWriter`, which also tracks versions. */
export async function replaceRows(
  database: Database,
  type: RecordType,
  ids: string[],
  rows: { id: string }[]
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[type];
  for (const idChunk of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    await database.delete(table).where(inArray(table.id, idChunk));
  }
  for (const rowChunk of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    await database.insert(table).values(rowChunk);
  }
}
