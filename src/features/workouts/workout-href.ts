import type { Href } from 'expo-router';
import type { WorkoutSession } from '@/domain/records';

/** A run in progress has its guided screen. Every other session has the log or the summary. */
export function getWorkoutHref({ id, kind, status }: WorkoutSession): Href {
  if (kind === 'run' && status === 'in_progress') return { pathname: '/runs/[id]', params: { id } };
  return { pathname: '/workouts/[id]', params: { id } };
}
