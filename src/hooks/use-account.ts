import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { ApiClient } from '@/api/client';
import type { AuthResponse } from '@/api/generated/schema';
import type { Store } from '@/database/store';
import type { SyncEngine } from '@/sync/sync-engine';

/** Everything that belongs to one sign-in. Nothing in it is reused by the next one. */
export type Account = AuthResponse & {
  store: Store;
  storeQueryClient: QueryClient;
  apiClient: ApiClient;
  syncEngine: SyncEngine;
};

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}
