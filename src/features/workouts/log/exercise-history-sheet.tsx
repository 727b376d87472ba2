import { ListCard } from '@/components/card';
import { Sheet } from '@/components/sheets/sheet';
import { ListSkeleton } from '@/components/skeleton';
import { listEarlierWorkouts } from '@/database/repositories/exercise-history';
import { formatRelativeDate } from '@/domain/date-format';
import type { WorkoutSession } from '@/domain/records';
import { SetResults } from '@/features/workouts/sets/set-results';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';

const MAX_WORKOUT_COUNT = 12;

type Props = { session: WorkoutSession; exerciseName: string };

export function ExerciseHistorySheet({ session, exerciseName }: Props) {
  const today = useToday();
  const workouts = useStoreQuery({
    key: ['earlierWorkouts', session.id, session.startedAt, exerciseName],
    topics: ['workoutSession', 'setEntry'],
    read: (database) => listEarlierWorkouts(database, session, exerciseName, MAX_WORKOUT_COUNT),
  });

  return (
    <Sheet title="Recent sets" subtitle={exerciseName} isTall>
      {workouts ? (
        <ListCard>
          {workouts.map(({ session: { id, date }, sets }) => (
            <SetResults key={id} title={formatRelativeDate(date, today, 'dayMonthYear')} sets={sets} />
          ))}
        </ListCard>
      ) : (
        <ListSkeleton rowCount={6} />
      )}
    </Sheet>
  );
}
