import { useIsFocused } from 'expo-router';
import { sumSessionDistances } from '@/database/repositories/workout-sessions';
import type { WorkoutSession } from '@/domain/records';
import { useStoreQuery } from '@/hooks/use-store-query';

/** Returns the metres of each run in `sessions` by its id. It pauses under the workout log, which saves many sets. */
export function useRunDistances(sessions: WorkoutSession[] = []): Record<string, number> | undefined {
  const isFocused = useIsFocused();
  const runIds = sessions.filter(({ kind }) => kind === 'run').map(({ id }) => id);
  return useStoreQuery({
    key: ['runDistances', runIds],
    topics: ['setEntry'],
    read: (database) => sumSessionDistances(database, runIds),
    isEnabled: isFocused && runIds.length > 0,
    keepsPreviousData: true,
  });
}
