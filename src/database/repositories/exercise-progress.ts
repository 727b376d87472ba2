import { and, desc, eq, gte, inArray, min, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { buildOneRepMaxExpression } from '@/database/schema/set-order';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { LocalDate } from '@/domain/dates';
import type { RunDay } from '@/domain/progress/running-charts';
import type { ExerciseDay, SetMetric } from '@/domain/progress/strength-charts';
import { getMonthlyCutoffDate } from '@/domain/progress/timeline';
import { IS_WORKING_SET, matchLatestSets, matchSavedSets } from './saved-sets';

// SQLite aggregates the sets, because reading five years of one exercise into JavaScript is too slow for a chart.

export type ExerciseListing = { name: string; lastDate: LocalDate };

const { weightKg, reps, distanceM, durationSec } = setEntries;

/** Returns the exercises that have a working set in a saved session: latest day first, and a day's in the order done. */
export function listChartedExercises(database: Database): Promise<ExerciseListing[]> {
  return database
    .select({ name: setEntries.exercise, lastDate: workoutSessions.date })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchLatestSets(database, IS_WORKING_SET))
    .orderBy(desc(workoutSessions.date), setEntries.completedAt, setEntries.exercise);
}

function matchSetsSince(database: Database, startDate: LocalDate | undefined): SQL | undefined {
  if (!startDate) return undefined;
  const isInRange = gte(workoutSessions.date, startDate);
  // The exercise index has no date, so the range's first `completedAt` tells SQLite where to enter it.
  const firstCompletedAt = database
    .select({ completedAt: min(setEntries.completedAt) })
    .from(workoutSessions)
    .crossJoin(setEntries)
    .where(matchSavedSets(IS_WORKING_SET, isInRange));
  return and(isInRange, gte(setEntries.completedAt, firstCompletedAt));
}

/** Replaces each date before `cutoffDate` with the first of its month. */
function truncateDatesBefore(cutoffDate: LocalDate): SQL<LocalDate> {
  const { date } = workoutSessions;
  return sql`case when ${date} < ${cutoffDate} then substr(${date}, 1, 8) || '01' else ${date} end`;
}

/**
 * Returns one row for each date and metric, oldest first. Without `startDate` it covers all time, and merges the days
 * that a chart can show only as months.
 */
export function listExerciseDays(
  database: Database,
  exercise: ExerciseListing,
  startDate?: LocalDate
): Promise<ExerciseDay[]> {
  const date = startDate ? workoutSessions.date : truncateDatesBefore(getMonthlyCutoffDate(exercise.lastDate));
  const metric = sql<SetMetric>`case
    when ${weightKg} > 0 and ${reps} > 0 then 'weight'
    when ${reps} > 0 then 'reps'
    when ${distanceM} > 0 then 'distance'
    else 'duration' end`;
  const unweightedValue = sql`coalesce(${reps}, ${distanceM}, ${durationSec}, 0)`;
  const oneRepMaxKg = buildOneRepMaxExpression(setEntries);
  const volumeKg = sql`nullif(${weightKg}, 0) * ${reps}`;

  return database
    .select({
      date,
      metric,
      bestValue: sql<number>`max(coalesce(${oneRepMaxKg}, ${unweightedValue}))`,
      // Beside a single max(), SQLite takes plain columns from the row that holds the maximum.
      bestSet: { weightKg, reps, distanceM, durationSec },
      totalValue: sql<number>`total(coalesce(${volumeKg}, ${unweightedValue}))`,
    })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchSavedSets(IS_WORKING_SET, eq(setEntries.exercise, exercise.name), matchSetsSince(database, startDate)))
    .groupBy(date, metric)
    .orderBy(date, metric);
}

/** Returns the totals of `exercises` for each date, oldest first. */
export function listRunDays(database: Database, exercises: string[], startDate?: LocalDate): Promise<RunDay[]> {
  return database
    .select({
      date: workoutSessions.date,
      distanceM: sql<number>`total(${distanceM})`,
      durationSec: sql<number>`total(${durationSec})`,
      pacedDistanceM: sql<number>`total(${distanceM}) filter (where ${durationSec} > 0)`,
      pacedDurationSec: sql<number>`total(${durationSec}) filter (where ${distanceM} > 0)`,
    })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchSavedSets(IS_WORKING_SET, inArray(setEntries.exercise, exercises), matchSetsSince(database, startDate)))
    .groupBy(workoutSessions.date)
    .orderBy(workoutSessions.date);
}
