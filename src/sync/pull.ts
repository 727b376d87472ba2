import { uniqueBy } from 'remeda';
import { replaceRows } from '@/database/record-tables';
import { findUpdatedAtById, saveVersions, type RecordVersion } from '@/database/record-versions';
import type { Transaction } from '@/database/store';
import type { Change } from '@/domain/records';
import { groupByType } from './group-by-type';

/** Applies each change that is at least as new as the local record. The server's row wins a tie on every phone. */
export async function applyPulledChanges({ database, changedTopics }: Transaction, changes: Change[]): Promise<void> {
  for (const { type, items, ids } of groupByType(changes)) {
    const updatedAtById = await findUpdatedAtById(database, type, ids);
    // A row that beat a pushed record can also be part of the pulled page.
    const winners = uniqueBy(items, ({ id }) => id).filter(
      ({ id, updatedAt }) => updatedAt >= (updatedAtById.get(id) ?? 0)
    );
    if (winners.length === 0) continue;

    const winnerIds = winners.map(({ id }) => id);
    const liveRows = winners.flatMap(({ id, content }) => (content ? [{ ...content, id }] : []));
    const versions = winners.map(({ id, updatedAt }): RecordVersion => ({
      type,
      id,
      updatedAt,
      status: 'synced',
      rejectionReason: null,
    }));
    await replaceRows(database, type, winnerIds, liveRows);
    await saveVersions(database, versions);
    // A winner can replace a record that was dirty or rejected.
    changedTopics.add(type).add('syncResult');
  }
}
