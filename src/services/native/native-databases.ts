import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '@/services/services';
import { openSqliteConnection } from './sqlite-connection';

function getDatabaseFile(name: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, name);
}

export const nativeDatabases: Databases = {
  openDatabase: openSqliteConnection,
  async deleteDatabase(name) {
    if (getDatabaseFile(name).exists) await deleteDatabaseAsync(name);
    // expo-sqlite leaves the write-ahead log behind, and it can hold records.
    for (const file of [getDatabaseFile(`${name}-wal`), getDatabaseFile(`${name}-shm`)]) {
      if (file.exists) file.delete();
    }
  },
};
