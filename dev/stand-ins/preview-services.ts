import { deleteDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from '@/services/native/sqlite-connection';
import type { Services, SqlConnection } from '@/services/services';
import { browserFiles } from './browser-files';
import { browserNotifier } from './browser-notifier';
import { browserSharing } from './browser-sharing';
import { browserTokenStorage } from './browser-token-storage';

declare global {
  interface Window {
    /** The open account's database, for the browser's console and for seeding benchmarks. */
    previewDatabase: SqlConnection;
  }
}

async function openPreviewDatabase(name: string): Promise<SqlConnection> {
  window.previewDatabase = await openSqliteConnection(name);
  return window.previewDatabase;
}

export function createPreviewServices(): Services {
  return {
    // Playwright sets the key, so that one build of the preview can talk to any test server.
    apiUrl: localStorage.getItem('preview.apiUrl') ?? `http://localhost:${process.env.EXPO_PUBLIC_API_PORT}`,
    databases: { openDatabase: openPreviewDatabase, deleteDatabase: deleteDatabaseAsync },
    tokenStorage: browserTokenStorage,
    reminderNotifier: browserNotifier,
    files: browserFiles,
    sharing: browserSharing,
  };
}
