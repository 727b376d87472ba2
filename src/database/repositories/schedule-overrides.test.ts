import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { buildNextSession } from '@/domain/programs/next-session';
import { createProfile } from '@test/factories/profile';
import { createEnrollment } from '@test/factories/programs';
import { createStore, saveRecords } from '@test/sqlite';
import { listActivePrograms } from './active-programs';
import { moveSession, skipSession } from './schedule-overrides';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';

const enrollment = createEnrollment({ trainingWeekdays: [2, 4, 6] });
let store: Store;

async function readNextSession(today: string) {
  const [activeProgram] = await listActivePrograms(store.database);
  return buildNextSession(activeProgram, today, createProfile());
}

async function skipNextSession(today: string) {
  const nextSession = await readNextSession(today);
  await writeRecords(store, (writer) => skipSession(writer, nextSession, today));
}

function moveNextSession(targetDate: string) {
  return writeRecords(store, (writer) => moveSession(writer, enrollment, { today: TUESDAY, targetDate }));
}

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'enrollment', [enrollment]);
});

it('offers the same program day on the next training day after a skip', async () => {
  await skipNextSession(TUESDAY);

  expect(await readNextSession(WEDNESDAY)).toMatchObject({ dueDate: THURSDAY, programDay: { week: 1, day: 1 } });
});

it('marks today as skipped when the skipped session was due later', async () => {
  await skipNextSession(WEDNESDAY);

  expect(await readNextSession(WEDNESDAY)).toMatchObject({ status: 'skipped', dueDate: SATURDAY });
});

it('does not bring a moved session forward when it is skipped', async () => {
  await moveNextSession(FRIDAY);

  await skipNextSession(TUESDAY);

  expect((await readNextSession(TUESDAY)).dueDate).toBe(SATURDAY);
});

it('replaces a move with the next move', async () => {
  await moveNextSession(FRIDAY);

  await moveNextSession(WEDNESDAY);

  expect((await readNextSession(TUESDAY)).schedule.overrides).toMatchObject([{ date: TUESDAY, targetDate: WEDNESDAY }]);
});

it('removes a move that returns to the original day', async () => {
  await moveNextSession(FRIDAY);

  await moveNextSession(TUESDAY);

  expect((await readNextSession(TUESDAY)).schedule.overrides).toEqual([]);
});

it('restores the schedule when a skipped session moves back to its day', async () => {
  await skipNextSession(TUESDAY);

  await moveNextSession(TUESDAY);

  expect((await readNextSession(TUESDAY)).schedule.overrides).toEqual([]);
});

it('replaces a skip with a move, so that the following training day is kept', async () => {
  await skipNextSession(TUESDAY);

  await moveNextSession(WEDNESDAY);

  expect((await readNextSession(TUESDAY)).schedule.overrides).toMatchObject([{ date: TUESDAY, targetDate: WEDNESDAY }]);
});
