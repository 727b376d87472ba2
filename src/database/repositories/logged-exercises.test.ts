import { writeRecords } from '@/database/record-writer';
import type { Store } from '@/database/store';
import { moveExercise, removeSlot, replaceExercise, type ExerciseEdit } from '@/domain/training/exercise-edits';
import { createPrescription, createSetEntry, createWorkoutSession } from '@test/factories/training';
import { createStore, saveRecords } from '@test/sqlite';
import { addExercises, editExercise, editExercises, saveSet } from './logged-exercises';
import { findWorkout } from './workout-sessions';

const LEG_PRESS = { exercise: 'Leg press', measureType: 'weight_reps' } as const;
const VALUES = {
  weightKg: 60,
  reps: 5,
  distanceM: null,
  durationSec: null,
  effortType: 'rpe',
  effortValue: null,
  isWarmup: false,
} as const;
const session = createWorkoutSession({
  status: 'in_progress',
  endedAt: null,
  plannedExercises: [createPrescription({ sets: 2 }), createPrescription({ exercise: 'Bench press', sets: 3 })],
});
let store: Store;

function saveSquatSet(rowIndex: number) {
  return writeRecords(store, (writer) =>
    saveSet(writer, { session, exerciseName: 'Back squat', rowIndex, values: VALUES }, 1)
  );
}

function editSquat(edit: ExerciseEdit) {
  return writeRecords(store, (writer) => editExercise(writer, session.id, 'Back squat', edit));
}

async function readSets() {
  return (await findWorkout(store.database, session.id))?.sets;
}

async function readPlan() {
  const workout = await findWorkout(store.database, session.id);
  return workout?.session.plannedExercises.map(({ sets, exercise }) => `${sets} ${exercise}`);
}

beforeEach(async () => {
  store = await createStore();
  await saveRecords(store, 'workoutSession', [session]);
});

it('stores one set when a row is saved twice at once', async () => {
  await Promise.all([saveSquatSet(0), saveSquatSet(0)]);

  expect(await readSets()).toHaveLength(1);
});

it('stores no effort scale without an effort value', async () => {
  await saveSquatSet(0);

  expect(await readSets()).toMatchObject([{ effortType: null }]);
});

it('does not rewrite the session when a set is saved', async () => {
  const listener = jest.fn();
  store.subscribe(listener);

  await saveSquatSet(0);

  expect(listener).toHaveBeenCalledWith(new Set(['setEntry', 'localWrite']));
});

it('moves later sets up when a row is deleted', async () => {
  await saveSquatSet(1);

  await editSquat((exercise) => removeSlot(exercise, 0));

  expect(await readSets()).toMatchObject([{ order: 0 }]);
});

it('deletes the sets of a removed exercise', async () => {
  await saveSquatSet(0);

  await editSquat(() => []);

  expect(await readSets()).toEqual([]);
});

it('gives a replacement the rows that are not logged yet', async () => {
  await saveSquatSet(0);

  await editSquat((exercise) => replaceExercise(exercise, LEG_PRESS));

  expect(await readPlan()).toEqual(['1 Back squat', '1 Leg press', '3 Bench press']);
});

it('renames the sets when a fully logged exercise is replaced', async () => {
  await Promise.all([saveSquatSet(0), saveSquatSet(1)]);

  await editSquat((exercise) => replaceExercise(exercise, LEG_PRESS));

  expect(await readSets()).toMatchObject([{ exercise: 'Leg press' }, { exercise: 'Leg press' }]);
});

it('reorders exercises', async () => {
  await writeRecords(store, (writer) =>
    editExercises(writer, session.id, (exercises) => moveExercise(exercises, 'Bench press', -1))
  );

  expect(await readPlan()).toEqual(['3 Bench press', '2 Back squat']);
});

it('adds only the exercises that are not in the session', async () => {
  await writeRecords(store, (writer) => addExercises(writer, session, [createPrescription(), LEG_PRESS]));

  expect(await readPlan()).toEqual(['2 Back squat', '3 Bench press', '3 Leg press']);
});

it('adds a bodyweight exercise with a weight column when it had weight last time', async () => {
  const lastSession = createWorkoutSession({ startedAt: 10 });
  await saveRecords(store, 'workoutSession', [lastSession]);
  await saveRecords(store, 'setEntry', [
    createSetEntry({ sessionId: lastSession.id, exercise: 'Pull-up', weightKg: 10, completedAt: 10 }),
  ]);

  await writeRecords(store, (writer) => addExercises(writer, session, [{ exercise: 'Pull-up', measureType: 'reps' }]));

  const workout = await findWorkout(store.database, session.id);
  expect(workout?.session.plannedExercises.at(-1)).toMatchObject({ exercise: 'Pull-up', measureType: 'weight_reps' });
});

it('dates a set that is added to an imported session without an end time at its start', async () => {
  const importedSession = { ...session, status: 'saved', startedAt: 10 } as const;
  const submission = { session: importedSession, exerciseName: 'Back squat', rowIndex: 0, values: VALUES };

  await writeRecords(store, (writer) => saveSet(writer, submission, 999));

  expect(await readSets()).toMatchObject([{ completedAt: 10 }]);
});
