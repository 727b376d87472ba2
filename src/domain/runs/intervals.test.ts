import { createRunPrescriptions } from '@test/factories/programs';
import { createPrescription } from '@test/factories/training';
import { buildIntervals } from './intervals';

it('puts a walking break between runs, and none before the cool-down', () => {
  const intervals = buildIntervals(createRunPrescriptions({ sets: 2 }));

  expect(intervals.map(({ name }) => name)).toEqual(['Warm-up walk', 'Run', 'Walk', 'Run', 'Cool-down walk']);
});

it('keeps the break between runs of different lengths', () => {
  const run = createPrescription({ exercise: 'Run', measureType: 'distance_duration', sets: 1 });

  const intervals = buildIntervals([
    { ...run, durationSec: 720, recoverySec: 120 },
    { ...run, durationSec: 480 },
  ]);

  expect(intervals.map(({ durationSec }) => durationSec)).toEqual([720, 120, 480]);
});
