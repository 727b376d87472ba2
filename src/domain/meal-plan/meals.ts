import { sumBy, uniqueBy } from 'remeda';
import { mealSlotValues, type MealSlot, type Recipe, type RecipeIngredient } from '@/api/generated/schema';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { normaliseName } from '@/domain/names';
import { scaleIngredients } from '@/domain/recipes/scaling';
import type { PlanEntry } from '@/domain/records';

export const MAX_LEFTOVER_DAYS = 2;

/** One cell of the week grid. */
export type PlanCell = { date: LocalDate; slot: MealSlot };

/** A plan entry with what follows from its leftover links. */
export type Meal = PlanEntry & {
  isLeftovers: boolean;
  /** The entry's own servings plus those of its leftovers, or 0 when it is leftovers itself. */
  cookedServings: number;
};

export type MealIngredient = Pick<RecipeIngredient, 'name' | 'qty' | 'unit' | 'aisle'> & {
  /** The recipe's name for the ingredient, which differs from `name` after a substitution. */
  originalName: string;
};

/** A null `recipe` makes a free-text meal, named by `note`. */
export function buildPlanEntry(
  fields: PlanCell & { id: string; recipe: Recipe | null; servings: number; note?: string }
): PlanEntry {
  const { id, date, slot, recipe, servings, note = '' } = fields;
  return {
    id,
    date,
    slot,
    servings,
    note,
    recipeId: recipe?.id ?? null,
    recipeSnapshot: recipe,
    status: 'planned',
    substitutions: {},
    deductions: [],
    sourceEntryId: null,
  };
}

export function getMealName(entry: PlanEntry): string {
  return entry.recipeSnapshot?.name ?? entry.note;
}

export function compareCells(first: PlanCell, second: PlanCell): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return mealSlotValues.indexOf(first.slot) - mealSlotValues.indexOf(second.slot);
}

export function isEatenAtHome(entry: PlanEntry): boolean {
  return entry.status === 'planned' || entry.status === 'done';
}

export function isInLeftoverRange(source: PlanCell, target: PlanCell): boolean {
  return compareCells(source, target) < 0 && countDaysBetween(source.date, target.date) <= MAX_LEFTOVER_DAYS;
}

function isLeftoversOf(entry: PlanEntry, source: PlanEntry): boolean {
  if (entry.sourceEntryId !== source.id || entry.recipeId !== source.recipeId) return false;
  // Links do not chain: a source that can turn out to be leftovers itself would cook for nobody.
  return source.sourceEntryId === null && isEatenAtHome(source) && isInLeftoverRange(source, entry);
}

/** Returns `entry` without its link to `source`. Food that is already cooked stays leftovers, as its own source. */
export function detachLeftovers(entry: PlanEntry, source: PlanEntry): PlanEntry {
  const isCooked = source.status === 'done' && isLeftoversOf(entry, source);
  return { ...entry, sourceEntryId: isCooked ? entry.id : null };
}

/**
 * Links are evaluated on every read, so a source that is deleted, skipped, swapped, eaten out or moved out of range
 * leaves an ordinary entry without a second write. `entries` must include both ends of each link.
 */
export function buildMeals(entries: PlanEntry[]): Meal[] {
  return entries.map((entry) => {
    const isLeftovers = entry.sourceEntryId === entry.id || entries.some((source) => isLeftoversOf(entry, source));
    const leftovers = entries.filter((other) => isLeftoversOf(other, entry) && isEatenAtHome(other));
    const cookedServings = isLeftovers ? 0 : entry.servings + sumBy(leftovers, (other) => other.servings);
    return { ...entry, isLeftovers, cookedServings };
  });
}

export function hasLeftoverLink({ servings, cookedServings }: Meal): boolean {
  return servings !== cookedServings;
}

/** Returns what cooking `meal` takes: substituted, and scaled to its cooked servings. */
export function listMealIngredients(meal: Meal): MealIngredient[] {
  const recipe = meal.recipeSnapshot;
  if (!recipe || meal.isLeftovers) return [];

  const substitutions = new Map(Object.entries(meal.substitutions));
  // One substitute replaces every row of its ingredient.
  const rows = uniqueBy(recipe.ingredients, (row) =>
    substitutions.has(normaliseName(row.name)) ? normaliseName(row.name) : row
  );
  const ingredients = rows.flatMap((ingredient) => {
    const substitution = substitutions.get(normaliseName(ingredient.name));
    if (substitution === null) return [];
    const { name, qty, unit, aisle } = substitution ?? ingredient;
    return [{ name, qty, unit, aisle, originalName: ingredient.name }];
  });
  return scaleIngredients({ servings: recipe.servings, ingredients }, meal.cookedServings);
}
