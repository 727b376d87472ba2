import type { RecordType } from '@/domain/records';
import type { SqlConnection } from '@/services/services';
import { createTaskQueue } from '@/services/task-queue';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/** What a transaction changed. `localWrite` and `syncResult` mean that the set of unsynced records changed. */
export type Topic = RecordType | `localValue:${string}` | 'localWrite' | 'syncResult';

export type Transaction = {
  /** The only handle that may be used inside the transaction: `Store.database` would wait for the commit. */
  database: Database;
  changedTopics: Set<Topic>;
};

type StoreListener = (changedTopics: ReadonlySet<Topic>) => void;

/** One account's SQLite database. */
export type Store = {
  /** For reads. */
  database: Database;
  runTransaction: <Result>(callback: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit that changed something. Returns the function that unsubscribes. */
  subscribe: (listener: StoreListener) => () => void;
  close: () => Promise<void>;
};

export async function openStore(connection: SqlConnection): Promise<Store> {
  const listeners = new Set<StoreListener>();
  const unqueuedDatabase = createDatabase(connection.executeSql);
  // There is one connection, so a statement that overlapped a transaction would be rolled back with it.
  const enqueueTask = createTaskQueue();
  // Reads enter that queue one at a time, so that a write never waits behind the queries that earlier writes refresh.
  const enqueueRead = createTaskQueue();

  await migrateDatabase(unqueuedDatabase);

  return {
    database: createDatabase((sql, params) => enqueueRead(() => enqueueTask(() => connection.executeSql(sql, params)))),
    async runTransaction(callback) {
      const changedTopics = new Set<Topic>();
      const result = await enqueueTask(() =>
        unqueuedDatabase.transaction(() => callback({ database: unqueuedDatabase, changedTopics }))
      );
      if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueRead(() => enqueueTask(connection.close)),
  };
}
