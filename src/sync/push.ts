import type { PushedChange, RejectedRecord } from '@/api/generated/schema';
import type { Database } from '@/database/database';
import { findRecords } from '@/database/record-tables';
import { findUpdatedAtById, listVersions, saveVersions, type RecordVersion } from '@/database/record-versions';
import type { Transaction } from '@/database/store';
import type { RecordType } from '@/domain/records';
import { groupByType } from './group-by-type';

const MAX_PUSH_COUNT = 500;
// Far below the server's 4 MB, so that a push on a slow connection can complete between two interruptions.
const MAX_PUSH_CHARACTERS = 250_000;

export type LocalChange = PushedChange & { type: RecordType };

/** Returns as many dirty records as fit one request, and always at least one if there is any. */
export async function readPushBatch(database: Database): Promise<LocalChange[]> {
  const changes: LocalChange[] = [];
  let characterCount = 0;

  for (const { type, items, ids } of groupByType(await listVersions(database, 'dirty', MAX_PUSH_COUNT))) {
    const records = await findRecords(database, type, ids);
    const contentById = new Map(records.map(({ id, ...content }) => [id, content]));

    for (const { id, updatedAt } of items) {
      const change = { type, id, updatedAt, content: contentById.get(id) ?? null };
      changes.push(change);
      characterCount += JSON.stringify(change).length;
      if (characterCount >= MAX_PUSH_CHARACTERS) return changes;
    }
  }
  return changes;
}

/** Marks each pushed record as synced or rejected, unless it was edited while the request was under way. */
export async function acknowledgePush(
  { database, changedTopics }: Transaction,
  changes: LocalChange[],
  rejectedRecords: RejectedRecord[]
): Promise<void> {
  for (const { type, items, ids } of groupByType(changes)) {
    const updatedAtById = await findUpdatedAtById(database, type, ids);
    const versions = items
      .filter(({ id, updatedAt }) => updatedAtById.get(id) === updatedAt)
      .map(({ id, updatedAt }): RecordVersion => {
        const rejectionReason =
          rejectedRecords.find((record) => record.type === type && record.id === id)?.reason ?? null;
        return { type, id, updatedAt, status: rejectionReason === null ? 'synced' : 'rejected', rejectionReason };
      });
    await saveVersions(database, versions);
    changedTopics.add('syncResult');
  }
}
