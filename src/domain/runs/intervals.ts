import { range, sumBy } from 'remeda';
import type { Prescription } from '@/api/generated/schema';

export type Interval = { name: string; activity: 'run' | 'walk'; durationSec: number };

export function isRunPrescription({ measureType }: Prescription): boolean {
  return measureType === 'distance_duration';
}

/** Expands a run day into timed intervals. A walking break is kept only where another run interval follows it. */
export function buildIntervals(prescriptions: Prescription[]): Interval[] {
  return prescriptions.flatMap((prescription, index) => {
    const { exercise, sets, durationSec, recoverySec } = prescription;
    if (durationSec === null) return [];

    const interval: Interval = {
      name: exercise,
      activity: isRunPrescription(prescription) ? 'run' : 'walk',
      durationSec,
    };
    const nextPrescription = prescriptions.at(index + 1);
    const isRunNext = nextPrescription !== undefined && isRunPrescription(nextPrescription);
    return range(0, sets).flatMap((setIndex): Interval[] => {
      const hasBreak = recoverySec !== null && (setIndex < sets - 1 || isRunNext);
      return hasBreak ? [interval, { name: 'Walk', activity: 'walk', durationSec: recoverySec }] : [interval];
    });
  });
}

export function sumDurationSec(intervals: Interval[]): number {
  return sumBy(intervals, ({ durationSec }) => durationSec);
}

export function listEndOffsetsSec(intervals: Interval[]): number[] {
  return intervals.map((_, index) => sumDurationSec(intervals.slice(0, index + 1)));
}

export function listRunIntervals(intervals: Interval[]): Interval[] {
  return intervals.filter(({ activity }) => activity === 'run');
}
