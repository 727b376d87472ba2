import { partition, unique, zipWith } from 'remeda';
import type { Unit } from '@/api/generated/schema';
import type { LocalDate } from '@/domain/dates';
import { getMealName, listMealIngredients, type Meal } from '@/domain/meal-plan/meals';
import { normaliseName } from '@/domain/names';
import type { PantryItem, ShoppingItem } from '@/domain/records';
import { isInStock, listCheckedStock } from './checked-items';
import { calculateCoverage, QTY_TOLERANCE, type Coverage } from './coverage';

/** `qty` is the whole amount that the week needs. */
type Requirement = Pick<ShoppingItem, 'name' | 'qty' | 'unit' | 'aisle'> & { recipeNames: string[] };

type CoveredRequirement = Requirement &
  Coverage & {
    /** The part of the shortfall that the pantry holds now, but that meals before this week will use. */
    reservedQty: number;
  };

export type ShoppingLine = CoveredRequirement &
  Pick<ShoppingItem, 'source' | 'checked' | 'checkedQty'> & {
    /** The id of a manual item, or the merge key of a plan line. */
    key: string;
    /** How far the shortfall has grown since the line was checked. */
    extraQty: number;
  };

type ShoppingListInput = {
  meals: Meal[];
  /** The meals between today and a later week, which take from the pantry first. */
  earlierMeals?: Meal[];
  /** The stored items of the weeks of `earlierMeals`. What is checked there is not needed from the pantry. */
  earlierItems?: ShoppingItem[];
  pantryItems?: PantryItem[];
  shoppingItems?: ShoppingItem[];
};

export function getMergeKey({ name, unit }: { name: string; unit: Unit }): string {
  return `${normaliseName(name)}:${unit}`;
}

/** Two phones that check the same line derive the same id. */
export function buildCheckId(weekStart: LocalDate, line: { name: string; unit: Unit }): string {
  return `${weekStart}:${getMergeKey(line)}`;
}

/** Returns the `key` of the line that shows `item`. */
export function getLineKey(item: ShoppingItem): string {
  return item.source === 'manual' ? item.id : getMergeKey(item);
}

function mergeRequirements(meals: Meal[]): Map<string, Requirement> {
  const requirements = new Map<string, Requirement>();
  for (const meal of meals.filter(({ status }) => status === 'planned')) {
    for (const { name, qty, unit, aisle } of listMealIngredients(meal)) {
      const key = getMergeKey({ name, unit });
      const merged = requirements.get(key) ?? { name, qty: 0, unit, aisle, recipeNames: [] };
      requirements.set(key, {
        ...merged,
        qty: merged.qty + qty,
        aisle: merged.aisle === 'other' ? aisle : merged.aisle,
        recipeNames: unique([...merged.recipeNames, getMealName(meal)]),
      });
    }
  }
  return requirements;
}

function listEarlierRequirements({ earlierMeals = [], earlierItems = [] }: ShoppingListInput): Requirement[] {
  const requirements = [...mergeRequirements(earlierMeals).values()];
  return calculateCoverage(requirements, listCheckedStock(earlierItems)).map((requirement) => ({
    ...requirement,
    qty: requirement.shortfallQty,
  }));
}

function coverRequirements(
  requirements: Requirement[],
  earlierRequirements: Requirement[],
  pantryItems: PantryItem[]
): CoveredRequirement[] {
  const afterEarlierMeals = calculateCoverage([...earlierRequirements, ...requirements], pantryItems).slice(
    earlierRequirements.length
  );

  return zipWith(afterEarlierMeals, calculateCoverage(requirements, pantryItems), (requirement, { shortfallQty }) => ({
    ...requirement,
    reservedQty: requirement.shortfallQty - shortfallQty,
  }));
}

function buildPlanLine(requirement: CoveredRequirement, check: ShoppingItem | undefined): ShoppingLine {
  const extraQty = check ? requirement.shortfallQty - check.checkedQty : 0;
  return {
    ...requirement,
    key: getMergeKey(requirement),
    source: 'plan',
    checked: check !== undefined,
    checkedQty: check?.checkedQty ?? 0,
    extraQty: extraQty < QTY_TOLERANCE ? 0 : extraQty,
  };
}

function buildStoredLine(item: ShoppingItem): ShoppingLine {
  return {
    ...item,
    key: getLineKey(item),
    recipeNames: [],
    coverage: 'missing',
    shortfallQty: item.qty,
    extraQty: 0,
    reservedQty: 0,
  };
}

/** Derives one week's lines from its meals and stored `shoppingItems`. Quantities are unrounded. */
export function buildShoppingList(input: ShoppingListInput): ShoppingLine[] {
  const { meals, pantryItems = [], shoppingItems = [] } = input;
  const [manualItems, checks] = partition(shoppingItems, ({ source }) => source === 'manual');
  const checksByKey = new Map(checks.filter(isInStock).map((check) => [getMergeKey(check), check]));
  const requirements = mergeRequirements(meals);

  const planLines = coverRequirements([...requirements.values()], listEarlierRequirements(input), pantryItems).map(
    (requirement) => buildPlanLine(requirement, checksByKey.get(getMergeKey(requirement)))
  );
  // Food that was bought for a meal which has left the plan stays listed, so that it can still move to the pantry.
  const surplusChecks = [...checksByKey.values()].filter(
    (check) => check.checkedQty > 0 && !requirements.has(getMergeKey(check))
  );
  return [...planLines, ...surplusChecks.map(buildStoredLine), ...manualItems.map(buildStoredLine)];
}

/** Tells whether `line` belongs under "Have". A checked line stays in its aisle. */
export function isCoveredByPantry(line: ShoppingLine): boolean {
  return line.coverage !== 'missing' && !line.checked;
}

export function isStillToBuy(line: ShoppingLine): boolean {
  return line.checked ? line.extraQty > 0 : line.coverage === 'missing';
}
