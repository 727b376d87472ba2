import { useAtomValue } from 'jotai';
import { OpenedSheetContext, openedSheetsAtom } from './use-sheet';

export function SheetHost() {
  return useAtomValue(openedSheetsAtom).map((sheet) => (
    <OpenedSheetContext key={sheet.id} value={sheet}>
      {sheet.element}
    </OpenedSheetContext>
  ));
}
