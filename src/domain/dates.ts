import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD. It is never derived through UTC, and it sorts as text. */
export type LocalDate = string;

/** Both ends are included. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the phone's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the day that `instant` belongs to. Hours before `dayStartHour` belong to the previous day. */
export function getMemberDate(instant: Date | number, dayStartHour: number): LocalDate {
  const calendarDate = toLocalDate(instant);
  return new Date(instant).getHours() < dayStartHour ? shiftDate(calendarDate, -1) : calendarDate;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return parseLocalDate(date).getDay();
}

/** Returns the week that contains `date` and begins on the weekday `weekStart`. */
export function getWeekRange(date: LocalDate, weekStart: number): DateRange {
  const startDate = shiftDate(date, -((getWeekday(date) - weekStart + 7) % 7));
  return { startDate, endDate: shiftDate(startDate, 6) };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => shiftDate(startDate, index));
}

export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}

export function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}
