import { useStore } from '@tanstack/react-form';
import Carrot from 'lucide-react-native/icons/carrot';
import type { RecipeIngredient } from '@/api/generated/schema';
import { useSheet } from '@/components/sheets/use-sheet';
import { parseIngredientLine } from '@/domain/ingredients/ingredient-line';
import { capitaliseName } from '@/domain/names';
import { createRows, replaceItem, type DraftRow } from '@/domain/recipes/draft-rows';
import {
  buildRecipeIngredient,
  editIngredient,
  findIngredientTextError,
  readIngredients,
} from '@/domain/recipes/recipe-lines';
import { IngredientSheet, type IngredientFields } from '@/features/ingredients/ingredient-sheet';
import { IngredientSuggestions } from '@/features/ingredients/ingredient-suggestions';
import { useIngredientTable } from '@/features/ingredients/use-ingredient-table';
import { IngredientRow } from './ingredient-row';
import { LineField } from './line-field';
import { ListSection } from './list-section';
import { NutrientSheet } from './nutrient-sheet';
import type { EditorScrollRef } from './reorder-list';
import type { RecipeForm } from './use-recipe-form';
import { useRowRemoval } from './use-row-removal';

export function IngredientsSection({ form, scrollRef }: { form: RecipeForm; scrollRef: EditorScrollRef }) {
  const table = useIngredientTable();
  const openSheet = useSheet();
  const rows = useStore(form.store, (state) => state.values.ingredientRows);
  const removeIngredient = useRowRemoval<RecipeIngredient>((update) => form.setFieldValue('ingredientRows', update));

  function addIngredients(ingredients: RecipeIngredient[]): void {
    form.setFieldValue('ingredientRows', (currentRows) => [...currentRows, ...createRows(ingredients)]);
  }

  function addSuggestion(name: string): void {
    addIngredients([
      buildRecipeIngredient(table, { ...parseIngredientLine(form.getFieldValue('ingredientText')), name }),
    ]);
    form.setFieldValue('ingredientText', '');
  }

  function replaceIngredient(key: string, ingredient: RecipeIngredient): void {
    form.setFieldValue('ingredientRows', (currentRows) => replaceItem(currentRows, key, ingredient));
  }

  function openEditSheet(row: DraftRow<RecipeIngredient>, index: number): void {
    const { key, item } = row;

    function saveFields({ name, qty, unit }: IngredientFields): boolean {
      replaceIngredient(key, editIngredient(table, item, { name, qty: qty ?? 0, unit: unit ?? 'piece' }));
      return true;
    }

    function deleteRow(): boolean {
      removeIngredient(row, index, capitaliseName(item.name));
      return true;
    }

    void openSheet((close) => (
      <IngredientSheet
        title="Edit ingredient"
        initialFields={item.qty === 0 ? { name: item.name, qty: null, unit: null } : item}
        onSave={saveFields}
        onDelete={deleteRow}
        onClose={close}
      />
    ));
  }

  async function lookUpNutrients({ key, item }: DraftRow<RecipeIngredient>): Promise<void> {
    const ingredient = await openSheet<RecipeIngredient>((close) => (
      <NutrientSheet ingredient={item} onMatch={close} />
    ));
    if (ingredient) replaceIngredient(key, ingredient);
  }

  function findError(text: string): string | undefined {
    return findIngredientTextError(text, rows.length);
  }

  return (
    <ListSection
      title="Ingredients"
      icon={Carrot}
      rows={rows}
      scrollRef={scrollRef}
      getLabel={(ingredient) => capitaliseName(ingredient.name)}
      onReorder={(reorderedRows) => form.setFieldValue('ingredientRows', reorderedRows)}
      renderRow={(row, index) => (
        <IngredientRow
          ingredient={row.item}
          table={table}
          onEdit={() => openEditSheet(row, index)}
          onLookUp={() => lookUpNutrients(row)}
        />
      )}
    >
      <form.AppField name="ingredientText" validators={{ onDynamic: ({ value }) => findError(value) }}>
        {(field) => (
          <LineField
            itemName="ingredient"
            placeholder="Type one, like “200 g oats”, or paste a whole list"
            findError={findError}
            onAdd={(text) => addIngredients(readIngredients(table, text))}
          >
            <LineSuggestions text={field.state.value} onSelect={addSuggestion} />
          </LineField>
        )}
      </form.AppField>
    </ListSection>
  );
}

/** A component, so that text which `LineField` reports as too long is never parsed. */
function LineSuggestions({ text, onSelect }: { text: string; onSelect: (name: string) => void }) {
  return <IngredientSuggestions typedText={parseIngredientLine(text).name} onSelect={({ name }) => onSelect(name)} />;
}
