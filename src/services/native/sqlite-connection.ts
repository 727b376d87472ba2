import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/services/services';

export async function openSqliteConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  await database.execAsync('PRAGMA journal_mode = WAL');

  return {
    async executeSql(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // After a failed statement finalizeAsync rejects too, and its error would mask the real one.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
