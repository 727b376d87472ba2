import { setHours } from 'date-fns/setHours';
import { range } from 'remeda';
import type { Prescription, Program, ProgramDay } from '@/api/generated/schema';
import { countDaysBetween, parseLocalDate, shiftDate, type LocalDate } from '@/domain/dates';
import { hashToFraction } from '@/domain/hash';
import { applySavedDays, getDefaultWeekdays } from '@/domain/programs/enrollments';
import { buildWorkoutVersion, getDefaultAdaptation } from '@/domain/programs/workout-versions';
import type { Enrollment, SetEntry, WorkoutSession } from '@/domain/records';
import { BLANK_WORKOUT, buildWorkoutSession } from '@/domain/training/workout-sessions';

const PREFERENCES = { gymAccess: true, restDurationSec: 90 };
const SESSIONS_PER_WEEK = 3;
const START_HOUR = 18;
const PLATE_STEP_KG = 2.5;
const DEFAULT_WEIGHT_KG = 35;
const CURRENT_WEIGHTS_KG: Record<string, number> = {
  'Back squat': 70,
  'Bench press': 50,
  Deadlift: 90,
  'Dumbbell lunge': 15,
};

/** Returns the date of the session at `index` when training on the weekday of `startDate`, +2 and +4. */
function getSessionDate(startDate: LocalDate, index: number): LocalDate {
  return shiftDate(startDate, Math.floor(index / SESSIONS_PER_WEEK) * 7 + (index % SESSIONS_PER_WEEK) * 2);
}

function buildSavedSession(id: string, date: LocalDate, day: ProgramDay): WorkoutSession {
  const { exercises, durationMinutes } = buildWorkoutVersion(day, getDefaultAdaptation(PREFERENCES), PREFERENCES);
  const startedAt = setHours(parseLocalDate(date), START_HOUR).getTime();
  const template = { ...BLANK_WORKOUT, name: day.name, kind: day.kind, plannedExercises: exercises };
  const session = buildWorkoutSession(template, { id, date, startedAt });
  return { ...session, status: 'saved', endedAt: startedAt + durationMinutes * 60_000 };
}

/** Returns an enrollment whose first `weekCount` weeks, from `startDate`, are saved sessions. */
export function buildDemoEnrollment(program: Program, startDate: LocalDate, weekCount: number) {
  const enrollment: Enrollment = {
    id: `demo-${program.id}`,
    programId: program.id,
    programSnapshot: program,
    startDate,
    status: 'active',
    currentWeek: 1,
    currentDay: 1,
    trainingWeekdays: getDefaultWeekdays(startDate),
  };
  const savedDays = program.days.slice(0, weekCount * SESSIONS_PER_WEEK);
  const sessions = savedDays.map((day, index) => ({
    ...buildSavedSession(`${enrollment.id}-${index}`, getSessionDate(startDate, index), day),
    enrollmentId: enrollment.id,
    programDayRef: { week: day.week, day: day.day },
  }));
  return { enrollment: applySavedDays(enrollment, savedDays), sessions };
}

/** Returns `weekCount` weeks of sessions outside any enrollment, with the exercises of `program`. */
export function buildDemoOwnSessions(program: Program, startDate: LocalDate, weekCount: number): WorkoutSession[] {
  return range(0, weekCount).flatMap((weekIndex) =>
    program.days.slice(0, 2).map((day, dayIndex) => {
      const date = shiftDate(startDate, weekIndex * 7 + dayIndex * 3);
      return { ...buildSavedSession(`demo-workout-${weekIndex}-${dayIndex}`, date, day), name: 'Evening workout' };
    })
  );
}

function buildSet(session: WorkoutSession, index: number, fields: Partial<SetEntry> & { exercise: string }): SetEntry {
  return {
    id: `${session.id}-set-${index}`,
    sessionId: session.id,
    order: 0,
    weightKg: null,
    reps: null,
    distanceM: null,
    durationSec: null,
    effortType: null,
    effortValue: null,
    isWarmup: false,
    completedAt: session.startedAt + (index + 1) * 180_000,
    ...fields,
  };
}

function calculateWeightKg({ exercise, measureType }: Prescription, fitness: number): number | null {
  if (measureType !== 'weight_reps') return null;
  return Math.round(((CURRENT_WEIGHTS_KG[exercise] ?? DEFAULT_WEIGHT_KG) * fitness) / PLATE_STEP_KG) * PLATE_STEP_KG;
}

/** Weights and running speed rise unevenly towards `today`. */
export function buildDemoSets(session: WorkoutSession, today: LocalDate): SetEntry[] {
  const fitness = 1 - countDaysBetween(session.date, today) * 0.003 - hashToFraction(session.id) * 0.04;
  if (session.kind === 'run') {
    const durationSec = ((session.endedAt ?? session.startedAt) - session.startedAt) / 1000;
    const distanceM = Math.round((durationSec * 2.1 * fitness) / 50) * 50;
    return [buildSet(session, 0, { exercise: 'Run', durationSec, distanceM })];
  }

  const setFields = session.plannedExercises.flatMap((prescription) => {
    const { exercise, reps, durationSec, sets } = prescription;
    const weightKg = calculateWeightKg(prescription, fitness);
    return range(0, sets).map((order) => ({ exercise, order, weightKg, reps, durationSec }));
  });
  return setFields.map((fields, index) =>
    buildSet(session, index, { ...fields, effortType: 'rpe', effortValue: 7 + fields.order / 2 })
  );
}
