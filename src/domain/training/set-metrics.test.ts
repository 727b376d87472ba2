import { createSetEntry } from '@test/factories/training';
import { calculateOneRepMax, calculateVolumeKg } from './set-metrics';

it('estimates a 1RM of 70 kg from 60 kg × 5', () => {
  expect(calculateOneRepMax({ weightKg: 60, reps: 5 })).toBe(70);
});

it('leaves warm-ups out of the volume', () => {
  expect(calculateVolumeKg([createSetEntry({ weightKg: 60, reps: 5 }), createSetEntry({ isWarmup: true })])).toBe(300);
});
