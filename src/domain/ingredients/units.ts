import type { Unit } from '@/api/generated/schema';

export type Amount = { qty: number; unit: Unit };

type UnitFactors = Partial<Record<Unit, number>>;

const GRAMS_PER_UNIT: UnitFactors = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 };
// The US nutrition-labelling measures, in which three teaspoons are exactly one tablespoon.
const MILLILITRES_PER_UNIT: UnitFactors = {
  ml: 1,
  l: 1000,
  tsp: 5,
  tbsp: 15,
  fl_oz: 30,
  cup: 240,
  pint: 480,
  quart: 960,
};

/** Converts within mass or within volume. Returns null when the units cannot be compared. */
export function convertQuantity({ qty, unit }: Amount, targetUnit: Unit): number | null {
  if (unit === targetUnit) return qty;
  for (const factors of [GRAMS_PER_UNIT, MILLILITRES_PER_UNIT]) {
    const sourceFactor = factors[unit];
    const targetFactor = factors[targetUnit];
    if (sourceFactor && targetFactor) return (qty * sourceFactor) / targetFactor;
  }
  return null;
}
