import { useCatalogIngredients } from '@/api/catalog';
import type { Ingredient } from '@/api/generated/schema';
import { buildIngredientTable, type IngredientTable } from '@/domain/ingredients/ingredient-table';

const EMPTY_TABLE = buildIngredientTable([]);

// Building a table normalises every name and alias, so all components share one for each download.
const tablesByIngredients = new WeakMap<Ingredient[], IngredientTable>();

function getSharedTable(ingredients: Ingredient[]): IngredientTable {
  const table = tablesByIngredients.get(ingredients) ?? buildIngredientTable(ingredients);
  tablesByIngredients.set(ingredients, table);
  return table;
}

/** Empty until the table has been downloaded once. Names then stay as typed. */
export function useIngredientTable(): IngredientTable {
  const { data } = useCatalogIngredients();
  return data ? getSharedTable(data) : EMPTY_TABLE;
}
