import { sumBy, unique } from 'remeda';
import type { Prescription } from '@/api/generated/schema';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { inferMeasureType } from '@/domain/training/set-fields';

export type ImportedSession = WorkoutSession & { sets: SetEntry[] };

export function listExerciseNames(sets: SetEntry[]): string[] {
  return unique(sets.map((set) => set.exercise));
}

/** Lists the exercises in the order of their first set, which lets the workout log show and repeat the session. */
export function buildPlannedExercises(sets: SetEntry[]): Prescription[] {
  return listExerciseNames(sets).map((exercise) => {
    const exerciseSets = sets.filter((set) => set.exercise === exercise);
    return {
      exercise,
      measureType: inferMeasureType(exerciseSets),
      sets: exerciseSets.length,
      reps: null,
      durationSec: null,
      distanceM: null,
      recoverySec: null,
    };
  });
}

export function countSets(sessions: ImportedSession[]): number {
  return sumBy(sessions, (session) => session.sets.length);
}
