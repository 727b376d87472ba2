import type { Prescription, UnitSystem } from '@/api/generated/schema';
import { formatCount, formatNumber } from '@/domain/numbers';
import { convertFromKilograms, convertFromMetres, DISTANCE_UNITS, WEIGHT_UNITS } from './measure-units';
import type { SetMeasures } from './set-measures';

/** Returns "60 kg" or "135 lb". */
function formatWeight(weightKg: number, units: UnitSystem): string {
  return `${formatNumber(convertFromKilograms(weightKg, units))} ${WEIGHT_UNITS[units]}`;
}

/** Rounds to whole units, for totals and estimates: "1,800 kg". */
export function formatRoundedWeight(weightKg: number, units: UnitSystem): string {
  return `${formatNumber(Math.round(convertFromKilograms(weightKg, units)))} ${WEIGHT_UNITS[units]}`;
}

/** Returns "5 km" or "3.11 mi". */
export function formatDistance(distanceM: number, units: UnitSystem): string {
  return `${formatNumber(convertFromMetres(distanceM, units))} ${DISTANCE_UNITS[units]}`;
}

/** Returns "0:45", "12:40" or "1:02:05". */
export function formatClockDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns "90 s", "5 min", "2 min 30 s" or "1 h 5 min". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  if (totalSeconds < 120 && totalSeconds !== 60) return `${totalSeconds} s`;
  const parts = [
    { count: Math.floor(totalSeconds / 3600), unit: 'h' },
    { count: Math.floor(totalSeconds / 60) % 60, unit: 'min' },
    { count: totalSeconds % 60, unit: 's' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}

/** Returns "60 kg × 5", "12 reps", "45 s" or "5 km in 28:30". */
export function formatSet({ weightKg, reps, distanceM, durationSec }: SetMeasures, units: UnitSystem): string {
  const parts: string[] = [];
  if (weightKg) parts.push(formatWeight(weightKg, units));

  if (reps) parts.push(weightKg ? formatNumber(reps) : formatCount(reps, 'rep'));
  else if (distanceM && durationSec)
    parts.push(`${formatDistance(distanceM, units)} in ${formatClockDuration(durationSec)}`);
  else if (distanceM) parts.push(formatDistance(distanceM, units));
  else if (durationSec) parts.push(formatDuration(durationSec));
  return parts.join(' × ');
}

/** Returns "3 × 5", "3 × 20 s", "1 × 5 km", or "3 sets" without a target. */
export function formatPrescription({ sets, reps, distanceM, durationSec }: Prescription, units: UnitSystem): string {
  if (reps) return `${sets} × ${reps}`;
  if (distanceM) return `${sets} × ${formatDistance(distanceM, units)}`;
  if (durationSec) return `${sets} × ${formatDuration(durationSec)}`;
  return formatCount(sets, 'set');
}

/** Like `formatSet`, for a table whose headings name the units: "57.5 × 5" or "5 in 28:30". */
export function formatSetWithoutUnits(set: SetMeasures, units: UnitSystem): string {
  const { weightKg, reps, distanceM, durationSec } = set;
  if (weightKg && reps) return `${formatNumber(convertFromKilograms(weightKg, units))} × ${formatNumber(reps)}`;
  if (distanceM && durationSec)
    return `${formatNumber(convertFromMetres(distanceM, units))} in ${formatClockDuration(durationSec)}`;
  return formatSet(set, units);
}
