import { sortBy, sumBy, uniqueBy } from 'remeda';
import type { DietTag, Ingredient, RecipeIngredient, Substitution, Unit } from '@/api/generated/schema';
import { findIngredient, resolveIngredientName, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { convertQuantity, type Amount } from '@/domain/ingredients/units';
import { normaliseName } from '@/domain/names';
import { collectPantryNames } from '@/domain/planner/ingredient-names';
import { matchesDiet } from '@/domain/recipes/diet';
import type { PantryItem } from '@/domain/records';

// These describe a whole serving, so they never rule out a substitute, even one that is not in the table.
const RECIPE_ONLY_TAGS: DietTag[] = ['high_protein', 'low_carb'];
// A dried spice seasons about as much as six times its weight of the fresh food.
const SPICE_STRENGTH = 6;

function getStrength({ aisle }: Ingredient): number {
  return aisle === 'spices' ? SPICE_STRENGTH : 1;
}

function selectRoundingStep({ qty, unit }: Amount): number {
  if (unit === 'g' || unit === 'ml') return qty < 20 ? 1 : 5;
  if (qty < 0.5) return 0.25;
  return qty < 2 ? 0.5 : 1;
}

/** Rounds to what a cook can measure, and never to 0. */
function roundQuantity(qty: number, unit: Unit): number {
  const step = selectRoundingStep({ qty, unit });
  return Math.max(step, Math.round(qty / step) * step);
}

/** Returns how much of `substitute`, in its default unit, replaces `amount` of `original`. Null without weights. */
function convertToSubstitute(amount: Amount, original: Ingredient, substitute: Ingredient): number | null {
  const unit = substitute.defaultUnit;
  const strengthRatio = getStrength(original) / getStrength(substitute);
  // Spoons and grams carry over as they are, but one onion is not one shallot.
  const measuredQty = unit === 'piece' ? null : convertQuantity(amount, unit);
  if (measuredQty !== null && strengthRatio === 1) return measuredQty;

  const originalUnitGrams = original.gramsPerUnit[amount.unit];
  const substituteUnitGrams = substitute.gramsPerUnit[unit];
  if (!originalUnitGrams || !substituteUnitGrams || amount.qty === 0) return null;
  return roundQuantity((amount.qty * originalUnitGrams * strengthRatio) / substituteUnitGrams, unit);
}

/** Keeps the amount of `ingredient` when the table lacks either food or a weight. */
export function buildSubstitution(table: IngredientTable, ingredient: RecipeIngredient, name: string): Substitution {
  const sameAmount = { ...resolveIngredientName(table, name), qty: ingredient.qty, unit: ingredient.unit };
  const original = findIngredient(table, ingredient.name);
  const substitute = findIngredient(table, name);
  if (!original || !substitute) return sameAmount;

  const qty = convertToSubstitute(ingredient, original, substitute);
  return qty === null ? sameAmount : { ...sameAmount, qty, unit: substitute.defaultUnit };
}

/** Returns the recipe's and the table's substitutes that are known to fit `dietTags`, those in the pantry first. */
export function suggestSubstitutes(
  ingredient: RecipeIngredient,
  { table, pantryItems, dietTags }: { table: IngredientTable; pantryItems: PantryItem[]; dietTags: DietTag[] }
): Substitution[] {
  const requiredTags = dietTags.filter((tag) => !RECIPE_ONLY_TAGS.includes(tag));
  const pantryNames = collectPantryNames(pantryItems);
  const names = [...ingredient.substitutes, ...(findIngredient(table, ingredient.name)?.substitutes ?? [])];
  const substitutions = names
    .filter((name) => matchesDiet(findIngredient(table, name) ?? { dietTags: [] }, requiredTags))
    .map((name) => buildSubstitution(table, ingredient, name));
  const uniqueSubstitutions = uniqueBy(substitutions, ({ name }) => normaliseName(name));
  return sortBy(uniqueSubstitutions, ({ name }) => !pantryNames.has(normaliseName(name)));
}

/** Returns one row for each name, with the amounts that convert to the unit of its first row. */
export function mergeIngredientRows(ingredients: RecipeIngredient[]): RecipeIngredient[] {
  return uniqueBy(ingredients, ({ name }) => normaliseName(name)).map((firstRow) => {
    const rows = ingredients.filter(({ name }) => normaliseName(name) === normaliseName(firstRow.name));
    return { ...firstRow, qty: sumBy(rows, (row) => convertQuantity(row, firstRow.unit) ?? 0) };
  });
}
