import { useSheet } from '@/components/sheets/use-sheet';
import { addPantryItems } from '@/database/repositories/pantry-items';
import { capitaliseName } from '@/domain/names';
import type { PantryItem } from '@/domain/records';
import { IngredientSheet } from '@/features/ingredients/ingredient-sheet';
import { useWrite } from '@/hooks/use-write';

const QUANTITY_HINT = 'Without a quantity, it always counts as enough.';

type PantrySheets = { openAddSheet: () => void; openEditSheet: (item: PantryItem) => void };

export function usePantrySheets(): PantrySheets {
  const openSheet = useSheet();
  const write = useWrite();

  function openAddSheet(): void {
    void openSheet((close) => (
      <IngredientSheet
        title="Add to pantry"
        subtitle={QUANTITY_HINT}
        onSave={(fields) => write((writer) => addPantryItems(writer, [fields]))}
        onClose={close}
      />
    ));
  }

  function openEditSheet(item: PantryItem): void {
    const undoMessage = `${capitaliseName(item.name)} removed`;
    void openSheet((close) => (
      <IngredientSheet
        title="Edit pantry item"
        subtitle={QUANTITY_HINT}
        initialFields={item}
        onSave={(fields) => write((writer) => writer.saveRecord('pantryItem', { ...item, ...fields }))}
        onDelete={() => write((writer) => writer.deleteRecords('pantryItem', [item.id]), { undoMessage })}
        onClose={close}
      />
    ));
  }

  return { openAddSheet, openEditSheet };
}
