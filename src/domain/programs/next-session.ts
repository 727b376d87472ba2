import { sortBy } from 'remeda';
import type { ProgramDay, ProgramDayRef } from '@/api/generated/schema';
import type { LocalDate } from '@/domain/dates';
import type { Enrollment } from '@/domain/records';
import type { WorkoutTemplate } from '@/domain/training/workout-sessions';
import { countCompletedDays, getCurrentDay, isSameDayRef } from './enrollments';
import { getDueDate, isSkipped, listUpcomingDates, type Schedule } from './schedule';
import {
  buildWorkoutVersion,
  getDefaultAdaptation,
  getVariant,
  type Adaptation,
  type TrainingPreferences,
  type WorkoutVersion,
} from './workout-versions';

/** An active enrollment with the stored state that decides its next session. */
export type ActiveProgram = {
  enrollment: Enrollment;
  schedule: Schedule;
  hasSessionInProgress: boolean;
  /** Applies only to the program day for which it was selected. */
  selectedAdaptation: (Adaptation & ProgramDayRef) | null;
};

export type NextSession = {
  enrollment: Enrollment;
  schedule: Schedule;
  programDay: ProgramDay;
  version: WorkoutVersion;
  dueDate: LocalDate;
  /** `saved` and `skipped` describe today, and become `pending` tomorrow. */
  status: 'pending' | 'in_progress' | 'saved' | 'skipped';
};

function getStatus({ schedule, hasSessionInProgress }: ActiveProgram, today: LocalDate): NextSession['status'] {
  if (hasSessionInProgress) return 'in_progress';
  if (schedule.savedDates.includes(today)) return 'saved';
  return isSkipped(schedule, today) ? 'skipped' : 'pending';
}

export function buildNextSession(
  activeProgram: ActiveProgram,
  today: LocalDate,
  preferences: TrainingPreferences
): NextSession {
  const { enrollment, schedule, selectedAdaptation } = activeProgram;
  const programDay = getCurrentDay(enrollment);
  const hasSelection = selectedAdaptation !== null && isSameDayRef(selectedAdaptation, programDay);
  const adaptation = hasSelection ? selectedAdaptation : getDefaultAdaptation(preferences);
  return {
    enrollment,
    schedule,
    programDay,
    version: buildWorkoutVersion(programDay, adaptation, preferences),
    dueDate: getDueDate(schedule, today),
    status: getStatus(activeProgram, today),
  };
}

/** Puts sessions that are due later last. Saving or skipping today's session does not move it. */
export function sortNextSessions(nextSessions: NextSession[], today: LocalDate): NextSession[] {
  return sortBy(nextSessions, ({ status, dueDate }) => status === 'pending' && dueDate > today);
}

/** Returns the program day that falls on `date`, if every earlier one is done when it is due. */
export function findPlannedDay(
  { enrollment, schedule }: NextSession,
  date: LocalDate,
  today: LocalDate
): ProgramDay | undefined {
  const remainingDays = enrollment.programSnapshot.days.slice(countCompletedDays(enrollment));
  const dates = listUpcomingDates(schedule, { endDate: date, today, remainingDayCount: remainingDays.length });
  return remainingDays[dates.indexOf(date)];
}

export function buildWorkoutTemplate({ enrollment, programDay, version }: NextSession): WorkoutTemplate {
  return {
    name: programDay.name,
    kind: programDay.kind,
    plannedExercises: version.exercises,
    variant: getVariant(version),
    enrollmentId: enrollment.id,
    programDayRef: { week: programDay.week, day: programDay.day },
  };
}
