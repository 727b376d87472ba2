import { router } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { Text } from '@/components/text';
import { MAX_FONT_SCALES } from '@/constants/typography';
import type { Database } from '@/database/database';
import { listChartedExercises, listRunDays } from '@/database/repositories/exercise-progress';
import { buildRunningCharts, isRunningExercise, type RunDay } from '@/domain/progress/running-charts';
import { useStoreQuery } from '@/hooks/use-store-query';
import { readChartHistory, useChartRange, type ChartHistory, type ChartRange } from './chart-history';
import { ChartsView } from './charts-view';

/** Returns null if no run has been logged. */
async function readRunHistory(database: Database, range: ChartRange): Promise<ChartHistory<RunDay> | null> {
  const exercises = (await listChartedExercises(database)).filter(({ name }) => isRunningExercise(name));
  const [latestExercise] = exercises;
  if (!latestExercise) return null;

  const names = exercises.map(({ name }) => name);
  return readChartHistory(range, latestExercise.lastDate, (startDate) => listRunDays(database, names, startDate));
}

export function RunningView({ isFocused }: { isFocused: boolean }) {
  const range = useChartRange();
  const history = useStoreQuery({
    key: ['runHistory', range],
    topics: ['workoutSession', 'setEntry'],
    read: (database) => readRunHistory(database, range),
    isEnabled: isFocused,
    keepsPreviousData: true,
  });
  const days = history?.timeline?.periods.flatMap((period) => period.days);

  if (history === null) {
    return (
      <TabScrollView>
        <EmptyState
          illustration="progress"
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
      history={history}
      buildCharts={buildRunningCharts}
      area="workout"
      toolbarItem={
        <Text weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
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
