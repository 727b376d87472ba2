import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/button';
import { useChooseWorkout } from '@/features/workouts/use-choose-workout';
import { useOpenWorkouts } from '@/features/workouts/use-open-workouts';

export function StartWorkoutButton() {
  const chooseWorkout = useChooseWorkout();
  const openWorkouts = useOpenWorkouts();
  // The card of an open workout holds the next step, and the rest timer needs the room.
  if (openWorkouts?.length !== 0) return null;

  return <Button label="Start a workout" icon={Plus} onPress={chooseWorkout} />;
}
