import { range } from 'remeda';
import type { Ingredient, Program, Recipe } from '@/api/generated/schema';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { hashToFraction } from '@/domain/hash';
import type { CheckIn, RecordOf, RecordType } from '@/domain/records';
import { buildDemoPantry, buildDemoWeek } from './demo-meals';
import { buildDemoEnrollment, buildDemoOwnSessions, buildDemoSets } from './demo-training';

const HISTORY_WEEKS = 13;
const STRENGTH_WEEKS = 3;
const RUNNING_WEEKS = 4;
const FAVOURITE_RECIPE_IDS = ['shakshuka', 'chickpea-curry', 'teriyaki-salmon'];

type Catalog = { recipes: Recipe[]; ingredients: Ingredient[]; programs: Program[] };

function getProgram({ programs }: Catalog, programId: string): Program {
  const program = programs.find(({ id }) => id === programId);
  if (!program) throw new Error(`catalog has no program with id ${programId}`);
  return program;
}

function buildCheckIn(date: LocalDate): CheckIn {
  const pickInteger = (field: string, min: number, max: number) =>
    min + Math.floor(hashToFraction(`${date}:${field}`) * (max - min + 1));
  const sleepHours = pickInteger('sleep', 11, 17) / 2;
  const energy = pickInteger('energy', 2, 3) + (sleepHours >= 7 ? 1 : 0);
  return {
    id: date,
    date,
    sleepHours,
    energy,
    mood: energy + pickInteger('mood', 0, 1),
    waterGlasses: pickInteger('water', 4, 8),
    soreness: pickInteger('soreness', 1, 3),
  };
}

/**
 * Returns three months of use that end on `today`, with a strength session due on it and a run on the next day.
 * Ids count back from `today`, so the records of a later day replace those of an earlier one.
 */
export function buildDemoRecords(catalog: Catalog, today: LocalDate) {
  const subtractWeeks = (weekCount: number) => shiftDate(today, -7 * weekCount);
  const strengthProgram = getProgram(catalog, 'strength-basics');
  const runningProgram = getProgram(catalog, 'first-5k');
  const strength = buildDemoEnrollment(strengthProgram, subtractWeeks(STRENGTH_WEEKS), STRENGTH_WEEKS);
  const running = buildDemoEnrollment(runningProgram, shiftDate(subtractWeeks(RUNNING_WEEKS), 1), RUNNING_WEEKS);
  const sessions = [
    ...buildDemoOwnSessions(strengthProgram, subtractWeeks(HISTORY_WEEKS), HISTORY_WEEKS - STRENGTH_WEEKS),
    ...strength.sessions,
    ...running.sessions,
  ];
  const pastDates = range(1, HISTORY_WEEKS * 7).map((daysAgo) => shiftDate(today, -daysAgo));

  return {
    pantryItem: buildDemoPantry(catalog.ingredients),
    planEntry: range(0, HISTORY_WEEKS).flatMap((weeksAgo) => buildDemoWeek(catalog.recipes, today, weeksAgo)),
    favourite: FAVOURITE_RECIPE_IDS.map((id) => ({ id, createdAt: 0 })),
    enrollment: [strength.enrollment, running.enrollment],
    workoutSession: sessions,
    setEntry: sessions.flatMap((session) => buildDemoSets(session, today)),
    checkIn: pastDates.filter((date) => hashToFraction(date) < 0.8).map(buildCheckIn),
  } satisfies { [T in RecordType]?: RecordOf<T>[] };
}
