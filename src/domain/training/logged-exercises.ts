import { clamp, firstBy, isNonNull, sumBy, unique } from 'remeda';
import type { Prescription } from '@/api/generated/schema';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { isRunPrescription } from '@/domain/runs/intervals';
import { inferMeasureType } from './set-fields';
import { MAX_SETS_PER_EXERCISE } from './set-limits';
import type { Workout } from './workout-sessions';

export type ExerciseChoice = Pick<Prescription, 'exercise' | 'measureType'>;

/** One exercise of the log. `slots` has an entry for each row: its saved set, or null. */
export type LoggedExercise = Omit<Prescription, 'sets'> & { slots: (SetEntry | null)[] };

const NO_TARGETS = { reps: null, durationSec: null, distanceM: null, recoverySec: null };

export function buildEmptyExercise({ exercise, measureType }: ExerciseChoice, rowCount: number): LoggedExercise {
  return { ...NO_TARGETS, exercise, measureType, slots: assignSlots([], rowCount) };
}

/** Puts each set in the row given by its `order`, as far as the rows allow: two phones can use the same value. */
function assignSlots(sortedSets: SetEntry[], plannedRowCount: number): LoggedExercise['slots'] {
  const rowCount = Math.max(plannedRowCount, sortedSets.length);
  const slots = new Array<SetEntry | null>(rowCount).fill(null);
  let rowIndex = -1;
  for (const [setIndex, set] of sortedSets.entries()) {
    rowIndex = clamp(set.order, { min: rowIndex + 1, max: rowCount - (sortedSets.length - setIndex) });
    slots[rowIndex] = set;
  }
  return slots;
}

/** A guided run plans many intervals but is logged as one set. */
function listLoggedPrescriptions({ kind, plannedExercises }: WorkoutSession): Prescription[] {
  if (kind === 'strength') return plannedExercises;
  const runPrescription = plannedExercises.find(isRunPrescription);
  return runPrescription ? [{ ...runPrescription, ...NO_TARGETS, sets: 1 }] : [];
}

/** Joins sets to their planned exercise by name. Sets whose exercise left the plan on another phone come last. */
export function buildLoggedExercises({ session, sets }: Workout): LoggedExercise[] {
  const prescriptions = listLoggedPrescriptions(session);
  return unique([...prescriptions, ...sets].map(({ exercise }) => exercise)).map((name) => {
    const exercisePrescriptions = prescriptions.filter(({ exercise }) => exercise === name);
    const exerciseSets = sets.filter(({ exercise }) => exercise === name);
    const { measureType, reps, durationSec, distanceM, recoverySec } = exercisePrescriptions[0] ?? {
      ...NO_TARGETS,
      measureType: inferMeasureType(exerciseSets),
    };
    const slots = assignSlots(
      exerciseSets,
      sumBy(exercisePrescriptions, (prescription) => prescription.sets)
    );
    return { exercise: name, measureType, reps, durationSec, distanceM, recoverySec, slots };
  });
}

export function listSavedSets({ slots }: LoggedExercise): SetEntry[] {
  return slots.filter(isNonNull);
}

/** The exercise of the next set: the one logged most recently that has rows left, otherwise the first that has. */
export function findCurrentExercise(exercises: LoggedExercise[]): LoggedExercise | undefined {
  const unfinishedExercises = exercises.filter(({ slots }) => slots.includes(null));
  return firstBy(unfinishedExercises, [({ slots }) => Math.max(...slots.map((set) => set?.completedAt ?? 0)), 'desc']);
}

export function buildPrescription({ slots, ...fields }: LoggedExercise): Prescription {
  return { ...fields, sets: Math.min(slots.length, MAX_SETS_PER_EXERCISE) };
}

/** Returns the sets as they are stored, with the exercise's name and their row as `order`. */
export function buildSetEntries({ exercise, slots }: LoggedExercise): SetEntry[] {
  return slots.flatMap((set, order) => (set ? { ...set, exercise, order } : []));
}

/**
 * A finished workout keeps the rows that were logged, without targets, so that a repeat is prefilled from its results.
 * One without sets keeps its plan.
 */
export function listFinishedPrescriptions(workout: Workout): Prescription[] {
  if (workout.sets.length === 0) return workout.session.plannedExercises;
  return buildLoggedExercises(workout)
    .map((exercise) => buildPrescription({ ...exercise, ...NO_TARGETS, slots: listSavedSets(exercise) }))
    .filter(({ sets }) => sets > 0);
}
