import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { discardWorkoutSession, finishWorkoutSession } from '@/database/repositories/workout-sessions';
import { formatOpenWorkout } from '@/domain/training/workout-format';
import { isWorkoutIdle, type Workout } from '@/domain/training/workout-sessions';
import { useClock } from '@/hooks/use-clock';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { useUnsavedSetsCheck } from './sets/set-drafts';
import { WorkoutCard } from './workout-card';
import { getWorkoutHref } from './workout-href';

export function OpenWorkoutCard({ workout }: { workout: Workout }) {
  const { session } = workout;
  const today = useToday();
  const write = useWrite();
  const isIdle = useClock((now) => isWorkoutIdle(workout, now.getTime()));
  const checkUnsavedSets = useUnsavedSetsCheck();

  async function saveWorkout(): Promise<void> {
    if (!(await checkUnsavedSets(session))) return;
    await write((writer) => finishWorkoutSession(writer, session.id, Date.now()), { undoMessage: 'Workout saved' });
  }

  function discardWorkout(): Promise<boolean> {
    return write((writer) => discardWorkoutSession(writer, session.id), { undoMessage: 'Workout discarded' });
  }

  return (
    <WorkoutCard
      kind={session.kind}
      overline={isIdle ? 'Still open' : 'In progress'}
      title={session.name}
      subtitle={formatOpenWorkout(workout, today)}
    >
      <Button
        label="Resume"
        icon={Play}
        variant="workout"
        size="small"
        onPress={() => router.navigate(getWorkoutHref(session))}
        style={styles.mainAction}
      />
      <Button label="Save" variant="outline" size="small" onPress={saveWorkout} />
      <Button label="Discard" variant="plain" size="small" onPress={discardWorkout} style={styles.plainAction} />
    </WorkoutCard>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
  plainAction: { paddingHorizontal: 4 },
});
