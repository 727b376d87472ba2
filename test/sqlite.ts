import initSqlJs, { type Database } from 'sql.js';
import { writeRecords } from '@/database/record-writer';
import { openStore, type Store } from '@/database/store';
import type { RecordOf, RecordType } from '@/domain/records';
import type { SqlConnection, SqlValue } from '@/services/services';

export async function createMemoryDatabase() {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database();
}

/** Closing the connection keeps the data, as closing a file does. */
export function connectToDatabase(database: Database): SqlConnection {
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
