import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { OfflineNotice } from '@/components/offline-notice';
import { Section } from '@/components/section';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getProgramKind } from '@/domain/programs/enrollments';
import { formatProgramLength } from '@/domain/programs/program-format';
import { WorkoutCover, WorkoutThumbnail } from '@/features/workouts/workout-cover';
import { EnrollmentProgress } from './enrollment-progress';
import { usePrograms, type ProgramListing } from './use-programs';

/** With `hasCovers`, a program that the member is not following shows its illustration. */
export function ProgramsSection({ hasCovers }: { hasCovers: boolean }) {
  const { listings, isCatalogUnavailable, reloadCatalog } = usePrograms();
  return (
    <Section title="Programs">
      <View style={styles.list}>
        {!listings && (
          <Skeleton style={styles.list}>
            <SkeletonBlock height={hasCovers ? 170 : 76} />
            <SkeletonBlock height={hasCovers ? 170 : 76} />
          </Skeleton>
        )}
        {listings?.map((listing) => (
          <ProgramCard key={listing.latestProgram.id} {...listing} hasCover={hasCovers} />
        ))}
        {isCatalogUnavailable && <OfflineNotice onRetry={reloadCatalog} />}
      </View>
    </Section>
  );
}

function ProgramCard({ latestProgram, enrollment, hasCover }: ProgramListing & { hasCover: boolean }) {
  const program = enrollment?.programSnapshot ?? latestProgram;
  const showsProgress = enrollment !== null && enrollment.status !== 'left';
  const showsCover = hasCover && !showsProgress;
  const kind = getProgramKind(program);
  return (
    <Touchable onPress={() => router.navigate({ pathname: '/programs/[id]', params: { id: program.id } })}>
      <Card>
        {showsCover && <WorkoutCover kind={kind} height={96} />}
        <View style={styles.body}>
          <View style={styles.header}>
            {!showsCover && <WorkoutThumbnail kind={kind} />}
            <View style={styles.title}>
              <Text variant="headingSmall">{program.name}</Text>
              <Text variant="bodySmall" color="textSecondary">
                {formatProgramLength(program)}
              </Text>
            </View>
            <Icon icon={ChevronRight} />
          </View>
          {showsProgress && <EnrollmentProgress enrollment={enrollment} />}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  body: { gap: 8, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
