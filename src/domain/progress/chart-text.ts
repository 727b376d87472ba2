import { unique } from 'remeda';
import { formatDate } from '@/domain/date-format';
import type { LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import type { Chart } from './chart';
import type { PeriodUnit } from './timeline';

/** Returns "Tue 12 Jan", "Week of 11 Jan" or "January 2027". */
export function formatPeriod(startDate: LocalDate, unit: PeriodUnit): string {
  if (unit === 'day') return formatDate(startDate, 'weekdayDayMonth');
  return unit === 'week' ? `Week of ${formatDate(startDate, 'dayMonth')}` : formatDate(startDate, 'monthYear');
}

/** Describes a chart for screen readers by its first and last points. */
export function summariseChart({ title, points, periodUnit }: Chart): string {
  const readings = unique([...points.slice(0, 1), ...points.slice(-1)]).map(
    ({ startDate, text }) => `${formatPeriod(startDate, periodUnit)}: ${text}.`
  );
  return [`${title} chart with ${formatCount(points.length, 'value')}.`, ...readings].join(' ');
}
