import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection, SqlValue } from '@/services/services';

export type Database = SqliteRemoteDatabase;

// Keeps a multi-row statement below SQLite's limit of 32,766 parameters.
export const MAX_ROWS_PER_STATEMENT = 500;

export function createDatabase(executeSql: SqlConnection['executeSql']): Database {
  return drizzle(
    async (sql, params: SqlValue[], method) => {
      if (method === 'get') throw new Error('get() is not supported: use limit(1) and take the first row');
      return { rows: await executeSql(sql, params) };
    },
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' }
  );
}
