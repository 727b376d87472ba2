import { endOfMonth } from 'date-fns/endOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { sortedIndex, sortedLastIndex } from 'remeda';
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

const DEFAULT_MONTH_COUNT = 3;
const MIN_DAY_COUNT = 7;
const MAX_DAILY_DAY_COUNT = 35;
const MAX_WEEKLY_DAY_COUNT = 366;

export type PeriodUnit = 'day' | 'week' | 'month';

/** `monthCount` is the length of the range that ends today, or null for all time. */
export type TimelineOptions = { today: LocalDate; weekStart: number; monthCount: number | null };

/** Consecutive periods. A period without data has no `days`, and is drawn as a gap. */
export type Timeline<Day> = {
  unit: PeriodUnit;
  showsYear: boolean;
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

function getRangeStartDate(today: LocalDate, monthCount: number): LocalDate {
  return shiftDate(toLocalDate(subMonths(parseLocalDate(today), monthCount)), 1);
}

/** The first day that a timeline can hold, which begins the week that its range cuts. All time has none. */
export function getEarliestDate({ today, weekStart, monthCount }: TimelineOptions): LocalDate | undefined {
  return monthCount === null ? undefined : getWeekRange(getRangeStartDate(today, monthCount), weekStart).startDate;
}

/** If a history has a day before the returned one, its all-time periods are months. */
export function getMonthlyCutoffDate(latestDate: LocalDate): LocalDate {
  return shiftDate(latestDate, -MAX_WEEKLY_DAY_COUNT);
}

/** The range that is shown until the member chooses one. It widens to all time instead of being empty. */
export function selectDefaultMonthCount(latestDate: LocalDate, today: LocalDate): number | null {
  return latestDate >= getRangeStartDate(today, DEFAULT_MONTH_COUNT) ? DEFAULT_MONTH_COUNT : null;
}

/**
 * Groups `days`, sorted oldest first, into periods. So that a short or an old history fills the chart, a timeline
 * begins with the first day inside the range, and all time ends with the last. Returns null for an empty range.
 */
export function buildTimeline<Day extends { date: LocalDate }>(
  days: Day[],
  { today, weekStart, monthCount }: TimelineOptions
): Timeline<Day> | null {
  const isAllTime = monthCount === null;
  const startDate = isAllTime ? days[0]?.date : getRangeStartDate(today, monthCount);
  const endDate = isAllTime ? days.at(-1)?.date : today;
  const firstDay = startDate && endDate && days.find(({ date }) => isInRange(date, { startDate, endDate }));
  if (!firstDay) return null;

  const dayCount = Math.max(MIN_DAY_COUNT, countDaysBetween(firstDay.date, endDate) + 1);
  const unit = selectPeriodUnit(dayCount);
  const dates = days.map(({ date }) => date);
  const periods: Timeline<Day>['periods'] = [];
  let nextDate = shiftDate(endDate, 1 - dayCount);
  while (nextDate <= endDate) {
    const range = getPeriodRange(nextDate, unit, weekStart);
    const periodDays = days.slice(sortedIndex(dates, range.startDate), sortedLastIndex(dates, range.endDate));
    periods.push({ startDate: range.startDate, days: periodDays });
    nextDate = shiftDate(range.endDate, 1);
  }
  return { unit, showsYear: isAllTime, periods };
}
