import type { SyncRequest, SyncResponse } from '@/api/generated/schema';
import { exchangeChanges } from '@/api/sync';
import { findRecords } from '@/database/record-tables';
import { recordVersions } from '@/database/schema/local';
import { openStore } from '@/database/store';
import { groupByType } from '@/sync/group-by-type';
import { createSyncEngine } from '@/sync/sync-engine';
import { connectToDatabase, createMemoryDatabase } from '@test/sqlite';
import { createClient, type Login } from './accounts';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

const cleanups: (() => Promise<void>)[] = [];

/** A real sync engine on real SQLite. A test may replace `login` and `sendRequest`. */
export async function createPhone(login: Login) {
  const database = await createMemoryDatabase();
  const store = await openStore(connectToDatabase(database));
  const phone = {
    login,
    store,
    engine: createSyncEngine(store, (request): Promise<SyncResponse> => phone.sendRequest(request)),
    sendRequest: (request: SyncRequest): Promise<SyncResponse> => exchangeChanges(createClient(phone.login), request),
  };
  cleanups.push(async () => {
    await phone.engine.stop();
    database.close();
  });
  return phone;
}

export async function closePhones(): Promise<void> {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}

/** Syncs twice in turn, so that the first phone also receives the changes of the last. */
export async function syncPhones(phones: Phone[]): Promise<void> {
  for (const { engine } of [...phones, ...phones]) {
    if (!(await engine.syncNow())) throw new Error(`sync ended with status ${engine.getState().status}`);
  }
}

/** Returns every record that the phone knows, ordered by type and id. A tombstone's `record` is null. */
export async function readRows({ store: { database } }: Phone) {
  const versions = await database.select().from(recordVersions).orderBy(recordVersions.type, recordVersions.id);
  const rows = [];
  for (const { type, items, ids } of groupByType(versions)) {
    const recordsById = new Map((await findRecords(database, type, ids)).map((record) => [record.id, record]));
    for (const { id, updatedAt, status } of items) {
      rows.push({ type, id, updatedAt, status, record: recordsById.get(id) ?? null });
    }
  }
  return rows;
}

/** Syncs `phones` and a new phone, which shows what the server holds, and returns the rows of each. */
export async function readRowsAfterSync(phones: Phone[]) {
  const allPhones = [...phones, await createPhone(phones[0].login)];
  await syncPhones(allPhones);
  return Promise.all(allPhones.map(readRows));
}
