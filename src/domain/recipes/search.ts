import Fuse from 'fuse.js';
import { sortBy, unique } from 'remeda';
import type { Recipe } from '@/api/generated/schema';
import { findIngredient, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { normaliseName } from '@/domain/names';

// A shorter term occurs inside, or is one typo away from, too many unrelated words.
const MIN_INEXACT_TERM_LENGTH = 4;
// Fuse scores run from 0 (identical) to 1. This threshold allows two errors in five letters.
const FUZZY_THRESHOLD = 0.4;
const MAX_SCORE_ABOVE_BEST = 0.1;

/** The details of a recipe are its cuisine and each ingredient. */
type IndexedRecipe = { recipe: Recipe; nameWords: string[]; wordsPerDetail: string[][] };

/** Fuse sees each distinct word once, and that vocabulary grows far more slowly than the catalog. */
type RecipeIndex = { indexedRecipes: IndexedRecipe[]; words: string[]; fuse: Fuse<string> };

function splitWords(text: string): string[] {
  return normaliseName(text)
    .split(/[\s,.;:!?&()/"'’-]+/)
    .filter((word) => word !== '');
}

/** An ingredient is also indexed under its aliases in `ingredientTable`, so "zucchini" finds courgette. */
export function buildRecipeIndex(recipes: Recipe[], ingredientTable: IngredientTable): RecipeIndex {
  const wordsByIngredientName = new Map<string, string[]>();

  function listIngredientWords(name: string): string[] {
    const words =
      wordsByIngredientName.get(name) ??
      unique([name, ...(findIngredient(ingredientTable, name)?.aliases ?? [])].flatMap(splitWords));
    wordsByIngredientName.set(name, words);
    return words;
  }

  const indexedRecipes = recipes.map((recipe) => ({
    recipe,
    nameWords: splitWords(recipe.name),
    wordsPerDetail: [recipe.cuisine.split('_'), ...recipe.ingredients.map(({ name }) => listIngredientWords(name))],
  }));
  const wordLists = new Set(indexedRecipes.flatMap(({ nameWords, wordsPerDetail }) => [nameWords, ...wordsPerDetail]));
  const words = [...new Set([...wordLists].flat())];
  return { indexedRecipes, words, fuse: new Fuse(words, { threshold: FUZZY_THRESHOLD, includeScore: true }) };
}

/** Treats `term` as a typo only when no word contains it, so that "beef" does not find beetroot. */
function findMatchingWords({ words, fuse }: RecipeIndex, term: string): string[] {
  if (term.length < MIN_INEXACT_TERM_LENGTH) return words.filter((word) => word.startsWith(term));

  const containingWords = words.filter((word) => word.includes(term));
  if (containingWords.length > 0) return containingWords;

  const results = fuse.search(term);
  const maxScore = (results[0]?.score ?? 0) + MAX_SCORE_ABOVE_BEST;
  return results.filter(({ score = 0 }) => score <= maxScore).map(({ item }) => item);
}

function containsAnyWord(words: string[], searchedWords: Set<string>): boolean {
  return words.some((word) => searchedWords.has(word));
}

/** Returns the recipes that match every word of `query`. Matches in the name rank above the others. */
export function searchRecipes(index: RecipeIndex, query: string): Recipe[] {
  const wordsPerTerm = splitWords(query).map((term) => new Set(findMatchingWords(index, term)));

  const matches = index.indexedRecipes.flatMap(({ recipe, nameWords, wordsPerDetail }) => {
    const termsOutsideName = wordsPerTerm.filter((termWords) => !containsAnyWord(nameWords, termWords));
    const isMatch = termsOutsideName.every((termWords) =>
      wordsPerDetail.some((detailWords) => containsAnyWord(detailWords, termWords))
    );
    return isMatch ? [{ recipe, rank: termsOutsideName.length }] : [];
  });
  return sortBy(matches, ({ rank }) => rank).map(({ recipe }) => recipe);
}
