import { router } from 'expo-router';
import { atom, useAtom } from 'jotai';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { TabScrollView } from '@/components/screens/tab-scroll-view';
import { SkeletonBlock } from '@/components/skeleton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { Database } from '@/database/database';
import {
  listExerciseDays,
  listChartedExercises,
  type ExerciseListing,
} from '@/database/repositories/exercise-progress';
import { findBestSet, type DatedSet } from '@/database/repositories/personal-bests';
import { formatDate } from '@/domain/date-format';
import { isRunningExercise } from '@/domain/progress/running-charts';
import { buildStrengthCharts, type ExerciseDay } from '@/domain/progress/strength-charts';
import { formatSet } from '@/domain/training/measure-format';
import { useProfile } from '@/hooks/use-profile';
import { useStoreQuery } from '@/hooks/use-store-query';
import { readChartHistory, useChartRange, type ChartHistory, type ChartRange } from './chart-history';
import { ChartsView } from './charts-view';
import { ExerciseSelect } from './exercise-select';

const selectedNameAtom = atom<string | null>(null);

type ExerciseProgress = { name: string; history: ChartHistory<ExerciseDay>; personalBest: DatedSet | null };

async function readExerciseProgress(
  database: Database,
  exercise: ExerciseListing,
  range: ChartRange
): Promise<ExerciseProgress> {
  const [history, personalBest] = await Promise.all([
    readChartHistory(range, exercise.lastDate, (startDate) => listExerciseDays(database, exercise, startDate)),
    findBestSet(database, exercise.name),
  ]);
  return { name: exercise.name, history, personalBest };
}

export function StrengthView({ isFocused }: { isFocused: boolean }) {
  const { units } = useProfile();
  const range = useChartRange();
  const [selectedName, setSelectedName] = useAtom(selectedNameAtom);
  const exercises = useStoreQuery({
    key: ['loggedStrengthExercises'],
    topics: ['workoutSession', 'setEntry'],
    read: async (database) => (await listChartedExercises(database)).filter(({ name }) => !isRunningExercise(name)),
    isEnabled: isFocused,
  });
  const exercise = exercises?.find(({ name }) => name === selectedName) ?? exercises?.[0];
  const progress = useStoreQuery({
    key: ['exerciseProgress', exercise, range],
    topics: ['workoutSession', 'setEntry'],
    read: async (database) => (exercise ? readExerciseProgress(database, exercise, range) : null),
    isEnabled: isFocused && exercise !== undefined,
    keepsPreviousData: true,
  });
  const personalBest = progress?.personalBest;

  if (exercises?.length === 0) {
    return (
      <TabScrollView>
        <EmptyState
          illustration="progress"
          title="No workouts yet"
          message="Save a workout to see your best set and total volume for each exercise."
        >
          <Button label="Go to Train" onPress={() => router.navigate('/train')} />
          <Button label="Import workouts" variant="outline" onPress={() => router.navigate('/settings/import')} />
        </EmptyState>
      </TabScrollView>
    );
  }

  return (
    <ChartsView
      history={progress?.history}
      buildCharts={buildStrengthCharts}
      area="workout"
      toolbarItem={
        exercises && progress ? (
          <ExerciseSelect exercises={exercises} value={progress.name} onChange={setSelectedName} />
        ) : (
          <SkeletonBlock width={100} height={MIN_TOUCH_SIZE} />
        )
      }
    >
      {personalBest && (
        <Card>
          <ListRow
            icon={Dumbbell}
            area="workout"
            title="Personal best"
            subtitle={formatDate(personalBest.date, 'dayMonthYear')}
            trailing={<Badge tone="workout" label={formatSet(personalBest, units)} />}
          />
        </Card>
      )}
    </ChartsView>
  );
}
