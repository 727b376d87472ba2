import * as z from 'zod/v3';
import { isAccountDeleted } from '@/api/account';
import { createPublicClient } from '@/api/client';
import type { AuthResponse } from '@/api/generated/schema';
import { readLocalValue, saveLocalValue, type LocalValue } from '@/database/local-values';
import type { Store } from '@/database/store';
import { IS_SETUP_PENDING } from '@/features/profile/setup-status';
import type { Account } from '@/hooks/use-account';
import type { Services } from '@/services/services';
import { createTaskQueue } from '@/services/task-queue';
import { createAccountResources, type AccountResources } from './account-resources';
import { openAccountStore, wipeAccountStorage } from './account-storage';
import { runCleanupSteps } from './cleanup-steps';
import { listInactiveAccounts, recordAccountSwitch, wipeInactiveAccount } from './inactive-accounts';
import { readStoredSession, writeStoredSession } from './stored-session';

type WipeReason = 'signedOut' | 'deleted';

export type SessionState = { account: Account | null; endReason?: WipeReason | 'expired' };

export type SessionManager = {
  /** Resumes the stored session, or finishes an interrupted wipe, without waiting for the network. */
  restoreSession: () => Promise<void>;
  startSession: (auth: AuthResponse, options?: { isNewAccount: boolean }) => Promise<void>;
  /** Signs out and removes everything of the account from this phone. */
  wipeSession: (reason: WipeReason) => Promise<void>;
  /** Wipes the session if `prepareWipe` resolves to true, and returns that value. A 401 meanwhile waits for both. */
  signOut: (prepareWipe: () => Promise<boolean>) => Promise<boolean>;
  /** Stops sync and closes the database, and leaves the session stored. */
  suspendSession: () => Promise<void>;
};

// The keychain survives an iOS uninstall. A token whose database lacks this value belongs to an earlier install.
const HAS_SIGNED_IN: LocalValue<boolean> = { key: 'hasSignedIn', schema: z.boolean(), defaultValue: false };

// One queue for the process, so that no session opens a database that the previous one is still closing.
const enqueueTask = createTaskQueue();

export function createSessionManager(services: Services, onStateChange: (state: SessionState) => void): SessionManager {
  const { apiUrl, tokenStorage } = services;
  let resources: AccountResources | null = null;

  function activateAccount(auth: AuthResponse, store: Store): void {
    resources = createAccountResources({
      apiUrl,
      auth,
      store,
      onUnauthorised: (errorCode) =>
        void enqueueTask(() => (errorCode === 'account_deleted' ? wipeSession('deleted') : expireSession())),
    });
    onStateChange({ account: resources.account });
  }

  async function releaseResources(): Promise<void> {
    const releasedResources = resources;
    resources = null;
    await releasedResources?.release();
  }

  async function finishInterruptedWipe(): Promise<void> {
    const session = await readStoredSession(tokenStorage);
    if (session?.status === 'wiping') await wipeAccountStorage(services, session.accountId);
  }

  async function restoreSession(): Promise<void> {
    void wipeDeletedInactiveAccounts();
    const session = await readStoredSession(tokenStorage);
    if (!session || session.status === 'wiping') {
      await finishInterruptedWipe();
      return onStateChange({ account: null });
    }

    const store = await openAccountStore(services, session.accountId);
    const isFromThisInstall = await readLocalValue(store.database, HAS_SIGNED_IN);
    if (isFromThisInstall && session.status === 'active') return activateAccount(session, store);

    await store.close();
    if (!isFromThisInstall) return wipeAccount(session.accountId, 'signedOut');
    onStateChange({ account: null, endReason: 'expired' });
    void wipeIfAccountIsDeleted(session.accountId, session.token);
  }

  async function startSession(auth: AuthResponse, { isNewAccount } = { isNewAccount: false }): Promise<void> {
    if (resources) return;
    await finishInterruptedWipe();
    const store = await openAccountStore(services, auth.accountId);
    try {
      await store.runTransaction(async (transaction) => {
        await saveLocalValue(transaction, HAS_SIGNED_IN, true);
        await saveLocalValue(transaction, IS_SETUP_PENDING, isNewAccount);
      });
      await recordAccountSwitch(tokenStorage, auth.accountId);
      await writeStoredSession(tokenStorage, { status: 'active', ...auth });
    } catch (error) {
      // An open database cannot be deleted.
      await store.close();
      throw error;
    }
    activateAccount(auth, store);
  }

  /** The records stay, and upload when the same account signs in again. */
  async function expireSession(): Promise<void> {
    if (!resources) return;
    const { accountId, token, email } = resources.account;
    await runCleanupSteps([
      () => writeStoredSession(tokenStorage, { status: 'expired', accountId, token, email }),
      () => onStateChange({ account: null, endReason: 'expired' }),
      releaseResources,
      () => services.reminderNotifier.cancelAll(),
    ]);
  }

  async function wipeAccount(accountId: string, endReason: WipeReason): Promise<void> {
    await runCleanupSteps([
      // Written first, so that a process killed at any later point resumes the wipe at its next launch.
      () => writeStoredSession(tokenStorage, { status: 'wiping', accountId }),
      () => onStateChange({ account: null, endReason }),
      releaseResources,
      () => wipeAccountStorage(services, accountId),
    ]);
  }

  async function wipeSession(reason: WipeReason): Promise<void> {
    if (resources) await wipeAccount(resources.account.accountId, reason);
  }

  async function signOut(prepareWipe: () => Promise<boolean>): Promise<boolean> {
    const isConfirmed = await prepareWipe();
    if (isConfirmed) await wipeSession('signedOut');
    return isConfirmed;
  }

  async function wipeIfAccountIsDeleted(accountId: string, expiredToken: string): Promise<void> {
    if (!(await isAccountDeleted(createPublicClient(apiUrl), expiredToken))) return;
    await enqueueTask(async () => {
      // Another account may have signed in during the request.
      if (!resources) await wipeAccount(accountId, 'deleted');
    });
  }

  async function wipeDeletedInactiveAccounts(): Promise<void> {
    for (const { accountId, token } of await listInactiveAccounts(tokenStorage)) {
      if (token === null || (await isAccountDeleted(createPublicClient(apiUrl), token))) {
        await enqueueTask(() => wipeInactiveAccount(services, accountId));
      }
    }
  }

  return {
    restoreSession: () => enqueueTask(restoreSession),
    startSession: (auth, options) => enqueueTask(() => startSession(auth, options)),
    wipeSession: (reason) => enqueueTask(() => wipeSession(reason)),
    signOut: (prepareWipe) => enqueueTask(() => signOut(prepareWipe)),
    suspendSession: () => enqueueTask(releaseResources),
  };
}
