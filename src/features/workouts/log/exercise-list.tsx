import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { firstBy } from 'remeda';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useSheet } from '@/components/sheets/use-sheet';
import { addExercises } from '@/database/repositories/logged-exercises';
import { buildLoggedExercises, findCurrentExercise, type ExerciseChoice } from '@/domain/training/logged-exercises';
import { MAX_EXERCISES_PER_SESSION } from '@/domain/training/set-limits';
import type { Workout } from '@/domain/training/workout-sessions';
import { useDeferredItems } from '@/hooks/use-deferred-items';
import { useWrite } from '@/hooks/use-write';
import { ExerciseCard } from './exercise-card';
import { ExercisePickerSheet } from './exercise-picker-sheet';

const INITIAL_CARD_COUNT = 3;

type Props = {
  workout: Workout;
  /** Appears under the exercise of the first set, where it moves no row that the member is working on. */
  firstSetNotice?: ReactNode;
};

export function ExerciseList({ workout, firstSetNotice }: Props) {
  const { session, sets } = workout;
  const openSheet = useSheet();
  const write = useWrite();
  const exercises = buildLoggedExercises(workout);
  const shownExercises = useDeferredItems(exercises, INITIAL_CARD_COUNT);
  const currentExercise = findCurrentExercise(exercises);
  const firstSet = firstBy(sets, (set) => set.completedAt);

  async function pickExercises(): Promise<void> {
    const choices = await openSheet<ExerciseChoice[]>((close) => (
      <ExercisePickerSheet sessionId={session.id} onPick={close} />
    ));
    if (choices) await write((writer) => addExercises(writer, session, choices));
  }

  const addButton = session.kind === 'strength' && exercises.length < MAX_EXERCISES_PER_SESSION && (
    <Button
      label="Add exercises"
      icon={Plus}
      variant={exercises.length === 0 ? 'primary' : 'outline'}
      onPress={() => void pickExercises()}
    />
  );

  if (exercises.length === 0) {
    return (
      <EmptyState illustration="workout" title="No exercises yet" message="Pick some, or name your own.">
        {addButton}
      </EmptyState>
    );
  }

  return (
    <View style={styles.list}>
      {shownExercises.map((exercise) => (
        <Fragment key={exercise.exercise}>
          <ExerciseCard session={session} exercise={exercise} isCurrent={exercise === currentExercise} />
          {exercise.exercise === firstSet?.exercise && firstSetNotice}
        </Fragment>
      ))}
      {addButton}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
});
