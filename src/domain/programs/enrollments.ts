import { sortBy, uniqueBy } from 'remeda';
import type { Program, ProgramDay, ProgramDayRef, WorkoutKind } from '@/api/generated/schema';
import { getWeekday, type LocalDate } from '@/domain/dates';
import type { Enrollment } from '@/domain/records';

const DEFAULT_WEEKDAY_OFFSETS = [0, 2, 4];

export function getDefaultWeekdays(startDate: LocalDate): number[] {
  return DEFAULT_WEEKDAY_OFFSETS.map((offset) => (getWeekday(startDate) + offset) % 7);
}

export function isSameDayRef(first: ProgramDayRef, second: ProgramDayRef): boolean {
  return first.week === second.week && first.day === second.day;
}

function getDay(program: Program, index: number): ProgramDay {
  const day = program.days[index];
  if (!day) throw new Error(`program ${program.id} has no day at index ${index}`);
  return day;
}

export function getProgramKind(program: Program): WorkoutKind {
  return getDay(program, 0).kind;
}

function findDayIndex(program: Program, dayRef: ProgramDayRef): number {
  return program.days.findIndex((day) => isSameDayRef(day, dayRef));
}

function getCurrentDayIndex({ programSnapshot, currentWeek, currentDay }: Enrollment): number {
  return Math.max(0, findDayIndex(programSnapshot, { week: currentWeek, day: currentDay }));
}

export function getCurrentDay(enrollment: Enrollment): ProgramDay {
  return getDay(enrollment.programSnapshot, getCurrentDayIndex(enrollment));
}

export function countCompletedDays(enrollment: Enrollment): number {
  return enrollment.status === 'completed' ? enrollment.programSnapshot.days.length : getCurrentDayIndex(enrollment);
}

export function countRemainingDays(enrollment: Enrollment): number {
  return enrollment.programSnapshot.days.length - countCompletedDays(enrollment);
}

/** Moves the position past the highest of `savedDayRefs`, and never backwards. The last day completes the enrollment. */
export function applySavedDays(enrollment: Enrollment, savedDayRefs: ProgramDayRef[]): Enrollment {
  const program = enrollment.programSnapshot;
  const followingIndexes = savedDayRefs.map((dayRef) => findDayIndex(program, dayRef) + 1);
  const nextIndex = Math.max(getCurrentDayIndex(enrollment), ...followingIndexes);
  const { week, day } = getDay(program, Math.min(nextIndex, program.days.length - 1));
  const status = nextIndex === program.days.length ? 'completed' : enrollment.status;
  return { ...enrollment, currentWeek: week, currentDay: day, status };
}

export function isOngoing({ status }: Enrollment): boolean {
  return status === 'active' || status === 'paused';
}

/** Returns one enrollment for each program, by name: the ongoing one, or else the latest. */
export function selectCurrentEnrollments(enrollments: Enrollment[]): Enrollment[] {
  const rankedEnrollments = sortBy(
    enrollments,
    [isOngoing, 'desc'],
    [({ startDate }) => startDate, 'desc'],
    [({ id }) => id, 'desc']
  );
  const currentEnrollments = uniqueBy(rankedEnrollments, ({ programId }) => programId);
  return sortBy(currentEnrollments, ({ programSnapshot }) => programSnapshot.name);
}
