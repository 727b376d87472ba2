import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { splice } from 'remeda';
import type { EffortType } from '@/api/generated/schema';
import { editExercise, saveSet } from '@/database/repositories/logged-exercises';
import { restartIdleWorkout } from '@/database/repositories/workout-sessions';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { insertSlot, removeSlot, replaceSlot, type ExerciseEdit } from '@/domain/training/exercise-edits';
import { listSavedSets, type LoggedExercise } from '@/domain/training/logged-exercises';
import { buildRestTimer } from '@/domain/training/rest-timer';
import type { SetField } from '@/domain/training/set-fields';
import { buildSetRows, type SetDraft, type SetRow } from '@/domain/training/set-rows';
import { REST_TIMER } from '@/features/rest-timer/stored-rest-timer';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { useExerciseDrafts } from './set-drafts';

export type SetRowActions = {
  changeText: (row: SetRow, field: SetField, text: string) => void;
  /** Resolves to whether the set was stored. */
  saveRow: (row: SetRow) => Promise<boolean>;
  /** Deletes the row's set and leaves its values in the row as an unsaved edit. */
  reopenRow: (row: SetRow) => Promise<void>;
  toggleWarmup: (row: SetRow) => Promise<void>;
  insertRow: (rowIndex: number, isWarmup: boolean) => Promise<void>;
  deleteRow: (row: SetRow) => Promise<void>;
};

type SetRows = { rows: SetRow[]; effortType: EffortType; actions: SetRowActions };

export function useSetRows(session: WorkoutSession, exercise: LoggedExercise, lastSets: SetEntry[]): SetRows {
  const profile = useProfile();
  const today = useToday();
  const write = useWrite();
  const exerciseName = exercise.exercise;
  const [drafts, updateDrafts] = useExerciseDrafts(session, exerciseName);
  const effortType = listSavedSets(exercise).find((set) => set.effortType)?.effortType ?? profile.effortType;
  const rows = buildSetRows({ exercise, lastSets, drafts, effortType, units: profile.units });

  function updateDraft(row: SetRow, update: (draft?: SetDraft) => SetDraft): void {
    updateDrafts((currentDrafts) => {
      const nextDrafts = [...currentDrafts];
      nextDrafts[row.index] = update(currentDrafts[row.index]);
      return nextDrafts;
    });
  }

  /** Whether an unsaved row is a warm-up depends on its index, so it is stored before the indexes change. */
  function buildDraftsWithWarmupFlags(): SetDraft[] {
    return rows.map(({ index, savedSet, values: { isWarmup } }) => ({
      texts: drafts[index]?.texts,
      values: savedSet ? undefined : { ...drafts[index]?.values, isWarmup },
    }));
  }

  function writeEdit(edit: ExerciseEdit, undoMessage?: string): Promise<boolean> {
    return write((writer) => editExercise(writer, session.id, exerciseName, edit), {
      undoMessage,
      onUndo: () => updateDrafts(() => drafts),
    });
  }

  const actions: SetRowActions = {
    changeText(row, field, text) {
      updateDraft(row, (draft) => ({ ...draft, texts: { ...draft?.texts, [field]: text } }));
    },
    async saveRow(row) {
      const isStored = await write(async (writer) => {
        const now = Date.now();
        await restartIdleWorkout(writer, session, { today, now });
        await saveSet(writer, { session, exerciseName, rowIndex: row.index, values: row.values }, now);
        if (session.status !== 'in_progress' || row.savedSet) return;
        await writer.saveLocalValue(REST_TIMER, buildRestTimer(session.id, now, profile.restDurationSec));
      });
      if (!isStored) return false;
      void notificationAsync(NotificationFeedbackType.Success);
      // The row shows these values until its saved set has been read back.
      updateDraft(row, () => ({ values: row.values }));
      return true;
    },
    async reopenRow(row) {
      updateDraft(row, () => ({ values: row.values, texts: {} }));
      await writeEdit((current) => replaceSlot(current, row.index, null));
    },
    async toggleWarmup(row) {
      const { savedSet, index } = row;
      const isWarmup = !row.values.isWarmup;
      if (savedSet) await writeEdit((current) => replaceSlot(current, index, { ...savedSet, isWarmup }));
      else updateDraft(row, (draft) => ({ ...draft, values: { ...draft?.values, isWarmup } }));
    },
    async insertRow(rowIndex, isWarmup) {
      const isStored = await writeEdit((current) => insertSlot(current, rowIndex));
      if (isStored) updateDrafts(() => splice(buildDraftsWithWarmupFlags(), rowIndex, 0, [{ values: { isWarmup } }]));
    },
    async deleteRow(row) {
      const isStored = await writeEdit((current) => removeSlot(current, row.index), 'Set deleted');
      if (isStored) updateDrafts(() => splice(buildDraftsWithWarmupFlags(), row.index, 1, []));
    },
  };

  return { rows, effortType, actions };
}
