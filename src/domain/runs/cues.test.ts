import { createRunPrescriptions } from '@test/factories/programs';
import { findCueIndex, formatCue, formatRunPosition } from './cues';
import { buildIntervals } from './intervals';
import { createRunClock, resumeClock } from './run-clock';

const intervals = buildIntervals(createRunPrescriptions({ sets: 2 }));
const clock = resumeClock(createRunClock('session'), 0);

it.each([
  [0, 'Warm-up walk for 5 minutes.'],
  [1, 'Run for 1 minute.'],
  [2, 'Walk for 90 seconds.'],
  [3, 'Run for 1 minute. This is the last run.'],
  [5, 'That is the end of the session.'],
])('announces interval %i as %j', (index, expectedCue) => {
  expect(formatCue(intervals, index)).toBe(expectedCue);
});

it.each([
  [0, 'Warm-up'],
  [1, 'Run 1 of 2'],
  [2, '1 run to go'],
  [4, 'Cool-down'],
])('captions interval %i as %j', (index, expectedCaption) => {
  expect(formatRunPosition(intervals, index)).toBe(expectedCaption);
});

it('has a cue when an interval has just begun', () => {
  expect(findCueIndex(intervals, clock, 301)).toBe(1);
});

it('has no cue in the middle of an interval', () => {
  expect(findCueIndex(intervals, clock, 330)).toBe(-1);
});
