import type { UnitSystem } from '@/api/generated/schema';
import { formatNumber, roundToHundredths } from '@/domain/numbers';
import { findExercise } from './exercise-library';
import { convertFromKilograms, convertToKilograms, WEIGHT_UNITS } from './measure-units';

const BAR_WEIGHTS: Record<UnitSystem, number> = { metric: 20, imperial: 45 };
const PLATE_WEIGHTS: Record<UnitSystem, number[]> = { metric: [20, 10, 5, 2.5, 1.25], imperial: [45, 25, 10, 5, 2.5] };

export function isBarbellExercise(name: string): boolean {
  return findExercise(name)?.equipment === 'barbell';
}

export function getBarWeightKg(units: UnitSystem): number {
  return convertToKilograms(BAR_WEIGHTS[units], units);
}

/** Returns "each side: 2 × 20 + 5 kg", with "about" if the plates leave a remainder, or null for less than the bar. */
export function formatPlatesPerSide(weightKg: number, units: UnitSystem): string | null {
  let sideWeight = roundToHundredths((convertFromKilograms(weightKg, units) - BAR_WEIGHTS[units]) / 2);
  if (sideWeight < 0) return null;
  if (sideWeight === 0) return 'just the bar';

  const terms: string[] = [];
  for (const plateWeight of PLATE_WEIGHTS[units]) {
    const plateCount = Math.floor(sideWeight / plateWeight);
    if (plateCount === 1) terms.push(formatNumber(plateWeight));
    if (plateCount > 1) terms.push(`${plateCount} × ${formatNumber(plateWeight)}`);
    sideWeight = roundToHundredths(sideWeight - plateCount * plateWeight);
  }
  if (terms.length === 0) return `each side: ${formatNumber(sideWeight)} ${WEIGHT_UNITS[units]}`;
  return `each side: ${sideWeight > 0 ? 'about ' : ''}${terms.join(' + ')} ${WEIGHT_UNITS[units]}`;
}
