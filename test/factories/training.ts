import type { Prescription } from '@/api/generated/schema';
import type { SetEntry, WorkoutSession } from '@/domain/records';
import { createId } from './ids';

const STARTED_AT = Date.parse('2027-01-11T18:00:00Z');

export function createPrescription(overrides: Partial<Prescription> = {}): Prescription {
  return {
    exercise: 'Back squat',
    measureType: 'weight_reps',
    sets: 3,
    reps: 5,
    durationSec: null,
    distanceM: null,
    recoverySec: null,
    ...overrides,
  };
}

export function createWorkoutSession(overrides: Partial<WorkoutSession> = {}): WorkoutSession {
  return {
    id: createId('session'),
    name: 'Workout',
    kind: 'strength',
    date: '2027-01-11',
    startedAt: STARTED_AT,
    endedAt: (overrides.startedAt ?? STARTED_AT) + 40 * 60_000,
    enrollmentId: null,
    programDayRef: null,
    variant: 'full',
    status: 'saved',
    plannedExercises: [createPrescription()],
    ...overrides,
  };
}

export function createSetEntry(overrides: Partial<SetEntry> = {}): SetEntry {
  return {
    id: createId('set'),
    sessionId: 'session',
    exercise: 'Back squat',
    order: 0,
    weightKg: 60,
    reps: 5,
    distanceM: null,
    durationSec: null,
    effortType: null,
    effortValue: null,
    isWarmup: false,
    completedAt: STARTED_AT,
    ...overrides,
  };
}
