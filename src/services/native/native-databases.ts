import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '@/services/services';
import { openSqliteConnection } from './sqlite-connection';

export const nativeDatabases: Databases = {
  openDatabase: openSqliteConnection,
  async deleteDatabase(name) {
    await deleteDatabaseAsync(name);
    // expo-sqlite leaves the write-ahead log behind, and it can hold records.
    for (const suffix of ['-wal', '-shm']) {
      const file = new File(`file://${defaultDatabaseDirectory}`, name + suffix);
      if (file.exists) file.delete();
    }
  },
};
