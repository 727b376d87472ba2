import { usePreventRemove } from 'expo-router/react-navigation';
import Calendar from 'lucide-react-native/icons/calendar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { useSheet } from '@/components/sheets/use-sheet';
import { formatDate } from '@/domain/date-format';
import type { Workout } from '@/domain/training/workout-sessions';
import { useUnsavedSetsCheck } from '@/features/workouts/sets/set-drafts';
import { ExerciseList } from './exercise-list';
import { WorkoutDetailsSheet } from './workout-details-sheet';

/** The log of a saved workout. Each change is stored as it is made. */
export function WorkoutEditor({ workout, onDone }: { workout: Workout; onDone: () => void }) {
  const { session } = workout;
  const openSheet = useSheet();
  const checkUnsavedSets = useUnsavedSetsCheck();

  async function closeEditor(): Promise<void> {
    if (await checkUnsavedSets(session)) onDone();
  }

  // The editor shares its route with the summary, which is where Back leads.
  usePreventRemove(true, () => void closeEditor());

  return (
    <StackScreen
      title="Edit workout"
      subtitle="Tick a set to save it"
      headerAction={<Button label="Done" size="small" onPress={() => void closeEditor()} />}
    >
      <StackScrollView>
        <Card>
          <ListRow
            icon={Calendar}
            area="workout"
            title={workout.session.kind === 'run' ? 'Name and date' : 'Name, date and length'}
            subtitle={`${session.name} · ${formatDate(session.date, 'dayMonthYear')}`}
            onPress={() => openSheet((close) => <WorkoutDetailsSheet session={session} onClose={close} />)}
          />
        </Card>
        <ExerciseList workout={workout} />
      </StackScrollView>
    </StackScreen>
  );
}
