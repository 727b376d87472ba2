import { sumBy } from 'remeda';
import { roundToHundredths } from '@/domain/numbers';
import type { SetMeasures } from './set-measures';

type RankedSet = SetMeasures & { isWarmup: boolean };

/** The estimated one-rep maximum in kilograms: weight × (1 + reps / 30). It is 0 without weight or reps. */
export function calculateOneRepMax({ weightKg, reps }: Pick<SetMeasures, 'weightKg' | 'reps'>): number {
  return weightKg && reps ? weightKg * (1 + reps / 30) : 0;
}

/** A hold ranks by its length and a distance by its speed, which is 0 without a time. */
function calculateTimeScore({ distanceM, durationSec }: SetMeasures): number {
  if (!durationSec) return 0;
  return distanceM ? distanceM / durationSec : durationSec;
}

/** Is positive when `first` ranks above `second`: by estimated 1RM, then reps, then distance, then time. */
export function compareSets(first: SetMeasures, second: SetMeasures): number {
  return (
    // Rounding keeps floating-point error from separating equal estimates.
    roundToHundredths(calculateOneRepMax(first) - calculateOneRepMax(second)) ||
    (first.reps ?? 0) - (second.reps ?? 0) ||
    (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
    calculateTimeScore(first) - calculateTimeScore(second)
  );
}

/** Ignores warm-up sets. Of equal sets the first one wins. */
export function findBestSet<Entry extends RankedSet>(sets: Entry[]): Entry | undefined {
  let bestSet: Entry | undefined;
  for (const set of sets) {
    if (!set.isWarmup && (!bestSet || compareSets(set, bestSet) > 0)) bestSet = set;
  }
  return bestSet;
}

/** The sum of weight × reps, without warm-up sets. */
export function calculateVolumeKg(sets: RankedSet[]): number {
  return sumBy(sets, ({ weightKg, reps, isWarmup }) => (isWarmup ? 0 : (weightKg ?? 0) * (reps ?? 0)));
}
