import { findWorkout } from '@/database/repositories/workout-sessions';
import type { Workout } from '@/domain/training/workout-sessions';
import { useStoreQuery } from '@/hooks/use-store-query';

export function useWorkout(sessionId: string): Workout | null | undefined {
  return useStoreQuery({
    key: ['workout', sessionId],
    topics: ['workoutSession', 'setEntry'],
    read: (database) => findWorkout(database, sessionId),
  });
}
