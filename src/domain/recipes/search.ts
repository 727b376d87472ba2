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

/** The details of a recipe are its ingredients, cuisine, diet tags and meal slots. */
type IndexedRecipe = { recipe: Recipe; nameWords: string[]; wordsPerDetail: string[][] };

/** Fuse sees each distinct word once, and that vocabulary grows far more slowly than the catalog. */
type RecipeIndex = { indexedRecipes: IndexedRecipe[]; words: string[]; fuse: Fuse<string> };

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
  const wordsByDetail = new Map(
    [...new Set(recipes.flatMap(listDetails))].map((detail) => {
      const aliases = findIngredient(ingredientTable, detail)?.aliases ?? [];
      return [detail, unique([detail, ...aliases].flatMap(splitWords))];
    })
  );
  const indexedRecipes = recipes.map((recipe) => ({
    recipe,
    // "Stir-fry" is typed both as two words and as one.
    nameWords: [...new Set(splitWords(`${recipe.name} ${recipe.name.replaceAll('-', '')}`))],
    wordsPerDetail: listDetails(recipe).map((detail) => wordsByDetail.get(detail) ?? []),
  }));

  const wordLists = [...indexedRecipes.map(({ nameWords }) => nameWords), ...wordsByDetail.values()];
  const words = [...new Set(wordLists.flat())];
  return { indexedRecipes, words, fuse: new Fuse(words, { threshold: FUZZY_THRESHOLD, includeScore: true }) };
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

function containsAnyWord(words: string[], searchedWords: Set<string>): boolean {
  return words.some((word) => searchedWords.has(word));
}

/** Returns the recipes that match every word of `query`. Matches in the name rank above the others. */
export function searchRecipes(index: RecipeIndex, query: string): Recipe[] {
  const terms = splitWords(query).filter((term) => !STOP_WORDS.includes(term));
  const wordsPerTerm = terms.map((term) => new Set(findMatchingWords(index, term)));

  const matches = index.indexedRecipes.flatMap(({ recipe, nameWords, wordsPerDetail }) => {
    const termsOutsideName = wordsPerTerm.filter((termWords) => !containsAnyWord(nameWords, termWords));
    const isMatch = termsOutsideName.every((termWords) =>
      wordsPerDetail.some((detailWords) => containsAnyWord(detailWords, termWords))
    );
    return isMatch ? [{ recipe, rank: termsOutsideName.length }] : [];
  });
  return sortBy(matches, ({ rank }) => rank).map(({ recipe }) => recipe);
}
