import { sortBy, uniqueBy } from 'remeda';
import { capitaliseName } from '@/domain/names';
import { EXERCISE_CATEGORIES, EXERCISES, findExercise, normaliseExerciseName } from './exercise-library';
import { EQUIPMENT_LABELS } from './exercises/exercise';
import type { ExerciseChoice } from './logged-exercises';

type ExerciseGroup = { label: string; choices: ExerciseChoice[] };

const LIBRARY_GROUPS: ExerciseGroup[] = EXERCISE_CATEGORIES.map(({ label, exercises }) => ({
  label,
  choices: exercises.map(({ name, measureType }) => ({ exercise: name, measureType })),
}));

// The name without its hyphens lets "pullup" find "Pull-up".
const searchTextsByName = new Map(
  EXERCISES.map(({ name, aliases = [], equipment }) => [
    name,
    normaliseExerciseName([name, name.replace(/-/g, ''), ...aliases, EQUIPMENT_LABELS[equipment]].join(' ')),
  ])
);

/** The member's recent exercises, if there are any, and then the library's categories. */
export function buildExerciseGroups(recentChoices: ExerciseChoice[]): ExerciseGroup[] {
  return recentChoices.length > 0 ? [{ label: 'Recent', choices: recentChoices }, ...LIBRARY_GROUPS] : LIBRARY_GROUPS;
}

/** Returns the library category of `replacedName`, otherwise the first group with an unused exercise. */
export function findInitialGroupIndex(groups: ExerciseGroup[], usedNames: string[], replacedName?: string): number {
  const categoryIndex = groups.findIndex(
    (group) => LIBRARY_GROUPS.includes(group) && group.choices.some(({ exercise }) => exercise === replacedName)
  );
  if (categoryIndex >= 0) return categoryIndex;
  return groups.findIndex((group) => group.choices.some(({ exercise }) => !usedNames.includes(exercise)));
}

/**
 * Matches each typed word, singular or plural, against the start of a word of the name, an alias or the equipment.
 * Text that is no known name comes last, as the member's own exercise.
 */
export function searchExercises(groups: ExerciseGroup[], typedText: string): ExerciseChoice[] {
  const typedKey = normaliseExerciseName(typedText);
  const words = typedKey.split(' ').map((word) => word.replace(/(..)e?s$/, '$1'));
  const choices = uniqueBy(
    groups.flatMap((group) => group.choices),
    ({ exercise }) => exercise
  );
  const matches = choices.filter(({ exercise }) => {
    const searchText = searchTextsByName.get(exercise) ?? normaliseExerciseName(exercise);
    return words.every((word) => ` ${searchText}`.includes(` ${word}`));
  });

  const exactKey = normaliseExerciseName(findExercise(typedText)?.name ?? typedText);
  const exactMatch = matches.find(({ exercise }) => normaliseExerciseName(exercise) === exactKey);
  if (exactMatch) return sortBy(matches, (choice) => choice !== exactMatch);
  return [...matches, { exercise: capitaliseName(typedText.trim()), measureType: 'weight_reps' }];
}
