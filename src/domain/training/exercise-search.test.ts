import { buildExerciseGroups, findInitialGroupIndex, searchExercises } from './exercise-search';
import type { ExerciseChoice } from './logged-exercises';

function searchNames(typedText: string, recentChoices: ExerciseChoice[] = []) {
  return searchExercises(buildExerciseGroups(recentChoices), typedText).map(({ exercise }) => exercise);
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
  expect(searchNames('tyre flip', [{ exercise: 'Tyre Flip', measureType: 'reps' }])).toEqual(['Tyre Flip']);
});

it.each([
  { usedNames: [], replacedName: undefined, expectedLabel: 'Recent' },
  { usedNames: ['Back squat'], replacedName: undefined, expectedLabel: 'Legs' },
  { usedNames: ['Bench press'], replacedName: 'Bench press', expectedLabel: 'Chest' },
])(
  'opens on $expectedLabel with $usedNames in use and $replacedName replaced',
  ({ usedNames, replacedName, expectedLabel }) => {
    const groups = buildExerciseGroups([{ exercise: 'Back squat', measureType: 'weight_reps' }]);

    expect(groups[findInitialGroupIndex(groups, usedNames, replacedName)].label).toBe(expectedLabel);
  }
);
