import * as z from 'zod/v3';
import { listEndOffsetsSec, sumDurationSec, type Interval } from './intervals';

export const runClockSchema = z.object({
  sessionId: z.string(),
  /** Unpaused seconds before `resumedAtSec`. */
  elapsedSec: z.number(),
  /** Time that Skip removed from the plan. It moves the position, but is not part of the saved time. */
  skippedSec: z.number(),
  /** Epoch seconds, or null while paused. */
  resumedAtSec: z.number().nullable(),
});

/** Changes only on a tap. Everything that ticks is derived from it and the current time. */
export type RunClock = z.infer<typeof runClockSchema>;

export type RunProgress = {
  elapsedSec: number;
  positionSec: number;
  remainingSec: number;
  /** Equals the interval count once the run has ended. */
  intervalIndex: number;
  intervalRemainingSec: number;
};

export function createRunClock(sessionId: string): RunClock {
  return { sessionId, elapsedSec: 0, skippedSec: 0, resumedAtSec: null };
}

export function getClockStatus({ elapsedSec, skippedSec, resumedAtSec }: RunClock): 'ready' | 'running' | 'paused' {
  if (resumedAtSec !== null) return 'running';
  return elapsedSec + skippedSec > 0 ? 'paused' : 'ready';
}

function getElapsedSec({ elapsedSec, resumedAtSec }: RunClock, nowSec: number): number {
  return resumedAtSec === null ? elapsedSec : elapsedSec + Math.max(0, nowSec - resumedAtSec);
}

/** Returns the offset into the plan, which keeps growing after the last interval. */
export function getPositionSec(clock: RunClock, nowSec: number): number {
  return getElapsedSec(clock, nowSec) + clock.skippedSec;
}

export function getRunProgress(intervals: Interval[], clock: RunClock, nowSec: number): RunProgress {
  const totalSec = sumDurationSec(intervals);
  const positionSec = Math.min(getPositionSec(clock, nowSec), totalSec);
  const endOffsetsSec = listEndOffsetsSec(intervals);
  const intervalIndex = endOffsetsSec.filter((endOffsetSec) => endOffsetSec <= positionSec).length;
  return {
    elapsedSec: positionSec - clock.skippedSec,
    positionSec,
    remainingSec: totalSec - positionSec,
    intervalIndex,
    intervalRemainingSec: (endOffsetsSec[intervalIndex] ?? totalSec) - positionSec,
  };
}

export function pauseClock(clock: RunClock, nowSec: number): RunClock {
  return { ...clock, elapsedSec: getElapsedSec(clock, nowSec), resumedAtSec: null };
}

export function resumeClock(clock: RunClock, nowSec: number): RunClock {
  return { ...clock, resumedAtSec: clock.resumedAtSec ?? nowSec };
}

export function skipInterval(intervals: Interval[], clock: RunClock, nowSec: number): RunClock {
  return { ...clock, skippedSec: clock.skippedSec + getRunProgress(intervals, clock, nowSec).intervalRemainingSec };
}

/** Returns the epoch seconds at which each interval ends, or nothing while paused. */
export function listIntervalEndTimesSec(intervals: Interval[], clock: RunClock): number[] {
  if (clock.resumedAtSec === null) return [];
  const originSec = clock.resumedAtSec - clock.elapsedSec - clock.skippedSec;
  return listEndOffsetsSec(intervals).map((endOffsetSec) => originSec + endOffsetSec);
}
