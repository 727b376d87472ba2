import initSqlJs, { type Database as MemoryDatabase } from 'sql.js';
import { createDatabase, type Database } from '@/database/database';
import { writeRecords } from '@/database/record-writer';
import { openStore, type Store } from '@/database/store';
import type { RecordOf, RecordType, SetEntry, WorkoutSession } from '@/domain/records';
import type { SqlConnection, SqlValue } from '@/services/services';
import { createSetEntry, createWorkoutSession } from './factories/training';

export async function createMemoryDatabase() {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database();
}

/** Closing the connection keeps the data, as closing a file does. */
export function connectToDatabase(database: MemoryDatabase): SqlConnection {
  return {
    executeSql: async (sql, params) => (database.exec(sql, params)[0]?.values ?? []) as SqlValue[][],
    close: async () => undefined,
  };
}

export async function createStore() {
  return openStore(connectToDatabase(await createMemoryDatabase()));
}

export function saveRecords<T extends RecordType>(store: Store, type: T, records: RecordOf<T>[], now?: number) {
  return writeRecords(store, (writer) => writer.saveRecords(type, records), now);
}

export async function saveWorkout(store: Store, fields: Partial<WorkoutSession>, setFields: Partial<SetEntry>[]) {
  const session = createWorkoutSession(fields);
  const sets = setFields.map((set, order) =>
    createSetEntry({ sessionId: session.id, completedAt: session.startedAt, order, ...set })
  );
  await saveRecords(store, 'workoutSession', [session]);
  await saveRecords(store, 'setEntry', sets);
  return { session, sets };
}

/** Returns the scans, index searches and sorts in the plan of the last statement that `runQuery` executes. */
export async function explainQuery(runQuery: (database: Database) => Promise<unknown>) {
  const connection = connectToDatabase(await createMemoryDatabase());
  await openStore(connection);
  let queryPlan = '';
  await runQuery(
    createDatabase(async (sql, params) => {
      queryPlan = (await connection.executeSql(`EXPLAIN QUERY PLAN ${sql}`, params)).join('\n');
      return [];
    })
  );
  return queryPlan.match(/(SCAN|SEARCH|USE TEMP B-TREE) .*/g);
}
