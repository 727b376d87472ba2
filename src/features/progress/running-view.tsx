import { router } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { Text } from '@/components/text';
import type { Database } from '@/database/database';
import { listLoggedExercises, listRunDays } from '@/database/repositories/exercise-progress';
import { buildRunningCharts, isRunningExercise, type RunDay } from '@/domain/progress/running-charts';
import { useStoreQuery } from '@/hooks/use-store-query';
import { ChartsView } from './charts-view';

async function readRunDays(database: Database): Promise<RunDay[]> {
  const names = (await listLoggedExercises(database)).map(({ name }) => name);
  return listRunDays(database, names.filter(isRunningExercise));
}

export function RunningView({ isFocused }: { isFocused: boolean }) {
  const days = useStoreQuery({
    key: ['runDays'],
    topics: ['workoutSession', 'setEntry'],
    read: readRunDays,
    isEnabled: isFocused,
  });

  if (days?.length === 0) {
    return (
      <TabScrollView>
        <EmptyState
          illustration="workout"
          title="No runs yet"
          message="Follow First 5K or log a run to see your distance and pace."
        >
          <Button label="Go to Train" onPress={() => router.navigate('/train')} />
        </EmptyState>
      </TabScrollView>
    );
  }

  return (
    <ChartsView
      days={days}
      buildCharts={buildRunningCharts}
      area="workout"
      toolbarItem={
        <Text weight="bold" maxFontSizeMultiplier={1.3}>
          Your runs
        </Text>
      }
    >
      {days?.some((day) => day.durationSec > day.pacedDurationSec) && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          Distance and pace cover the runs that you saved with a distance.
        </Text>
      )}
    </ChartsView>
  );
}
