import { isNonNullish } from 'remeda';
import type { LocalDate } from '@/domain/dates';
import { formatNumber } from '@/domain/numbers';
import { formatClockDuration } from '@/domain/training/measure-format';
import { buildAxisTicks, CLOCK_STEPS_SEC, DECIMAL_STEPS, INTEGER_STEPS } from './axis-ticks';
import type { PeriodUnit, Timeline } from './timeline';

/** What one period shows: its value in the unit of the axis, that value as text, and an optional remark. */
export type Reading = { value: number; text: string; remark?: string };

/** `index` is the position of the point's period on the horizontal axis. */
export type ChartPoint = Reading & { index: number; startDate: LocalDate };

export type Chart = {
  title: string;
  shape: 'line' | 'bar';
  axisLabel: string;
  ticks: { value: number; label: string }[];
  periodUnit: PeriodUnit;
  showsYear: boolean;
  periodStartDates: LocalDate[];
  points: ChartPoint[];
  /** A line is not drawn across more periods without data than this. */
  maxSkippedPeriods: number;
};

export type AxisScale = keyof typeof AXIS_STEPS;

export type ChartDefinition<Day> = Pick<Chart, 'title' | 'shape' | 'axisLabel'> & {
  scale: AxisScale;
  /** Values that the axis always includes. A bar chart always includes 0. */
  axisBounds?: number[];
  /** Days without data that a daily line still crosses, such as the rest days between workouts. */
  maxSkippedDays?: number;
  /** Returns null if `days`, which is never empty, holds no value for this chart. */
  readPeriod: (days: Day[]) => Reading | null;
};

export const MAX_REST_DAYS = 7;

const AXIS_STEPS = { integer: INTEGER_STEPS, decimal: DECIMAL_STEPS, clock: CLOCK_STEPS_SEC };

function formatTick(value: number, scale: AxisScale): string {
  if (scale === 'clock') return formatClockDuration(value);
  return value >= 1000 && value % 100 === 0 ? `${formatNumber(value / 1000)}k` : formatNumber(value);
}

/** Builds the chart of each definition, and leaves out those without a point. */
export function buildCharts<Day>(timeline: Timeline<Day>, definitions: ChartDefinition<Day>[]): Chart[] {
  return definitions.map((definition) => buildChart(timeline, definition)).filter(isNonNullish);
}

function buildChart<Day>({ unit, showsYear, periods }: Timeline<Day>, definition: ChartDefinition<Day>): Chart | null {
  const { title, shape, axisLabel, scale, axisBounds = [], maxSkippedDays = 0, readPeriod } = definition;
  const points = periods.flatMap(({ startDate, days }, index) => {
    const reading = days.length > 0 ? readPeriod(days) : null;
    return reading ? [{ ...reading, index, startDate }] : [];
  });
  if (points.length === 0) return null;

  const axisValues = [...points.map(({ value }) => value), ...axisBounds, ...(shape === 'bar' ? [0] : [])];
  return {
    title,
    shape,
    axisLabel,
    ticks: buildAxisTicks(axisValues, AXIS_STEPS[scale]).map((value) => ({ value, label: formatTick(value, scale) })),
    periodUnit: unit,
    showsYear,
    periodStartDates: periods.map(({ startDate }) => startDate),
    points,
    maxSkippedPeriods: unit === 'day' ? maxSkippedDays : 0,
  };
}

/** Splits the points of a line at each gap. */
export function listLineSegments({ points, maxSkippedPeriods }: Chart): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let previousIndex = -Infinity;
  for (const point of points) {
    if (point.index - previousIndex - 1 > maxSkippedPeriods) segments.push([]);
    segments.at(-1)?.push(point);
    previousIndex = point.index;
  }
  return segments;
}
