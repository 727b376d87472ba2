import { firstBy, sumBy } from 'remeda';
import type { UnitSystem } from '@/api/generated/schema';
import type { LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { formatDistance, formatDuration, formatRoundedWeight, formatSet } from '@/domain/training/measure-format';
import { convertFromKilograms, convertFromMetres, DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/training/measure-units';
import type { SetMeasures } from '@/domain/training/set-measures';
import { buildCharts, MAX_REST_DAYS, type AxisScale, type Chart, type ChartDefinition } from './chart';
import type { PeriodUnit, Timeline } from './timeline';

const SET_METRICS = ['weight', 'reps', 'distance', 'duration'] as const;

/** What a set is charted by: the first of weight with reps, reps, distance and duration that it has. */
export type SetMetric = (typeof SET_METRICS)[number];

/** One day's working sets of one metric. For weight, `bestValue` is the estimated 1RM and `totalValue` the volume. */
export type ExerciseDay = {
  date: LocalDate;
  metric: SetMetric;
  bestSet: SetMeasures;
  bestValue: number;
  totalValue: number;
};

type MetricFormat = {
  totalTitle: string;
  unitLabels: Record<UnitSystem, string>;
  scale: AxisScale;
  /** Converts a stored value to the unit of the axis, where they differ. */
  convertValue?: (value: number, units: UnitSystem) => number;
  formatValue: (value: number, units: UnitSystem) => string;
};

const METRIC_FORMATS: Record<SetMetric, MetricFormat> = {
  weight: {
    totalTitle: 'Total volume',
    unitLabels: WEIGHT_UNITS,
    scale: 'integer',
    convertValue: convertFromKilograms,
    formatValue: formatRoundedWeight,
  },
  reps: {
    totalTitle: 'Total reps',
    unitLabels: { metric: 'Reps', imperial: 'Reps' },
    scale: 'integer',
    formatValue: (reps) => formatCount(reps, 'rep'),
  },
  distance: {
    totalTitle: 'Total distance',
    unitLabels: DISTANCE_UNITS,
    scale: 'decimal',
    convertValue: convertFromMetres,
    formatValue: formatDistance,
  },
  duration: {
    totalTitle: 'Total time',
    unitLabels: { metric: 'Time', imperial: 'Time' },
    scale: 'clock',
    formatValue: formatDuration,
  },
};

function defineMetricCharts(
  metric: SetMetric,
  periodUnit: PeriodUnit,
  units: UnitSystem
): ChartDefinition<ExerciseDay>[] {
  const { totalTitle, unitLabels, scale, convertValue = (value) => value, formatValue } = METRIC_FORMATS[metric];
  const isWeighted = metric === 'weight';
  const hasMetric = (day: ExerciseDay) => day.metric === metric;

  const bestSetChart: ChartDefinition<ExerciseDay> = {
    title: 'Best set',
    shape: 'line',
    axisLabel: isWeighted ? `Estimated 1RM, ${unitLabels[units]}` : unitLabels[units],
    scale,
    maxSkippedDays: MAX_REST_DAYS,
    readPeriod(days) {
      const bestDay = firstBy(days.filter(hasMetric), [(day) => day.bestValue, 'desc']);
      if (!bestDay) return null;
      return {
        value: convertValue(bestDay.bestValue, units),
        // Sets of equal distance differ in their time, which this chart does not rank.
        text: isWeighted ? formatSet(bestDay.bestSet, units) : formatValue(bestDay.bestValue, units),
        remark: isWeighted ? `est. 1RM ${formatValue(bestDay.bestValue, units)}` : undefined,
      };
    },
  };
  const totalChart: ChartDefinition<ExerciseDay> = {
    title: totalTitle,
    shape: 'bar',
    axisLabel: `${unitLabels[units]} per ${periodUnit}`,
    scale,
    readPeriod(days) {
      const total = sumBy(days.filter(hasMetric), (day) => day.totalValue);
      return total > 0 ? { value: convertValue(total, units), text: formatValue(total, units) } : null;
    },
  };
  return [bestSetChart, totalChart];
}

/** Returns a best-set chart and a total chart for each metric in use, such as pull-ups with and without weight. */
export function buildStrengthCharts(timeline: Timeline<ExerciseDay>, units: UnitSystem): Chart[] {
  return buildCharts(
    timeline,
    SET_METRICS.flatMap((metric) => defineMetricCharts(metric, timeline.unit, units))
  );
}
