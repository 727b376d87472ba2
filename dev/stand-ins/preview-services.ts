import { deleteDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from '@/services/native/sqlite-connection';
import type { Services } from '@/services/services';
import { browserFiles } from './browser-files';
import { browserNotifier } from './browser-notifier';
import { browserSharing } from './browser-sharing';
import { browserTokenStorage } from './browser-token-storage';

export function createPreviewServices(): Services {
  return {
    // Playwright sets the key, so that one build of the preview can talk to any test server.
    apiUrl: localStorage.getItem('preview.apiUrl') ?? `http://localhost:${process.env.EXPO_PUBLIC_API_PORT}`,
    databases: { openDatabase: openSqliteConnection, deleteDatabase: deleteDatabaseAsync },
    tokenStorage: browserTokenStorage,
    reminderNotifier: browserNotifier,
    files: browserFiles,
    sharing: browserSharing,
  };
}
