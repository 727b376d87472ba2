import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { discardWorkoutSession, finishWorkoutSession } from '@/database/repositories/workout-sessions';
import { formatRelativeDate } from '@/domain/date-format';
import { formatCount } from '@/domain/numbers';
import { isWorkoutIdle, type Workout } from '@/domain/training/workout-sessions';
import { useClock } from '@/hooks/use-clock';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { WorkoutCard } from './workout-card';
import { getWorkoutHref } from './workout-href';

export function OpenWorkoutCard({ workout }: { workout: Workout }) {
  const { session, sets } = workout;
  const today = useToday();
  const write = useWrite();
  const isIdle = useClock((now) => isWorkoutIdle(workout, now.getTime()));
  const dateLabel = formatRelativeDate(session.date, today, 'weekdayDayMonth');

  function saveWorkout(): Promise<boolean> {
    return write((writer) => finishWorkoutSession(writer, session.id, Date.now()), { undoMessage: 'Workout saved' });
  }

  function discardWorkout(): Promise<boolean> {
    return write((writer) => discardWorkoutSession(writer, session.id), { undoMessage: 'Workout discarded' });
  }

  return (
    <WorkoutCard
      kind={session.kind}
      overline={isIdle ? 'Still open' : 'In progress'}
      title={session.name}
      subtitle={sets.length > 0 ? `${dateLabel} · ${formatCount(sets.length, 'set')} logged` : dateLabel}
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
