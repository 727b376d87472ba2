import type { Store } from '@/database/store';
import { subscribeToForeground, subscribeToReconnect } from '@/services/app-events';
import { openChangeSocket } from './change-socket';
import type { SyncEngine } from './sync-engine';

const WRITE_DEBOUNCE_MS = 800;

type SyncTriggerOptions = { syncEngine: SyncEngine; store: Store; apiUrl: string; token: string };

/** Syncs now, after a write, on foreground, on reconnect and on a change notification, until the result is called. */
export function startSyncTriggers({ syncEngine, store, apiUrl, token }: SyncTriggerOptions): () => void {
  const socket = openChangeSocket(apiUrl, token, () => void syncEngine.syncNow());

  function resumeSync(): void {
    // The system can drop a socket in the background without a close event.
    socket.reconnect();
    void syncEngine.syncNow();
  }

  const cleanups = [
    socket.close,
    subscribeToForeground(resumeSync),
    subscribeToReconnect(resumeSync),
    store.subscribe((changedTopics) => {
      if (changedTopics.has('localWrite')) syncEngine.scheduleSync(WRITE_DEBOUNCE_MS);
    }),
  ];
  void syncEngine.syncNow();
  return () => cleanups.forEach((cleanup) => cleanup());
}
