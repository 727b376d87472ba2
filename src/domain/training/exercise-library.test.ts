import { readdirSync, readFileSync } from 'node:fs';
import { EXERCISES, findExercise } from './exercise-library';

const PROGRAMS_DIRECTORY = 'server/content/programs';

it('holds at least 120 exercises', () => {
  expect(EXERCISES.length).toBeGreaterThanOrEqual(120);
});

it('gives no name or alias to two exercises', () => {
  const ambiguousNames = EXERCISES.flatMap((exercise) =>
    [exercise.name, ...(exercise.aliases ?? [])].filter((name) => findExercise(name) !== exercise)
  );

  expect(ambiguousNames).toEqual([]);
});

it.each(readdirSync(PROGRAMS_DIRECTORY))('holds every exercise of %s with its measure type', (fileName) => {
  const programText = readFileSync(`${PROGRAMS_DIRECTORY}/${fileName}`, 'utf8');

  expect.hasAssertions();
  for (const [, name, measureType] of programText.matchAll(/exercise = "(.+?)", measure_type = "(.+?)"/g)) {
    expect(findExercise(name)).toMatchObject({ name, measureType });
  }
});

it.each([
  ['Squat (Barbell)', 'Back squat'],
  ['Flat Barbell Bench Press', 'Bench press'],
  ['Push Up', 'Push-up'],
  ['Chin Ups', 'Chin-up'],
  ['Iso-Lateral Row (Machine)', 'Iso-lateral row'],
  [' DEADLIFT ', 'Deadlift'],
])('resolves %j to %j', (name, expectedName) => {
  expect(findExercise(name)?.name).toBe(expectedName);
});
