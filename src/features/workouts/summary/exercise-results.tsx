import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { formatNumber } from '@/domain/numbers';
import { buildLoggedExercises, listSavedSets, type LoggedExercise } from '@/domain/training/logged-exercises';
import { formatSet } from '@/domain/training/measure-format';
import { EFFORT_LABELS } from '@/domain/training/set-fields';
import type { Workout } from '@/domain/training/workout-sessions';
import { useProfile } from '@/hooks/use-profile';

export function ExerciseResults({ workout }: { workout: Workout }) {
  const exercises = buildLoggedExercises(workout);
  return (
    <Section title="Exercises" icon={ListChecks} area="workout">
      {workout.sets.length === 0 && <Text color="textSecondary">Saved without sets. You can add them under Edit.</Text>}
      {exercises.length > 0 && (
        <ListCard>
          {exercises.map((exercise) => (
            <ExerciseResult key={exercise.exercise} exercise={exercise} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

function ExerciseResult({ exercise }: { exercise: LoggedExercise }) {
  const { units } = useProfile();
  const sets = listSavedSets(exercise);
  const workingSets = sets.filter((set) => !set.isWarmup);
  return (
    <View style={styles.exercise}>
      <Text weight="bold">{exercise.exercise}</Text>
      {sets.map((set) => (
        <View key={set.id} accessible style={styles.set}>
          <Text
            aria-label={set.isWarmup ? 'Warm-up' : undefined}
            variant="bodySmall"
            weight="bold"
            color={set.isWarmup ? 'mealAccent' : 'textSecondary'}
            style={styles.setNumber}
          >
            {set.isWarmup ? 'W' : workingSets.indexOf(set) + 1}
          </Text>
          <Text isTabular style={styles.result}>
            {formatSet(set, units)}
          </Text>
          {set.effortType !== null && set.effortValue !== null && (
            <Text variant="bodySmall" color="textSecondary">
              {EFFORT_LABELS[set.effortType]} {formatNumber(set.effortValue)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  exercise: { gap: 4, paddingHorizontal: 14, paddingVertical: 12 },
  set: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  setNumber: { minWidth: 18 },
  result: { flex: 1 },
});
