import { sumBy } from 'remeda';
import type { Prescription, ProgramDay, WorkoutKind, WorkoutVariant } from '@/api/generated/schema';
import type { Profile } from '@/domain/records';
import { buildIntervals, isRunPrescription, sumDurationSec } from '@/domain/runs/intervals';

// Performing a set, plus its share of warming up and changing weights.
const SET_DURATION_SEC = 100;
const ESTIMATE_STEP_MINUTES = 5;

export type Adaptation = { isShort: boolean; isNoEquipment: boolean };

/** A program day under one adaptation. */
export type WorkoutVersion = Adaptation & { exercises: Prescription[]; durationMinutes: number };

export type TrainingPreferences = Pick<Profile, 'gymAccess' | 'restDurationSec'>;

export function getDefaultAdaptation({ gymAccess }: TrainingPreferences): Adaptation {
  return { isShort: false, isNoEquipment: !gymAccess };
}

export function hasShortVersion(day: ProgramDay): boolean {
  return day.exercises.some(({ sets }) => sets > 1);
}

export function hasNoEquipmentVersion(day: ProgramDay): boolean {
  return day.exercises.some(({ noEquipmentAlt }) => noEquipmentAlt !== null);
}

function estimateStrengthMinutes(exercises: Prescription[], restDurationSec: number): number {
  const minutes = (sumBy(exercises, ({ sets }) => sets) * (SET_DURATION_SEC + restDurationSec)) / 60;
  return Math.max(1, Math.round(minutes / ESTIMATE_STEP_MINUTES)) * ESTIMATE_STEP_MINUTES;
}

/** A part of `adaptation` that would change nothing in `day` is false in the result. */
export function buildWorkoutVersion(
  day: ProgramDay,
  adaptation: Adaptation,
  { restDurationSec }: TrainingPreferences
): WorkoutVersion {
  const isShort = adaptation.isShort && hasShortVersion(day);
  const isNoEquipment = adaptation.isNoEquipment && hasNoEquipmentVersion(day);
  const exercises = day.exercises.map(({ noEquipmentAlt, ...original }) => {
    const prescription = isNoEquipment && noEquipmentAlt ? noEquipmentAlt : original;
    return isShort ? { ...prescription, sets: Math.ceil(prescription.sets / 2) } : prescription;
  });
  const durationMinutes =
    day.kind === 'run'
      ? Math.ceil(sumDurationSec(buildIntervals(exercises)) / 60)
      : estimateStrengthMinutes(exercises, restDurationSec);
  return { isShort, isNoEquipment, exercises, durationMinutes };
}

/** Counts the sets of a strength day, or the run intervals of a run day. */
export function countSets(kind: WorkoutKind, { exercises }: WorkoutVersion): number {
  return sumBy(kind === 'run' ? exercises.filter(isRunPrescription) : exercises, ({ sets }) => sets);
}

export function getVariant({ isShort, isNoEquipment }: Adaptation): WorkoutVariant {
  if (isShort) return 'short';
  return isNoEquipment ? 'no_equipment' : 'full';
}
