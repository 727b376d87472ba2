import * as z from 'zod';
import type { AuthResponse } from '@/api/generated/schema';
import { readLocalValue, saveLocalValue, type LocalValue } from '@/database/local-values';
import { openStore, type Store } from '@/database/store';
import { IS_SETUP_PENDING } from '@/features/profile/setup-status';
import type { Account } from '@/hooks/use-account';
import type { Services } from '@/services/services';
import { createTaskQueue } from '@/services/task-queue';
import { createAccountResources, type AccountResources } from './account-resources';

export type SessionManager = {
  /** Resumes the stored session, if there is one, without waiting for the network. */
  restoreSession: () => Promise<void>;
  startSession: (auth: AuthResponse, options?: { isNewAccount: boolean }) => Promise<void>;
  /** Signs out and removes everything of the account from this phone. */
  wipeSession: () => Promise<void>;
  /** Stops sync and closes the database, and leaves the session stored. */
  suspendSession: () => Promise<void>;
};

const storedAuthSchema = z.object({ token: z.string(), accountId: z.string(), email: z.string() });

// The keychain survives an iOS uninstall. A token whose database lacks this value belongs to an earlier install.
const HAS_SIGNED_IN: LocalValue<boolean> = { key: 'hasSignedIn', schema: z.boolean(), defaultValue: false };

// One queue for the process, so that no session opens a database that the previous one is still closing.
const enqueueTask = createTaskQueue();

function getDatabaseName(accountId: string): string {
  return `${accountId}.db`;
}

export function createSessionManager(
  services: Services,
  onAccountChange: (account: Account | null) => void
): SessionManager {
  const { apiUrl, databases, tokenStorage } = services;
  let resources: AccountResources | null = null;

  async function openAccountStore(accountId: string): Promise<Store> {
    return openStore(await databases.openDatabase(getDatabaseName(accountId)));
  }

  function activateAccount(auth: AuthResponse, store: Store): void {
    resources = createAccountResources({
      apiUrl,
      auth,
      store,
      // After an ordinary 401 the records stay, and upload when the same account signs in again.
      onUnauthorised: (errorCode) =>
        void enqueueTask(() => endSession({ shouldWipe: errorCode === 'account_deleted' })),
    });
    onAccountChange(resources.account);
  }

  async function releaseResources(): Promise<void> {
    await resources?.release();
    resources = null;
  }

  async function restoreSession(): Promise<void> {
    const storedValue = await tokenStorage.readValue();
    if (storedValue === null) return onAccountChange(null);

    const auth = storedAuthSchema.parse(JSON.parse(storedValue));
    const store = await openAccountStore(auth.accountId);
    if (await readLocalValue(store.database, HAS_SIGNED_IN)) return activateAccount(auth, store);

    await store.close();
    await databases.deleteDatabase(getDatabaseName(auth.accountId));
    await tokenStorage.deleteValue();
    onAccountChange(null);
  }

  async function startSession(auth: AuthResponse, { isNewAccount } = { isNewAccount: false }): Promise<void> {
    if (resources) return;
    const store = await openAccountStore(auth.accountId);
    await store.runTransaction(async (transaction) => {
      await saveLocalValue(transaction, HAS_SIGNED_IN, true);
      await saveLocalValue(transaction, IS_SETUP_PENDING, isNewAccount);
    });
    await tokenStorage.writeValue(JSON.stringify(auth));
    activateAccount(auth, store);
  }

  async function endSession({ shouldWipe }: { shouldWipe: boolean }): Promise<void> {
    if (!resources) return;
    const { accountId } = resources.account;
    onAccountChange(null);
    await releaseResources();
    await services.reminderNotifier.cancelAll();
    if (shouldWipe) {
      await services.files.deleteAllFiles();
      await databases.deleteDatabase(getDatabaseName(accountId));
    }
    // The token goes last, so that a process killed mid-wipe leaves no database that the app has forgotten.
    await tokenStorage.deleteValue();
  }

  return {
    restoreSession: () => enqueueTask(restoreSession),
    startSession: (auth, options) => enqueueTask(() => startSession(auth, options)),
    wipeSession: () => enqueueTask(() => endSession({ shouldWipe: true })),
    suspendSession: () => enqueueTask(releaseResources),
  };
}
