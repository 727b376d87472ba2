import { fromKeys, pick, round, sumBy } from 'remeda';
import type { Food, NutrientMatch, RecipeIngredient, Unit } from '@/api/generated/schema';
import { findIngredient, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { convertQuantity } from '@/domain/ingredients/units';
import { MAX_QUANTITY } from '@/domain/limits';
import { MACRO_NAMES, type Macros } from './macro-format';

/** A result of the nutrient search, or a row of the ingredient table. The macros are per 100 g. */
export type NutrientSource = Omit<Food, 'usdaDescription' | 'form'> & Partial<Food>;

function buildNutrientMatch(food: NutrientSource | NutrientMatch, gramsPerUnit: number): NutrientMatch {
  return { ...pick(food, ['ndbNumber', 'name', ...MACRO_NAMES]), gramsPerUnit };
}

/** `grams` is the weight of one of the ingredient's unit. An ingredient with no amount takes it as its amount. */
export function matchIngredient(
  ingredient: RecipeIngredient,
  food: NutrientSource | NutrientMatch,
  grams: number
): RecipeIngredient {
  if (ingredient.qty > 0) return { ...ingredient, nutrientMatch: buildNutrientMatch(food, grams) };
  return { ...ingredient, qty: grams, unit: 'g', nutrientMatch: buildNutrientMatch(food, 1) };
}

/** Returns the food that the member looked up, or else the table's row if it has a weight for the unit. */
export function findNutrientMatch(table: IngredientTable, ingredient: RecipeIngredient): NutrientMatch | null {
  if (ingredient.qty === 0) return null;
  if (ingredient.nutrientMatch) return ingredient.nutrientMatch;
  const food = findIngredient(table, ingredient.name);
  const gramsPerUnit = food?.gramsPerUnit[ingredient.unit];
  return food && gramsPerUnit ? buildNutrientMatch(food, gramsPerUnit) : null;
}

/** Adapts a match that was made for `unit` to `targetUnit`. Returns null if the weight of that unit is unknown. */
export function convertNutrientMatch(match: NutrientMatch, unit: Unit, targetUnit: Unit): NutrientMatch | null {
  const targetAmount = { qty: 1, unit: targetUnit };
  const unitCount = convertQuantity(targetAmount, unit);
  const gramsPerUnit = unitCount === null ? convertQuantity(targetAmount, 'g') : unitCount * match.gramsPerUnit;
  return gramsPerUnit === null ? null : { ...match, gramsPerUnit };
}

/** Returns the macros of the whole quantity, or null if `ingredient` is not counted. */
export function calculateIngredientMacros(table: IngredientTable, ingredient: RecipeIngredient): Macros | null {
  const match = findNutrientMatch(table, ingredient);
  return match && fromKeys(MACRO_NAMES, (name) => (match[name] * match.gramsPerUnit * ingredient.qty) / 100);
}

/** Rounds as the catalog does: whole kilocalories and tenths of a gram. */
export function calculateServingMacros(
  table: IngredientTable,
  recipe: { ingredients: RecipeIngredient[]; servings: number }
): Macros {
  const countedMacros = recipe.ingredients.flatMap((ingredient) => calculateIngredientMacros(table, ingredient) ?? []);
  return fromKeys(MACRO_NAMES, (name) => {
    const value = sumBy(countedMacros, (macros) => macros[name]) / recipe.servings;
    return round(Math.min(value, MAX_QUANTITY), name === 'kcal' ? 0 : 1);
  });
}

export function describeCountedIngredients(table: IngredientTable, ingredients: RecipeIngredient[]): string {
  if (ingredients.length === 0) return 'Add ingredients to fill these in, or type them.';
  const countedCount = ingredients.filter((ingredient) => findNutrientMatch(table, ingredient)).length;
  if (countedCount === ingredients.length) return 'Every ingredient is counted.';
  const summary =
    countedCount === 0
      ? 'No ingredient is counted yet'
      : `${countedCount} of ${ingredients.length} ingredients counted`;
  return `${summary}. Tap “Look up” beside one to count it.`;
}
