import { createSetEntry } from '@test/factories/training';
import { formatClockDuration, formatDuration, formatSet } from './measure-format';

it.each([
  [{ weightKg: 60, reps: 5 }, '60 kg × 5'],
  [{ weightKg: null, reps: 12 }, '12 reps'],
  [{ weightKg: 0, reps: 1 }, '1 rep'],
  [{ weightKg: null, reps: null, durationSec: 45 }, '45 s'],
  [{ weightKg: null, reps: null, distanceM: 5000, durationSec: 1710 }, '5 km in 28:30'],
])('formats the set %j as %j', (measures, expectedText) => {
  expect(formatSet(createSetEntry(measures), 'metric')).toBe(expectedText);
});

it.each([
  [5, '0:05'],
  [760, '12:40'],
  [3725, '1:02:05'],
])('formats %d s on a clock as %j', (durationSec, expectedText) => {
  expect(formatClockDuration(durationSec)).toBe(expectedText);
});

it.each([
  [90, '90 s'],
  [60, '1 min'],
  [150, '2 min 30 s'],
  [3900, '1 h 5 min'],
])('formats %d s in words as %j', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
