import { createAuthorisedClient } from '@/api/client';
import type { AuthResponse } from '@/api/generated/schema';
import { exchangeChanges } from '@/api/sync';
import type { Store } from '@/database/store';
import type { Account } from '@/hooks/use-account';
import { createStoreQueryClient } from '@/hooks/use-store-query';
import { createSyncEngine } from '@/sync/sync-engine';
import { startSyncTriggers } from '@/sync/sync-triggers';

export type AccountResources = { account: Account; release: () => Promise<void> };

type Options = {
  apiUrl: string;
  auth: AuthResponse;
  store: Store;
  onUnauthorised: (errorCode: string | undefined) => void;
};

/** Starts syncing `store`. `release` cancels every request, waits for sync to stop, and closes the store. */
export function createAccountResources({ apiUrl, auth, store, onUnauthorised }: Options): AccountResources {
  const { token } = auth;
  const abortController = new AbortController();
  const apiClient = createAuthorisedClient({ apiUrl, token, signal: abortController.signal, onUnauthorised });
  const storeQueryClient = createStoreQueryClient(store);
  const syncEngine = createSyncEngine(store, (request) => exchangeChanges(apiClient, request));
  const stopSyncTriggers = startSyncTriggers({ syncEngine, store, apiUrl, token });

  return {
    account: { ...auth, store, storeQueryClient, apiClient, syncEngine },
    async release() {
      stopSyncTriggers();
      abortController.abort();
      await syncEngine.stop();
      storeQueryClient.clear();
      await store.close();
    },
  };
}
