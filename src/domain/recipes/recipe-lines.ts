import type { RecipeIngredient } from '@/api/generated/schema';
import { listNameVariants } from '@/domain/ingredients/descriptors';
import { parseIngredientLine, type IngredientLine } from '@/domain/ingredients/ingredient-line';
import { findIngredient, resolveIngredientName, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { MAX_INGREDIENT_COUNT, MAX_NAME_LENGTH, MAX_QUANTITY, MAX_STEP_COUNT, MAX_STEP_LENGTH } from '@/domain/limits';
import { normaliseName } from '@/domain/names';
import { formatNumber } from '@/domain/numbers';
import { convertNutrientMatch } from './nutrients';

const LIST_MARKER = /^\s*(?:[-–*•·▢☐□]|\d+[.)](?=\s|$)|step \d+[.:)]?)/i;
// Bounds the text that the parser reads on each keystroke.
const MAX_LINE_LENGTH = 500;

export const STEP_LENGTH_MESSAGE = `Keep each step to ${formatNumber(MAX_STEP_LENGTH)} characters`;

/** Returns the lines of `text` that have content, without their bullets or numbering. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map((line) => line.replace(LIST_MARKER, '').trim())
    .filter((line) => line !== '');
}

/** Skips headings such as "For the sauce:". */
function splitIngredientLines(text: string): string[] {
  return splitLines(text).filter((line) => !/^for the \D+$|:$/i.test(line));
}

export function buildRecipeIngredient(table: IngredientTable, { qty, unit, name }: IngredientLine): RecipeIngredient {
  const substitutes = findIngredient(table, name)?.substitutes ?? [];
  return { ...resolveIngredientName(table, name), qty, unit, substitutes, fdcId: null, nutrientMatch: null };
}

/** Takes the longest name that the table knows, so "chopped tomatoes" stays and "chopped onions" becomes "onion". */
function resolveLine(table: IngredientTable, text: string): IngredientLine {
  // The parser would read a name such as "gram flour" as an amount.
  if (findIngredient(table, text)) return { qty: 0, unit: 'piece', name: text };
  const line = parseIngredientLine(text);
  return { ...line, name: listNameVariants(line.name).find((variant) => findIngredient(table, variant)) ?? line.name };
}

export function readIngredients(table: IngredientTable, text: string): RecipeIngredient[] {
  return splitIngredientLines(text).map((line) => buildRecipeIngredient(table, resolveLine(table, line)));
}

/** A new name makes a new ingredient. A new amount keeps the food that was looked up. */
export function editIngredient(
  table: IngredientTable,
  ingredient: RecipeIngredient,
  line: IngredientLine
): RecipeIngredient {
  if (normaliseName(line.name) !== normaliseName(ingredient.name)) return buildRecipeIngredient(table, line);
  const { nutrientMatch, unit } = ingredient;
  return {
    ...ingredient,
    ...line,
    nutrientMatch: nutrientMatch && convertNutrientMatch(nutrientMatch, unit, line.unit),
  };
}

/** Returns why `text` cannot be added to `rowCount` ingredients, in the member's words. */
export function findIngredientTextError(text: string, rowCount: number): string | undefined {
  if (splitLines(text).some((line) => line.length > MAX_LINE_LENGTH)) return 'Put each ingredient on its own line';
  const lines = splitIngredientLines(text).map(parseIngredientLine);
  if (rowCount + lines.length > MAX_INGREDIENT_COUNT) return `A recipe holds up to ${MAX_INGREDIENT_COUNT} ingredients`;
  if (lines.some(({ name }) => name.length > MAX_NAME_LENGTH)) return `Keep each name to ${MAX_NAME_LENGTH} characters`;
  if (lines.some(({ qty }) => qty > MAX_QUANTITY)) return `Keep each quantity to ${formatNumber(MAX_QUANTITY)} or less`;
  return undefined;
}

/** Returns why `text` cannot be added to `rowCount` steps, in the member's words. */
export function findStepTextError(text: string, rowCount: number): string | undefined {
  const steps = splitLines(text);
  if (rowCount + steps.length > MAX_STEP_COUNT) return `A recipe holds up to ${MAX_STEP_COUNT} steps`;
  return steps.some((step) => step.length > MAX_STEP_LENGTH) ? STEP_LENGTH_MESSAGE : undefined;
}
