import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { setEntries, workoutSessions } from '@/database/schema/training';

// These conditions are for `setEntries` CROSS JOIN `workoutSessions`, which makes SQLite start from an index of the sets
// instead of visiting every saved session.

/** Matches the sets of saved sessions, and joins each to its session. */
export function matchSavedSets(...conditions: (SQL | undefined)[]): SQL | undefined {
  return and(...conditions, eq(workoutSessions.id, setEntries.sessionId), eq(workoutSessions.status, 'saved'));
}

export const IS_WORKING_SET = eq(setEntries.isWarmup, false);

/** Of the saved sets that meet `condition`, matches each exercise's latest, and joins it to its session. */
export function matchLatestSets(database: Database, condition?: SQL): SQL | undefined {
  const latestSetId = database
    .select({ id: setEntries.id })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchSavedSets(eq(setEntries.exercise, sql`names.name`), condition))
    .orderBy(desc(setEntries.completedAt))
    .limit(1);
  // Jumps from each name to the next in the index. SELECT DISTINCT would visit every set.
  const latestSetIds = sql`(
    with recursive names(name) as (
      select min(exercise) from ${setEntries}
      union all
      select (select min(exercise) from ${setEntries} where exercise > names.name) from names where name is not null
    )
    select ${latestSetId} from names
  )`;
  return and(inArray(setEntries.id, latestSetIds), eq(workoutSessions.id, setEntries.sessionId));
}
