import { createSetEntry } from '@test/factories/training';
import { calculateOneRepMax, calculateVolumeKg, findBestSet } from './set-ranking';

it('estimates a 1RM of 70 kg from 60 kg × 5', () => {
  expect(calculateOneRepMax({ weightKg: 60, reps: 5 })).toBe(70);
});

it('ranks by estimated 1RM instead of weight', () => {
  const sets = [createSetEntry({ weightKg: 70, reps: 1 }), createSetEntry({ weightKg: 60, reps: 10 })];

  expect(findBestSet(sets)?.weightKg).toBe(60);
});

it('ranks sets without weight by reps', () => {
  const sets = [8, 12, 10].map((reps) => createSetEntry({ weightKg: null, reps }));

  expect(findBestSet(sets)?.reps).toBe(12);
});

it('ranks holds by duration', () => {
  const sets = [30, 45].map((durationSec) => createSetEntry({ weightKg: null, reps: null, durationSec }));

  expect(findBestSet(sets)?.durationSec).toBe(45);
});

it('ranks the fastest of equal distances first', () => {
  const sets = [null, 1680, 1920].map((durationSec) =>
    createSetEntry({ weightKg: null, reps: null, distanceM: 5000, durationSec })
  );

  expect(findBestSet(sets)?.durationSec).toBe(1680);
});

it('never takes a warm-up as the best set', () => {
  expect(findBestSet([createSetEntry({ isWarmup: true })])).toBeUndefined();
});

it('leaves warm-ups out of the volume', () => {
  expect(calculateVolumeKg([createSetEntry({ weightKg: 60, reps: 5 }), createSetEntry({ isWarmup: true })])).toBe(300);
});
