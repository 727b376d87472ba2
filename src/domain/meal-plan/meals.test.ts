import type { PlanEntry } from '@/domain/records';
import { createIngredient, createMeal, createPlanEntry, createRecipe } from '@test/factories/meals';
import { buildMeals, listMealIngredients } from './meals';

const recipe = createRecipe({ servings: 2, ingredients: [createIngredient({ name: 'Onion', qty: 1 })] });

describe('buildMeals', () => {
  const source = createPlanEntry({ recipe, date: '2027-01-12', slot: 'dinner', servings: 2 });
  const leftovers = createPlanEntry({
    recipe,
    date: '2027-01-14',
    slot: 'lunch',
    servings: 3,
    sourceEntryId: source.id,
  });

  it('counts leftovers two days later with their source', () => {
    expect(buildMeals([source, leftovers])).toMatchObject([
      { servings: 2, cookedServings: 5, isLeftovers: false },
      { servings: 3, cookedServings: 0, isLeftovers: true },
    ]);
  });

  it.each<[string, Partial<PlanEntry>]>([
    ['skipped', { status: 'skipped' }],
    ['eaten out', { status: 'eaten_out' }],
    ['another recipe', { recipeId: 'other-recipe' }],
    ['three days earlier', { date: '2027-01-11' }],
    ['cooked three days earlier', { date: '2027-01-11', status: 'done' }],
    ['later on the same day', { date: '2027-01-14' }],
    ['linked to a source itself', { sourceEntryId: 'other-entry' }],
  ])('gives an ordinary entry when the source is %s', (_, sourceFields) => {
    const [, meal] = buildMeals([{ ...source, ...sourceFields }, leftovers]);

    expect(meal).toMatchObject({ cookedServings: 3, isLeftovers: false });
  });

  it('gives an ordinary entry when the source does not exist', () => {
    expect(buildMeals([leftovers])).toMatchObject([{ cookedServings: 3, isLeftovers: false }]);
  });

  it.each(['skipped', 'eaten_out'] as const)('cooks nothing extra for leftovers that are %s', (status) => {
    const [meal] = buildMeals([source, { ...leftovers, status }]);

    expect(meal.cookedServings).toBe(2);
  });
});

describe('listMealIngredients', () => {
  it('scales a substitute like the ingredient that it replaces', () => {
    const shallot = { name: 'shallot', qty: 4, unit: 'piece', aisle: 'produce' } as const;
    const meal = createMeal({ recipe, servings: 4, substitutions: { onion: shallot } });

    expect(listMealIngredients(meal)).toMatchObject([{ name: 'shallot', qty: 8, originalName: 'Onion' }]);
  });

  it('omits an ingredient that is left out', () => {
    expect(listMealIngredients(createMeal({ recipe, substitutions: { onion: null } }))).toEqual([]);
  });
});

it('replaces two rows of one ingredient with one substitute', () => {
  const recipe = createRecipe({ ingredients: [200, 10].map((qty) => createIngredient({ name: 'butter', qty })) });
  const substitutions = { butter: { name: 'margarine', qty: 210, unit: 'g', aisle: 'dairy' } } as const;
  const [meal] = buildMeals([createPlanEntry({ recipe, substitutions })]);

  expect(listMealIngredients(meal)).toMatchObject([{ name: 'margarine', qty: 210 }]);
});
