import { normaliseName } from '@/domain/names';
import { ARM_EXERCISES } from './exercises/arms';
import { BACK_EXERCISES } from './exercises/back';
import { CARDIO_EXERCISES } from './exercises/cardio';
import { CHEST_EXERCISES } from './exercises/chest';
import { CORE_EXERCISES } from './exercises/core';
import type { Exercise } from './exercises/exercise';
import { HIP_EXERCISES } from './exercises/hips';
import { LEG_EXERCISES } from './exercises/legs';
import { SHOULDER_EXERCISES } from './exercises/shoulders';

export const EXERCISE_CATEGORIES = [
  { label: 'Legs', exercises: LEG_EXERCISES },
  { label: 'Hips', exercises: HIP_EXERCISES },
  { label: 'Chest', exercises: CHEST_EXERCISES },
  { label: 'Back', exercises: BACK_EXERCISES },
  { label: 'Shoulders', exercises: SHOULDER_EXERCISES },
  { label: 'Arms', exercises: ARM_EXERCISES },
  { label: 'Core', exercises: CORE_EXERCISES },
  { label: 'Cardio', exercises: CARDIO_EXERCISES },
];

export const EXERCISES = EXERCISE_CATEGORIES.flatMap((category) => category.exercises);

/** The key under which exercise names match, so that "Push Up" is "Push-up". */
export function normaliseExerciseName(name: string): string {
  return normaliseName(name.replace(/[-()]/g, ' '));
}

/** Drops a final "s", so that "Chin Ups" is "Chin-up". */
function buildLookupKey(name: string): string {
  return normaliseExerciseName(name).replace(/s$/, '');
}

const exercisesByName = new Map(
  EXERCISES.flatMap((exercise) =>
    [exercise.name, ...(exercise.aliases ?? [])].map((name) => [buildLookupKey(name), exercise] as const)
  )
);

/** Finds an exercise of the library by its name or an alias. */
export function findExercise(name: string): Exercise | undefined {
  return exercisesByName.get(buildLookupKey(name));
}
