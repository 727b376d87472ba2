import type { Database } from 'sql.js';
import type { Services } from '@/services/services';
import { connectToDatabase, createMemoryDatabase } from '@test/sqlite';
import { RecordingNotifier } from './recording-notifier';

/** Services over real in-memory SQLite. axios refuses the scheme of `apiUrl`, so no request leaves the process. */
export function createFakeServices() {
  const databasesByName = new Map<string, Database>();
  const tokensByKey = new Map<string, string>();

  return {
    apiUrl: 'offline://api',
    databases: {
      async openDatabase(name) {
        const database = databasesByName.get(name) ?? (await createMemoryDatabase());
        databasesByName.set(name, database);
        return connectToDatabase(database);
      },
      deleteDatabase: async (name) => void databasesByName.delete(name),
    },
    tokenStorage: {
      readValue: async (key) => tokensByKey.get(key) ?? null,
      writeValue: async (key, value) => void tokensByKey.set(key, value),
      deleteValue: async (key) => void tokensByKey.delete(key),
    },
    reminderNotifier: new RecordingNotifier(),
    files: {
      savePhoto: jest.fn(),
      getPhotoUri: jest.fn(),
      createPhotoForm: jest.fn(),
      deletePhoto: jest.fn(),
      cacheImage: jest.fn(),
      readText: jest.fn(),
      deleteAccountFiles: jest.fn(),
    },
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
  } satisfies Services;
}
