import { buildIngredientTable } from '@/domain/ingredients/ingredient-table';
import { createTableIngredient } from '@test/factories/ingredient-table';
import { createIngredient, createMeal, createPantryItem, createRecipe } from '@test/factories/meals';
import { createCells, createPlanRequest } from '@test/factories/planner';
import type { PlanRequest } from './plan-request';
import { explainProposals } from './reasons';

const ingredientTable = buildIngredientTable([createTableIngredient({ name: 'egg', aliases: ['eggs'] })]);
const recipe = createRecipe({
  ingredients: [
    createIngredient({ name: 'salt', aisle: 'spices' }),
    createIngredient({ name: 'spinach', unit: 'g' }),
    createIngredient({ name: 'egg', unit: 'piece' }),
  ],
});
const thursdayMeal = createMeal({ date: '2027-01-14', recipe });

function listGivenReasons(overrides: Partial<PlanRequest>) {
  const request = createPlanRequest(overrides);
  const proposals = request.cells.map((cell) => ({ ...cell, recipe }));
  return explainProposals(proposals, request, ingredientTable).map(({ reason }) => reason);
}

it.each<[string, string, Partial<PlanRequest>]>([
  ['a favourite', 'One of your favourites', { favouriteIds: new Set([recipe.id]) }],
  ['a weighed pantry item', 'Uses your spinach', { pantryItems: [createPantryItem({ name: 'Spinach' })] }],
  ['a counted pantry item', 'Uses your eggs', { pantryItems: [createPantryItem({ name: 'egg' })] }],
  ['a busy day', 'Quick for a busy day', { busyDates: ['2027-01-11'] }],
  ['a training day', 'Quick for a training day', { trainingDates: ['2027-01-11'] }],
  ['an ingredient of another meal', 'Shares spinach with Thursday', { weekMeals: [thursdayMeal] }],
  ['a seasoning in the pantry', 'Something different', { pantryItems: [createPantryItem({ name: 'salt' })] }],
  ['a used-up pantry item', 'Something different', { pantryItems: [createPantryItem({ name: 'spinach', qty: 0 })] }],
])('explains %s as "%s"', (_condition, expectedReason, overrides) => {
  expect(listGivenReasons(overrides)).toEqual([expectedReason]);
});

it('prefers a reason that has not been given yet', () => {
  const pantryItems = ['spinach', 'egg'].map((name) => createPantryItem({ name }));

  expect(listGivenReasons({ pantryItems, cells: createCells('dinner', 2) })).toEqual([
    'Uses your spinach',
    'Uses your eggs',
  ]);
});
