import { createIngredient, createMeal, createPantryItem, createRecipe } from '@test/factories/meals';
import { createCells, createPlanRequest } from '@test/factories/planner';
import type { PlanRequest } from './plan-request';
import { generateWeekPlan } from './week-plan';

function createIngredients(...names: string[]) {
  return names.map((name) => createIngredient({ name }));
}

const curry = createRecipe({
  id: 'curry',
  prepMinutes: 40,
  ingredients: createIngredients('rice', 'spinach', 'paneer'),
});
const pasta = createRecipe({ id: 'pasta', prepMinutes: 15, ingredients: createIngredients('penne', 'pesto', 'peas') });

function planRecipeIds(overrides: Partial<PlanRequest>) {
  return generateWeekPlan(createPlanRequest({ recipes: [curry, pasta], ...overrides })).map(({ recipe }) => recipe.id);
}

describe.each([
  { recipe: curry, otherRecipe: pasta },
  { recipe: pasta, otherRecipe: curry },
])('between equal recipes, $recipe.id', ({ recipe, otherRecipe }) => {
  it('wins as a favourite', () => {
    expect(planRecipeIds({ favouriteIds: new Set([recipe.id]) })).toEqual([recipe.id]);
  });

  it('wins when the pantry holds its ingredients', () => {
    const pantryItems = recipe.ingredients.map(({ name }) => createPantryItem({ name }));

    expect(planRecipeIds({ pantryItems })).toEqual([recipe.id]);
  });

  it('wins when the week already needs its ingredients', () => {
    const weekMeals = [createMeal({ date: '2027-01-14', recipe: createRecipe({ ingredients: recipe.ingredients }) })];

    expect(planRecipeIds({ weekMeals })).toEqual([recipe.id]);
  });

  it('wins when the other was a dinner last week', () => {
    expect(planRecipeIds({ lastWeekMeals: [createMeal({ recipe: otherRecipe })] })).toEqual([recipe.id]);
  });

  it('wins when the other was replaced, even as a favourite', () => {
    const request = { replacedRecipeIds: [otherRecipe.id], favouriteIds: new Set([otherRecipe.id]) };

    expect(planRecipeIds(request)).toEqual([recipe.id]);
  });
});

it('saves the only quick recipe for the busy day', () => {
  const request = { cells: createCells('dinner', 2), busyDates: ['2027-01-12'], favouriteIds: new Set(['pasta']) };

  expect(planRecipeIds(request)).toEqual(['curry', 'pasta']);
});

it('replaces a kept proposal when its day becomes busy', () => {
  const keptProposals = [{ date: '2027-01-11', slot: 'dinner' as const, recipe: curry }];

  expect(planRecipeIds({ keptProposals, busyDates: ['2027-01-11'] })).toEqual(['pasta']);
});

it('repeats a dinner once no other remains', () => {
  expect(planRecipeIds({ recipes: [pasta], cells: createCells('dinner', 2) })).toEqual(['pasta', 'pasta']);
});

it('repeats a breakfast although another remains', () => {
  const recipes = [curry, pasta].map((recipe) => ({ ...recipe, mealSlots: ['breakfast' as const] }));
  const request = { recipes, cells: createCells('breakfast', 2), favouriteIds: new Set(['pasta']) };

  expect(planRecipeIds(request)).toEqual(['pasta', 'pasta']);
});

it("does not propose the day's dinner for lunch", () => {
  const cells = [...createCells('lunch', 1), ...createCells('dinner', 1)];
  const recipes = [curry, pasta].map((recipe) => ({ ...recipe, mealSlots: [] }));

  expect(planRecipeIds({ recipes, cells, favouriteIds: new Set(['curry']) })).toEqual(['pasta', 'curry']);
});

it('keeps dinners with the same main ingredient a day apart', () => {
  const pilaf = createRecipe({ id: 'pilaf', ingredients: curry.ingredients });
  const weekMeals = [createMeal({ date: '2027-01-12', recipe: curry })];

  expect(planRecipeIds({ recipes: [pilaf, pasta], weekMeals })).toEqual(['pasta']);
});
