import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { listWorkoutTotals } from '@/domain/training/workout-format';
import type { Workout } from '@/domain/training/workout-sessions';
import { WorkoutCover } from '@/features/workouts/workout-cover';
import { WORKOUT_ICONS } from '@/features/workouts/workout-icons';
import { createThemedStyles } from '@/hooks/use-colors';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useProfile } from '@/hooks/use-profile';

export function WorkoutTotals({ workout }: { workout: Workout }) {
  const { kind } = workout.session;
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const totals = listWorkoutTotals(workout, useProfile().units);
  return (
    <Card>
      {!isShortWindow && <WorkoutCover kind={kind} height={108} />}
      <View style={styles.panel}>
        <View style={styles.status}>
          <Icon icon={WORKOUT_ICONS[kind]} color="workoutAccent" />
          <Text variant="overline" color="workoutAccent">
            {kind === 'run' ? 'Run saved' : 'Workout saved'}
          </Text>
        </View>
        {totals.length > 0 && (
          <View style={styles.totals}>
            {totals.map(({ label, text }) => (
              <View key={label} accessible style={[styles.total, totals.length > 3 && styles.halfWidth]}>
                <Text variant="heading">{text}</Text>
                <Text variant="bodySmall" color="textSecondary">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: 12, padding: 16, backgroundColor: colors.workoutTint },
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  total: { flexGrow: 1 },
  halfWidth: { flexBasis: '40%' },
}));
