import { unique } from 'remeda';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import type { Chart } from './chart';

/** Returns "Tue 12 Jan", "Week of 11 Jan" or "January 2027". */
export function formatPeriod(startDate: LocalDate, chart: Chart): string {
  if (chart.periodUnit === 'month') return formatDate(startDate, 'monthYear');
  if (chart.periodUnit === 'week') return `Week of ${formatAxisDate(startDate, chart)}`;
  return formatDate(startDate, chart.showsYear ? 'dayMonthYear' : 'weekdayDayMonth');
}

function formatAxisDate(date: LocalDate, { periodUnit, showsYear }: Chart): string {
  if (periodUnit === 'month') return formatDate(date, 'shortMonthYear');
  return formatDate(date, showsYear ? 'dayMonthYear' : 'dayMonth');
}

/** Labels the first, the middle and the last period. */
export function listDateLabels(chart: Chart): string[] {
  const lastIndex = chart.periodStartDates.length - 1;
  return chart.periodStartDates
    .filter((_, index) => [0, Math.round(lastIndex / 2), lastIndex].includes(index))
    .map((date) => formatAxisDate(date, chart));
}

/** Describes a chart for screen readers by its first and last points. */
export function summariseChart(chart: Chart): string {
  const { title, points } = chart;
  const readings = unique([...points.slice(0, 1), ...points.slice(-1)]).map(
    ({ startDate, text }) => `${formatPeriod(startDate, chart)}: ${text}.`
  );
  return [`${title} chart with ${formatCount(points.length, 'value')}.`, ...readings].join(' ');
}
