import { listSavedSessions } from '@/database/repositories/workout-sessions';
import type { WorkoutSession } from '@/domain/records';
import { useStoreQuery } from '@/hooks/use-store-query';

/** Newest first. It reads no sets, so saving a set never runs it again. */
export function useSavedSessions(limit: number): WorkoutSession[] | undefined {
  return useStoreQuery({
    key: ['savedSessions', limit],
    topics: ['workoutSession'],
    read: (database) => listSavedSessions(database, limit),
    keepsPreviousData: true,
  });
}
