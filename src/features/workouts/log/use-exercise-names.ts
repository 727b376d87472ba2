import { buildLoggedExercises } from '@/domain/training/logged-exercises';
import { useWorkout } from '@/features/workouts/use-workout';

/** The current exercises of a session in order, for a sheet, whose props do not change while it is open. */
export function useExerciseNames(sessionId: string): string[] {
  const workout = useWorkout(sessionId);
  return workout ? buildLoggedExercises(workout).map(({ exercise }) => exercise) : [];
}
