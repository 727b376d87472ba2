import { moveRow, removeRow, type DraftRow } from '@/domain/recipes/draft-rows';
import { useToast } from '@/hooks/use-toast';

type UpdateRows<Item> = (update: (rows: DraftRow<Item>[]) => DraftRow<Item>[]) => void;

/** The returned function removes a row of the form, and shows a toast whose Undo puts it back at `index`. */
export function useRowRemoval<Item>(
  updateRows: UpdateRows<Item>
): (row: DraftRow<Item>, index: number, label: string) => void {
  const showToast = useToast();
  return (row, index, label) => {
    updateRows((rows) => removeRow(rows, row.key));
    const restoreRow = () => updateRows((rows) => moveRow(rows, row, index));
    showToast({ message: `${label} removed`, action: { label: 'Undo', onPress: restoreRow } });
  };
}
