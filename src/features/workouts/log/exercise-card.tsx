import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDeepEqual } from 'remeda';
import type { UnitSystem } from '@/api/generated/schema';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { listLastSets } from '@/database/repositories/exercise-history';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { findExercise } from '@/domain/training/exercise-library';
import type { LoggedExercise } from '@/domain/training/logged-exercises';
import { formatPrescription } from '@/domain/training/measure-format';
import { formatPlatesPerSide, isBarbellExercise } from '@/domain/training/plates';
import type { SetRow } from '@/domain/training/set-rows';
import { SetTableFooter } from '@/features/workouts/sets/set-table-footer';
import { SetTableHeader } from '@/features/workouts/sets/set-table-header';
import { SetTableRow } from '@/features/workouts/sets/set-table-row';
import { useSetRows } from '@/features/workouts/sets/use-set-rows';
import { useProfile } from '@/hooks/use-profile';
import { useStoreQuery } from '@/hooks/use-store-query';
import { ExerciseSkeleton } from './exercise-skeleton';
import { useExerciseOptions } from './use-exercise-options';

type Props = { session: WorkoutSession; exercise: LoggedExercise; isCurrent: boolean };

// Each saved set rebuilds every exercise object. Comparing by value renders only the card that changed.
function arePropsEqual(previous: Props, next: Props): boolean {
  return isDeepEqual(previous, next);
}

export const ExerciseCard = memo(function ExerciseCard(props: Props) {
  const { session, exercise } = props;
  const lastSets = useStoreQuery({
    key: ['lastSets', session.id, session.startedAt, exercise.exercise],
    // With `setEntry`, each saved set would make every card read its last time again.
    topics: ['workoutSession'],
    isDiscardedOnUnmount: true,
    read: (database) => listLastSets(database, session, exercise.exercise),
  });
  if (!lastSets) return <ExerciseSkeleton rowCount={exercise.slots.length} />;
  return <LoadedExerciseCard {...props} lastSets={lastSets} />;
}, arePropsEqual);

/** The plates are those of the next set, or of the last one when all are logged. */
function formatSubtitle(exercise: LoggedExercise, rows: SetRow[], units: UnitSystem): string {
  const workingSetCount = rows.filter((row) => !row.values.isWarmup).length;
  const plan = workingSetCount > 0 ? formatPrescription({ ...exercise, sets: workingSetCount }, units) : 'Warm-up';
  const weightKg = (rows.find((row) => !row.savedSet) ?? rows.at(-1))?.values.weightKg;
  const plates = weightKg && isBarbellExercise(exercise.exercise) ? formatPlatesPerSide(weightKg, units) : null;
  return plates ? `${plan} · ${plates}` : plan;
}

function LoadedExerciseCard({ session, exercise, isCurrent, lastSets }: Props & { lastSets: SetEntry[] }) {
  const { units } = useProfile();
  const { rows, effortType, actions } = useSetRows(session, exercise, lastSets);
  const openOptions = useExerciseOptions(session, exercise, addWarmupRow);
  const nextRow = isCurrent ? rows.find((row) => !row.savedSet) : undefined;
  const isPlanEditable = session.kind === 'strength';
  const isInProgress = session.status === 'in_progress';
  const isFirstTime = isInProgress && lastSets.length === 0;
  const cue = isFirstTime ? findExercise(exercise.exercise)?.cue : undefined;

  function addWarmupRow(): Promise<void> {
    const firstWorkingRow = rows.find((row) => !row.values.isWarmup);
    return actions.insertRow(firstWorkingRow?.index ?? rows.length, true);
  }

  return (
    <Card role="region" aria-label={exercise.exercise}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="headingSmall">
            {exercise.exercise}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {formatSubtitle(exercise, rows, units)}
          </Text>
        </View>
        {isPlanEditable && (
          <IconButton icon={Ellipsis} label={`Options for ${exercise.exercise}`} onPress={openOptions} />
        )}
      </View>
      {cue !== undefined && (
        <Text variant="bodySmall" color="workoutAccent" style={styles.cue}>
          {cue}
        </Text>
      )}
      <SetTableHeader measureType={exercise.measureType} effortType={effortType} />
      {rows.map((row) => (
        <SetTableRow
          key={row.index}
          row={row}
          exerciseName={exercise.exercise}
          isNext={row === nextRow}
          actions={actions}
        />
      ))}
      {isPlanEditable && (
        <SetTableFooter
          exerciseName={exercise.exercise}
          rows={rows}
          hasStopwatch={isInProgress && exercise.measureType === 'duration'}
          actions={actions}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: 14, paddingRight: 6, paddingTop: 12, paddingBottom: 10 },
  title: { flex: 1 },
  cue: { marginTop: -6, paddingHorizontal: 14, paddingBottom: 10 },
});
