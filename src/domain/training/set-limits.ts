import type { EffortType } from '@/api/generated/schema';

// The server's limits for sets, sessions and the rest timer.
export const MAX_WEIGHT_KG = 500;
export const MAX_REPS = 100;
export const MAX_DISTANCE_M = 1_000_000;
export const MAX_DURATION_SEC = 86_400;
export const MAX_SETS_PER_EXERCISE = 100;
export const MAX_EXERCISES_PER_SESSION = 100;
export const MIN_REST_DURATION_SEC = 15;
export const MAX_REST_DURATION_SEC = 600;

export function isValidWeight(weightKg: number): boolean {
  return weightKg >= 0 && weightKg <= MAX_WEIGHT_KG;
}

export function isValidReps(reps: number): boolean {
  return Number.isInteger(reps) && reps >= 1 && reps <= MAX_REPS;
}

export function isValidDistance(distanceM: number): boolean {
  return distanceM > 0 && distanceM <= MAX_DISTANCE_M;
}

export function isValidDuration(durationSec: number): boolean {
  return Number.isInteger(durationSec) && durationSec >= 1 && durationSec <= MAX_DURATION_SEC;
}

/** RPE is 1 to 10 in steps of 0.5. RIR is an integer from 0 to 10. */
export function isValidEffort(effortType: EffortType, effortValue: number): boolean {
  if (effortType === 'rpe') return Number.isInteger(effortValue * 2) && effortValue >= 1 && effortValue <= 10;
  return Number.isInteger(effortValue) && effortValue >= 0 && effortValue <= 10;
}
