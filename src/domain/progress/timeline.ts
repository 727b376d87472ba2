import { endOfMonth } from 'date-fns/endOfMonth';
import { subMonths } from 'date-fns/subMonths';
import {
  countDaysBetween,
  getWeekRange,
  isInRange,
  parseLocalDate,
  shiftDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';

const MIN_DAY_COUNT = 7;
const MAX_DAILY_DAY_COUNT = 35;
const MAX_WEEKLY_DAY_COUNT = 366;

export type PeriodUnit = 'day' | 'week' | 'month';

/** `monthCount` is the length of the range that ends today, or null for all time. */
export type TimelineOptions = { today: LocalDate; weekStart: number; monthCount: number | null };

/** Consecutive periods up to today. A period without data has no `days`, and is drawn as a gap. */
export type Timeline<Day> = {
  unit: PeriodUnit;
  periods: { startDate: LocalDate; days: Day[] }[];
};

function selectPeriodUnit(dayCount: number): PeriodUnit {
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

function getPeriodRange(date: LocalDate, unit: PeriodUnit, weekStart: number): DateRange {
  if (unit === 'day') return { startDate: date, endDate: date };
  if (unit === 'week') return getWeekRange(date, weekStart);
  return { startDate: `${date.slice(0, 7)}-01`, endDate: toLocalDate(endOfMonth(parseLocalDate(date))) };
}

/**
 * Groups `days`, sorted oldest first, into periods. The timeline begins with the first day inside the range, so that a
 * short history fills the chart. Returns null if the range holds no day.
 */
export function buildTimeline<Day extends { date: LocalDate }>(
  days: Day[],
  { today, weekStart, monthCount }: TimelineOptions
): Timeline<Day> | null {
  const dateBeforeRange = monthCount === null ? '' : toLocalDate(subMonths(parseLocalDate(today), monthCount));
  const firstDay = days.find(({ date }) => date > dateBeforeRange && date <= today);
  if (!firstDay) return null;

  const dayCount = Math.max(MIN_DAY_COUNT, countDaysBetween(firstDay.date, today) + 1);
  const unit = selectPeriodUnit(dayCount);
  const periods: Timeline<Day>['periods'] = [];
  let nextDate = shiftDate(today, 1 - dayCount);
  while (nextDate <= today) {
    const range = getPeriodRange(nextDate, unit, weekStart);
    periods.push({ startDate: range.startDate, days: days.filter(({ date }) => isInRange(date, range)) });
    nextDate = shiftDate(range.endDate, 1);
  }
  return { unit, periods };
}
