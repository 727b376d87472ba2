import { formatClockTime } from '@/domain/date-format';
import { formatCount } from '@/domain/numbers';
import type { SyncState } from '@/sync/sync-engine';

type SyncStatus = { title: string; detail: string };

export function describeSyncStatus(
  { status, lastSyncedAt }: SyncState,
  dirtyCount: number,
  rejectedCount: number
): SyncStatus {
  const changes = formatCount(dirtyCount, 'change');
  const waitingDetail = dirtyCount > 0 ? `${changes} waiting` : 'Nothing waiting';

  if (status === 'offline') return { title: 'Offline', detail: waitingDetail };
  if (status === 'error') return { title: 'Sync is paused', detail: waitingDetail };
  if (dirtyCount > 0) return { title: 'Syncing', detail: `Sending ${changes}` };
  if (lastSyncedAt === null) return { title: 'Syncing', detail: 'Looking for changes' };

  const syncTime = new Date(lastSyncedAt);
  return {
    title: rejectedCount > 0 ? 'Partly synced' : 'Up to date',
    detail: `Synced at ${formatClockTime(syncTime.getHours(), syncTime.getMinutes())}`,
  };
}
