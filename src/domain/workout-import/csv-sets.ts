import { formatNumber } from '@/domain/numbers';
import type { SetEntry } from '@/domain/records';
import { convertToKilograms, convertToMetres } from '@/domain/training/measure-units';
import {
  isValidDistance,
  isValidDuration,
  isValidEffort,
  isValidReps,
  isValidWeight,
  MAX_DISTANCE_M,
  MAX_DURATION_SEC,
  MAX_REPS,
  MAX_WEIGHT_KG,
} from '@/domain/training/set-limits';
import type { SetMeasures } from '@/domain/training/set-measures';
import type { CsvFormat } from './csv-format';
import { parseCsvDuration, parseCsvNumber } from './csv-numbers';
import { findFilledColumn, readCell, type CsvRow } from './csv-table';
import { CsvRowError } from './import-errors';

type CsvSetValues = SetMeasures & Pick<SetEntry, 'effortType' | 'effortValue' | 'isWarmup'>;

/** `factor` converts to kilograms or metres. */
const UNITS = {
  weight: [
    { pattern: /^kgs?$/i, factor: 1 },
    { pattern: /^lbs?\.?$/i, factor: convertToKilograms(1, 'imperial') },
  ],
  distance: [
    { pattern: /^km$/i, factor: 1000 },
    { pattern: /^(mi\.?|miles)$/i, factor: convertToMetres(1, 'imperial') },
    { pattern: /^(m|meters)$/i, factor: 1 },
    { pattern: /^yds?\.?$/i, factor: 0.9144 },
    { pattern: /^ft\.?$/i, factor: 0.3048 },
  ],
};

const VALUE_RULES = {
  weight: { label: 'Weight', isValid: isValidWeight, expected: `0 to ${MAX_WEIGHT_KG} kg` },
  reps: { label: 'Reps', isValid: isValidReps, expected: `a whole number from 1 to ${MAX_REPS}` },
  distance: { label: 'Distance', isValid: isValidDistance, expected: `0 to ${formatNumber(MAX_DISTANCE_M / 1000)} km` },
  duration: {
    label: 'Time',
    isValid: isValidDuration,
    expected: `whole seconds, up to ${MAX_DURATION_SEC / 3600} hours`,
  },
  rpe: { label: 'RPE', isValid: (rpe: number) => isValidEffort('rpe', rpe), expected: '1 to 10, in steps of 0.5' },
};

const NON_SET_PATTERN = /^(rest\stimer|ruhezeit|.*\brepos|notes?|notiz(en)?)$/i;
// French "É" can mean échauffement or échec. It stays a working set, so that no best set is hidden.
const WARMUP_PATTERN = /^(w|warm.?up)$/i;

type UnitField = keyof typeof UNITS;

/** Strong lists rest timers and notes between the sets. */
export function isSetRow(row: CsvRow): boolean {
  return !NON_SET_PATTERN.test(readCell(row, 'setType'));
}

function readStatedUnit(row: CsvRow, field: UnitField): string | undefined {
  return readCell(row, `${field}Unit`) || findFilledColumn(row, field)?.unit;
}

/** Whether the row has a value other than 0 for which the file states no unit. */
export function needsUnit(row: CsvRow, field: UnitField): boolean {
  return /[1-9]/.test(readCell(row, field)) && !readStatedUnit(row, field);
}

function readUnitFactor(row: CsvRow, field: UnitField, format: CsvFormat): number {
  const unitText = readStatedUnit(row, field) ?? format[`${field}Unit`];
  const unit = UNITS[field].find(({ pattern }) => pattern.test(unitText));
  if (!unit) throw new CsvRowError(`“${unitText}” is not a unit of ${field}`);
  return unit.factor;
}

/** Returns the value in its stored unit, or null if it is empty or 0, which is how the apps write an unused value. */
function readValue(row: CsvRow, field: keyof typeof VALUE_RULES, format: CsvFormat): number | null {
  const text = readCell(row, field);
  if (text === '') return null;
  const parseText = field === 'duration' ? parseCsvDuration : parseCsvNumber;
  const parsedValue = parseText(text, format.decimalSeparator);
  if (parsedValue === 0) return null;

  const { label, isValid, expected } = VALUE_RULES[field];
  if (parsedValue !== null) {
    const value =
      field === 'weight' || field === 'distance' ? parsedValue * readUnitFactor(row, field, format) : parsedValue;
    if (isValid(value)) return value;
  }
  throw new CsvRowError(`${label} is “${text}”, but must be ${expected}`);
}

/** Throws a `CsvRowError` if the row is not a set that the app can store. */
export function readSetValues(row: CsvRow, format: CsvFormat): CsvSetValues {
  if (row.cells.length > row.header.cellCount) throw new CsvRowError('More values than the header has columns');

  const weightKg = readValue(row, 'weight', format);
  const reps = readValue(row, 'reps', format);
  const distanceM = readValue(row, 'distance', format);
  const durationSec = readValue(row, 'duration', format);
  if (reps === null && distanceM === null && durationSec === null) throw new CsvRowError('No reps, distance or time');

  const effortValue = readValue(row, 'rpe', format);
  const isWarmup = WARMUP_PATTERN.test(readCell(row, 'setType'));
  return {
    weightKg,
    reps,
    distanceM,
    durationSec,
    effortType: effortValue === null ? null : 'rpe',
    effortValue,
    isWarmup,
  };
}
