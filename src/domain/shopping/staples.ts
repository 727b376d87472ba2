import { sortBy, uniqueBy } from 'remeda';
import type { Unit } from '@/api/generated/schema';
import { normaliseName } from '@/domain/names';
import type { ShoppingLine } from './shopping-list';

const SPOON_UNITS: Unit[] = ['tsp', 'tbsp', 'pinch'];

function isStaple({ aisle, unit }: ShoppingLine): boolean {
  return aisle === 'spices' || (aisle === 'dry_goods' && SPOON_UNITS.includes(unit));
}

/** Returns the missing ingredients that are bought by the jar and used by the spoon, the most used first. */
export function listMissingStaples(lines: ShoppingLine[]): ShoppingLine[] {
  const staples = lines.filter((line) => line.recipeNames.length > 0 && line.coverage === 'missing' && isStaple(line));
  const distinctStaples = uniqueBy(staples, ({ name }) => normaliseName(name));
  return sortBy(distinctStaples, [({ recipeNames }) => recipeNames.length, 'desc']);
}
