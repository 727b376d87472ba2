import type { WorkoutSession } from '@/domain/records';
import { createPrescription, createWorkoutSession } from '@test/factories/training';
import { buildExerciseGroups, findInitialGroupIndex, searchExercises } from './exercise-search';

function searchNames(typedText: string, recentSessions: WorkoutSession[] = []) {
  return searchExercises(buildExerciseGroups(recentSessions), typedText).map(({ exercise }) => exercise);
}

it.each([
  ['deadlift', 'Deadlift'],
  ['pullups', 'Pull-up'],
  ['press up', 'Push-up'],
  ['bench press', 'Bench press'],
  ['curl hammer', 'Hammer curl'],
  ['crunches', 'Crunch'],
])('for %j lists %j first', (typedText, expectedName) => {
  expect(searchNames(typedText)[0]).toBe(expectedName);
});

it('offers an unknown name as an own exercise', () => {
  expect(searchNames(' tyre flip ')).toEqual(['Tyre flip']);
});

it('reuses the spelling of a recent own exercise', () => {
  const session = createWorkoutSession({ plannedExercises: [createPrescription({ exercise: 'Tyre Flip' })] });

  expect(searchNames('tyre flip', [session])).toEqual(['Tyre Flip']);
});

it.each([
  { usedNames: [], replacedName: undefined, expectedLabel: 'Recent' },
  { usedNames: ['Back squat'], replacedName: undefined, expectedLabel: 'Legs' },
  { usedNames: ['Bench press'], replacedName: 'Bench press', expectedLabel: 'Chest' },
])(
  'opens on $expectedLabel with $usedNames in use and $replacedName replaced',
  ({ usedNames, replacedName, expectedLabel }) => {
    const groups = buildExerciseGroups([createWorkoutSession()]);

    expect(groups[findInitialGroupIndex(groups, usedNames, replacedName)].label).toBe(expectedLabel);
  }
);
