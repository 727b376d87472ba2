import type { EffortType, MeasureType, UnitSystem } from '@/api/generated/schema';
import { DISTANCE_UNITS, WEIGHT_UNITS } from './measure-units';
import type { SetMeasures } from './set-measures';

export type MeasureField = keyof SetMeasures;
export type SetField = MeasureField | 'effortValue';

/** The contents of one row of the log. It has an effort scale even without an effort value. */
export type SetValues = Record<SetField, number | null> & { effortType: EffortType; isWarmup: boolean };

export const EFFORT_LABELS: Record<EffortType, string> = { rpe: 'RPE', rir: 'RIR' };
export const EFFORT_DESCRIPTIONS: Record<EffortType, string> = {
  rpe: 'How hard the set felt, from 1 to 10',
  rir: 'How many reps you had left, from 0 to 10',
};

export const MEASURE_TYPE_LABELS: Record<MeasureType, string> = {
  weight_reps: 'Weight and reps',
  reps: 'Reps',
  duration: 'Time',
  distance_duration: 'Distance and time',
};

export const MEASURE_FIELDS: Record<MeasureType, MeasureField[]> = {
  weight_reps: ['weightKg', 'reps'],
  reps: ['reps'],
  duration: ['durationSec'],
  distance_duration: ['distanceM', 'durationSec'],
};

const ALL_MEASURE_FIELDS: MeasureField[] = ['weightKg', 'reps', 'distanceM', 'durationSec'];

export function listSetFields(measureType: MeasureType): SetField[] {
  return [...MEASURE_FIELDS[measureType], 'effortValue'];
}

/** `heading` is the column's title, and `name` is the field's name for screen readers. */
export function getFieldLabel(
  field: SetField,
  effortType: EffortType,
  units: UnitSystem
): { heading: string; name: string } {
  const labels = {
    weightKg: { heading: WEIGHT_UNITS[units], name: `weight in ${WEIGHT_UNITS[units]}` },
    reps: { heading: 'Reps', name: 'reps' },
    distanceM: { heading: DISTANCE_UNITS[units], name: `distance in ${DISTANCE_UNITS[units]}` },
    durationSec: { heading: 'Time', name: 'time' },
    effortValue: { heading: EFFORT_LABELS[effortType], name: EFFORT_LABELS[effortType] },
  };
  return labels[field];
}

/** Whether the columns of `measureType` show every value of `sets`. */
export function canShowSets(measureType: MeasureType, sets: SetMeasures[]): boolean {
  const hiddenFields = ALL_MEASURE_FIELDS.filter((field) => !MEASURE_FIELDS[measureType].includes(field));
  return sets.every((set) => hiddenFields.every((field) => !set[field]));
}

export function inferMeasureType(sets: SetMeasures[]): MeasureType {
  if (sets.some((set) => set.weightKg && set.reps)) return 'weight_reps';
  if (sets.some((set) => set.reps)) return 'reps';
  return sets.some((set) => set.distanceM) ? 'distance_duration' : 'duration';
}
