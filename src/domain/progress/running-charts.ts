import { sumBy } from 'remeda';
import type { UnitSystem } from '@/api/generated/schema';
import type { LocalDate } from '@/domain/dates';
import { formatClockDuration, formatDistance, formatDuration } from '@/domain/training/measure-format';
import { calculatePaceSec, convertFromMetres, DISTANCE_UNITS } from '@/domain/training/measure-units';
import { buildCharts, MAX_REST_DAYS, type Chart, type Reading } from './chart';
import type { Timeline } from './timeline';

/** One day's totals. The paced ones cover only the sets that have both a distance and a duration. */
export type RunDay = {
  date: LocalDate;
  distanceM: number;
  durationSec: number;
  pacedDistanceM: number;
  pacedDurationSec: number;
};

/** Goes by the name, so that a typed or imported "Trail running" counts too. */
export function isRunningExercise(name: string): boolean {
  return /\b(run|running|parkrun|jog|jogging)\b/i.test(name);
}

function readDistance(days: RunDay[], units: UnitSystem): Reading | null {
  const distanceM = sumBy(days, (day) => day.distanceM);
  return distanceM > 0 ? { value: convertFromMetres(distanceM, units), text: formatDistance(distanceM, units) } : null;
}

function readPace(days: RunDay[], units: UnitSystem): Reading | null {
  const distanceM = sumBy(days, (day) => day.pacedDistanceM);
  if (distanceM === 0) return null;
  const durationSec = sumBy(days, (day) => day.pacedDurationSec);
  const paceSec = calculatePaceSec(durationSec, distanceM, units);
  return { value: paceSec, text: formatClockDuration(paceSec), remark: `per ${DISTANCE_UNITS[units]}` };
}

function readDuration(days: RunDay[]): Reading | null {
  const durationSec = sumBy(days, (day) => day.durationSec);
  return durationSec > 0 ? { value: durationSec / 60, text: formatDuration(durationSec) } : null;
}

export function buildRunningCharts(timeline: Timeline<RunDay>, units: UnitSystem): Chart[] {
  return buildCharts(timeline, [
    {
      title: 'Distance',
      shape: 'bar',
      axisLabel: `${DISTANCE_UNITS[units]} per ${timeline.unit}`,
      scale: 'decimal',
      readPeriod: (days) => readDistance(days, units),
    },
    {
      title: 'Pace',
      shape: 'line',
      axisLabel: `Minutes per ${DISTANCE_UNITS[units]}`,
      scale: 'clock',
      maxSkippedDays: MAX_REST_DAYS,
      readPeriod: (days) => readPace(days, units),
    },
    {
      title: 'Time',
      shape: 'bar',
      axisLabel: `Minutes per ${timeline.unit}`,
      scale: 'integer',
      readPeriod: readDuration,
    },
  ]);
}
