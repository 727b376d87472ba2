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

type StrengthProgress = {
  exercises: ExerciseListing[];
  exerciseName: string;
  history: ChartHistory<ExerciseDay>;
  personalBest: DatedSet | null;
};

/** Reads the exercise named `selectedName`, or else the latest one. Returns null if none has been logged. */
async function readStrengthProgress(
  database: Database,
  selectedName: string | null,
  range: ChartRange
): Promise<StrengthProgress | null> {
  const exercises = (await listChartedExercises(database)).filter(({ name }) => !isRunningExercise(name));
  const exercise = exercises.find(({ name }) => name === selectedName) ?? exercises[0];
  if (!exercise) return null;

  const [history, personalBest] = await Promise.all([
    readChartHistory(range, exercise.lastDate, (startDate) => listExerciseDays(database, exercise, startDate)),
    findBestSet(database, exercise.name),
  ]);
  return { exercises, exerciseName: exercise.name, history, personalBest };
}

export function StrengthView({ isFocused }: { isFocused: boolean }) {
  const { units } = useProfile();
  const range = useChartRange();
  const [selectedName, setSelectedName] = useAtom(selectedNameAtom);
  const progress = useStoreQuery({
    key: ['strengthProgress', selectedName, range],
    topics: ['workoutSession', 'setEntry'],
    read: (database) => readStrengthProgress(database, selectedName, range),
    isEnabled: isFocused,
    keepsPreviousData: true,
  });
  const personalBest = progress?.personalBest;

  if (progress === null) {
    return (
      <TabScrollView>
        <EmptyState
          illustration="progress"
          isCompact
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
        progress ? (
          <ExerciseSelect exercises={progress.exercises} value={progress.exerciseName} onChange={setSelectedName} />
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
