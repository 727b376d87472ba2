import { router } from 'expo-router';
import type { WorkoutSession } from '@/domain/records';

/** A run in progress opens its guided screen. Every other session opens the log or the summary. */
export function navigateToWorkout({ id, kind, status }: Pick<WorkoutSession, 'id' | 'kind' | 'status'>): void {
  const isGuidedRun = kind === 'run' && status === 'in_progress';
  router.navigate({ pathname: isGuidedRun ? '/runs/[id]' : '/workouts/[id]', params: { id } });
}
