import type { Profile } from '@/domain/records';
import { createProfile } from '@test/factories/profile';
import { createEnrollment } from '@test/factories/programs';
import {
  buildNextSession,
  buildWorkoutTemplate,
  findPlannedDay,
  sortNextSessions,
  type ActiveProgram,
} from './next-session';

const TODAY = '2027-01-12';

function createActiveProgram(overrides: Partial<ActiveProgram> = {}): ActiveProgram {
  return {
    enrollment: createEnrollment(),
    schedule: { trainingWeekdays: [2, 4, 6], overrides: [], savedDates: [] },
    hasSessionInProgress: false,
    selectedAdaptation: null,
    ...overrides,
  };
}

function buildTemplate(selectedAdaptation: ActiveProgram['selectedAdaptation'], profile: Partial<Profile> = {}) {
  return buildWorkoutTemplate(
    buildNextSession(createActiveProgram({ selectedAdaptation }), TODAY, createProfile(profile))
  );
}

it('plans the alternatives without gym access', () => {
  expect(buildTemplate(null, { gymAccess: false })).toMatchObject({
    variant: 'no_equipment',
    plannedExercises: [{ exercise: 'Bodyweight squat', reps: 10 }, { exercise: 'Push-up' }],
  });
});

it('halves the sets of the short version, rounding up', () => {
  const template = buildTemplate({ week: 1, day: 1, isShort: true, isNoEquipment: false });

  expect(template.plannedExercises.map(({ sets }) => sets)).toEqual([2, 2]);
});

it('stores short with no equipment as the short variant of the alternatives', () => {
  expect(buildTemplate({ week: 1, day: 1, isShort: true, isNoEquipment: true })).toMatchObject({
    variant: 'short',
    plannedExercises: [{ exercise: 'Bodyweight squat', sets: 2 }, { exercise: 'Push-up' }],
  });
});

it('ignores an adaptation that was selected for another program day', () => {
  expect(buildTemplate({ week: 1, day: 2, isShort: true, isNoEquipment: false }).variant).toBe('full');
});

it.each([
  ['2027-01-12', 'saved'],
  ['2027-01-13', 'pending'],
])('after a save on 2027-01-12, has on %s the status %s', (today, expectedStatus) => {
  const schedule = { trainingWeekdays: [2], overrides: [], savedDates: [TODAY] };

  expect(buildNextSession(createActiveProgram({ schedule }), today, createProfile()).status).toBe(expectedStatus);
});

it.each([
  ['2027-01-09', undefined],
  ['2027-01-12', 'Full body A'],
  ['2027-01-13', undefined],
  ['2027-01-14', 'Full body B'],
  ['2027-01-19', 'Full body B'],
  ['2027-01-21', undefined],
])('with four days left on Tuesdays, Thursdays and Saturdays, plans for %s: %s', (date, expectedName) => {
  const nextSession = buildNextSession(createActiveProgram(), TODAY, createProfile());

  expect(findPlannedDay(nextSession, date, TODAY)?.name).toBe(expectedName);
});

it("sorts today's session before one that is due later", () => {
  const nextSessions = [[3], [2]].map((trainingWeekdays) => {
    const schedule = { trainingWeekdays, overrides: [], savedDates: [] };
    return buildNextSession(createActiveProgram({ schedule }), TODAY, createProfile());
  });

  expect(sortNextSessions(nextSessions, TODAY).map(({ dueDate }) => dueDate)).toEqual(['2027-01-12', '2027-01-13']);
});
