import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { NoticeCard } from '@/components/notice-card';
import { FloatingBar } from '@/components/screens/floating-bar';
import { TabScreen } from '@/components/screens/tab-screen';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { GUTTER } from '@/constants/layout';
import { formatDate } from '@/domain/date-format';
import type { WorkoutSession } from '@/domain/records';
import { ProgramsSection } from '@/features/programs/programs-section';
import { SessionRow } from '@/features/workouts/session-row';
import { getWorkoutHref } from '@/features/workouts/workout-href';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { useToday } from '@/hooks/use-today';
import { CurrentWorkouts } from './current-workouts';
import { StartWorkoutButton } from './start-workout-button';
import { useRunDistances } from './use-run-distances';
import { useSavedSessions } from './use-saved-sessions';

const HISTORY_PAGE_SIZE = 30;

export function TrainScreen() {
  const today = useToday();
  const offsets = useBottomOffsets();
  const [sessionLimit, setSessionLimit] = useState(HISTORY_PAGE_SIZE);
  const sessions = useSavedSessions(sessionLimit);
  const runDistances = useRunDistances(sessions);

  function loadNextPage(): void {
    if (sessions?.length === sessionLimit) setSessionLimit(sessionLimit + HISTORY_PAGE_SIZE);
  }

  function renderSession({ item: session, index }: { item: WorkoutSession; index: number }) {
    const month = formatDate(session.date, 'monthYear');
    const newerSession = sessions?.[index - 1];
    const isFirstOfMonth = !newerSession || formatDate(newerSession.date, 'monthYear') !== month;
    return (
      <View style={styles.session}>
        {isFirstOfMonth && (
          <Text role="heading" variant="overline" color="workoutAccent" style={styles.month}>
            {month}
          </Text>
        )}
        <Card>
          <SessionRow
            session={session}
            today={today}
            distanceM={runDistances?.[session.id]}
            onPress={() => router.navigate(getWorkoutHref(session))}
          />
        </Card>
      </View>
    );
  }

  return (
    <TabScreen title="Train" icon={Dumbbell}>
      <FlashList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={renderSession}
        onEndReached={loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: offsets.content }}
        ListHeaderComponent={<TrainHeader isHistoryEmpty={sessions?.length === 0} />}
        ListEmptyComponent={
          sessions ? (
            <NoticeCard
              icon={Dumbbell}
              title="No workouts yet"
              message="Pick a program, start your own, or bring your history from Strong, Hevy or FitNotes."
              action={{ label: 'Import workouts', onPress: () => router.navigate('/settings/import') }}
            />
          ) : (
            <ListSkeleton rowCount={3} />
          )
        }
      />
      <FloatingBar>
        <StartWorkoutButton />
      </FloatingBar>
    </TabScreen>
  );
}

function TrainHeader({ isHistoryEmpty }: { isHistoryEmpty: boolean }) {
  return (
    <View style={styles.header}>
      <CurrentWorkouts />
      <ProgramsSection hasCovers={isHistoryEmpty} />
      <Text role="heading" variant="headingSmall" weight="bold">
        History
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: 16, paddingBottom: 8 },
  session: { paddingBottom: 8 },
  month: { paddingVertical: 8 },
});
