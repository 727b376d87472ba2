import { convertQuantity, type Amount } from '@/domain/ingredients/units';
import { normaliseName } from '@/domain/names';
import type { PantryItem } from '@/domain/records';

/** Smaller differences are floating-point noise, such as what remains of 1 after three thirds. */
export const QTY_TOLERANCE = 1e-6;

type RequiredIngredient = Amount & { name: string };

/** The part of one pantry item that an ingredient uses, in the item's unit. */
type Allocation = Amount & { itemId: string };

export type Coverage = {
  /** `check_amount` means that the pantry holds the ingredient in a unit that cannot be compared. */
  coverage: 'have' | 'check_amount' | 'missing';
  /** In the ingredient's unit, and 0 unless `coverage` is `missing`. */
  shortfallQty: number;
};

type CoveredIngredient<Ingredient> = Ingredient & Coverage & { allocations: Allocation[] };

/** How much of each item is allocated already, by item id. */
type UsedQuantities = Map<string, number>;

// Ranking recipes compares each of them with the same array, so its names are normalised once.
const pantryIndexes = new WeakMap<PantryItem[], Map<string, PantryItem[]>>();

function indexByName(pantryItems: PantryItem[]): Map<string, PantryItem[]> {
  const cachedIndex = pantryIndexes.get(pantryItems);
  if (cachedIndex) return cachedIndex;

  const index = new Map<string, PantryItem[]>();
  for (const item of pantryItems.filter(({ qty }) => qty !== 0)) {
    const name = normaliseName(item.name);
    index.set(name, [...(index.get(name) ?? []), item]);
  }
  pantryIndexes.set(pantryItems, index);
  return index;
}

function getUnusedQty(item: PantryItem, usedQuantities: UsedQuantities): number {
  return (item.qty ?? 0) - (usedQuantities.get(item.id) ?? 0);
}

/** Takes `required` from the comparable `items` in their order, and adds what it takes to `usedQuantities`. */
function allocateAmount(required: Amount, items: PantryItem[], usedQuantities: UsedQuantities) {
  const allocations: Allocation[] = [];
  let unmetQty = required.qty;

  for (const item of items) {
    const unit = item.unit ?? 'piece';
    const neededQty = convertQuantity({ qty: unmetQty, unit: required.unit }, unit) ?? 0;
    const unusedQty = getUnusedQty(item, usedQuantities);
    if (neededQty < QTY_TOLERANCE || unusedQty < QTY_TOLERANCE) continue;

    const qty = unusedQty - neededQty < QTY_TOLERANCE ? unusedQty : neededQty;
    allocations.push({ itemId: item.id, qty, unit });
    usedQuantities.set(item.id, (usedQuantities.get(item.id) ?? 0) + qty);
    unmetQty -= convertQuantity({ qty, unit }, required.unit) ?? 0;
  }
  return { allocations, unmetQty };
}

function classifyCoverage(unmetQty: number, items: PantryItem[], usedQuantities: UsedQuantities): Coverage['coverage'] {
  if (items.length === 0) return 'missing';
  if (unmetQty < QTY_TOLERANCE || items.some((item) => item.qty === null)) return 'have';
  return items.some((item) => getUnusedQty(item, usedQuantities) >= QTY_TOLERANCE) ? 'check_amount' : 'missing';
}

/** Returns each ingredient with how far `pantryItems` cover it. A pantry quantity is used once across all of them. */
export function calculateCoverage<Ingredient extends RequiredIngredient>(
  ingredients: Ingredient[],
  pantryItems: PantryItem[]
): CoveredIngredient<Ingredient>[] {
  const itemsByName = indexByName(pantryItems);
  const usedQuantities: UsedQuantities = new Map();

  // Everything is allocated first, because an item that a later ingredient uses up cannot give `check_amount`.
  const results = ingredients.map((ingredient) => {
    const items = itemsByName.get(normaliseName(ingredient.name)) ?? [];
    return { ingredient, items, ...allocateAmount(ingredient, items, usedQuantities) };
  });
  return results.map(({ ingredient, items, allocations, unmetQty }) => {
    const coverage = classifyCoverage(unmetQty, items, usedQuantities);
    return { ...ingredient, coverage, shortfallQty: coverage === 'missing' ? unmetQty : 0, allocations };
  });
}

/** Returns the ingredients that would have to be bought, in whole or in part. */
export function listMissingIngredients<Ingredient extends RequiredIngredient>(
  ingredients: Ingredient[],
  pantryItems: PantryItem[]
): CoveredIngredient<Ingredient>[] {
  return calculateCoverage(ingredients, pantryItems).filter(({ coverage }) => coverage === 'missing');
}
