import type { Program, ProgramDayRef, WorkoutKind } from '@/api/generated/schema';
import { formatDate, formatWeekday } from '@/domain/date-format';
import { countDaysBetween, listWeekdays, type LocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { countSets, type WorkoutVersion } from './workout-versions';

/** Returns "4 exercises · about 40 min" or "8 runs · 29 min with walks". */
export function formatVersionSummary(kind: WorkoutKind, version: WorkoutVersion): string {
  return kind === 'run'
    ? `${formatCount(countSets(kind, version), 'run')} · ${version.durationMinutes} min with walks`
    : `${formatCount(version.exercises.length, 'exercise')} · about ${version.durationMinutes} min`;
}

export function formatDayRef({ week, day }: ProgramDayRef): string {
  return `Week ${week}, day ${day}`;
}

/** Returns "today", "tomorrow", a weekday, or a date where the weekday would be ambiguous. */
export function formatDueDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return formatDate(date, dayCount < 7 ? 'weekday' : 'weekdayDayMonth');
}

/** Returns "8 weeks · 3 days a week". */
export function formatProgramLength({ weeks, days }: Program): string {
  return `${formatCount(weeks, 'week')} · ${formatCount(Math.round(days.length / weeks), 'day')} a week`;
}

/** Returns "Tue, Thu, Sat", in the order of the member's week. */
export function formatWeekdays(weekdays: number[], weekStart: number): string {
  return listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'shortWeekday'))
    .join(', ');
}
