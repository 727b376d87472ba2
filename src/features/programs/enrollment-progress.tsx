import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { formatCount } from '@/domain/numbers';
import { countCompletedDays } from '@/domain/programs/enrollments';
import type { Enrollment } from '@/domain/records';

function formatPosition({ status, currentWeek, programSnapshot }: Enrollment): string {
  const labels = {
    active: `Week ${currentWeek} of ${programSnapshot.weeks}`,
    paused: `Paused in week ${currentWeek}`,
    left: `Place kept in week ${currentWeek}`,
    completed: 'Completed',
  };
  return labels[status];
}

export function EnrollmentProgress({ enrollment }: { enrollment: Enrollment }) {
  const completedCount = countCompletedDays(enrollment);
  const dayCount = enrollment.programSnapshot.days.length;
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="bodySmall" weight="bold" color="workoutAccent">
          {formatPosition(enrollment)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {completedCount} of {formatCount(dayCount, 'session')}
        </Text>
      </View>
      <ProgressBar label="Sessions done" fraction={completedCount / dayCount} color="workoutAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
