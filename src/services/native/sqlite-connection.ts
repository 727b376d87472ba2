import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/services/services';

// The text of a longer statement varies with its number of rows, so it would rarely be used again.
const MAX_REUSED_PARAMETER_COUNT = 24;

async function readRows(statement: SQLiteStatement, params: SqlValue[]): Promise<SqlValue[][]> {
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return await result.getAllAsync();
  } catch (error) {
    // After a failed statement finalizeAsync rejects too, and its error would mask the real one.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
}

export async function openSqliteConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  await database.execAsync('PRAGMA journal_mode = WAL');
  // Preparing and finalising are two of the three asynchronous calls that a write statement takes.
  const idleStatements = new Map<string, SQLiteStatement>();

  return {
    async executeSql(sql, params) {
      const statement = idleStatements.get(sql) ?? (await database.prepareAsync(sql));
      idleStatements.delete(sql);
      const rows = await readRows(statement, params);
      if (params.length <= MAX_REUSED_PARAMETER_COUNT) idleStatements.set(sql, statement);
      else await statement.finalizeAsync();
      return rows;
    },
    async close() {
      for (const statement of idleStatements.values()) await statement.finalizeAsync();
      idleStatements.clear();
      await database.closeAsync();
    },
  };
}
