import { isSameMonth } from 'date-fns/isSameMonth';
import { parseLocalDate, shiftDate, type DateRange, type LocalDate } from './dates';

const DATE_STYLES = {
  /** Tuesday, 12 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Tue */
  shortWeekday: { weekday: 'short' },
  /** 12 */
  day: { day: 'numeric' },
  /** 12 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 12 January */
  dayLongMonth: { day: 'numeric', month: 'long' },
  /** Tue 12 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 12 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
export type WeekdayStyle = 'weekday' | 'shortWeekday';

const ANY_SUNDAY = '2023-01-01';

// Constructing a formatter is slow, so each is kept.
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats in the phone's locale. */
export function formatDate(date: LocalDate, style: DateStyle): string {
  // A kept formatter also keeps its time zone. Fixing both sides to UTC keeps the day right after travel.
  formatters[style] ??= new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone: 'UTC' });
  return formatters[style].format(new Date(`${date}T00:00:00Z`));
}

/** Returns "11 – 17 January" or "28 Dec – 3 Jan". Hermes has no `Intl.DateTimeFormat.formatRange`. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (isSameMonth(parseLocalDate(startDate), parseLocalDate(endDate))) {
    const endDay = formatDate(endDate, 'day');
    return formatDate(endDate, 'dayLongMonth').replace(endDay, `${formatDate(startDate, 'day')} – ${endDay}`);
  }
  return `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate, 'dayMonth')}`;
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date in `style`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, style: DateStyle): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatDate(date, style);
}

export function formatWeekday(weekday: number, style: WeekdayStyle): string {
  return formatDate(shiftDate(ANY_SUNDAY, weekday), style);
}

export function formatClockTime(hour: number, minute: number): string {
  const time = parseLocalDate(ANY_SUNDAY);
  time.setHours(hour, minute);
  return time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Returns "18" or "6 PM", as the phone's locale has it. */
export function formatHour(hour: number): string {
  return new Date(Date.UTC(2023, 0, 1, hour)).toLocaleTimeString(undefined, { hour: 'numeric', timeZone: 'UTC' });
}
