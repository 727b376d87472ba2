import type { EffortType, MeasureType, UnitSystem } from '@/api/generated/schema';
import { formatInputNumber, formatNumber, parseDecimal } from '@/domain/numbers';
import { formatClockDuration, formatRoundedWeight } from './measure-format';
import {
  convertFromKilograms,
  convertFromMetres,
  convertToKilograms,
  convertToMetres,
  DISTANCE_UNITS,
} from './measure-units';
import type { SetField } from './set-fields';
import {
  isValidDistance,
  isValidDuration,
  isValidEffort,
  isValidReps,
  isValidWeight,
  MAX_DISTANCE_M,
  MAX_REPS,
  MAX_WEIGHT_KG,
} from './set-limits';
import type { SetMeasures } from './set-measures';

export type SetError = { field: SetField; message: string };

/** Converts between a field's text, in the member's units, and its stored value. */
type FieldInput = {
  formatValue: (value: number) => string;
  /** Returns NaN for text that is not a number, which no limit accepts. */
  parseText: (text: string) => number;
  isValid: (value: number) => boolean;
  errorMessage: string;
};

const EFFORT_ERROR_MESSAGES: Record<EffortType, string> = {
  rpe: 'RPE goes from 1 to 10, in steps of 0.5',
  rir: 'RIR is a whole number from 0 to 10',
};

function parseNumber(text: string): number {
  return parseDecimal(text) ?? NaN;
}

function parseClockDuration(text: string): number {
  return text.split(':').reduce((total, part) => total * 60 + parseNumber(part), 0);
}

/** A numeric keypad has no colon, so digits fill the time from the right: "130" becomes "1:30". */
export function maskClockDuration(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '').slice(0, 6);
  if (digits === '') return '';
  const paddedDigits = digits.padStart(3, '0');
  const parts = [paddedDigits.slice(0, -4), paddedDigits.slice(-4, -2), paddedDigits.slice(-2)];
  return parts.filter((part) => part !== '').join(':');
}

export function getFieldInput(field: SetField, effortType: EffortType, units: UnitSystem): FieldInput {
  switch (field) {
    case 'weightKg':
      return {
        formatValue: (weightKg) => formatInputNumber(convertFromKilograms(weightKg, units)),
        parseText: (text) => convertToKilograms(parseNumber(text), units),
        isValid: isValidWeight,
        errorMessage: `Enter a weight from 0 to ${formatRoundedWeight(MAX_WEIGHT_KG, units)}`,
      };
    case 'reps':
      return {
        formatValue: formatInputNumber,
        parseText: parseNumber,
        isValid: isValidReps,
        errorMessage: `Enter 1 to ${MAX_REPS} whole reps`,
      };
    case 'distanceM': {
      const maxDistance = formatNumber(Math.floor(convertFromMetres(MAX_DISTANCE_M, units)));
      return {
        formatValue: (distanceM) => formatInputNumber(convertFromMetres(distanceM, units)),
        parseText: (text) => convertToMetres(parseNumber(text), units),
        isValid: isValidDistance,
        errorMessage: `Enter a distance above 0, up to ${maxDistance} ${DISTANCE_UNITS[units]}`,
      };
    }
    case 'durationSec':
      return {
        formatValue: formatClockDuration,
        parseText: parseClockDuration,
        isValid: isValidDuration,
        errorMessage: 'Enter a time of up to 24 hours',
      };
    case 'effortValue':
      return {
        formatValue: formatInputNumber,
        parseText: parseNumber,
        isValid: (effortValue) => isValidEffort(effortType, effortValue),
        errorMessage: EFFORT_ERROR_MESSAGES[effortType],
      };
  }
}

/** Weight and effort are optional. A distance exercise needs a distance or a time. */
export function findMissingValueError(
  { reps, distanceM, durationSec }: SetMeasures,
  measureType: MeasureType
): SetError | null {
  switch (measureType) {
    case 'weight_reps':
    case 'reps':
      return reps ? null : { field: 'reps', message: 'Enter your reps' };
    case 'duration':
      return durationSec ? null : { field: 'durationSec', message: 'Enter a time' };
    case 'distance_duration':
      return distanceM || durationSec ? null : { field: 'distanceM', message: 'Enter a distance or a time' };
  }
}
