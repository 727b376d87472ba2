import { and, desc, eq, inArray, lt, max, ne, sql, type SQL } from 'drizzle-orm';
import { isNonNull } from 'remeda';
import type { MeasureType } from '@/api/generated/schema';
import type { Database } from '@/database/database';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import type { ExerciseChoice } from '@/domain/training/logged-exercises';
import type { Workout } from '@/domain/training/workout-sessions';
import { matchLatestSets, matchSavedSets } from './saved-sets';
import { findWorkout } from './workout-sessions';

type SessionStart = Pick<WorkoutSession, 'id' | 'startedAt'>;

// The queries use CROSS JOIN, which makes SQLite start from the exercise's index instead of from every saved session.
function matchEarlierSets(session: SessionStart, exercise: string): SQL | undefined {
  return matchSavedSets(
    eq(setEntries.exercise, exercise),
    lt(setEntries.completedAt, session.startedAt),
    ne(setEntries.sessionId, session.id)
  );
}

/** Returns the sets of `exercise` in the latest saved session before `session` that has any. */
export function listLastSets(database: Database, session: SessionStart, exercise: string): Promise<SetEntry[]> {
  const lastSessionId = database
    .select({ id: setEntries.sessionId })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchEarlierSets(session, exercise))
    .orderBy(desc(setEntries.completedAt))
    .limit(1);
  return database
    .select()
    .from(setEntries)
    .where(and(inArray(setEntries.sessionId, lastSessionId), eq(setEntries.exercise, exercise)))
    .orderBy(setEntries.order);
}

/** Returns the latest `limit` saved workouts before `session` that have `exercise`, with only its sets. */
export async function listEarlierWorkouts(
  database: Database,
  session: SessionStart,
  exercise: string,
  limit: number
): Promise<Workout[]> {
  const rows = await database
    .selectDistinct({ id: setEntries.sessionId })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchEarlierSets(session, exercise))
    .orderBy(desc(setEntries.completedAt))
    .limit(limit);
  const workouts = await Promise.all(rows.map(({ id }) => findWorkout(database, id)));
  return workouts
    .filter(isNonNull)
    .map((workout) => ({ ...workout, sets: workout.sets.filter((set) => set.exercise === exercise) }));
}

/** Returns each exercise that was logged in a strength session, with its latest measure type, most recent first. */
export function listUsedExercises(database: Database): Promise<ExerciseChoice[]> {
  const exercise = sql<string>`prescription.value ->> 'exercise'`;
  // Beside a single max(), SQLite takes plain columns from the row that holds the maximum.
  const measureType = sql<MeasureType>`prescription.value ->> 'measureType'`;
  return database
    .select({ exercise, measureType })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .crossJoin(sql`json_each(${workoutSessions.plannedExercises}) as prescription`)
    .where(and(matchLatestSets(database), eq(workoutSessions.kind, 'strength')))
    .groupBy(exercise)
    .orderBy(desc(max(workoutSessions.startedAt)), sql`prescription.key`);
}
