import { times } from 'remeda';
import type { RecipeIngredient } from '@/api/generated/schema';
import { buildMeals } from '@/domain/meal-plan/meals';
import {
  createIngredient,
  createMeal,
  createPantryItem,
  createPlanEntry,
  createRecipe,
  createShoppingItem,
} from '@test/factories/meals';
import { formatLineAmount, formatLineDetail, formatShoppingList } from './line-format';
import { buildShoppingList, isCoveredByPantry } from './shopping-list';

function createMealWith(ingredient: Partial<RecipeIngredient>, recipeName = 'Onion soup') {
  return createMeal({ recipe: createRecipe({ name: recipeName, ingredients: [createIngredient(ingredient)] }) });
}

describe('plan lines', () => {
  it('merges a one-onion recipe on seven days into one line of 7', () => {
    const lines = buildShoppingList({ meals: times(7, () => createMealWith({ name: 'onion', qty: 1 })) });

    expect(lines).toMatchObject([{ name: 'onion', shortfallQty: 7, recipeNames: ['Onion soup'] }]);
  });

  it('merges names that differ in case, spacing or accents', () => {
    const meals = [createMealWith({ name: 'Jalapeño ' }), createMealWith({ name: 'jalapeno' })];

    expect(buildShoppingList({ meals })).toMatchObject([{ qty: 2 }]);
  });

  it('keeps g and kg as separate lines', () => {
    const meals = [createMealWith({ unit: 'g' }), createMealWith({ unit: 'kg' })];

    expect(buildShoppingList({ meals })).toMatchObject([{ unit: 'g' }, { unit: 'kg' }]);
  });

  it('prefers a known aisle when merging', () => {
    const meals = [createMealWith({ aisle: 'other' }), createMealWith({ aisle: 'produce' })];

    expect(buildShoppingList({ meals })).toMatchObject([{ aisle: 'produce' }]);
  });

  it('adds three thirds to 1', () => {
    const recipe = createRecipe({ servings: 3, ingredients: [createIngredient({ qty: 1 })] });

    const [line] = buildShoppingList({ meals: times(3, () => createMeal({ recipe, servings: 1 })) });

    expect(formatLineAmount(line, 'metric')).toBe('1');
  });

  it('shows an amount for half of ⅛ tsp', () => {
    const recipe = createRecipe({ servings: 4, ingredients: [createIngredient({ qty: 0.125, unit: 'tsp' })] });

    const [line] = buildShoppingList({ meals: [createMeal({ recipe, servings: 2 })] });

    expect(formatLineAmount(line, 'metric')).toBe('0.06 tsp');
  });

  it.each(['done', 'skipped', 'eaten_out'] as const)('leaves out an entry with the status %s', (status) => {
    expect(buildShoppingList({ meals: [createMeal({ status })] })).toEqual([]);
  });

  it('counts leftovers once, with their source', () => {
    const recipe = createRecipe({ servings: 2, ingredients: [createIngredient({ qty: 1 })] });
    const source = createPlanEntry({ recipe, date: '2027-01-12' });
    const leftovers = createPlanEntry({ recipe, date: '2027-01-13', sourceEntryId: source.id });

    expect(buildShoppingList({ meals: buildMeals([source, leftovers]) })).toMatchObject([{ qty: 2 }]);
  });

  it('lists the substitute in place of the ingredient', () => {
    const meal = createMeal({ substitutions: { onion: { name: 'leek', qty: 2, unit: 'piece', aisle: 'produce' } } });

    expect(buildShoppingList({ meals: [meal] })).toMatchObject([{ name: 'leek', qty: 2 }]);
  });
});

describe('with 1 egg in the pantry and recipes for 2 and 4', () => {
  const [line] = buildShoppingList({
    meals: [createMealWith({ name: 'egg', qty: 2 }, 'Omelette'), createMealWith({ name: 'egg', qty: 4 }, 'Shakshuka')],
    pantryItems: [createPantryItem({ name: 'egg', qty: 1 })],
  });

  it('has a shortfall of 5', () => {
    expect(line.shortfallQty).toBe(5);
  });

  it('explains the shortfall and counts the recipes', () => {
    expect(formatLineDetail(line, 'metric')).toBe('Need 6, have 1 · 2 recipes');
  });
});

describe('the line detail', () => {
  it('names the whole count to buy for a fraction of a piece', () => {
    const [line] = buildShoppingList({ meals: [createMealWith({ qty: 1.25 })] });

    expect(formatLineDetail(line, 'metric')).toBe('Buy 2 · Onion soup');
  });

  it('says when earlier meals use the pantry quantity', () => {
    const [line] = buildShoppingList({
      meals: [createMeal()],
      earlierMeals: [createMeal()],
      pantryItems: [createPantryItem()],
    });

    expect(formatLineDetail(line, 'metric')).toBe('Earlier meals use what you have · Onion soup');
  });
});

describe('stored items', () => {
  it('keeps a line checked when its need grows', () => {
    const lines = buildShoppingList({
      meals: [createMealWith({ qty: 3 })],
      shoppingItems: [createShoppingItem({ checkedQty: 1 })],
    });

    expect(lines).toMatchObject([{ checked: true, checkedQty: 1, extraQty: 2 }]);
  });

  it('keeps a checked line after its meal leaves the plan', () => {
    const lines = buildShoppingList({ meals: [], shoppingItems: [createShoppingItem({ checkedQty: 1 })] });

    expect(lines).toMatchObject([{ name: 'onion', checked: true, recipeNames: [] }]);
  });

  it('ignores a check that earlier meals used up', () => {
    const lines = buildShoppingList({ meals: [createMeal()], shoppingItems: [createShoppingItem({ checkedQty: 0 })] });

    expect(lines).toMatchObject([{ checked: false, shortfallQty: 1 }]);
  });

  it('keeps the check of a line without an amount', () => {
    const shoppingItems = [createShoppingItem({ qty: 0, checkedQty: 0 })];

    expect(buildShoppingList({ meals: [createMealWith({ qty: 0 })], shoppingItems })).toMatchObject([
      { checked: true },
    ]);
  });

  it('never hides a manual item behind the pantry', () => {
    const [line] = buildShoppingList({
      meals: [],
      pantryItems: [createPantryItem({ qty: null })],
      shoppingItems: [createShoppingItem({ source: 'manual', checked: false, checkedQty: 0 })],
    });

    expect(isCoveredByPantry(line)).toBe(false);
  });
});

it('shares only what is still to buy, by aisle', () => {
  const lines = buildShoppingList({
    meals: [
      createMealWith({ name: 'oats', qty: 100, unit: 'g', aisle: 'dry_goods' }),
      createMealWith({ name: 'onion', qty: 3 }),
      createMealWith({ name: 'leek' }),
      createMealWith({ name: 'carrot' }),
    ],
    pantryItems: [createPantryItem({ name: 'leek' })],
    shoppingItems: [createShoppingItem({ name: 'onion' }), createShoppingItem({ name: 'carrot' })],
  });

  const text = formatShoppingList(lines, { startDate: '2027-01-11', endDate: '2027-01-17' }, 'metric');

  expect(text).toMatch(/^Shopping list, .+\n\nProduce\n- Onion 2\n\nDry goods\n- Oats 100 g$/);
});
