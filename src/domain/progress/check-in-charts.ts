import { isNonNull, mean, round } from 'remeda';
import {
  AMOUNT_MEASURES,
  formatMeasureValue,
  MEASURE_LABELS,
  RATING_MEASURES,
  RATINGS,
  type CheckInMeasure,
} from '@/domain/check-in/measures';
import { capitaliseName } from '@/domain/names';
import type { CheckIn } from '@/domain/records';
import { buildCharts, type Chart, type ChartDefinition, type Reading } from './chart';
import type { Timeline } from './timeline';

/** Averages the days that have a value: an empty field is not 0. */
function readAverage(checkIns: CheckIn[], measure: CheckInMeasure): Reading | null {
  const values = checkIns.map((checkIn) => checkIn[measure]).filter(isNonNull);
  const value = mean(values);
  if (value === undefined) return null;
  return {
    value,
    text: formatMeasureValue(measure, round(value, 1)),
    remark: values.length > 1 ? 'on average' : undefined,
  };
}

function defineChart(measure: CheckInMeasure, shape: Chart['shape'], axisBounds?: number[]): ChartDefinition<CheckIn> {
  const { name, scale } = MEASURE_LABELS[measure];
  return {
    title: name,
    shape,
    axisLabel: capitaliseName(scale),
    scale: 'integer',
    axisBounds,
    readPeriod: (checkIns) => readAverage(checkIns, measure),
  };
}

export function buildCheckInCharts(timeline: Timeline<CheckIn>): Chart[] {
  return buildCharts(timeline, [
    ...AMOUNT_MEASURES.map((measure) => defineChart(measure, 'bar')),
    ...RATING_MEASURES.map((measure) => defineChart(measure, 'line', RATINGS)),
  ]);
}
