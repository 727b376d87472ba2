import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { ListSkeleton } from '@/components/skeleton';
import { listEarlierWorkouts } from '@/database/repositories/exercise-history';
import { RUN_EXERCISE } from '@/database/repositories/runs';
import { formatRelativeDate } from '@/domain/date-format';
import type { WorkoutSession } from '@/domain/records';
import { formatSet } from '@/domain/training/measure-format';
import { useProfile } from '@/hooks/use-profile';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useToday } from '@/hooks/use-today';

const MAX_RUN_COUNT = 3;

/** Lists the runs before `session`, and leads to the charts of all runs. */
export function EarlierRuns({ session }: { session: WorkoutSession }) {
  const today = useToday();
  const { units } = useProfile();
  const runs = useStoreQuery({
    key: ['earlierRuns', session.id, session.startedAt],
    topics: ['workoutSession', 'setEntry'],
    read: (database) => listEarlierWorkouts(database, session, RUN_EXERCISE, MAX_RUN_COUNT),
  });

  if (!runs) return <ListSkeleton rowCount={MAX_RUN_COUNT} />;
  return (
    <Section title="Your runs" icon={Footprints} area="workout">
      <ListCard>
        {runs.map((run) => (
          <ListRow
            key={run.session.id}
            title={run.sets.map((set) => formatSet(set, units)).join(', ')}
            subtitle={`${formatRelativeDate(run.session.date, today, 'dayMonthYear')} · ${run.session.name}`}
            maxSubtitleLines={2}
          />
        ))}
        <ListRow
          title="See them in Progress"
          subtitle="Distance, pace and time"
          onPress={() => router.dismissTo('/progress?view=running')}
        />
      </ListCard>
    </Section>
  );
}
