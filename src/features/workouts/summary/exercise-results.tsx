import ListChecks from 'lucide-react-native/icons/list-checks';
import { ListCard } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { buildLoggedExercises, listSavedSets } from '@/domain/training/logged-exercises';
import type { Workout } from '@/domain/training/workout-sessions';
import { SetResults } from '@/features/workouts/sets/set-results';

export function ExerciseResults({ workout }: { workout: Workout }) {
  const exercises = buildLoggedExercises(workout);
  return (
    <Section title="Exercises" icon={ListChecks} area="workout">
      {workout.sets.length === 0 && <Text color="textSecondary">Saved without sets. You can add them under Edit.</Text>}
      {exercises.length > 0 && (
        <ListCard>
          {exercises.map((exercise) => (
            <SetResults key={exercise.exercise} title={exercise.exercise} sets={listSavedSets(exercise)} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
