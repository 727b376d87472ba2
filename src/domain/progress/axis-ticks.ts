import { range, unique } from 'remeda';
import { roundToHundredths } from '@/domain/numbers';

const MAX_INTERVAL_COUNT = 4;
// The axis extends by this fraction on each side of a constant value, which would otherwise give it no height.
const CONSTANT_VALUE_PADDING = 0.05;

export const INTEGER_STEPS = range(0, 10).flatMap((exponent) => [1, 2, 5].map((factor) => factor * 10 ** exponent));
export const DECIMAL_STEPS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, ...INTEGER_STEPS];
export const CLOCK_STEPS_SEC = [
  5,
  10,
  15,
  30,
  60,
  120,
  300,
  600,
  900,
  1800,
  ...INTEGER_STEPS.map((hours) => hours * 3600),
];

/** Returns up to five ticks that enclose `values`, using the smallest of `steps` that allows it. */
export function buildAxisTicks(values: number[], steps: number[]): number[] {
  const padding = unique(values).length === 1 ? Math.max(...values) * CONSTANT_VALUE_PADDING : 0;
  const min = roundToHundredths(Math.min(...values) - padding);
  const max = roundToHundredths(Math.max(...values) + padding);
  const step = steps.find((size) => Math.ceil(max / size) - Math.floor(min / size) <= MAX_INTERVAL_COUNT) ?? max;

  const firstMultiple = Math.floor(min / step);
  const lastMultiple = Math.max(Math.ceil(max / step), firstMultiple + 1);
  return range(firstMultiple, lastMultiple + 1).map((multiple) => roundToHundredths(multiple * step));
}
