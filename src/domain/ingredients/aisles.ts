import { sortBy } from 'remeda';
import { aisleValues, type Aisle } from '@/api/generated/schema';
import { normaliseName } from '@/domain/names';

export type AisleGroup<Item> = { aisle: Aisle; items: Item[] };

/** Returns the non-empty aisles in store order, each sorted by name. */
export function groupByAisle<Item extends { name: string; aisle: Aisle }>(items: Item[]): AisleGroup<Item>[] {
  const sortedItems = sortBy(items, (item) => normaliseName(item.name));
  return aisleValues
    .map((aisle) => ({ aisle, items: sortedItems.filter((item) => item.aisle === aisle) }))
    .filter((group) => group.items.length > 0);
}
