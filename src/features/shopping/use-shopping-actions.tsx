import { only } from 'remeda';
import { useSheet } from '@/components/sheets/use-sheet';
import {
  addManualItem,
  checkLine,
  moveLinesToPantry,
  uncheckLine,
  updateManualItem,
  type ManualItemFields,
} from '@/database/repositories/shopping-items';
import type { LocalDate } from '@/domain/dates';
import { AISLE_LABELS } from '@/domain/labels';
import { capitaliseName } from '@/domain/names';
import type { ShoppingLine } from '@/domain/shopping/shopping-list';
import { IngredientSheet, type IngredientFields } from '@/features/ingredients/ingredient-sheet';
import { useWrite } from '@/hooks/use-write';

export type ShoppingActions = {
  setChecked: (line: ShoppingLine, isChecked: boolean) => Promise<boolean>;
  moveToPantry: (lines: ShoppingLine[]) => Promise<boolean>;
  openAddSheet: () => void;
  openEditSheet: (line: ShoppingLine) => void;
};

function toManualItemFields({ qty, unit, ...fields }: IngredientFields): ManualItemFields {
  return { ...fields, qty: qty ?? 0, unit: unit ?? 'piece' };
}

export function useShoppingActions(weekStart: LocalDate): ShoppingActions {
  const openSheet = useSheet();
  const write = useWrite();

  function setChecked(line: ShoppingLine, isChecked: boolean): Promise<boolean> {
    return write((writer) => (isChecked ? checkLine(writer, weekStart, line) : uncheckLine(writer, weekStart, line)));
  }

  function moveToPantry(lines: ShoppingLine[]): Promise<boolean> {
    const onlyLine = only(lines);
    const subject = onlyLine ? capitaliseName(onlyLine.name) : `${lines.length} items`;
    return write((writer) => moveLinesToPantry(writer, weekStart, lines), {
      undoMessage: `${subject} moved to the pantry`,
    });
  }

  function addItem(fields: IngredientFields): Promise<boolean> {
    // The item can land below the visible part of the list, so the toast says where it went.
    const undoMessage = `${capitaliseName(fields.name)} added to ${AISLE_LABELS[fields.aisle]}`;
    return write((writer) => addManualItem(writer, weekStart, toManualItemFields(fields)), { undoMessage });
  }

  function openAddSheet(): void {
    void openSheet((close) => <IngredientSheet title="Add to list" onSave={addItem} onClose={close} />);
  }

  function openEditSheet({ key, name, qty, unit }: ShoppingLine): void {
    const undoMessage = `${capitaliseName(name)} removed`;
    void openSheet((close) => (
      <IngredientSheet
        title="Edit item"
        initialFields={qty === 0 ? { name, qty: null, unit: null } : { name, qty, unit }}
        onSave={(fields) => write((writer) => updateManualItem(writer, key, toManualItemFields(fields)))}
        onDelete={() => write((writer) => writer.deleteRecords('shoppingItem', [key]), { undoMessage })}
        onClose={close}
      />
    ));
  }

  return { setChecked, moveToPantry, openAddSheet, openEditSheet };
}
