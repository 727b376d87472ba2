import type { RecipeIngredient, Unit } from '@/api/generated/schema';
import { formatDate } from '@/domain/date-format';
import { findIngredient, type IngredientTable } from '@/domain/ingredients/ingredient-table';
import { normaliseName } from '@/domain/names';
import { collectPantryNames, listNeededIngredients, type NeededIngredient } from './ingredient-names';
import type { PlanRequest, Proposal } from './plan-request';

const SEASONING_UNITS: Unit[] = ['tsp', 'tbsp', 'pinch', 'clove'];

type ExplainedProposal = Proposal & { reason: string };

/** Gives each proposal its strongest reason that no earlier proposal has given. */
export function explainProposals(
  proposals: Proposal[],
  request: PlanRequest,
  ingredientTable: IngredientTable
): ExplainedProposal[] {
  const neededIngredients = listNeededIngredients(request.weekMeals, proposals);
  const givenReasons = new Set<string>();

  return proposals.map((proposal) => {
    const reasons = listReasons(proposal, request, neededIngredients, ingredientTable);
    const reason = reasons.find((candidate) => !givenReasons.has(candidate)) ?? reasons[0] ?? 'Something different';
    givenReasons.add(reason);
    return { ...proposal, reason };
  });
}

function listReasons(
  { date, recipe }: Proposal,
  request: PlanRequest,
  neededIngredients: NeededIngredient[],
  ingredientTable: IngredientTable
): string[] {
  const pantryNames = collectPantryNames(request.pantryItems);
  // "Uses your salt" would be true of every recipe.
  const ingredients = recipe.ingredients
    .filter(({ aisle, unit }) => aisle !== 'spices' && !SEASONING_UNITS.includes(unit))
    .map((ingredient) => ({ name: normaliseName(ingredient.name), noun: selectNoun(ingredient, ingredientTable) }));

  const reasons: string[] = [];
  if (request.favouriteIds.has(recipe.id)) reasons.push('One of your favourites');
  for (const { name, noun } of ingredients) {
    if (pantryNames.has(name)) reasons.push(`Uses your ${noun}`);
  }
  if (request.busyDates.includes(date)) reasons.push('Quick for a busy day');
  if (request.trainingDates.includes(date)) reasons.push('Quick for a training day');
  for (const { name, noun } of ingredients) {
    const otherUse = neededIngredients.find((needed) => needed.name === name && needed.date !== date);
    if (otherUse) reasons.push(`Shares ${noun} with ${formatDate(otherUse.date, 'weekday')}`);
  }
  if (recipe.ownerId !== null) reasons.push('Your own recipe');
  return reasons;
}

/** Returns "eggs" for an ingredient that is counted, when the table lists that plural. */
function selectNoun({ name, unit }: RecipeIngredient, ingredientTable: IngredientTable): string {
  if (unit !== 'piece') return name;
  const aliases = findIngredient(ingredientTable, name)?.aliases ?? [];
  return aliases.find((alias) => alias === `${name}s` || alias === `${name}es`) ?? name;
}
