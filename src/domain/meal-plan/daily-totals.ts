import { fromKeys, isDeepEqual, sumBy } from 'remeda';
import { MACRO_NAMES, type Macros } from '@/domain/recipes/macro-format';
import type { PlanEntry } from '@/domain/records';
import { isEatenAtHome } from './meals';

type DailyTotals = {
  total: Macros;
  /** One serving of each planned or done entry, or null when that equals `total`. */
  portion: Macros | null;
};

export function isCounted(entry: PlanEntry): boolean {
  return entry.recipeSnapshot !== null && entry.status !== 'eaten_out';
}

function sumMacros(entries: PlanEntry[], getServings: (entry: PlanEntry) => number): Macros {
  return fromKeys(MACRO_NAMES, (name) =>
    sumBy(entries, (entry) => (entry.recipeSnapshot?.[name] ?? 0) * getServings(entry))
  );
}

export function calculateDailyTotals(entries: PlanEntry[]): DailyTotals {
  const total = sumMacros(entries.filter(isCounted), (entry) => entry.servings);
  const portion = sumMacros(entries.filter(isEatenAtHome), () => 1);
  return { total, portion: isDeepEqual(total, portion) ? null : portion };
}
