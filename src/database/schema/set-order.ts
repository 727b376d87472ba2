import { desc, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

type SetColumns = Record<'weightKg' | 'reps' | 'distanceM' | 'durationSec' | 'completedAt', SQLiteColumn>;

/** The estimated one-rep maximum in kilograms. It is NULL without weight or reps. */
export function buildOneRepMaxExpression({ weightKg, reps }: SetColumns): SQL {
  return sql`case when ${weightKg} > 0 then ${weightKg} * (30 + ${reps}) / 30.0 end`;
}

/**
 * Orders sets by estimated 1RM, then reps, weight, distance and time, and equal ones by the earliest. Queries share it with
 * their index, because SQLite uses an index on expressions only for identical ones.
 */
export function buildBestFirstOrder(columns: SetColumns): (SQL | SQLiteColumn)[] {
  const { weightKg, reps, distanceM, durationSec, completedAt } = columns;
  return [
    // Rounding to hundredths keeps floating-point error from separating equal estimates.
    desc(sql`round(${buildOneRepMaxExpression(columns)} * 100)`),
    desc(reps),
    // A carry or a weighted hold has no reps, and so no estimate.
    desc(sql`case when ${weightKg} > 0 then ${weightKg} end`),
    desc(distanceM),
    // Of equal distances the faster ranks first, and of holds the longer.
    desc(sql`case when ${distanceM} > 0 then -${durationSec} else ${durationSec} end`),
    completedAt,
  ];
}
