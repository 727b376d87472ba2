import type { Prescription, Program, ProgramDay } from '@/api/generated/schema';
import type { Enrollment, ScheduleOverride } from '@/domain/records';
import { createId } from './ids';
import { createPrescription } from './training';

/** Six sets: Back squat and Bench press, or Bodyweight squat and Push-up. */
export function createStrengthDay(overrides: Partial<ProgramDay> = {}): ProgramDay {
  const exercises = [
    ['Back squat', 'Bodyweight squat'],
    ['Bench press', 'Push-up'],
  ].map(([exercise, alternative]) => ({
    ...createPrescription({ exercise }),
    noEquipmentAlt: createPrescription({ exercise: alternative, measureType: 'reps', reps: 10 }),
  }));
  return { week: 1, day: 1, name: 'Full body A', kind: 'strength', exercises, ...overrides };
}

/** By default four 60 s runs with 90 s breaks, between two 300 s walks. */
export function createRunPrescriptions(run: Partial<Prescription> = {}): Prescription[] {
  const walk = createPrescription({ measureType: 'duration', sets: 1, reps: null, durationSec: 300 });
  return [
    { ...walk, exercise: 'Warm-up walk' },
    { ...walk, exercise: 'Run', measureType: 'distance_duration', sets: 4, durationSec: 60, recoverySec: 90, ...run },
    { ...walk, exercise: 'Cool-down walk' },
  ];
}

export function createRunDay(run: Partial<Prescription> = {}): ProgramDay {
  const exercises = createRunPrescriptions(run).map((prescription) => ({ ...prescription, noEquipmentAlt: null }));
  return { week: 1, day: 1, name: '1-minute runs', kind: 'run', exercises };
}

export function createProgram(overrides: Partial<Program> = {}): Program {
  return {
    id: 'strength-basics',
    name: 'Strength basics',
    description: 'Two full-body workouts that take turns.',
    weeks: 2,
    days: [
      createStrengthDay(),
      createStrengthDay({ day: 2, name: 'Full body B' }),
      createStrengthDay({ week: 2 }),
      createStrengthDay({ week: 2, day: 2, name: 'Full body B' }),
    ],
    ...overrides,
  };
}

/** By default starts on Tuesday 12 January 2027 and trains on Tuesday, Thursday and Saturday. */
export function createEnrollment(overrides: Partial<Enrollment> = {}): Enrollment {
  const programSnapshot = overrides.programSnapshot ?? createProgram();
  return {
    id: createId('enrollment'),
    programId: programSnapshot.id,
    programSnapshot,
    startDate: '2027-01-12',
    status: 'active',
    currentWeek: 1,
    currentDay: 1,
    trainingWeekdays: [2, 4, 6],
    ...overrides,
  };
}

export function createScheduleOverride(overrides: Partial<ScheduleOverride> = {}): ScheduleOverride {
  return { id: createId('override'), enrollmentId: 'enrollment', date: '2027-01-12', targetDate: null, ...overrides };
}
