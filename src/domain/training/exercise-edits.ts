import { splice, swapIndices } from 'remeda';
import type { MeasureType } from '@/api/generated/schema';
import type { SetEntry } from '@/domain/records';
import { listSavedSets, type ExerciseChoice, type LoggedExercise } from './logged-exercises';
import { canShowSets, MEASURE_FIELDS } from './set-fields';
import { MAX_SETS_PER_EXERCISE } from './set-limits';

/** Returns the replacement for one exercise of the log. An exercise without rows is removed. */
export type ExerciseEdit = (exercise: LoggedExercise) => LoggedExercise | LoggedExercise[];

export function replaceSlot(exercise: LoggedExercise, rowIndex: number, set: SetEntry | null): LoggedExercise {
  return { ...exercise, slots: splice(exercise.slots, rowIndex, 1, [set]) };
}

export function insertSlot(exercise: LoggedExercise, rowIndex: number): LoggedExercise {
  if (exercise.slots.length >= MAX_SETS_PER_EXERCISE) return exercise;
  return { ...exercise, slots: splice(exercise.slots, rowIndex, 0, [null]) };
}

export function removeSlot(exercise: LoggedExercise, rowIndex: number): LoggedExercise {
  return { ...exercise, slots: splice(exercise.slots, rowIndex, 1, []) };
}

/** Keeps the targets that `measureType` has a column for. */
export function changeMeasureType(exercise: LoggedExercise, measureType: MeasureType): LoggedExercise {
  const fields = MEASURE_FIELDS[measureType];
  return {
    ...exercise,
    measureType,
    reps: fields.includes('reps') ? exercise.reps : null,
    distanceM: fields.includes('distanceM') ? exercise.distanceM : null,
    durationSec: fields.includes('durationSec') ? exercise.durationSec : null,
  };
}

/** The replacement takes the rows that are not logged yet. With none left, it renames the logged sets instead. */
export function replaceExercise(original: LoggedExercise, { exercise, measureType }: ExerciseChoice): LoggedExercise[] {
  const savedSets = listSavedSets(original);
  const emptySlots = original.slots.filter((set) => set === null);
  const replacement = { ...changeMeasureType(original, measureType), exercise };
  if (emptySlots.length === 0) return [canShowSets(measureType, savedSets) ? replacement : { ...original, exercise }];
  return [
    { ...original, slots: savedSets },
    { ...replacement, slots: emptySlots },
  ];
}

export function moveExercise(exercises: LoggedExercise[], name: string, offset: -1 | 1): LoggedExercise[] {
  const index = exercises.findIndex(({ exercise }) => exercise === name);
  return index >= 0 && exercises[index + offset] ? swapIndices(exercises, index, index + offset) : exercises;
}
