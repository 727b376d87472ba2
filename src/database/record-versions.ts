import { and, count, eq, inArray, sql } from 'drizzle-orm';
import { chunk } from 'remeda';
import type { RecordType } from '@/domain/records';
import { MAX_ROWS_PER_STATEMENT, type Database } from './database';
import { recordVersions } from './schema/local';

export type RecordVersion = typeof recordVersions.$inferSelect;

const PRIMARY_KEY = [recordVersions.type, recordVersions.id];

/** Sets `updatedAt` to max(now, previous + 1), so that a write outranks what it replaces even with a slow clock. */
export async function markRecordsDirty(
  database: Database,
  type: RecordType,
  ids: string[],
  now: number
): Promise<void> {
  for (const idChunk of chunk(ids, MAX_ROWS_PER_STATEMENT)) {
    await database
      .insert(recordVersions)
      .values(idChunk.map((id) => ({ type, id, updatedAt: now, status: 'dirty' as const })))
      .onConflictDoUpdate({
        target: PRIMARY_KEY,
        set: { updatedAt: sql`max(${now}, ${recordVersions.updatedAt} + 1)`, status: 'dirty', rejectionReason: null },
      });
  }
}

/** Keeps each `updatedAt`, so that the server still picks the newest write. */
export async function markSyncedRecordsDirty(database: Database): Promise<void> {
  await database.update(recordVersions).set({ status: 'dirty' }).where(eq(recordVersions.status, 'synced'));
}

export async function saveVersions(database: Database, versions: RecordVersion[]): Promise<void> {
  for (const versionChunk of chunk(versions, MAX_ROWS_PER_STATEMENT)) {
    await database
      .insert(recordVersions)
      .values(versionChunk)
      .onConflictDoUpdate({
        target: PRIMARY_KEY,
        set: {
          updatedAt: sql`excluded.updated_at`,
          status: sql`excluded.status`,
          rejectionReason: sql`excluded.rejection_reason`,
        },
      });
  }
}

export async function findUpdatedAtById(
  database: Database,
  type: RecordType,
  ids: string[]
): Promise<Map<string, number>> {
  const rows = await database
    .select({ id: recordVersions.id, updatedAt: recordVersions.updatedAt })
    .from(recordVersions)
    .where(and(eq(recordVersions.type, type), inArray(recordVersions.id, ids)));
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export function listVersions(
  database: Database,
  status: RecordVersion['status'],
  limit: number
): Promise<RecordVersion[]> {
  return database.select().from(recordVersions).where(eq(recordVersions.status, status)).limit(limit);
}

export async function countVersions(database: Database, statuses: RecordVersion['status'][]): Promise<number> {
  const [row] = await database
    .select({ count: count() })
    .from(recordVersions)
    .where(inArray(recordVersions.status, statuses));
  return row?.count ?? 0;
}
