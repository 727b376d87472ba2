import { and, desc, eq, inArray, lt, max, ne, sql, type SQL } from 'drizzle-orm';
import { isNonNull } from 'remeda';
import type { MeasureType } from '@/api/generated/schema';
import type { Database } from '@/database/database';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { buildLoggedExercises, listSavedSets, type ExerciseChoice } from '@/domain/training/logged-exercises';
import type { SetMeasures } from '@/domain/training/set-measures';
import { compareSets, findBestSet } from '@/domain/training/set-ranking';
import type { Workout } from '@/domain/training/workout-sessions';
import { findWorkout } from './workout-sessions';

type SessionStart = Pick<WorkoutSession, 'id' | 'startedAt'>;

export type PersonalBest = { set: SetEntry; previousBest: SetMeasures };

// The queries use CROSS JOIN, which makes SQLite start from the exercise's index instead of from every saved session.
function matchEarlierSets(session: SessionStart, exercise: string): SQL | undefined {
  return and(
    eq(setEntries.exercise, exercise),
    lt(setEntries.completedAt, session.startedAt),
    ne(setEntries.sessionId, session.id),
    eq(workoutSessions.id, setEntries.sessionId),
    eq(workoutSessions.status, 'saved')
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

/** Returns each exercise of the saved strength sessions with its latest measure type, most recent first. */
export function listUsedExercises(database: Database): Promise<ExerciseChoice[]> {
  const exercise = sql<string>`prescription.value ->> 'exercise'`;
  // Beside a single max(), SQLite takes plain columns from the row that holds the maximum.
  const measureType = sql<MeasureType>`prescription.value ->> 'measureType'`;
  return database
    .select({ exercise, measureType })
    .from(workoutSessions)
    .crossJoin(sql`json_each(${workoutSessions.plannedExercises}) as prescription`)
    .where(and(eq(workoutSessions.status, 'saved'), eq(workoutSessions.kind, 'strength')))
    .groupBy(exercise)
    .orderBy(desc(max(workoutSessions.startedAt)), sql`prescription.key`);
}

export async function findPreviousBest(
  database: Database,
  session: SessionStart,
  exercise: string
): Promise<SetMeasures | null> {
  const { weightKg, reps, distanceM, durationSec, isWarmup } = setEntries;
  const distinctSets = await database
    .selectDistinct({ weightKg, reps, distanceM, durationSec, isWarmup })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchEarlierSets(session, exercise));
  return findBestSet(distinctSets) ?? null;
}

/** A personal best outranks every earlier set of its exercise, so an exercise's first session has none. */
export async function listPersonalBests(database: Database, sessionId: string): Promise<PersonalBest[]> {
  const workout = await findWorkout(database, sessionId);
  if (!workout) return [];

  const personalBests: PersonalBest[] = [];
  for (const exercise of buildLoggedExercises(workout)) {
    const set = findBestSet(listSavedSets(exercise));
    if (!set) continue;
    const previousBest = await findPreviousBest(database, workout.session, set.exercise);
    if (previousBest && compareSets(set, previousBest) > 0) personalBests.push({ set, previousBest });
  }
  return personalBests;
}
