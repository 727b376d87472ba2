import { openStore, type Store } from '@/database/store';
import type { Services } from '@/services/services';
import { runCleanupSteps } from './cleanup-steps';

function getDatabaseName(accountId: string): string {
  return `${accountId}.db`;
}

export async function openAccountStore({ databases }: Services, accountId: string): Promise<Store> {
  const connection = await databases.openDatabase(getDatabaseName(accountId));
  try {
    return await openStore(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Resolves to whether both the files and the database are gone. */
export function deleteAccountData(services: Services, accountId: string): Promise<boolean> {
  return runCleanupSteps([
    () => services.files.deleteAccountFiles(accountId),
    () => services.databases.deleteDatabase(getDatabaseName(accountId)),
  ]);
}

/** Can run repeatedly. The stored session goes only once everything else has, so that the rest is retried. */
export async function wipeAccountStorage(services: Services, accountId: string): Promise<void> {
  const areRemindersCancelled = await runCleanupSteps([() => services.reminderNotifier.cancelAll()]);
  const isDataDeleted = await deleteAccountData(services, accountId);
  if (areRemindersCancelled && isDataDeleted) await services.tokenStorage.deleteValue('session');
}
