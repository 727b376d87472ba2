import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useAdaptWorkout } from '@/features/adapt/use-adapt-workout';
import { NextSessionCard } from '@/features/programs/next-session-card';
import { useNextSessions } from '@/features/programs/use-next-sessions';
import { OpenWorkoutCard } from '@/features/workouts/open-workout-card';
import { useOpenWorkouts } from '@/features/workouts/use-open-workouts';

/** The workouts in progress, then each program's next session. */
export function CurrentWorkouts() {
  const openWorkouts = useOpenWorkouts();
  const nextSessions = useNextSessions();
  const adaptWorkout = useAdaptWorkout();

  if (!openWorkouts || !nextSessions) {
    return (
      <Skeleton>
        <Card isPadded>
          <SkeletonBlock width="40%" height={14} />
          <SkeletonBlock width="60%" height={32} />
          <SkeletonBlock height={MIN_TOUCH_SIZE} />
        </Card>
      </Skeleton>
    );
  }
  if (openWorkouts.length === 0 && nextSessions.length === 0) return null;

  return (
    <View style={styles.cards}>
      {openWorkouts.map((workout) => (
        <OpenWorkoutCard key={workout.session.id} workout={workout} />
      ))}
      {nextSessions.map((nextSession) => (
        <NextSessionCard key={nextSession.enrollment.id} nextSession={nextSession} onSwap={adaptWorkout} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 12 },
});
