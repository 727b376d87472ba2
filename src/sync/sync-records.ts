import { getErrorCode } from '@/api/errors';
import type { SyncRequest, SyncResponse } from '@/api/generated/schema';
import { readLocalValue, saveLocalValue } from '@/database/local-values';
import { markSyncedRecordsDirty } from '@/database/record-versions';
import type { Store, Transaction } from '@/database/store';
import { applyPulledChanges } from './pull';
import { acknowledgePush, readPushBatch, type LocalChange } from './push';
import { HAS_COMPLETED_FIRST_PULL, IS_PHOTO_CHECK_PENDING, SKIPPED_FIELD_PATHS, SYNC_CURSOR } from './sync-values';
import { canStoreSkippedField, hasKnownType, saveSkippedFields } from './unknown-fields';

export type SendSyncRequest = (request: SyncRequest) => Promise<SyncResponse>;

/** Pushes and pulls until nothing is left on either side. Only one call per store may run at a time. */
export async function syncRecords(store: Store, sendRequest: SendSyncRequest): Promise<void> {
  if (await canStoreSkippedField(store.database)) await store.runTransaction(resetSyncState);
  try {
    await exchangeAllPages(store, sendRequest);
  } catch (error) {
    if (getErrorCode(error) !== 'cursor_expired') throw error;
    // The server was restored from a backup and may lack records that it once acknowledged.
    await store.runTransaction(async (transaction) => {
      await resetSyncState(transaction);
      await saveLocalValue(transaction, IS_PHOTO_CHECK_PENDING, true);
    });
    await exchangeAllPages(store, sendRequest);
  }
}

/** Makes the next exchange pull everything. It also pushes everything, since without a cursor a restore goes unnoticed. */
async function resetSyncState(transaction: Transaction): Promise<void> {
  await markSyncedRecordsDirty(transaction.database);
  await saveLocalValue(transaction, SYNC_CURSOR, null);
  await saveLocalValue(transaction, SKIPPED_FIELD_PATHS, []);
}

async function exchangeAllPages(store: Store, sendRequest: SendSyncRequest): Promise<void> {
  let hasMoreToPull = true;
  let request = await store.runTransaction(readRequest);
  while (hasMoreToPull || request.changes.length > 0) {
    const { changes } = request;
    const response = await sendRequest(request);
    await store.runTransaction((transaction) => applyResponse(transaction, changes, response));
    hasMoreToPull = response.hasMore;
    request = await store.runTransaction(readRequest);
  }
}

async function readRequest({ database }: Transaction): Promise<{ cursor: string | null; changes: LocalChange[] }> {
  return { cursor: await readLocalValue(database, SYNC_CURSOR), changes: await readPushBatch(database) };
}

async function applyResponse(
  transaction: Transaction,
  pushedChanges: LocalChange[],
  response: SyncResponse
): Promise<void> {
  await acknowledgePush(transaction, pushedChanges, response.rejectedRecords);
  await applyPulledChanges(transaction, response.changes.filter(hasKnownType));
  await saveSkippedFields(transaction, response.changes);
  await saveLocalValue(transaction, SYNC_CURSOR, response.cursor);
  if (!response.hasMore) await saveLocalValue(transaction, HAS_COMPLETED_FIRST_PULL, true);
}
