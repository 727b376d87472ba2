import { addDays } from 'date-fns/addDays';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import type { WorkoutSession } from '@/domain/records';
import type { Workout } from './workout-sessions';

const MINUTE_MS = 60_000;

export type WorkoutDetails = { name: string; date: LocalDate; durationMin: number | null };

/** Returns null for a session that was only marked as done, and so took no time. */
export function calculateDurationMin({ startedAt, endedAt }: WorkoutSession): number | null {
  if (endedAt === null || endedAt <= startedAt) return null;
  return Math.max(1, Math.round((endedAt - startedAt) / MINUTE_MS));
}

/**
 * A new date moves every timestamp by the same number of days, because "last time" and personal bests follow
 * `completedAt`. The workout never moves to end after `now`.
 */
export function applyWorkoutDetails({ session, sets }: Workout, details: WorkoutDetails, now: number): Workout {
  const { name, date, durationMin } = details;
  const previousEndedAt = session.endedAt ?? session.startedAt;
  const dayShiftMs = addDays(session.startedAt, countDaysBetween(session.date, date)).getTime() - session.startedAt;
  const shiftMs = Math.min(dayShiftMs, Math.max(0, now - previousEndedAt));

  const startedAt = session.startedAt + shiftMs;
  const isDurationUnchanged = durationMin === calculateDurationMin(session);
  const endedAt = isDurationUnchanged ? previousEndedAt + shiftMs : startedAt + (durationMin ?? 0) * MINUTE_MS;
  return {
    session: { ...session, name, date, startedAt, endedAt },
    sets: sets.map((set) => ({ ...set, completedAt: set.completedAt + shiftMs })),
  };
}
