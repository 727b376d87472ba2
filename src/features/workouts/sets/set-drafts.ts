import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';
import { useMemo } from 'react';
import { partition } from 'remeda';
import type { UnitSystem } from '@/api/generated/schema';
import { useConfirm } from '@/components/sheets/use-confirm';
import type { WorkoutSession } from '@/domain/records';
import type { SetDraft } from '@/domain/training/set-rows';
import { useProfile } from '@/hooks/use-profile';

type Drafts = (SetDraft | undefined)[];
type UpdateDrafts = (update: (drafts: Drafts) => Drafts) => void;

const NO_DRAFTS: Drafts = [];
const UNSAVED_SETS_QUESTION = {
  title: 'Some sets are not ticked',
  message: 'A set is only saved once you tick it.',
  confirmLabel: 'Finish without them',
  cancelLabel: 'Keep it open',
};

// Typed text lives outside the screen, so that it is still there after a visit to another tab.
const draftsByKeyAtom = atom(new Map<string, Drafts>());

/** Text is read only in the unit system that it was typed in, and never carries over from the log to the editor. */
function buildKeyPrefix({ id, status }: WorkoutSession, units: UnitSystem): string {
  return `${id}/${status}/${units}/`;
}

/** The drafts of one exercise, by row index. */
export function useExerciseDrafts(session: WorkoutSession, exerciseName: string): [Drafts, UpdateDrafts] {
  const key = buildKeyPrefix(session, useProfile().units) + exerciseName;
  const drafts = useAtomValue(useMemo(() => atom((get) => get(draftsByKeyAtom).get(key) ?? NO_DRAFTS), [key]));
  const setDraftsByKey = useSetAtom(draftsByKeyAtom);
  const updateDrafts: UpdateDrafts = (update) =>
    setDraftsByKey((draftsByKey) => new Map(draftsByKey).set(key, update(draftsByKey.get(key) ?? NO_DRAFTS)));
  return [drafts, updateDrafts];
}

/** Returns the function that asks before typed text is dropped, drops it, and resolves to whether to continue. */
export function useUnsavedSetsCheck(): (session: WorkoutSession) => Promise<boolean> {
  const { units } = useProfile();
  const atomStore = useStore();
  const confirm = useConfirm();

  return async (session) => {
    const [sessionEntries, otherEntries] = partition([...atomStore.get(draftsByKeyAtom)], ([key]) =>
      key.startsWith(buildKeyPrefix(session, units))
    );
    const hasTypedText = sessionEntries.some(([, drafts]) => drafts.some((draft) => draft?.texts));
    if (hasTypedText && !(await confirm(UNSAVED_SETS_QUESTION))) return false;
    atomStore.set(draftsByKeyAtom, new Map(otherEntries));
    return true;
  };
}
