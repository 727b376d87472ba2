import type { UnitSystem } from '@/api/generated/schema';

export const WEIGHT_UNITS: Record<UnitSystem, string> = { metric: 'kg', imperial: 'lb' };
export const DISTANCE_UNITS: Record<UnitSystem, string> = { metric: 'km', imperial: 'mi' };

const KILOGRAMS_PER_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: 0.45359237 };
const METRES_PER_UNIT: Record<UnitSystem, number> = { metric: 1000, imperial: 1609.344 };

/** Converts stored kilograms to kg or lb, unrounded. */
export function convertFromKilograms(weightKg: number, units: UnitSystem): number {
  return weightKg / KILOGRAMS_PER_UNIT[units];
}

/** Converts kg or lb to kilograms. The result is stored unrounded, so that 135 lb reads back as 135 lb. */
export function convertToKilograms(weight: number, units: UnitSystem): number {
  return weight * KILOGRAMS_PER_UNIT[units];
}

/** Converts stored metres to km or mi, unrounded. */
export function convertFromMetres(distanceM: number, units: UnitSystem): number {
  return distanceM / METRES_PER_UNIT[units];
}

/** Returns the seconds per km or per mi. */
export function calculatePaceSec(durationSec: number, distanceM: number, units: UnitSystem): number {
  return durationSec / convertFromMetres(distanceM, units);
}

/** Converts km or mi to metres. */
export function convertToMetres(distance: number, units: UnitSystem): number {
  return distance * METRES_PER_UNIT[units];
}
