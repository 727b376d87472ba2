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
import { listExerciseDays, listLoggedExercises } from '@/database/repositories/exercise-progress';
import { formatDate } from '@/domain/date-format';
import { isRunningExercise } from '@/domain/progress/running-charts';
import { buildStrengthCharts, findPersonalBest } from '@/domain/progress/strength-charts';
import { formatSet } from '@/domain/training/measure-format';
import { useProfile } from '@/hooks/use-profile';
import { useStoreQuery } from '@/hooks/use-store-query';
import { ChartsView } from './charts-view';
import { ExerciseSelect } from './exercise-select';

const selectedNameAtom = atom<string | null>(null);

export function StrengthView({ isFocused }: { isFocused: boolean }) {
  const { units } = useProfile();
  const [selectedName, setSelectedName] = useAtom(selectedNameAtom);
  const exercises = useStoreQuery({
    key: ['loggedStrengthExercises'],
    topics: ['workoutSession', 'setEntry'],
    read: async (database) => (await listLoggedExercises(database)).filter(({ name }) => !isRunningExercise(name)),
    isEnabled: isFocused,
  });
  const exercise = exercises?.find(({ name }) => name === selectedName) ?? exercises?.[0];
  const days = useStoreQuery({
    key: ['exerciseDays', exercise?.name],
    topics: ['workoutSession', 'setEntry'],
    read: async (database) => (exercise ? listExerciseDays(database, exercise.name) : []),
    isEnabled: isFocused && exercise !== undefined,
  });
  const personalBest = days && findPersonalBest(days);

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
      key={exercise?.name}
      days={days}
      buildCharts={buildStrengthCharts}
      area="workout"
      toolbarItem={
        exercises && exercise ? (
          <ExerciseSelect exercises={exercises} value={exercise.name} onChange={setSelectedName} />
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
