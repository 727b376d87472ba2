import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { OFFLINE_MESSAGE } from '@/api/errors';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { ListSkeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { countCompletedDays, getProgramKind, isOngoing } from '@/domain/programs/enrollments';
import { formatProgramLength } from '@/domain/programs/program-format';
import { WorkoutCover } from '@/features/workouts/workout-cover';
import { EnrollmentProgress } from './enrollment-progress';
import { EnrollmentSettings } from './enrollment-settings';
import { ProgramActions } from './program-actions';
import { ProgramWeeks } from './program-weeks';
import { useNextSessions } from './use-next-sessions';
import { usePrograms } from './use-programs';

export function ProgramView({ programId }: { programId: string }) {
  const { listings } = usePrograms();
  const nextSessions = useNextSessions();
  const listing = listings?.find(({ latestProgram }) => latestProgram.id === programId);

  if (!listings || !nextSessions) {
    return (
      <StackScreen title="Program">
        <StackScrollView>
          <SkeletonBlock height={250} />
          <ListSkeleton rowCount={3} />
        </StackScrollView>
      </StackScreen>
    );
  }
  if (!listing) return <MissingProgram />;

  const { latestProgram, enrollment } = listing;
  const program = enrollment?.programSnapshot ?? latestProgram;
  const nextSession = nextSessions.find((session) => session.enrollment.programId === programId);
  const hasProgress = enrollment !== null && (isOngoing(enrollment) || countCompletedDays(enrollment) > 0);

  return (
    <StackScreen title={program.name}>
      <StackScrollView footer={<ProgramActions {...listing} nextSession={nextSession} />}>
        <Card>
          <WorkoutCover kind={getProgramKind(program)} height={140} />
          <View style={styles.summary}>
            <View style={styles.description}>
              <Text variant="overline" color="workoutAccent">
                {formatProgramLength(program)}
              </Text>
              <Text>{program.description}</Text>
            </View>
            {hasProgress && <EnrollmentProgress enrollment={enrollment} />}
          </View>
        </Card>
        <ProgramWeeks key={enrollment?.id} program={program} enrollment={enrollment} nextSession={nextSession} />
        {enrollment && isOngoing(enrollment) && <EnrollmentSettings enrollment={enrollment} />}
      </StackScrollView>
    </StackScreen>
  );
}

function MissingProgram() {
  const { isCatalogUnavailable, reloadCatalog } = usePrograms();
  return (
    <StackScreen title="Program">
      {isCatalogUnavailable ? (
        <EmptyState illustration="offline" title={OFFLINE_MESSAGE} message="Once loaded, programs work offline.">
          <Button label="Retry" onPress={reloadCatalog} />
        </EmptyState>
      ) : (
        <EmptyState illustration="workout" title="That program is not here" message="The others are in Train.">
          <Button label="Open Train" onPress={() => router.dismissTo('/train')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, padding: 14 },
  description: { gap: 4 },
});
