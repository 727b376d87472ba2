import { sumBy } from 'remeda';
import type { SetEntry } from '@/domain/records';

/** The estimated one-rep maximum in kilograms: weight × (1 + reps / 30). It is 0 without weight or reps. */
export function calculateOneRepMax({ weightKg, reps }: Pick<SetEntry, 'weightKg' | 'reps'>): number {
  return weightKg && reps ? weightKg * (1 + reps / 30) : 0;
}

/** The sum of weight × reps, without warm-up sets. */
export function calculateVolumeKg(sets: SetEntry[]): number {
  return sumBy(sets, ({ weightKg, reps, isWarmup }) => (isWarmup ? 0 : (weightKg ?? 0) * (reps ?? 0)));
}
