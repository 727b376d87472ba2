import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { navigateBack } from '@/components/screens/navigate-back';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { ListSkeleton } from '@/components/skeleton';
import { listPersonalBests } from '@/database/repositories/personal-bests';
import { deleteWorkout } from '@/database/repositories/workout-sessions';
import { formatRelativeDate } from '@/domain/date-format';
import { buildRepeatTemplate, type Workout } from '@/domain/training/workout-sessions';
import { useStartWorkout } from '@/features/workouts/use-start-workout';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { EarlierRuns } from './earlier-runs';
import { ExerciseResults } from './exercise-results';
import { PersonalBests } from './personal-bests';
import { WorkoutTotals } from './workout-totals';

export function WorkoutSummary({ workout, onEdit }: { workout: Workout; onEdit: () => void }) {
  const { session } = workout;
  const today = useToday();
  const write = useWrite();
  // Left under the new log, this screen would recompute its personal bests after every set.
  const startWorkout = useStartWorkout({ replacesScreen: true });
  const personalBests = useStoreQuery({
    key: ['personalBests', session.id],
    topics: ['workoutSession', 'setEntry'],
    read: (database) => listPersonalBests(database, session.id),
  });

  function deleteAndLeave(): void {
    navigateBack();
    void write((writer) => deleteWorkout(writer, session.id), { undoMessage: 'Workout deleted' });
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        label="Repeat"
        icon={Repeat}
        variant="outline"
        onPress={() => startWorkout(buildRepeatTemplate(session))}
        style={styles.action}
      />
      <Button label="Done" onPress={navigateBack} style={styles.action} />
    </View>
  );

  return (
    <StackScreen
      title={session.name}
      subtitle={formatRelativeDate(session.date, today, 'dayMonthYear')}
      headerAction={<Button label="Edit" variant="outline" size="small" onPress={onEdit} />}
    >
      <StackScrollView footer={footer}>
        <WorkoutTotals workout={workout} />
        {personalBests ? (
          <>
            {personalBests.length > 0 && <PersonalBests personalBests={personalBests} />}
            {session.kind === 'run' ? <EarlierRuns session={session} /> : <ExerciseResults workout={workout} />}
            <Button
              label={session.kind === 'run' ? 'Delete run' : 'Delete workout'}
              icon={Trash}
              variant="destructive"
              size="small"
              onPress={deleteAndLeave}
              style={styles.delete}
            />
          </>
        ) : (
          <ListSkeleton rowCount={4} />
        )}
      </StackScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
  delete: { alignSelf: 'center' },
});
