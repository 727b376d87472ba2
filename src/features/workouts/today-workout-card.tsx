import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { OpenWorkoutCard } from './open-workout-card';
import { useChooseWorkout } from './use-choose-workout';
import { useOpenWorkouts } from './use-open-workouts';
import { WorkoutCard } from './workout-card';

/** Shows each workout in progress. With none, and no program session to show, it invites the member to train. */
export function TodayWorkoutCard({ hasNextSession }: { hasNextSession: boolean }) {
  const openWorkouts = useOpenWorkouts();
  const chooseWorkout = useChooseWorkout();
  if (!openWorkouts) return null;

  if (openWorkouts.length > 0 || hasNextSession) {
    return openWorkouts.map((workout) => <OpenWorkoutCard key={workout.session.id} workout={workout} />);
  }

  return (
    <WorkoutCard
      kind="strength"
      overline="Workout"
      title="Feel like moving?"
      subtitle="Log your own or follow a program"
    >
      <Button label="Start" icon={Play} variant="workout" size="small" onPress={chooseWorkout} style={styles.action} />
      <Button
        label="See programs"
        variant="outline"
        size="small"
        onPress={() => router.navigate('/train')}
        style={styles.action}
      />
    </WorkoutCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
