import type { ProgramDayRef } from '@/api/generated/schema';
import { findRecord } from '@/database/record-tables';
import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { createEnrollment, createProgram } from '@test/factories/programs';
import { createWorkoutSession } from '@test/factories/training';
import { createStore, saveRecords } from '@test/sqlite';
import { addEnrollment, listCurrentEnrollments } from './enrollments';
import { deleteWorkout, saveWorkoutSession } from './workout-sessions';

const enrollment = createEnrollment();
let store: Store;

async function saveProgramDay(programDayRef: ProgramDayRef) {
  const session = createWorkoutSession({ enrollmentId: enrollment.id, programDayRef });
  await writeRecords(store, (writer) => saveWorkoutSession(writer, session));
  return session;
}

function readStoredEnrollment() {
  return findRecord(store.database, 'enrollment', enrollment.id);
}

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'enrollment', [enrollment]);
});

it('advances to the next week after the last day of a week', async () => {
  await saveProgramDay({ week: 1, day: 2 });

  expect(await readStoredEnrollment()).toMatchObject({ currentWeek: 2, currentDay: 1 });
});

it('advances once when the same day is saved twice', async () => {
  await saveProgramDay({ week: 1, day: 1 });
  await saveProgramDay({ week: 1, day: 1 });

  expect(await readStoredEnrollment()).toMatchObject({ currentWeek: 1, currentDay: 2 });
});

it('completes the enrollment when the last day is saved', async () => {
  await saveProgramDay({ week: 2, day: 2 });

  expect(await readStoredEnrollment()).toMatchObject({ status: 'completed' });
});

it('does not advance for a discarded session', async () => {
  const fields = { enrollmentId: enrollment.id, programDayRef: { week: 1, day: 1 } };

  await saveRecords(store, 'workoutSession', [createWorkoutSession({ ...fields, status: 'discarded' })]);

  expect(await listCurrentEnrollments(store.database)).toMatchObject([{ currentDay: 1 }]);
});

it('keeps the position when a stale phone overwrites the enrollment', async () => {
  await saveProgramDay({ week: 1, day: 2 });

  await saveRecords(store, 'enrollment', [{ ...enrollment, status: 'paused' }]);

  expect(await listCurrentEnrollments(store.database)).toMatchObject([{ status: 'paused', currentWeek: 2 }]);
});

it('offers a day again after its session is deleted', async () => {
  await saveProgramDay({ week: 1, day: 1 });
  const session = await saveProgramDay({ week: 1, day: 2 });

  await writeRecords(store, (writer) => deleteWorkout(writer, session.id));

  expect(await readStoredEnrollment()).toMatchObject({ currentWeek: 1, currentDay: 2 });
});

it('starts a completed program again at its first day', async () => {
  await saveProgramDay({ week: 2, day: 2 });

  await writeRecords(store, (writer) =>
    addEnrollment(writer, createProgram(), { startDate: enrollment.startDate, trainingWeekdays: [1] })
  );

  expect(await listCurrentEnrollments(store.database)).toMatchObject([{ status: 'active', currentWeek: 1 }]);
});
