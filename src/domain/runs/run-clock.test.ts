import { createRunPrescriptions } from '@test/factories/programs';
import { buildIntervals } from './intervals';
import {
  createRunClock,
  getRunProgress,
  listIntervalEndTimesSec,
  pauseClock,
  resumeClock,
  skipInterval,
} from './run-clock';

// Walk 300 s, run 60 s, walk 300 s.
const intervals = buildIntervals(createRunPrescriptions({ sets: 1 }));
const clock = resumeClock(createRunClock('session'), 1000);

it('derives the interval and its remaining time from the current time', () => {
  expect(getRunProgress(intervals, clock, 1340)).toMatchObject({ intervalIndex: 1, intervalRemainingSec: 20 });
});

it('begins the next interval at the second on which one ends', () => {
  expect(getRunProgress(intervals, clock, 1300)).toMatchObject({ intervalIndex: 1, intervalRemainingSec: 60 });
});

it('does not count a pause', () => {
  const resumedClock = resumeClock(pauseClock(clock, 1100), 5000);

  expect(getRunProgress(intervals, resumedClock, 5010).elapsedSec).toBe(110);
});

it('ignores a second resume', () => {
  expect(resumeClock(clock, 1100)).toEqual(clock);
});

it('moves to the next interval on a skip, without counting the skipped time', () => {
  const progress = getRunProgress(intervals, skipInterval(intervals, clock, 1100), 1100);

  expect(progress).toMatchObject({ intervalIndex: 1, intervalRemainingSec: 60, elapsedSec: 100 });
});

it('stops counting at the end of the last interval', () => {
  expect(getRunProgress(intervals, clock, 90_000)).toMatchObject({ elapsedSec: 660, remainingSec: 0 });
});

it('counts no negative time when the phone’s clock is set back', () => {
  expect(getRunProgress(intervals, clock, 400).elapsedSec).toBe(0);
});

it('brings the end times forward after a skip', () => {
  expect(listIntervalEndTimesSec(intervals, skipInterval(intervals, clock, 1100))).toEqual([1100, 1160, 1460]);
});
