import { createIngredient, createPantryItem, createPlanEntry, createRecipe } from '@test/factories/meals';
import { listPrepLimits, rankQuickerRecipes } from './quicker-recipes';

const plannedRecipe = createRecipe({ name: 'Planned', prepMinutes: 20 });
const entry = createPlanEntry({ recipe: plannedRecipe, slot: 'dinner' });

function rankNames(criteria: Partial<Parameters<typeof rankQuickerRecipes>[1]>) {
  const defaults = { recipes: [], pantryItems: [], dietTags: [], maxPrepMinutes: 20 };
  const { options, isNearest } = rankQuickerRecipes(entry, { ...defaults, ...criteria });
  return { names: options.map(({ recipe }) => recipe.name), isNearest };
}

it('includes a recipe at the limit and excludes one above it', () => {
  const recipes = [createRecipe({ name: 'At', prepMinutes: 20 }), createRecipe({ name: 'Above', prepMinutes: 21 })];

  expect(rankNames({ recipes })).toEqual({ names: ['At'], isNearest: false });
});

it('ranks fewer things to buy above a shorter time', () => {
  const recipes = [
    createRecipe({ name: 'Omelette', prepMinutes: 5, ingredients: [createIngredient({ name: 'egg' })] }),
    createRecipe({ name: 'Soup', prepMinutes: 20, ingredients: [createIngredient({ name: 'onion' })] }),
  ];

  expect(rankNames({ recipes, pantryItems: [createPantryItem({ name: 'onion' })] }).names).toEqual([
    'Soup',
    'Omelette',
  ]);
});

it('omits the planned recipe', () => {
  expect(rankNames({ recipes: [plannedRecipe] }).names).toEqual([]);
});

it('omits a recipe outside the diet even when no other remains', () => {
  expect(rankNames({ recipes: [createRecipe({ dietTags: [] })], dietTags: ['vegan'] }).names).toEqual([]);
});

it('omits recipes for another slot', () => {
  const recipes = [createRecipe({ name: 'Porridge', mealSlots: ['breakfast'] }), createRecipe({ name: 'Soup' })];

  expect(rankNames({ recipes }).names).toEqual(['Soup']);
});

it('falls back to the quickest recipes when none is within the limit', () => {
  const recipes = [createRecipe({ name: 'Roast', prepMinutes: 60 }), createRecipe({ name: 'Stew', prepMinutes: 25 })];

  expect(rankNames({ recipes })).toEqual({ names: ['Stew', 'Roast'], isNearest: true });
});

it('falls back to another slot when no recipe suits this one', () => {
  const recipes = [createRecipe({ name: 'Porridge', mealSlots: ['breakfast'] })];

  expect(rankNames({ recipes })).toEqual({ names: ['Porridge'], isNearest: true });
});

it.each([
  [45, [15, 20, 30]],
  [25, [10, 15, 20]],
  [20, [5, 10, 15]],
])('offers a %d-minute meal the limits %j', (prepMinutes, expectedLimits) => {
  expect(listPrepLimits(createPlanEntry({ recipe: createRecipe({ prepMinutes }) }))).toEqual(expectedLimits);
});
