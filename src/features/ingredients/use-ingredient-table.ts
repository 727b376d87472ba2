import { useMemo } from 'react';
import { useCatalogIngredients } from '@/api/catalog';
import { buildIngredientTable, type IngredientTable } from '@/domain/ingredients/ingredient-table';

/** Empty until the table has been downloaded once. Names then stay as typed. */
export function useIngredientTable(): IngredientTable {
  const { data } = useCatalogIngredients();
  return useMemo(() => buildIngredientTable(data ?? []), [data]);
}
