import { and, eq, inArray } from 'drizzle-orm';
import { chunk, intersection, omit, unique } from 'remeda';
import * as z from 'zod/v3';
import { MAX_ROWS_PER_STATEMENT, type Database } from '@/database/database';
import { readLocalValue, saveLocalValue, type LocalValue } from '@/database/local-values';
import { findUpdatedAtById } from '@/database/record-versions';
import { writeRecords, type RecordWriter } from '@/database/record-writer';
import { recordVersions } from '@/database/schema/local';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { Store } from '@/database/store';
import type { ImportedSession } from '@/domain/workout-import/imported-sessions';

// An import and its Undo write as if at the Unix epoch. Under last-write-wins they then lose to every edit or deletion
// by the member, including one that this phone has not pulled yet.
const IMPORT_UPDATED_AT = 1;
// Each Undo and repeated import adds 1 to `updatedAt`. A value above this one comes from a clock, and so from an edit.
const MAX_IMPORT_UPDATED_AT = 1_000_000;
const SESSIONS_PER_BATCH = 50;

type ProgressListener = (fraction: number) => void;

const lastImportSchema = z.object({ fileName: z.string(), sessionIds: z.array(z.string()) }).nullable();

export const LAST_IMPORT: LocalValue<z.infer<typeof lastImportSchema>> = {
  key: 'lastWorkoutImport',
  schema: lastImportSchema,
  defaultValue: null,
};

async function listStoredSessionIds(database: Database, ids: string[]): Promise<string[]> {
  const rows = await database
    .select({ id: workoutSessions.id })
    .from(workoutSessions)
    .where(inArray(workoutSessions.id, ids));
  return rows.map(({ id }) => id);
}

/** A deletion by the member counts as an edit. */
async function listEditedSessionIds(database: Database, ids: string[]): Promise<string[]> {
  const updatedAtById = await findUpdatedAtById(database, 'workoutSession', ids);
  return ids.filter((id) => (updatedAtById.get(id) ?? 0) > MAX_IMPORT_UPDATED_AT);
}

/** Leaves out the sessions that are already stored, and those that the member deleted after an earlier import. */
export async function filterNewSessions(database: Database, sessions: ImportedSession[]): Promise<ImportedSession[]> {
  const knownIds = new Set<string>();
  for (const sessionChunk of chunk(sessions, MAX_ROWS_PER_STATEMENT)) {
    const ids = sessionChunk.map(({ id }) => id);
    for (const id of await listStoredSessionIds(database, ids)) knownIds.add(id);
    for (const id of await listEditedSessionIds(database, ids)) knownIds.add(id);
  }
  return sessions.filter(({ id }) => !knownIds.has(id));
}

async function saveNewSessions(writer: RecordWriter, sessions: ImportedSession[]): Promise<void> {
  // A pull can have brought some of them since the preview.
  const newSessions = await filterNewSessions(writer.database, sessions);
  await writer.saveRecords(
    'workoutSession',
    newSessions.map((session) => omit(session, ['sets']))
  );
  await writer.saveRecords(
    'setEntry',
    newSessions.flatMap((session) => session.sets)
  );
}

async function deleteUneditedSessions(writer: RecordWriter, ids: string[]): Promise<void> {
  const sets = await writer.database
    .select({ id: setEntries.id, sessionId: setEntries.sessionId, updatedAt: recordVersions.updatedAt })
    .from(setEntries)
    .leftJoin(recordVersions, and(eq(recordVersions.type, 'setEntry'), eq(recordVersions.id, setEntries.id)))
    .where(inArray(setEntries.sessionId, ids));
  const editedIds = new Set([
    ...(await listEditedSessionIds(writer.database, ids)),
    ...sets.filter((set) => (set.updatedAt ?? 0) > MAX_IMPORT_UPDATED_AT).map((set) => set.sessionId),
  ]);

  const sessionIds = (await listStoredSessionIds(writer.database, ids)).filter((id) => !editedIds.has(id));
  const setIds = sets.filter((set) => !editedIds.has(set.sessionId)).map((set) => set.id);
  await writer.deleteRecords('workoutSession', sessionIds);
  await writer.deleteRecords('setEntry', setIds);
}

/** Each batch is a short transaction of whole sessions, so other reads interleave and an interruption loses nothing. */
async function writeInBatches<Item>(
  store: Store,
  items: Item[],
  writeBatch: (writer: RecordWriter, batch: Item[]) => Promise<void>,
  onProgress?: ProgressListener
): Promise<void> {
  const batches = chunk(items, SESSIONS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    await writeRecords(store, (writer) => writeBatch(writer, batch), IMPORT_UPDATED_AT);
    onProgress?.((index + 1) / batches.length);
  }
}

export async function importSessions(
  store: Store,
  { fileName, sessions }: { fileName: string; sessions: ImportedSession[] },
  onProgress?: ProgressListener
): Promise<void> {
  const newIds = sessions.map(({ id }) => id);
  const previousIds = (await readLocalValue(store.database, LAST_IMPORT))?.sessionIds ?? [];
  // Sessions of the last import are still new only if it was interrupted, and Undo then covers both parts.
  const isResumed = intersection(previousIds, newIds).length > 0;
  const sessionIds = isResumed ? unique([...previousIds, ...newIds]) : newIds;
  await store.runTransaction((transaction) => saveLocalValue(transaction, LAST_IMPORT, { fileName, sessionIds }));
  await writeInBatches(store, sessions, saveNewSessions, onProgress);
}

/** Removes the sessions of this phone's last import, except those that the member has edited since. */
export async function undoLastImport(store: Store, onProgress?: ProgressListener): Promise<void> {
  const lastImport = await readLocalValue(store.database, LAST_IMPORT);
  await writeInBatches(store, lastImport?.sessionIds ?? [], deleteUneditedSessions, onProgress);
  await store.runTransaction((transaction) => saveLocalValue(transaction, LAST_IMPORT, null));
}
