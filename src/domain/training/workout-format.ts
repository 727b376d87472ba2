import { isSameYear } from 'date-fns/isSameYear';
import { sumBy, unique } from 'remeda';
import type { UnitSystem } from '@/api/generated/schema';
import { formatRelativeDate } from '@/domain/date-format';
import { parseLocalDate, type LocalDate } from '@/domain/dates';
import { formatCount, formatNumber } from '@/domain/numbers';
import type { WorkoutSession } from '@/domain/records';
import { formatClockDuration, formatDistance, formatDuration, formatRoundedWeight } from './measure-format';
import { calculatePaceSec, DISTANCE_UNITS } from './measure-units';
import { calculateVolumeKg } from './set-metrics';
import { calculateDurationMin } from './workout-details';
import type { Workout } from './workout-sessions';

/** Leaves out the totals that are 0. */
export function listWorkoutTotals({ session, sets }: Workout, units: UnitSystem): { label: string; text: string }[] {
  const durationMin = calculateDurationMin(session);
  const volumeKg = calculateVolumeKg(sets);
  const distanceM = sumBy(sets, (set) => set.distanceM ?? 0);
  const durationSec = sumBy(sets, (set) => set.durationSec ?? 0);

  const totals = [];
  if (session.kind === 'run' && durationSec > 0) totals.push({ label: 'Time', text: formatClockDuration(durationSec) });
  else if (durationMin) totals.push({ label: 'Time', text: formatDuration(durationMin * 60) });
  if (session.kind === 'strength' && sets.length > 0) {
    totals.push({ label: sets.length === 1 ? 'Set' : 'Sets', text: formatNumber(sets.length) });
  }
  if (volumeKg > 0) totals.push({ label: 'Volume', text: formatRoundedWeight(volumeKg, units) });
  if (distanceM > 0) totals.push({ label: 'Distance', text: formatDistance(distanceM, units) });
  if (session.kind === 'run' && distanceM > 0 && durationSec > 0) {
    const paceSec = calculatePaceSec(durationSec, distanceM, units);
    totals.push({ label: `Pace per ${DISTANCE_UNITS[units]}`, text: formatClockDuration(paceSec) });
  }
  return totals;
}

/** Returns "Yesterday · 42 min", or the date alone for a session that was only marked as done. */
export function formatSessionTime(session: WorkoutSession, today: LocalDate): string {
  const isThisYear = isSameYear(parseLocalDate(session.date), parseLocalDate(today));
  const dateText = formatRelativeDate(session.date, today, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear');
  const durationMin = calculateDurationMin(session);
  return durationMin ? `${dateText} · ${formatDuration(durationMin * 60)}` : dateText;
}

/** Returns "Yesterday · 3 sets logged", or the date alone without sets. */
export function formatOpenWorkout({ session, sets }: Workout, today: LocalDate): string {
  const dateText = formatRelativeDate(session.date, today, 'weekdayDayMonth');
  return sets.length > 0 ? `${dateText} · ${formatCount(sets.length, 'set')} logged` : dateText;
}

export function formatExerciseNames({ plannedExercises }: WorkoutSession): string {
  return unique(plannedExercises.map(({ exercise }) => exercise)).join(', ');
}
