import type { CheckIn } from '@/domain/records';

const MAX_LOW_ENERGY = 2;
const MIN_HIGH_SORENESS = 4;

export function isTiredOrSore({ energy, soreness }: Pick<CheckIn, 'energy' | 'soreness'>): boolean {
  return (energy !== null && energy <= MAX_LOW_ENERGY) || (soreness !== null && soreness >= MIN_HIGH_SORENESS);
}
