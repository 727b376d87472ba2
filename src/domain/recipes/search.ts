import Fuse from 'fuse.js';
import { range, sortBy, unique } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import { findIngredient, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { normaliseName } from '@/domain/names';

// A shorter term occurs inside, or is one typo away from, too many unrelated words.
const MIN_INEXACT_TERM_LENGTH = 4;
// Fuse scores run from 0 (identical) to 1. This threshold allows one error in four letters, and two in seven.
const FUZZY_THRESHOLD = 0.3;
const MAX_SCORE_ABOVE_BEST = 0.1;
const STOP_WORDS = ['and', 'with'];

/** A recipe's details are its ingredients, cuisine, diet tags and meal slots. */
type IndexedRecipe = { recipe: Recipe; nameWords: string[]; details: string[] };

/** Each distinct word and detail is held once, and their numbers grow far more slowly than the catalog. */
type RecipeIndex = {
  indexedRecipes: IndexedRecipe[];
  indexedDetails: { detail: string; words: string[] }[];
  words: string[];
  fuse: Fuse<string>;
};

type TermMatches = { words: Set<string>; details: Set<string> };

function splitWords(text: string): string[] {
  return normaliseName(text)
    .split(/[\s,.;:!?&()/"'’_-]+/)
    .filter((word) => word !== '');
}

function listDetails({ ingredients, cuisine, dietTags, mealSlots }: Recipe): string[] {
  return [...ingredients.map(({ name }) => name), cuisine, ...dietTags, ...mealSlots];
}

/** An ingredient is also indexed under its aliases in `ingredientTable`, so "zucchini" finds courgette. */
export function buildRecipeIndex(recipes: Recipe[], ingredientTable: IngredientTable): RecipeIndex {
  const indexedRecipes = recipes.map((recipe) => ({
    recipe,
    // "Stir-fry" is typed both as two words and as one.
    nameWords: [...new Set(splitWords(`${recipe.name} ${recipe.name.replaceAll('-', '')}`))],
    details: listDetails(recipe),
  }));
  const indexedDetails = [...new Set(indexedRecipes.flatMap(({ details }) => details))].map((detail) => {
    const aliases = findIngredient(ingredientTable, detail)?.aliases ?? [];
    return { detail, words: unique([detail, ...aliases].flatMap(splitWords)) };
  });

  const wordLists = [...indexedRecipes.map(({ nameWords }) => nameWords), ...indexedDetails.map(({ words }) => words)];
  const words = [...new Set(wordLists.flat())];
  return {
    indexedRecipes,
    indexedDetails,
    words,
    fuse: new Fuse(words, { threshold: FUZZY_THRESHOLD, includeScore: true }),
  };
}

function listTranspositions(term: string): string[] {
  return range(1, term.length).map(
    (index) => term.slice(0, index - 1) + term.charAt(index) + term.charAt(index - 1) + term.slice(index + 1)
  );
}

/** Treats `term` as a typo only when no word contains it, so that "beef" does not find beetroot. */
function findMatchingWords({ words, fuse }: RecipeIndex, term: string): string[] {
  if (term.length < MIN_INEXACT_TERM_LENGTH) return words.filter((word) => word.startsWith(term));

  const containingWords = words.filter((word) => word.includes(term));
  if (containingWords.length > 0) return containingWords;

  const results = fuse.search(term);
  const maxScore = (results[0]?.score ?? 0) + MAX_SCORE_ABOVE_BEST;
  // Fuse counts two swapped letters as two errors, which is too many for a short word.
  const transpositions = listTranspositions(term);
  return [
    ...results.filter(({ score = 0 }) => score <= maxScore).map(({ item }) => item),
    ...words.filter((word) => transpositions.includes(word)),
  ];
}

function containsAny(values: string[], searchedValues: Set<string>): boolean {
  return values.some((value) => searchedValues.has(value));
}

function matchTerm(index: RecipeIndex, term: string): TermMatches {
  const words = new Set(findMatchingWords(index, term));
  const details = index.indexedDetails
    .filter((indexed) => containsAny(indexed.words, words))
    .map(({ detail }) => detail);
  return { words, details: new Set(details) };
}

/** Returns the recipes that match every word of `query`. Matches in the name rank above the others. */
export function searchRecipes(index: RecipeIndex, query: string): Recipe[] {
  const terms = splitWords(query).filter((term) => !STOP_WORDS.includes(term));
  const matchesPerTerm = terms.map((term) => matchTerm(index, term));

  const matches = index.indexedRecipes.flatMap(({ recipe, nameWords, details }) => {
    const termsOutsideName = matchesPerTerm.filter((term) => !containsAny(nameWords, term.words));
    const isMatch = termsOutsideName.every((term) => containsAny(details, term.details));
    return isMatch ? [{ recipe, rank: termsOutsideName.length }] : [];
  });
  return sortBy(matches, ({ rank }) => rank).map(({ recipe }) => recipe);
}
