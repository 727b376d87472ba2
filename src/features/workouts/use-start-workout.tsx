import { router } from 'expo-router';
import { useSheet } from '@/components/sheets/use-sheet';
import { createRecordId } from '@/database/record-id';
import {
  discardWorkoutSession,
  finishWorkoutSession,
  listOpenWorkouts,
} from '@/database/repositories/workout-sessions';
import {
  buildWorkoutSession,
  isSameProgramDay,
  type Workout,
  type WorkoutTemplate,
} from '@/domain/training/workout-sessions';
import { useAccount } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { OpenWorkoutSheet, type OpenWorkoutChoice } from './open-workout-sheet';
import { useUnsavedSetsCheck } from './sets/set-drafts';
import { getWorkoutHref } from './workout-href';

/** Returns the function that starts a session and opens it, after dealing with one that is already in progress. */
export function useStartWorkout({ replacesScreen = false } = {}): (template: WorkoutTemplate) => Promise<void> {
  const { store } = useAccount();
  const today = useToday();
  const openSheet = useSheet();
  const write = useWrite();
  const checkUnsavedSets = useUnsavedSetsCheck();
  const openScreen = replacesScreen ? router.replace : router.navigate;

  async function resolveOpenWorkout(
    workout: Workout,
    template: WorkoutTemplate
  ): Promise<OpenWorkoutChoice | undefined> {
    const { session, sets } = workout;
    if (isSameProgramDay(session, template) && session.variant === template.variant) return 'resume';
    if (session.plannedExercises.length === 0 && sets.length === 0) return 'discard';
    const choice = await openSheet<OpenWorkoutChoice>((close) => (
      <OpenWorkoutSheet workout={workout} onChoose={close} />
    ));
    if (choice === 'save' && !(await checkUnsavedSets(session))) return undefined;
    return choice;
  }

  return async (template) => {
    const [openWorkout] = await listOpenWorkouts(store.database);
    const choice = openWorkout && (await resolveOpenWorkout(openWorkout, template));
    if (openWorkout && choice === undefined) return;
    if (openWorkout && choice === 'resume') return openScreen(getWorkoutHref(openWorkout.session));
    if (openWorkout && choice === 'discard') {
      // A write of its own, so that Undo leaves the new workout alone.
      const undoMessage = openWorkout.sets.length > 0 ? 'Workout discarded' : undefined;
      await write((writer) => discardWorkoutSession(writer, openWorkout.session.id), { undoMessage });
    }

    const session = buildWorkoutSession(template, { id: createRecordId(), date: today, startedAt: Date.now() });
    const isStored = await write(async (writer) => {
      if (openWorkout && choice === 'save')
        await finishWorkoutSession(writer, openWorkout.session.id, session.startedAt);
      await writer.saveRecord('workoutSession', session);
    });
    if (isStored) openScreen(getWorkoutHref(session));
  };
}
