import { getWeekday, getWeekRange, listDates, shiftDate, type DateRange, type LocalDate } from '@/domain/dates';
import type { ScheduleOverride } from '@/domain/records';

type Override = Pick<ScheduleOverride, 'date' | 'targetDate'>;

/** Everything that decides on which days one enrollment trains. */
export type Schedule = { trainingWeekdays: number[]; overrides: Override[]; savedDates: LocalDate[] };

export function isSkipped({ overrides }: Schedule, date: LocalDate): boolean {
  return overrides.some((override) => override.date === date && override.targetDate === null);
}

/** A move is pending until its target passes or is skipped, or until a session is saved on or after either date. */
export function findPendingMove(schedule: Schedule, today: LocalDate): Override | undefined {
  return schedule.overrides.find(({ date, targetDate }) => {
    if (targetDate === null || targetDate < today || isSkipped(schedule, targetDate)) return false;
    return schedule.savedDates.every((savedDate) => savedDate < date && savedDate < targetDate);
  });
}

function isOpenTrainingDate({ trainingWeekdays, overrides, savedDates }: Schedule, date: LocalDate): boolean {
  const isOverridden = overrides.some((override) => override.date === date);
  return trainingWeekdays.includes(getWeekday(date)) && !isOverridden && !savedDates.includes(date);
}

/** Returns the first training weekday from `startDate` that is not skipped, moved or saved. */
function findOpenTrainingDate(schedule: Schedule, startDate: LocalDate): LocalDate {
  if (schedule.trainingWeekdays.length === 0) throw new Error('trainingWeekdays must not be empty');
  let date = startDate;
  while (!isOpenTrainingDate(schedule, date)) date = shiftDate(date, 1);
  return date;
}

export function getDueDate(schedule: Schedule, today: LocalDate): LocalDate {
  return findPendingMove(schedule, today)?.targetDate ?? findOpenTrainingDate(schedule, today);
}

/**
 * Returns the dates on which skipping `dueDate` stores a skip. The one for `today` collapses the card, and those for
 * the training days between keep a session that was moved later from coming back earlier.
 */
export function listSkipDates(schedule: Schedule, today: LocalDate, dueDate: LocalDate): LocalDate[] {
  const dates = listDates({ startDate: today, endDate: dueDate });
  return dates.filter((date) => date === today || date === dueDate || isOpenTrainingDate(schedule, date));
}

export function getDueDateAfterSkip(schedule: Schedule, today: LocalDate): LocalDate {
  return findOpenTrainingDate(schedule, shiftDate(getDueDate(schedule, today), 1));
}

/** Returns the days of the current week, from today, to which the next session can move. */
export function listMoveDates(schedule: Schedule, today: LocalDate, weekStart: number): LocalDate[] {
  const dueDate = getDueDate(schedule, today);
  const remainingDates = listDates({ startDate: today, endDate: getWeekRange(today, weekStart).endDate });
  return remainingDates.filter((date) => date !== dueDate && !schedule.savedDates.includes(date));
}

type Projection = { today: LocalDate; remainingDayCount: number };

/** Returns the date of each remaining program day up to `endDate`, if every one is done when it is due. */
export function listUpcomingDates(
  schedule: Schedule,
  { endDate, today, remainingDayCount }: Projection & { endDate: LocalDate }
): LocalDate[] {
  const upcomingDates: LocalDate[] = [];
  let nextDate = getDueDate(schedule, today);
  while (nextDate <= endDate && upcomingDates.length < remainingDayCount) {
    upcomingDates.push(nextDate);
    nextDate = findOpenTrainingDate(schedule, shiftDate(nextDate, 1));
  }
  return upcomingDates;
}

/** Returns the dates of `range` that have a saved or an upcoming session. */
export function listTrainingDates(
  schedule: Schedule,
  { range, ...projection }: Projection & { range: DateRange }
): LocalDate[] {
  const upcomingDates = listUpcomingDates(schedule, { ...projection, endDate: range.endDate });
  return listDates(range).filter((date) => schedule.savedDates.includes(date) || upcomingDates.includes(date));
}
