import { formatCount, formatNumber } from '@/domain/numbers';
import type { CheckIn } from '@/domain/records';

export const AMOUNT_MEASURES = ['sleepHours', 'waterGlasses'] as const;
export const RATING_MEASURES = ['mood', 'energy', 'soreness'] as const;
const CHECK_IN_MEASURES = [...AMOUNT_MEASURES, ...RATING_MEASURES];

export type AmountMeasure = (typeof AMOUNT_MEASURES)[number];
export type RatingMeasure = (typeof RATING_MEASURES)[number];
export type CheckInMeasure = AmountMeasure | RatingMeasure;
export type CheckInValues = Pick<CheckIn, CheckInMeasure>;

export const RATINGS = [1, 2, 3, 4, 5];

/** Amounts start at 0. `firstValue` is what one tap on an empty field gives. */
export const AMOUNT_LIMITS = {
  sleepHours: { max: 16, step: 0.5, firstValue: 7 },
  waterGlasses: { max: 20, step: 1, firstValue: 1 },
};

export const MEASURE_LABELS: Record<CheckInMeasure, { name: string; scale: string }> = {
  sleepHours: { name: 'Sleep', scale: 'hours' },
  waterGlasses: { name: 'Water', scale: 'glasses' },
  mood: { name: 'Mood', scale: 'Low to great' },
  energy: { name: 'Energy', scale: 'Drained to full' },
  soreness: { name: 'Soreness', scale: 'None to very sore' },
};

export const EMPTY_CHECK_IN: CheckInValues = {
  sleepHours: null,
  waterGlasses: null,
  mood: null,
  energy: null,
  soreness: null,
};

export function isCheckInEmpty(values: CheckInValues): boolean {
  return CHECK_IN_MEASURES.every((measure) => values[measure] === null);
}

/** Returns "7.5 hours", "3 glasses" or "4 of 5". */
export function formatMeasureValue(measure: CheckInMeasure, value: number): string {
  if (measure === 'sleepHours') return formatCount(value, 'hour');
  if (measure === 'waterGlasses') return formatCount(value, 'glass', 'glasses');
  return `${formatNumber(value)} of ${RATINGS.length}`;
}
