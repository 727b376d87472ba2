import { atom, useSetAtom } from 'jotai';
import { createContext, type ReactNode } from 'react';
import { toastAtom } from '@/hooks/use-toast';

type OpenedSheet = { id: number; element: ReactNode; isClosing: boolean; handleDismissed: () => void };

type RenderSheet<Result> = (close: (result?: Result) => void) => ReactNode;

/** Resolves once the sheet has left the screen: to the value passed to `close`, or undefined if it was dismissed. */
type OpenSheet = <Result = void>(renderSheet: RenderSheet<Result>) => Promise<Result | undefined>;

type UpdateSheets = (update: (sheets: OpenedSheet[]) => OpenedSheet[]) => void;

export const openedSheetsAtom = atom<OpenedSheet[]>([]);
export const OpenedSheetContext = createContext<OpenedSheet | null>(null);

let lastSheetId = 0;

export function useSheet(): OpenSheet {
  const updateSheets = useSetAtom(openedSheetsAtom);
  const setToast = useSetAtom(toastAtom);
  return (renderSheet) => {
    // A toast floats above sheets and would cover this one's controls.
    setToast(null);
    return pushSheet(updateSheets, renderSheet);
  };
}

function pushSheet<Result>(updateSheets: UpdateSheets, renderSheet: RenderSheet<Result>): Promise<Result | undefined> {
  lastSheetId += 1;
  const id = lastSheetId;
  let sheetResult: Result | undefined;

  function close(result?: Result): void {
    sheetResult = result;
    updateSheets((sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)));
  }

  return new Promise((resolve) => {
    function handleDismissed(): void {
      updateSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));
      resolve(sheetResult);
    }

    updateSheets((sheets) => [...sheets, { id, element: renderSheet(close), isClosing: false, handleDismissed }]);
  });
}
