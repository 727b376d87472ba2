import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '@/database/database';
import { setEntries, workoutSessions } from '@/database/schema/training';

// These conditions are for `setEntries` CROSS JOIN `workoutSessions`, which makes SQLite start from an index of the sets
// instead of visiting every saved session.

/** Matches the sets of saved sessions that are no warm-ups, and joins each to its session. */
export function matchWorkingSets(...conditions: (SQL | undefined)[]): SQL | undefined {
  return and(
    ...conditions,
    eq(setEntries.isWarmup, false),
    eq(workoutSessions.id, setEntries.sessionId),
    eq(workoutSessions.status, 'saved')
  );
}

/** Matches the latest working set of each exercise, and joins it to its session. */
export function matchLatestSets(database: Database): SQL | undefined {
  const latestSetId = database
    .select({ id: setEntries.id })
    .from(setEntries)
    .crossJoin(workoutSessions)
    .where(matchWorkingSets(eq(setEntries.exercise, sql`names.name`)))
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
