import { isOfflineError } from '@/api/errors';
import type { Store } from '@/database/store';
import { calculateBackoffMs } from './backoff';
import { syncRecords, type SendSyncRequest } from './sync-records';

export type SyncState = {
  status: 'idle' | 'syncing' | 'offline' | 'error';
  /** The share of the account that the running pull has covered, from 0 to 1. */
  progress: number;
  /** Epoch milliseconds of the last complete sync since launch. */
  lastSyncedAt: number | null;
};

export type SyncEngine = {
  /** Syncs after `delayMs`, replacing any sync that is scheduled. */
  scheduleSync: (delayMs: number) => void;
  /** Resolves to whether everything written before the call was exchanged with the server. */
  syncNow: () => Promise<boolean>;
  getState: () => SyncState;
  subscribe: (listener: () => void) => () => void;
  /** Resolves once the engine no longer uses the store. */
  stop: () => Promise<void>;
};

/** Runs one sync at a time, and retries with backoff. */
export function createSyncEngine(store: Store, sendRequest: SendSyncRequest): SyncEngine {
  const listeners = new Set<() => void>();
  let state: SyncState = { status: 'idle', progress: 0, lastSyncedAt: null };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestRun = Promise.resolve(true);
  let isRunQueued = false;
  let isStopped = false;
  let failureCount = 0;

  function updateState(fields: Partial<SyncState>): void {
    state = { ...state, ...fields };
    listeners.forEach((listener) => listener());
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void syncNow(), delayMs);
  }

  // A running sync may already have passed what the caller needs, so callers share one run that follows it.
  function syncNow(): Promise<boolean> {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(runSync);
    }
    return latestRun;
  }

  async function runSync(): Promise<boolean> {
    isRunQueued = false;
    clearTimeout(timer);
    if (isStopped) return false;

    // On a dead connection a retry lasts its whole timeout, so only a response ends the offline status.
    if (state.status !== 'offline') updateState({ status: 'syncing' });
    try {
      await syncRecords(store, async (request) => {
        const response = await sendRequest(request);
        updateState({ status: 'syncing', progress: response.progress });
        return response;
      });
    } catch (error) {
      failureCount += 1;
      updateState({ status: isOfflineError(error) ? 'offline' : 'error' });
      scheduleSync(calculateBackoffMs(failureCount));
      return false;
    }
    failureCount = 0;
    updateState({ status: 'idle', lastSyncedAt: Date.now() });
    return true;
  }

  return {
    scheduleSync,
    syncNow,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await latestRun;
    },
  };
}
