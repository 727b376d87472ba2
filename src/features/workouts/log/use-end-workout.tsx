import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { navigateBack } from '@/components/screens/navigate-back';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { discardWorkoutSession, finishWorkoutSession } from '@/database/repositories/workout-sessions';
import type { Workout } from '@/domain/training/workout-sessions';
import { useUnsavedSetsCheck } from '@/features/workouts/sets/set-drafts';
import { useWrite } from '@/hooks/use-write';

type EndActions = { finishWorkout: () => Promise<void>; discardWorkout: () => void };

export function useEndWorkout({ session, sets }: Workout): EndActions {
  const openSheet = useSheet();
  const write = useWrite();
  const checkUnsavedSets = useUnsavedSetsCheck();

  async function saveWorkout(): Promise<void> {
    await write((writer) => finishWorkoutSession(writer, session.id, Date.now()), { undoMessage: 'Workout finished' });
  }

  function discardWorkout(): void {
    navigateBack();
    void write((writer) => discardWorkoutSession(writer, session.id), { undoMessage: 'Workout discarded' });
  }

  async function finishWorkout(): Promise<void> {
    if (!(await checkUnsavedSets(session))) return;
    if (sets.length > 0) return saveWorkout();

    const choice = await openSheet<'save' | 'discard'>((close) => (
      <Sheet title="No sets logged" subtitle="You can still keep this workout in your history.">
        <ListCard>
          <ListRow
            icon={Check}
            area="workout"
            title="Save it without sets"
            trailing={false}
            onPress={() => close('save')}
          />
          <ListRow icon={Trash} title="Discard it" isDestructive trailing={false} onPress={() => close('discard')} />
        </ListCard>
      </Sheet>
    ));
    if (choice === 'save') await saveWorkout();
    if (choice === 'discard') discardWorkout();
  }

  return { finishWorkout, discardWorkout };
}
