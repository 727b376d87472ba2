import { and, asc, desc, eq, gte, inArray, min, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { sortBy } from 'remeda';
import type { Database } from '@/database/database';
import { buildOneRepMaxExpression } from '@/database/schema/set-order';
import { setEntries, workoutSessions } from '@/database/schema/training';
import type { LocalDate } from '@/domain/dates';
import type { RunDay } from '@/domain/progress/running-charts';
import type { ExerciseDay, SetMetric } from '@/domain/progress/strength-charts';
import { getMonthlyCutoffDate } from '@/domain/progress/timeline';

// SQLite aggregates the sets, because reading five years of one exercise into JavaScript is too slow for a chart.
// CROSS JOIN makes it start from the exercise index instead of visiting every saved session.

export type ExerciseListing = { name: string; lastDate: LocalDate };

const { weightKg, reps, distanceM, durationSec } = setEntries;

export function matchWorkingSets(...conditions: (SQL | undefined)[]): SQL | undefined {
  return and(
    ...conditions,
    eq(setEntries.isWarmup, false),
    eq(workoutSessions.id, setEntries.sessionId),
    eq(workoutSessions.status, 'saved')
  );
}

/** Returns the exercises that have a working set in a saved session: latest day first, and a day's in the order done. */
export async function listLoggedExercises(database: Database): Promise<ExerciseListing[]> {
  // Jumps from each name to the next in the index. SELECT DISTINCT would visit every set.
  const distinctNames = sql`(
    with recursive steps(name) as (
      select min(exercise) from ${setEntries}
      union all
      select (select min(exercise) from ${setEntries} where exercise > steps.name) from steps where name is not null
    )
    select name from steps where name is not null
  ) as distinct_names`;
  const names = database
    .select({ name: sql<string>`distinct_names.name`.as('logged_name') })
    .from(distinctNames)
    .as('names');
  const selectFromLatestSet = (column: SQLiteColumn) =>
    database
      .select({ column })
      .from(setEntries)
      .crossJoin(workoutSessions)
      .where(matchWorkingSets(eq(setEntries.exercise, names.name)))
      .orderBy(desc(setEntries.completedAt))
      .limit(1);
  const rows = await database
    .select({ name: names.name, lastDate: sql<LocalDate | null>`${selectFromLatestSet(workoutSessions.date)}` })
    .from(names)
    .orderBy(sql`${selectFromLatestSet(setEntries.completedAt)}`, asc(names.name));

  const exercises = rows.flatMap(({ name, lastDate }) => (lastDate ? [{ name, lastDate }] : []));
  return sortBy(exercises, [({ lastDate }) => lastDate, 'desc']);
}

function matchSetsSince(database: Database, startDate: LocalDate | undefined): SQL | undefined {
  if (!startDate) return undefined;
  const isInRange = gte(workoutSessions.date, startDate);
  // The exercise index has no date, so the range's first `completedAt` tells SQLite where to enter it.
  const firstCompletedAt = database
    .select({ completedAt: min(setEntries.completedAt) })
    .from(workoutSessions)
    .crossJoin(setEntries)
    .where(matchWorkingSets(isInRange));
  return and(isInRange, gte(setEntries.completedAt, firstCompletedAt));
}

/** Replaces each date before `cutoffDate` with the first of its month. */
function truncateDatesBefore(cutoffDate: LocalDate): SQL<LocalDate> {
  const { date } = workoutSessions;
  return sql`case when ${date} < ${cutoffDate} then date(${date}, 'start of month') else ${date} end`;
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
    .where(matchWorkingSets(eq(setEntries.exercise, exercise.name), matchSetsSince(database, startDate)))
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
    .where(matchWorkingSets(inArray(setEntries.exercise, exercises), matchSetsSince(database, startDate)))
    .groupBy(workoutSessions.date)
    .orderBy(workoutSessions.date);
}
