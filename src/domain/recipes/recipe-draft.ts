import { fromKeys, pick } from 'remeda';
import * as z from 'zod/v3';
import type { Recipe, RecipeIngredient } from '@/api/generated/schema';
import { findIngredient, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { parseQuantity } from '@/domain/ingredients/quantity-text';
import { DIET_TAG_LABELS } from '@/domain/labels';
import { MAX_PREP_MINUTES } from '@/domain/limits';
import { capitaliseName } from '@/domain/names';
import { formatInputNumber, formatNumber } from '@/domain/numbers';
import type { PhotoChange } from '@/domain/photos/local-photos';
import type { OwnRecipe } from '@/domain/records';
import { matchesDiet } from './diet';
import { createRows, listItems, type DraftRow } from './draft-rows';
import { MACRO_NAMES, type MacroName } from './macro-format';
import { calculateServingMacros } from './nutrients';
import { readIngredients, splitLines } from './recipe-lines';

/** The values of the recipe editor's form. */
export type RecipeDraft = Pick<Recipe, 'name' | 'servings' | 'cuisine' | 'dietTags' | 'mealSlots'> & {
  photo: PhotoChange;
  prepMinutes: string;
  ingredientRows: DraftRow<RecipeIngredient>[];
  /** Typed, but not yet added as a row. */
  ingredientText: string;
  stepRows: DraftRow<string>[];
  /** Typed, but not yet added as a row. */
  stepText: string;
  /** Null for a macro that follows the ingredients. */
  typedMacros: Record<MacroName, string | null>;
};

export const prepMinutesSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, 'Enter whole minutes')
  .refine((text) => Number(text) <= MAX_PREP_MINUTES, `Enter at most ${formatNumber(MAX_PREP_MINUTES)}`);

export function buildBlankRecipe(servings: number): Omit<Recipe, 'id' | 'ownerId'> {
  return {
    name: '',
    servings,
    prepMinutes: 30,
    cuisine: 'other',
    dietTags: [],
    mealSlots: ['dinner', 'lunch'],
    ingredients: [],
    steps: [],
    imageUrl: null,
    ...fromKeys(MACRO_NAMES, () => 0),
  };
}

/** A stored macro that differs from what the ingredients give counts as typed. */
export function buildDraft(table: IngredientTable, recipe: Recipe): RecipeDraft {
  const calculatedMacros = calculateServingMacros(table, recipe);
  return {
    ...pick(recipe, ['name', 'servings', 'cuisine', 'dietTags', 'mealSlots']),
    photo: { action: 'keep' },
    prepMinutes: String(recipe.prepMinutes),
    ingredientRows: createRows(recipe.ingredients),
    ingredientText: '',
    stepRows: createRows(recipe.steps),
    stepText: '',
    typedMacros: fromKeys(MACRO_NAMES, (name) =>
      recipe[name] === calculatedMacros[name] ? null : formatInputNumber(recipe[name])
    ),
  };
}

/** Returns `recipe` with the values of a valid `draft`, apart from its photo. */
export function applyDraft(table: IngredientTable, recipe: OwnRecipe, draft: RecipeDraft): OwnRecipe {
  const ingredients = [...listItems(draft.ingredientRows), ...readIngredients(table, draft.ingredientText)];
  const calculatedMacros = calculateServingMacros(table, { ingredients, servings: draft.servings });
  return {
    ...recipe,
    ...pick(draft, ['servings', 'cuisine', 'dietTags', 'mealSlots']),
    ...fromKeys(MACRO_NAMES, (name) => parseQuantity(draft.typedMacros[name] ?? '') ?? calculatedMacros[name]),
    name: draft.name.trim(),
    prepMinutes: Number(draft.prepMinutes),
    ingredients,
    steps: [...listItems(draft.stepRows), ...splitLines(draft.stepText)],
  };
}

/** Names the first ingredient that the table rules out for one of the chosen diet tags. */
export function describeDietConflict(table: IngredientTable, draft: RecipeDraft): string | undefined {
  const foods = draft.ingredientRows.flatMap(({ item }) => findIngredient(table, item.name) ?? []);
  for (const tag of draft.dietTags) {
    const food = foods.find((candidate) => !matchesDiet(candidate, [tag]));
    if (food) return `${capitaliseName(food.name)} is not usually ${DIET_TAG_LABELS[tag].toLowerCase()}.`;
  }
  return undefined;
}
