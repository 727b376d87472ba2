import type { MeasureType } from '@/api/generated/schema';
import { useSheet } from '@/components/sheets/use-sheet';
import { editExercise } from '@/database/repositories/logged-exercises';
import { findPreviousBest } from '@/database/repositories/personal-bests';
import type { WorkoutSession } from '@/domain/records';
import { changeMeasureType, replaceExercise, type ExerciseEdit } from '@/domain/training/exercise-edits';
import { listSavedSets, type ExerciseChoice, type LoggedExercise } from '@/domain/training/logged-exercises';
import { useExerciseDrafts } from '@/features/workouts/sets/set-drafts';
import { useAccount } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { ExerciseHistorySheet } from './exercise-history-sheet';
import { ExerciseOptionsSheet, type ExerciseOption } from './exercise-options-sheet';
import { ExerciseOrderSheet } from './exercise-order-sheet';
import { ExercisePickerSheet } from './exercise-picker-sheet';

function describeReplacement(exercise: LoggedExercise): string {
  if (listSavedSets(exercise).length === 0) return `Instead of ${exercise.exercise}.`;
  if (exercise.slots.includes(null)) return `The sets you logged stay with ${exercise.exercise}.`;
  return `The sets you logged for ${exercise.exercise} move to the new one.`;
}

/** Returns the function that opens an exercise's options and carries out the chosen one. */
export function useExerciseOptions(
  session: WorkoutSession,
  exercise: LoggedExercise,
  addWarmupRow: () => Promise<void>
): () => Promise<void> {
  const { store } = useAccount();
  const openSheet = useSheet();
  const write = useWrite();
  const name = exercise.exercise;
  const [drafts, updateDrafts] = useExerciseDrafts(session, name);

  async function writeEdit(edit: ExerciseEdit, undoMessage?: string): Promise<void> {
    const isStored = await write((writer) => editExercise(writer, session.id, name, edit), {
      undoMessage,
      onUndo: () => updateDrafts(() => drafts),
    });
    if (isStored) updateDrafts(() => []);
  }

  function saveMeasureType(measureType: MeasureType): void {
    if (measureType !== exercise.measureType) void writeEdit((current) => changeMeasureType(current, measureType));
  }

  async function pickReplacement(): Promise<void> {
    const choices = await openSheet<ExerciseChoice[]>((close) => (
      <ExercisePickerSheet
        replacedName={name}
        subtitle={describeReplacement(exercise)}
        sessionId={session.id}
        onPick={close}
      />
    ));
    const choice = choices?.[0];
    if (choice) await writeEdit((current) => replaceExercise(current, choice), `Replaced with ${choice.exercise}`);
  }

  return async () => {
    const previousBest = await findPreviousBest(store.database, session, name);
    const option = await openSheet<ExerciseOption>((close) => (
      <ExerciseOptionsSheet
        session={session}
        exercise={exercise}
        previousBest={previousBest}
        onChoose={close}
        onChangeMeasureType={(measureType) => {
          saveMeasureType(measureType);
          close();
        }}
      />
    ));
    if (option === 'history') await openSheet(() => <ExerciseHistorySheet session={session} exerciseName={name} />);
    if (option === 'warmup') await addWarmupRow();
    if (option === 'replace') await pickReplacement();
    if (option === 'reorder') await openSheet((close) => <ExerciseOrderSheet sessionId={session.id} onClose={close} />);
    if (option === 'remove') await writeEdit(() => [], `${name} removed`);
  };
}
