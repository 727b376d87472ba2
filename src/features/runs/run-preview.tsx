import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { ListSkeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { RunPlan } from '@/features/programs/run-plan';
import { WorkoutReminderOffer } from '@/features/reminders/workout-reminder-offer';
import { WorkoutCover } from '@/features/workouts/workout-cover';
import { RunControls } from './run-controls';
import type { GuidedRun } from './use-guided-run';

const COVER_HEIGHT = 130;

/** Shown until the member starts the clock. */
export function RunPreview({ run }: { run: GuidedRun }) {
  return (
    <StackScrollView footer={<RunControls run={run} />}>
      <Card>
        <WorkoutCover kind="run" height={COVER_HEIGHT} />
        <View style={styles.introduction}>
          <Text role="heading" variant="headingSmall">
            Ready when you are
          </Text>
          <Text color="textSecondary">A voice and a buzz tell you when to run and when to walk.</Text>
        </View>
      </Card>
      <WorkoutReminderOffer />
      <RunPlan prescriptions={run.session.plannedExercises} />
    </StackScrollView>
  );
}

export function RunPreviewSkeleton() {
  return (
    <StackScrollView>
      <Card>
        <SkeletonBlock height={COVER_HEIGHT} style={styles.coverSkeleton} />
        <View style={[styles.introduction, styles.introductionSkeleton]}>
          <SkeletonBlock width="60%" height={22} />
          <SkeletonBlock height={40} />
        </View>
      </Card>
      <ListSkeleton rowCount={3} />
    </StackScrollView>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 2, padding: 14 },
  coverSkeleton: { borderRadius: 0 },
  introductionSkeleton: { gap: 8 },
});
