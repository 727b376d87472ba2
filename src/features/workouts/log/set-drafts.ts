import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';
import { useMemo } from 'react';
import { partition } from 'remeda';
import { useConfirm } from '@/components/sheets/use-confirm';
import type { SetDraft } from '@/domain/training/set-rows';
import { useProfile } from '@/hooks/use-profile';

type Drafts = (SetDraft | undefined)[];
type UpdateDrafts = (update: (drafts: Drafts) => Drafts) => void;

const NO_DRAFTS: Drafts = [];
const UNSAVED_SETS_QUESTION = {
  title: 'Some sets are not ticked',
  message: 'What you typed in them is only saved when you tick them.',
  confirmLabel: 'Finish without them',
  cancelLabel: 'Back to the workout',
};

// Typed text lives outside the screen, so that it is still there after a visit to another tab.
const draftsByKeyAtom = atom(new Map<string, Drafts>());

/** Text that was typed in one unit system is never read in the other. */
function useKeyPrefix(sessionId: string): string {
  return `${sessionId}/${useProfile().units}/`;
}

/** The drafts of one exercise, by row index. */
export function useExerciseDrafts(sessionId: string, exerciseName: string): [Drafts, UpdateDrafts] {
  const key = useKeyPrefix(sessionId) + exerciseName;
  const drafts = useAtomValue(useMemo(() => atom((get) => get(draftsByKeyAtom).get(key) ?? NO_DRAFTS), [key]));
  const setDraftsByKey = useSetAtom(draftsByKeyAtom);
  const updateDrafts: UpdateDrafts = (update) =>
    setDraftsByKey((draftsByKey) => new Map(draftsByKey).set(key, update(draftsByKey.get(key) ?? NO_DRAFTS)));
  return [drafts, updateDrafts];
}

/** Returns the function that asks before typed text is dropped, drops it, and resolves to whether to continue. */
export function useUnsavedSetsCheck(sessionId: string): () => Promise<boolean> {
  const keyPrefix = useKeyPrefix(sessionId);
  const atomStore = useStore();
  const confirm = useConfirm();

  return async () => {
    const [sessionEntries, otherEntries] = partition([...atomStore.get(draftsByKeyAtom)], ([key]) =>
      key.startsWith(keyPrefix)
    );
    const hasTypedText = sessionEntries.some(([, drafts]) => drafts.some((draft) => draft?.texts));
    if (hasTypedText && !(await confirm(UNSAVED_SETS_QUESTION))) return false;
    atomStore.set(draftsByKeyAtom, new Map(otherEntries));
    return true;
  };
}
