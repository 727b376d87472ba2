import { firstBy, sortBy } from 'remeda';
import type { MealSlot, Recipe } from '@/api/generated/schema';
import { countDaysBetween } from '@/domain/dates';
import { isSameCell, listFreeCells } from '@/domain/meal-plan/cells';
import { compareCells, type PlanCell } from '@/domain/meal-plan/meals';
import { suitsSlot } from '@/domain/recipes/filters';
import { isMainIngredient, listMainIngredientNames, listNeededIngredients } from './ingredient-names';
import { getMaxPrepMinutes, type PlanRequest, type Proposal } from './plan-request';
import { calculateScore, listCandidates, type Candidate } from './scoring';

const REPEATABLE_SLOTS: MealSlot[] = ['breakfast', 'snack'];

/** Fills the free cells of `request` in one greedy pass. A cell that no recipe fits gets no proposal. */
export function generateWeekPlan(request: PlanRequest): Proposal[] {
  const candidates = listCandidates(request);
  const freeCells = listFreeCells(request.cells, request.weekMeals);
  const proposals = freeCells.flatMap((cell) => findKeptProposal(cell, candidates, request) ?? []);

  // Dinners and tight days choose first, so that other cells do not use up the few recipes that fit them.
  const unfilledCells = sortBy(
    listFreeCells(freeCells, proposals),
    (cell) => cell.slot !== 'dinner',
    (cell) => getMaxPrepMinutes(cell.date, request)
  );
  for (const cell of unfilledCells) {
    const recipe = selectRecipe(cell, listFittingCandidates(cell, candidates, request), proposals, request);
    if (recipe) proposals.push({ ...cell, recipe });
  }
  return proposals.sort(compareCells);
}

function listFittingCandidates(cell: PlanCell, candidates: Candidate[], request: PlanRequest): Candidate[] {
  const maxPrepMinutes = getMaxPrepMinutes(cell.date, request);
  return candidates.filter(({ recipe }) => suitsSlot(recipe, cell.slot) && recipe.prepMinutes <= maxPrepMinutes);
}

function findKeptProposal(cell: PlanCell, candidates: Candidate[], request: PlanRequest): Proposal | undefined {
  const keptId = request.keptProposals?.find((proposal) => isSameCell(proposal, cell))?.recipe.id;
  const keptCandidates = candidates.filter(({ recipe }) => recipe.id === keptId);
  const [candidate] = listFittingCandidates(cell, keptCandidates, request);
  return candidate && { ...cell, recipe: candidate.recipe };
}

function countOccurrences(ids: string[], id: string): number {
  return ids.filter((otherId) => otherId === id).length;
}

function selectRecipe(
  { date, slot }: PlanCell,
  candidates: Candidate[],
  proposals: Proposal[],
  { weekMeals, replacedRecipeIds = [] }: PlanRequest
): Recipe | undefined {
  const neededNames = new Set(listNeededIngredients(weekMeals, proposals).map(({ name }) => name));
  const filledCells = [...weekMeals.map((meal) => ({ ...meal, recipe: meal.recipeSnapshot })), ...proposals];
  const slotCells = filledCells.filter((cell) => cell.slot === slot);
  const slotRecipes = slotCells.flatMap(({ recipe }) => recipe ?? []);
  const otherSlotIds = filledCells.filter((cell) => cell.slot !== slot).map(({ recipe }) => recipe?.id);
  const variedCells = REPEATABLE_SLOTS.includes(slot) ? [] : slotCells;
  const repeatedIds = variedCells.flatMap(({ recipe }) => recipe?.id ?? []);
  const adjacentIngredientNames = variedCells
    .filter((cell) => Math.abs(countDaysBetween(cell.date, date)) === 1)
    .flatMap(({ recipe }) => (recipe ? listMainIngredientNames(recipe) : []));

  const rankedCandidates = candidates.map((candidate) => {
    const { recipe } = candidate;
    return {
      recipe,
      repeatCount: countOccurrences(repeatedIds, recipe.id),
      replacementCount: countOccurrences(replacedRecipeIds, recipe.id),
      isInOtherSlot: otherSlotIds.includes(recipe.id),
      repeatsAdjacentIngredient: adjacentIngredientNames.some((name) => isMainIngredient(name, recipe)),
      score: calculateScore(candidate, neededNames, slotRecipes),
    };
  });
  return firstBy(
    rankedCandidates,
    (candidate) => candidate.repeatCount,
    (candidate) => candidate.replacementCount,
    (candidate) => candidate.isInOtherSlot,
    (candidate) => candidate.repeatsAdjacentIngredient,
    [(candidate) => candidate.score, 'desc']
  )?.recipe;
}
