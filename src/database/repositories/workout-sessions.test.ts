import { writeRecords } from '@/database/record-writer';
import { setEntries } from '@/database/schema/training';
import type { Store } from '@/database/store';
import { createPrescription, createSetEntry, createWorkoutSession } from '@test/factories/training';
import { createStore, saveRecords } from '@test/sqlite';
import {
  deleteWorkout,
  findWorkout,
  finishWorkoutSession,
  listOpenWorkouts,
  listSavedSessions,
  updateWorkoutDetails,
} from './workout-sessions';

const STARTED_AT = Date.parse('2027-01-11T18:00:00Z');
const COMPLETED_AT = Date.parse('2027-01-11T18:20:00Z');
const FINISHED_AT = Date.parse('2027-01-11T18:30:00Z');
const NEXT_MORNING = Date.parse('2027-01-12T09:00:00Z');
const session = createWorkoutSession({
  status: 'in_progress',
  startedAt: STARTED_AT,
  endedAt: null,
  plannedExercises: [createPrescription(), createPrescription({ exercise: 'Bench press' })],
});
let store: Store;

function readWorkout() {
  return findWorkout(store.database, session.id);
}

function finishSession(now: number) {
  return writeRecords(store, (writer) => finishWorkoutSession(writer, session.id, now));
}

async function finishAndMoveSession(date: string) {
  await finishSession(FINISHED_AT);
  await writeRecords(store, (writer) =>
    updateWorkoutDetails(writer, session.id, { name: 'Legs', date, durationMin: 30 }, NEXT_MORNING)
  );
}

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'workoutSession', [session]);
  await saveRecords(store, 'setEntry', [createSetEntry({ sessionId: session.id, completedAt: COMPLETED_AT })]);
});

it('ends a workout when it is first finished', async () => {
  await finishSession(FINISHED_AT);
  await finishSession(FINISHED_AT + 5000);

  expect((await readWorkout())?.session).toMatchObject({ status: 'saved', endedAt: FINISHED_AT });
});

it('ends a workout that is saved hours late at its last set', async () => {
  await finishSession(NEXT_MORNING);

  expect((await readWorkout())?.session).toMatchObject({ date: '2027-01-11', endedAt: COMPLETED_AT });
});

it('drops the rows that were not logged when a workout is finished', async () => {
  await finishSession(FINISHED_AT);

  expect((await readWorkout())?.session.plannedExercises).toMatchObject([{ exercise: 'Back squat', sets: 1 }]);
});

it('keeps both workouts that two phones started', async () => {
  await saveRecords(store, 'workoutSession', [createWorkoutSession({ status: 'in_progress' })]);

  expect(await listOpenWorkouts(store.database)).toHaveLength(2);
});

it('lists the newest saved sessions up to the limit', async () => {
  const sessions = ['2027-01-02', '2027-01-09', '2027-01-05'].map((date) => createWorkoutSession({ date }));
  await saveRecords(store, 'workoutSession', sessions);

  expect(await listSavedSessions(store.database, 2)).toMatchObject([{ date: '2027-01-09' }, { date: '2027-01-05' }]);
});

it('moves the sets with a backdated workout', async () => {
  await finishAndMoveSession('2027-01-04');

  expect(await readWorkout()).toMatchObject({
    session: { date: '2027-01-04', startedAt: Date.parse('2027-01-04T18:00:00Z') },
    sets: [{ completedAt: Date.parse('2027-01-04T18:20:00Z') }],
  });
});

it('does not move a workout into the future', async () => {
  await finishAndMoveSession('2027-01-12');

  expect((await readWorkout())?.session.endedAt).toBe(NEXT_MORNING);
});

it('deletes the sets with their workout', async () => {
  await writeRecords(store, (writer) => deleteWorkout(writer, session.id));

  expect(await store.database.$count(setEntries)).toBe(0);
});
