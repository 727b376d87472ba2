import { listOpenWorkouts } from '@/database/repositories/workout-sessions';
import type { Workout } from '@/domain/training/workout-sessions';
import { useStoreQuery } from '@/hooks/use-store-query';

/** The workouts in progress, newest first. */
export function useOpenWorkouts(): Workout[] | undefined {
  return useStoreQuery({ key: ['openWorkouts'], topics: ['workoutSession', 'setEntry'], read: listOpenWorkouts });
}
