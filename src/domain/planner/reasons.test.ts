import { createIngredient, createMeal, createPantryItem, createRecipe } from '@test/factories/meals';
import { createPlanRequest } from '@test/factories/planner';
import type { PlanRequest, Proposal } from './plan-request';
import { explainProposal } from './reasons';

const ingredients = [createIngredient({ name: 'salt', aisle: 'spices' }), createIngredient({ name: 'spinach' })];
const proposal: Proposal = { date: '2027-01-11', slot: 'dinner', recipe: createRecipe({ id: 'saag', ingredients }) };
const thursdayMeal = createMeal({ date: '2027-01-14', recipe: createRecipe({ ingredients }) });

it.each<[string, string, Partial<PlanRequest>]>([
  ['a favourite', 'One of your favourites', { favouriteIds: new Set(['saag']) }],
  ['an ingredient in the pantry', 'Uses your spinach', { pantryItems: [createPantryItem({ name: 'Spinach' })] }],
  ['a busy day', 'Quick for a busy day', { busyDates: ['2027-01-11'] }],
  ['a training day', 'Quick for a training day', { trainingDates: ['2027-01-11'] }],
  ['an ingredient of another meal', 'Shares spinach with Thursday', { weekMeals: [thursdayMeal] }],
  ['a seasoning in the pantry', 'Something different', { pantryItems: [createPantryItem({ name: 'salt' })] }],
  ['a used-up pantry item', 'Something different', { pantryItems: [createPantryItem({ name: 'spinach', qty: 0 })] }],
])('explains %s as "%s"', (_condition, expectedReason, overrides) => {
  expect(explainProposal(proposal, [proposal], createPlanRequest(overrides))).toBe(expectedReason);
});
