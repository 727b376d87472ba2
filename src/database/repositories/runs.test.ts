import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { resumeClock } from '@/domain/runs/run-clock';
import { createRunPrescriptions } from '@test/factories/programs';
import { createSetEntry, createWorkoutSession } from '@test/factories/training';
import { createStore, saveRecords } from '@test/sqlite';
import { saveSet } from './logged-exercises';
import { updateRunClock } from './runs';
import { findWorkout, finishWorkoutSession } from './workout-sessions';

const session = createWorkoutSession({
  kind: 'run',
  status: 'in_progress',
  plannedExercises: createRunPrescriptions(),
});
let store: Store;

function startClock(sessionId: string) {
  return writeRecords(store, (writer) =>
    updateRunClock(writer, sessionId, (clock) => resumeClock(clock, session.startedAt / 1000))
  );
}

async function finishAfter(elapsedMs: number) {
  await writeRecords(store, (writer) => finishWorkoutSession(writer, session.id, session.startedAt + elapsedMs));
  return findWorkout(store.database, session.id);
}

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'workoutSession', [session]);
});

it('stores the time of a run that is saved outside its screen', async () => {
  await startClock(session.id);

  expect((await finishAfter(400_000))?.sets).toMatchObject([{ exercise: 'Run', durationSec: 400, distanceM: null }]);
});

it('does not use the clock of another run', async () => {
  await startClock('earlier-session');

  expect((await finishAfter(400_000))?.sets).toEqual([]);
});

it('ends a run that is saved late at the end of its last interval', async () => {
  await startClock(session.id);

  expect((await finishAfter(3_600_000))?.session.endedAt).toBe(session.startedAt + 1_110_000);
});

it('changes the length of a saved run with its edited time', async () => {
  await startClock(session.id);
  await finishAfter(400_000);
  const values = createSetEntry({ weightKg: null, reps: null, durationSec: 1800 });

  await writeRecords(store, (writer) =>
    saveSet(writer, { session, exerciseName: 'Run', rowIndex: 0, values }, Date.now())
  );

  expect((await findWorkout(store.database, session.id))?.session.endedAt).toBe(session.startedAt + 1_800_000);
});
