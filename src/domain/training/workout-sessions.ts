import { unique, uniqueBy } from 'remeda';
import type { LocalDate } from '@/domain/dates';
import type { SetEntry, WorkoutSession } from '@/domain/records';

const IDLE_TIMEOUT_MS = 2 * 60 * 60_000;
const MAX_REPEATABLE_SESSION_COUNT = 8;

/** A session with its saved sets. */
export type Workout = { session: WorkoutSession; sets: SetEntry[] };

/** What a session starts from: nothing, a program day or a previous session. */
export type WorkoutTemplate = Pick<
  WorkoutSession,
  'name' | 'kind' | 'plannedExercises' | 'variant' | 'enrollmentId' | 'programDayRef'
>;

export const BLANK_WORKOUT: WorkoutTemplate = {
  name: 'Workout',
  kind: 'strength',
  plannedExercises: [],
  variant: 'full',
  enrollmentId: null,
  programDayRef: null,
};

/** A repeat is outside any program, so saving it advances none. */
export function buildRepeatTemplate({ name, kind, plannedExercises }: WorkoutSession): WorkoutTemplate {
  return { ...BLANK_WORKOUT, name, kind, plannedExercises };
}

/**
 * From `sessions`, newest first, returns the latest of each name and then earlier ones with other exercises. Program
 * days are left out, because repeating one looks like following the program but does not advance it.
 */
export function listRepeatableSessions(sessions: WorkoutSession[]): WorkoutSession[] {
  const ownSessions = sessions.filter(
    (session) => session.enrollmentId === null && session.plannedExercises.length > 0
  );
  const latestSessions = uniqueBy(ownSessions, ({ name }) => name);
  const distinctSessions = uniqueBy(ownSessions, ({ name, plannedExercises }) =>
    [name, ...plannedExercises.map(({ exercise }) => exercise).sort()].join()
  );
  return unique([...latestSessions, ...distinctSessions]).slice(0, MAX_REPEATABLE_SESSION_COUNT);
}

export function buildWorkoutSession(
  { name, kind, plannedExercises, variant, enrollmentId, programDayRef }: WorkoutTemplate,
  start: { id: string; date: LocalDate; startedAt: number }
): WorkoutSession {
  return {
    ...start,
    name,
    kind,
    plannedExercises,
    variant,
    enrollmentId,
    programDayRef,
    endedAt: null,
    status: 'in_progress',
  };
}

export function isSameProgramDay(first: WorkoutTemplate, second: WorkoutTemplate): boolean {
  return (
    first.enrollmentId !== null &&
    first.enrollmentId === second.enrollmentId &&
    first.programDayRef?.week === second.programDayRef?.week &&
    first.programDayRef?.day === second.programDayRef?.day
  );
}

function getLastActivityAt({ session, sets }: Workout): number {
  return Math.max(session.startedAt, ...sets.map((set) => set.completedAt));
}

/** Whether an open workout has gone without a set for hours. */
export function isWorkoutIdle(workout: Workout, now: number): boolean {
  return now - getLastActivityAt(workout) >= IDLE_TIMEOUT_MS;
}

/** A workout that is saved hours late ends at its last set. */
export function selectEndedAt(workout: Workout, now: number): number {
  return isWorkoutIdle(workout, now) ? getLastActivityAt(workout) : Math.max(now, workout.session.startedAt);
}
