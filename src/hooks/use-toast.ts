import { atom, useSetAtom } from 'jotai';

export type Toast = { message: string; action?: { label: string; onPress: () => void } };

export const toastAtom = atom<Toast | null>(null);

/** Returns the function that shows a toast, which replaces the current one. */
export function useToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}
