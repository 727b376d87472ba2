import type { SetEntry } from '@/domain/records';

/** What a set measured, without its effort. */
export type SetMeasures = Pick<SetEntry, 'weightKg' | 'reps' | 'distanceM' | 'durationSec'>;
