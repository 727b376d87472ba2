import { useSyncExternalStore } from 'react';
import type { SyncState } from '@/sync/sync-engine';
import { useAccount } from './use-account';

export function useSyncState(): SyncState {
  const { syncEngine } = useAccount();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getState);
}
