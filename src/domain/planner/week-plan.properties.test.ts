import fc from 'fast-check';
import { cuisineValues, dietTagValues, mealSlotValues, type Recipe } from '@/api/generated/schema';
import { isSameCell } from '@/domain/meal-plan/cells';
import type { PlanCell } from '@/domain/meal-plan/meals';
import { matchesDiet } from '@/domain/recipes/diet';
import { createIngredient, createMeal, createPantryItem, createRecipe } from '@test/factories/meals';
import { createCells, WEEK_DATES } from '@test/factories/planner';
import type { PlanRequest, Proposal } from './plan-request';
import { generateWeekPlan } from './week-plan';

const INGREDIENT_NAMES = ['onion', 'rice', 'spinach', 'tofu', 'egg', 'lime', 'oats', 'tomato'];
const WEEK_CELLS = mealSlotValues.flatMap((slot) => createCells(slot));

const recipeFieldsArbitrary = fc.record({
  prepMinutes: fc.constantFrom(5, 20, 21, 30, 31, 60),
  cuisine: fc.constantFrom(...cuisineValues),
  dietTags: fc.subarray([...dietTagValues]),
  mealSlots: fc.subarray([...mealSlotValues], { minLength: 1 }),
  ingredients: fc.subarray(INGREDIENT_NAMES.map((name) => createIngredient({ name }))),
});

const requestArbitrary: fc.Arbitrary<PlanRequest> = fc
  .array(recipeFieldsArbitrary, { minLength: 1, maxLength: 40, size: 'max' })
  .map((fieldSets) => fieldSets.map((fields, index) => createRecipe({ ...fields, id: `recipe-${index}` })))
  .chain((recipes) => {
    const meal = fc
      .tuple(fc.constantFrom(...WEEK_CELLS), fc.constantFrom(null, ...recipes))
      .map(([cell, recipe]) => createMeal({ ...cell, recipe }));
    return fc.record({
      recipes: fc.constant(recipes),
      cells: fc.subarray(WEEK_CELLS),
      dietTags: fc.subarray([...dietTagValues], { maxLength: 2 }),
      busyDates: fc.subarray(WEEK_DATES),
      trainingDates: fc.subarray(WEEK_DATES),
      favouriteIds: fc.subarray(recipes).map((favourites) => new Set(favourites.map(({ id }) => id))),
      pantryItems: fc.subarray(INGREDIENT_NAMES.map((name) => createPantryItem({ name }))),
      weekMeals: fc.array(meal),
      lastWeekMeals: fc.array(meal),
      replacedRecipeIds: fc.subarray(recipes.map(({ id }) => id)),
      seed: fc.string(),
    });
  });

function assertForEveryPlan(checkPlan: (proposals: Proposal[], request: PlanRequest) => void) {
  const property = fc.property(requestArbitrary, (request) => checkPlan(generateWeekPlan(request), request));
  fc.assert(property, { seed: 7, numRuns: 200 });
}

function listAllowedRecipes({ date, slot }: PlanCell, request: PlanRequest): Recipe[] {
  return request.recipes
    .filter((recipe) => matchesDiet(recipe, request.dietTags) && recipe.mealSlots.includes(slot))
    .filter(({ prepMinutes }) => prepMinutes <= 20 || !request.busyDates.includes(date))
    .filter(({ prepMinutes }) => prepMinutes <= 30 || !request.trainingDates.includes(date));
}

it('never breaks the diet tags', () => {
  assertForEveryPlan((proposals, { dietTags }) => {
    expect(proposals.filter(({ recipe }) => !matchesDiet(recipe, dietTags))).toEqual([]);
  });
});

it('keeps busy days to 20 minutes', () => {
  assertForEveryPlan((proposals, { busyDates }) => {
    expect(proposals.filter(({ date, recipe }) => busyDates.includes(date) && recipe.prepMinutes > 20)).toEqual([]);
  });
});

it('keeps training days to 30 minutes', () => {
  assertForEveryPlan((proposals, { trainingDates }) => {
    expect(proposals.filter(({ date, recipe }) => trainingDates.includes(date) && recipe.prepMinutes > 30)).toEqual([]);
  });
});

it('proposes a recipe only for a slot that it suits', () => {
  assertForEveryPlan((proposals) => {
    expect(proposals.filter(({ slot, recipe }) => !recipe.mealSlots.includes(slot))).toEqual([]);
  });
});

it('fills exactly the requested empty cells that some recipe fits', () => {
  assertForEveryPlan((proposals, request) => {
    const expectedCells = request.cells
      .filter((cell) => !request.weekMeals.some((meal) => isSameCell(meal, cell)))
      .filter((cell) => listAllowedRecipes(cell, request).length > 0);
    const formatKey = ({ date, slot }: PlanCell) => `${date} ${slot}`;

    expect(proposals.map(formatKey).sort()).toEqual(expectedCells.map(formatKey).sort());
  });
});

it('repeats no dinner while another allowed one remains', () => {
  assertForEveryPlan((proposals, request) => {
    const dinners = proposals.filter(({ slot }) => slot === 'dinner');
    const dinnerIds = [
      ...request.weekMeals.filter(({ slot }) => slot === 'dinner').map(({ recipeId }) => recipeId),
      ...dinners.map(({ recipe }) => recipe.id),
    ];
    const repeats = dinners.filter(({ recipe }) => dinnerIds.filter((id) => id === recipe.id).length > 1);
    const alternatives = repeats.flatMap((repeat) => listAllowedRecipes(repeat, request));

    expect(alternatives.filter(({ id }) => !dinnerIds.includes(id))).toEqual([]);
  });
});

it('gives the same plan for the same request', () => {
  assertForEveryPlan((proposals, request) => {
    expect(generateWeekPlan(request)).toEqual(proposals);
  });
});

it('changes no other proposal when one is replaced', () => {
  assertForEveryPlan(([replacedProposal, ...keptProposals], request) => {
    fc.pre(replacedProposal !== undefined);

    const proposals = generateWeekPlan({ ...request, keptProposals, replacedRecipeIds: [replacedProposal.recipe.id] });

    expect(proposals.slice(1)).toEqual(keptProposals);
  });
});
