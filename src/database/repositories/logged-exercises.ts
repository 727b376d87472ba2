import { differenceWith, isDeepEqual, sumBy, uniqueBy } from 'remeda';
import { createRecordId } from '@/database/record-id';
import type { RecordWriter } from '@/database/record-writer';
import type { WorkoutSession } from '@/domain/records';
import { replaceSlot, type ExerciseEdit } from '@/domain/training/exercise-edits';
import {
  buildEmptyExercise,
  buildLoggedExercises,
  buildPrescription,
  buildSetEntries,
  type ExerciseChoice,
  type LoggedExercise,
} from '@/domain/training/logged-exercises';
import { canShowSets, inferMeasureType, type SetValues } from '@/domain/training/set-fields';
import { MAX_EXERCISES_PER_SESSION } from '@/domain/training/set-limits';
import { listLastSets } from './exercise-history';
import { findWorkout } from './workout-sessions';

const DEFAULT_SET_COUNT = 3;

/** Applies `edit` to the stored exercises of a session, and writes only the records that it changed. */
export async function editExercises(
  writer: RecordWriter,
  sessionId: string,
  edit: (exercises: LoggedExercise[]) => LoggedExercise[]
): Promise<void> {
  const workout = await findWorkout(writer.database, sessionId);
  if (!workout) return;
  const exercises = edit(buildLoggedExercises(workout)).filter(({ slots }) => slots.length > 0);

  const sets = exercises.flatMap(buildSetEntries);
  const removedSetIds = workout.sets.map(({ id }) => id).filter((id) => !sets.some((set) => set.id === id));
  await writer.deleteRecords('setEntry', removedSetIds);
  await writer.saveRecords('setEntry', differenceWith(sets, workout.sets, isDeepEqual));

  // A run's plan holds its intervals, which the log does not edit. Its length follows the edited time.
  if (workout.session.kind === 'run') {
    const endedAt = workout.session.startedAt + sumBy(sets, (set) => set.durationSec ?? 0) * 1000;
    return writer.updateRecord('workoutSession', sessionId, { endedAt });
  }

  const plannedExercises = exercises.map(buildPrescription);
  if (isDeepEqual(plannedExercises, workout.session.plannedExercises)) return;
  await writer.updateRecord('workoutSession', sessionId, { plannedExercises });
}

export function editExercise(writer: RecordWriter, sessionId: string, name: string, edit: ExerciseEdit): Promise<void> {
  return editExercises(writer, sessionId, (exercises) =>
    exercises.flatMap((exercise) => (exercise.exercise === name ? edit(exercise) : exercise))
  );
}

/** Each exercise starts with the rows and columns that it had last time. One that is already in the session is skipped. */
export async function addExercises(
  writer: RecordWriter,
  session: WorkoutSession,
  choices: ExerciseChoice[]
): Promise<void> {
  const newExercises: LoggedExercise[] = [];
  for (const choice of choices) {
    const lastSets = await listLastSets(writer.database, session, choice.exercise);
    const measureType = canShowSets(choice.measureType, lastSets) ? choice.measureType : inferMeasureType(lastSets);
    const defaultRowCount = measureType === 'distance_duration' ? 1 : DEFAULT_SET_COUNT;
    newExercises.push(buildEmptyExercise({ ...choice, measureType }, lastSets.length || defaultRowCount));
  }
  await editExercises(writer, session.id, (exercises) =>
    uniqueBy([...exercises, ...newExercises], ({ exercise }) => exercise).slice(0, MAX_EXERCISES_PER_SESSION)
  );
}

type SetSubmission = { session: WorkoutSession; exerciseName: string; rowIndex: number; values: SetValues };

/** Saving a row again updates its set, so a double tap stores one. */
export function saveSet(writer: RecordWriter, submission: SetSubmission, now: number): Promise<void> {
  const { session, exerciseName, rowIndex, values } = submission;
  // An imported session can lack `endedAt`. With `now`, its sets would become the latest of their exercise.
  const completedAt = session.status === 'saved' ? (session.endedAt ?? session.startedAt) : now;
  return editExercise(writer, session.id, exerciseName, (exercise) => {
    const storedSet = exercise.slots[rowIndex];
    return replaceSlot(exercise, rowIndex, {
      ...values,
      id: storedSet?.id ?? createRecordId(),
      sessionId: session.id,
      exercise: exerciseName,
      order: rowIndex,
      effortType: values.effortValue === null ? null : values.effortType,
      completedAt: storedSet?.completedAt ?? completedAt,
    });
  });
}
