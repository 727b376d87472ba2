import { and, eq, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import { isNonNull } from 'remeda';
import type { Database } from '@/database/database';
import { buildBestFirstOrder } from '@/database/schema/set-order';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { LocalDate } from '@/domain/dates';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { buildLoggedExercises } from '@/domain/training/logged-exercises';
import { IS_WORKING_SET, matchSavedSets } from './saved-sets';
import { findWorkout } from './workout-sessions';

/** `date` is that of the set's session. */
export type DatedSet = SetEntry & { date: LocalDate };

export type PersonalBest = { set: SetEntry; previousBest: SetEntry };

/** Returns the best working set of `exercise` in a saved session, among those that meet `condition`. */
export async function findBestSet(database: Database, exercise: string, condition?: SQL): Promise<DatedSet | null> {
  const [row] = await database
    .select({ set: setEntries, date: workoutSessions.date })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchSavedSets(IS_WORKING_SET, eq(setEntries.exercise, exercise), condition))
    .orderBy(...buildBestFirstOrder(setEntries))
    .limit(1);
  return row ? { ...row.set, date: row.date } : null;
}

function matchSetsBefore(session: WorkoutSession): SQL | undefined {
  // The unary plus keeps SQLite from choosing the index by time, whose sets it would have to sort.
  return and(lt(sql`+${setEntries.completedAt}`, session.startedAt), ne(setEntries.sessionId, session.id));
}

export function findPreviousBest(
  database: Database,
  session: WorkoutSession,
  exercise: string
): Promise<SetEntry | null> {
  return findBestSet(database, exercise, matchSetsBefore(session));
}

async function findPersonalBest(
  database: Database,
  session: WorkoutSession,
  exercise: string
): Promise<PersonalBest | null> {
  const set = await findBestSet(database, exercise, or(matchSetsBefore(session), eq(setEntries.sessionId, session.id)));
  if (set?.sessionId !== session.id) return null;
  const previousBest = await findPreviousBest(database, session, exercise);
  return previousBest && { set, previousBest };
}

/** A personal best outranks every earlier set of its exercise, so an exercise's first session has none. */
export async function listPersonalBests(database: Database, sessionId: string): Promise<PersonalBest[]> {
  const workout = await findWorkout(database, sessionId);
  if (!workout) return [];

  const personalBests = await Promise.all(
    buildLoggedExercises(workout).map(({ exercise }) => findPersonalBest(database, workout.session, exercise))
  );
  return personalBests.filter(isNonNull);
}
