import { eq } from 'drizzle-orm';
import { findRecord } from '@/database/record-tables';
import { writeRecords } from '@/database/record-writer';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { Store } from '@/database/store';
import { parseWorkoutCsv } from '@/domain/workout-import/parse-workout-csv';
import { applyPulledChanges } from '@/sync/pull';
import { createStore } from '@test/sqlite';
import { readCsvFixture } from '@test/workout-csv';
import { filterNewSessions, importSessions, undoLastImport } from './workout-imports';

const { sessions } = parseWorkoutCsv(readCsvFixture('strong'), { weightUnit: 'kg', distanceUnit: 'km' });
const [legsSession] = sessions;
const [firstSet] = legsSession.sets;
let store: Store;

function importFixture() {
  return importSessions(store, { fileName: 'strong.csv', sessions });
}

async function listSessionNames() {
  const rows = await store.database.select().from(workoutSessions).orderBy(workoutSessions.date);
  return rows.map(({ name }) => name);
}

function editFirstSet() {
  return writeRecords(store, (writer) => writer.updateRecord('setEntry', firstSet.id, { reps: 9 }));
}

beforeEach(async () => {
  store = await createStore();
  await importFixture();
});

it('finds nothing new in a file that was imported', async () => {
  expect(await filterNewSessions(store.database, sessions)).toEqual([]);
});

it('keeps an edit when the file is imported again', async () => {
  await editFirstSet();

  await importFixture();

  expect(await findRecord(store.database, 'setEntry', firstSet.id)).toMatchObject({ reps: 9 });
});

it('does not restore a session that the member deleted', async () => {
  await writeRecords(store, (writer) => writer.deleteRecords('workoutSession', [legsSession.id]));

  await importFixture();

  expect(await listSessionNames()).toEqual(['Café run']);
});

it('loses to a change that another phone made before the import', async () => {
  const deletion = {
    type: 'workoutSession',
    id: legsSession.id,
    updatedAt: Date.now() - 60_000,
    content: null,
  } as const;

  await store.runTransaction((transaction) => applyPulledChanges(transaction, [deletion]));

  expect(await listSessionNames()).toEqual(['Café run']);
});

it('removes the sessions and their sets on Undo', async () => {
  await undoLastImport(store);

  expect(await listSessionNames()).toEqual([]);
  expect(await store.database.select().from(setEntries)).toEqual([]);
});

it('keeps a session with an edited set on Undo', async () => {
  await editFirstSet();

  await undoLastImport(store);

  expect(await listSessionNames()).toEqual(['Legs']);
});

it('imports the file again after Undo', async () => {
  await undoLastImport(store);

  await importFixture();

  expect(await listSessionNames()).toEqual(['Legs', 'Café run']);
});

it('removes both parts of an interrupted import on Undo', async () => {
  const [, runSession] = sessions;
  await store.database.delete(workoutSessions).where(eq(workoutSessions.id, runSession.id));
  await importSessions(store, { fileName: 'strong.csv', sessions: [runSession] });

  await undoLastImport(store);

  expect(await listSessionNames()).toEqual([]);
});
