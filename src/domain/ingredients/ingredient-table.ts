import { sortBy, unique } from 'remeda';
import type { Aisle, Ingredient } from '@/api/generated/schema';
import { normaliseName } from '@/domain/names';

/** The curated ingredients, keyed by each normalised name and alias. */
export type IngredientTable = ReadonlyMap<string, Ingredient>;

export function buildIngredientTable(ingredients: Ingredient[]): IngredientTable {
  return new Map(
    ingredients.flatMap((ingredient) =>
      [ingredient.name, ...ingredient.aliases].map((name) => [normaliseName(name), ingredient] as const)
    )
  );
}

export function findIngredient(table: IngredientTable, typedName: string): Ingredient | undefined {
  return table.get(normaliseName(typedName));
}

/** Resolves plurals, accents and synonyms. An unknown name stays as typed, in the aisle `other`. */
export function resolveIngredientName(table: IngredientTable, typedName: string): { name: string; aisle: Aisle } {
  const ingredient = findIngredient(table, typedName);
  return { name: ingredient?.name ?? typedName.trim(), aisle: ingredient?.aisle ?? 'other' };
}

/** Returns ingredients with a word that starts with `typedText`: leading matches first, then short names. */
export function suggestIngredients(table: IngredientTable, typedText: string, limit: number): Ingredient[] {
  const prefix = normaliseName(typedText);
  if (prefix === '') return [];
  const matches = [...table].filter(([key]) => ` ${key}`.includes(` ${prefix}`));
  const rankedMatches = sortBy(
    matches,
    ([key]) => !key.startsWith(prefix),
    ([key]) => key.length
  );
  return unique(rankedMatches.map(([, ingredient]) => ingredient)).slice(0, limit);
}
