import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { formatOpenWorkout } from '@/domain/training/workout-format';
import type { Workout } from '@/domain/training/workout-sessions';
import { useToday } from '@/hooks/use-today';

export type OpenWorkoutChoice = 'resume' | 'save' | 'discard';

type Props = { workout: Workout; onChoose: (choice: OpenWorkoutChoice) => void };

/** Asks what happens to the workout in progress before another one starts. */
export function OpenWorkoutSheet({ workout, onChoose }: Props) {
  const today = useToday();
  return (
    <Sheet title="A workout is still open" subtitle={`${workout.session.name} · ${formatOpenWorkout(workout, today)}`}>
      <ListCard>
        <ListRow icon={Play} area="workout" title="Resume it" onPress={() => onChoose('resume')} />
        <ListRow icon={Check} area="workout" title="Save it and start the new one" onPress={() => onChoose('save')} />
        <ListRow
          icon={Trash}
          isDestructive
          title="Discard it and start the new one"
          onPress={() => onChoose('discard')}
        />
      </ListCard>
    </Sheet>
  );
}
