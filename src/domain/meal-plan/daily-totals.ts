import { isDeepEqual, sumBy } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import type { PlanEntry } from '@/domain/records';
import { isEatenAtHome } from './meals';

export type Macros = Pick<Recipe, 'kcal' | 'protein' | 'carbs' | 'fat'>;

type DailyTotals = {
  total: Macros;
  /** One serving of each planned or done entry, or null when that equals `total`. */
  portion: Macros | null;
};

export function isCounted(entry: PlanEntry): boolean {
  return entry.recipeSnapshot !== null && entry.status !== 'eaten_out';
}

function sumMacros(entries: PlanEntry[], getServings: (entry: PlanEntry) => number): Macros {
  const sumMacro = (macro: keyof Macros) =>
    sumBy(entries, (entry) => (entry.recipeSnapshot?.[macro] ?? 0) * getServings(entry));
  return { kcal: sumMacro('kcal'), protein: sumMacro('protein'), carbs: sumMacro('carbs'), fat: sumMacro('fat') };
}

export function calculateDailyTotals(entries: PlanEntry[]): DailyTotals {
  const total = sumMacros(entries.filter(isCounted), (entry) => entry.servings);
  const portion = sumMacros(entries.filter(isEatenAtHome), () => 1);
  return { total, portion: isDeepEqual(total, portion) ? null : portion };
}
