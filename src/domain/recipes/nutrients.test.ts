import { buildIngredientTable } from '@/domain/ingredients/ingredient-table';
import { createNutrientMatch, createTableIngredient } from '@test/factories/ingredient-table';
import { createIngredient } from '@test/factories/meals';
import {
  calculateIngredientMacros,
  calculateServingMacros,
  describeCountedIngredients,
  matchIngredient,
} from './nutrients';

const table = buildIngredientTable([createTableIngredient({ name: 'oats', kcal: 400, gramsPerUnit: { g: 1 } })]);
const oats = createIngredient({ name: 'oats', qty: 246, unit: 'g' });
const papaya = createIngredient({ name: 'papaya' });

it('gives 492 kcal a serving for 984 kcal and two servings', () => {
  expect(calculateServingMacros(table, { ingredients: [oats, papaya], servings: 2 }).kcal).toBe(492);
});

it('prefers the food that was looked up to the table', () => {
  const ingredient = { ...oats, nutrientMatch: createNutrientMatch({ kcal: 100 }) };

  expect(calculateIngredientMacros(table, ingredient)?.kcal).toBe(246);
});

it('does not count a unit of unknown weight', () => {
  expect(calculateIngredientMacros(table, { ...oats, unit: 'handful' })).toBeNull();
});

it('takes the grams as the amount of an ingredient that has none', () => {
  expect(matchIngredient({ ...papaya, qty: 0 }, createNutrientMatch(), 30)).toMatchObject({
    qty: 30,
    unit: 'g',
    nutrientMatch: { gramsPerUnit: 1 },
  });
});

it('says when only some ingredients are counted', () => {
  expect(describeCountedIngredients(table, [oats, papaya])).toMatch(/^1 of 2 ingredients counted/);
});
