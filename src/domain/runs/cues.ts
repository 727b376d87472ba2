import { formatCount } from '@/domain/numbers';
import { listEndOffsetsSec, listRunIntervals, type Interval } from './intervals';
import { getPositionSec, type RunClock } from './run-clock';

// A later cue, such as on unlocking the phone, would announce more time than the interval has left.
const CUE_WINDOW_SEC = 3;

/** Returns the index of the interval that has just begun, the interval count if the run has just ended, or -1. */
export function findCueIndex(intervals: Interval[], clock: RunClock, nowSec: number): number {
  const positionSec = getPositionSec(clock, nowSec);
  const cueOffsetsSec = [0, ...listEndOffsetsSec(intervals)];
  return cueOffsetsSec.findIndex((offsetSec) => offsetSec <= positionSec && positionSec < offsetSec + CUE_WINDOW_SEC);
}

function formatSpokenDuration(durationSec: number): string {
  const minutes = formatCount(Math.floor(durationSec / 60), 'minute');
  if (durationSec % 60 === 0) return minutes;
  if (durationSec < 120) return formatCount(durationSec, 'second');
  return `${minutes} ${formatCount(durationSec % 60, 'second')}`;
}

/** Returns the sentence that is spoken when the interval at `index` begins, or when the run ends. */
export function formatCue(intervals: Interval[], index: number): string {
  const interval = intervals[index];
  if (!interval) return 'That is the end of the session.';

  const instruction = `${interval.name} for ${formatSpokenDuration(interval.durationSec)}.`;
  const isLastOfSeveralRuns =
    interval.activity === 'run' &&
    listRunIntervals(intervals).length > 1 &&
    listRunIntervals(intervals.slice(index)).length === 1;
  return isLastOfSeveralRuns ? `${instruction} This is the last run.` : instruction;
}

/** Returns "Run 2 of 8" during a run, and "Warm-up", "6 runs to go" or "Cool-down" during a walk. */
export function formatRunPosition(intervals: Interval[], index: number): string {
  const runCount = listRunIntervals(intervals).length;
  const startedCount = listRunIntervals(intervals.slice(0, index + 1)).length;
  if (intervals[index]?.activity === 'run') return runCount > 1 ? `Run ${startedCount} of ${runCount}` : 'Easy pace';
  if (startedCount === 0) return 'Warm-up';
  return startedCount < runCount ? `${formatCount(runCount - startedCount, 'run')} to go` : 'Cool-down';
}
