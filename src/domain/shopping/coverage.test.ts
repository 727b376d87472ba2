import { createIngredient, createPantryItem } from '@test/factories/meals';
import { calculateCoverage, listMissingIngredients } from './coverage';

it('converts within mass', () => {
  const coverage = calculateCoverage(
    [createIngredient({ qty: 1200, unit: 'g' })],
    [createPantryItem({ qty: 1, unit: 'kg' })]
  );

  expect(coverage).toMatchObject([{ coverage: 'missing', shortfallQty: 200 }]);
});

it('converts within volume', () => {
  const coverage = calculateCoverage(
    [createIngredient({ qty: 2, unit: 'tbsp' })],
    [createPantryItem({ qty: 30, unit: 'ml' })]
  );

  expect(coverage).toMatchObject([{ coverage: 'have', shortfallQty: 0 }]);
});

it('uses a pantry quantity once across ingredients', () => {
  const ingredients = [createIngredient({ qty: 800, unit: 'g' }), createIngredient({ qty: 1, unit: 'kg' })];

  const coverage = calculateCoverage(ingredients, [createPantryItem({ qty: 1300, unit: 'g' })]);

  expect(coverage).toMatchObject([{ shortfallQty: 0 }, { shortfallQty: 0.5 }]);
});

it('covers any amount with an item that has no quantity', () => {
  const coverage = calculateCoverage(
    [createIngredient({ qty: 500, unit: 'tsp' })],
    [createPantryItem({ qty: null, unit: null })]
  );

  expect(coverage).toMatchObject([{ coverage: 'have' }]);
});

it('gives check_amount when the units cannot be compared', () => {
  const coverage = calculateCoverage([createIngredient({ unit: 'piece' })], [createPantryItem({ unit: 'kg' })]);

  expect(coverage).toMatchObject([{ coverage: 'check_amount', shortfallQty: 0 }]);
});

it('does not give check_amount for an item that another ingredient uses up', () => {
  const ingredients = [createIngredient({ qty: 2, unit: 'tbsp' }), createIngredient({ qty: 100, unit: 'g' })];

  const coverage = calculateCoverage(ingredients, [createPantryItem({ qty: 100, unit: 'g' })]);

  expect(coverage).toMatchObject([{ coverage: 'missing' }, { coverage: 'have' }]);
});

it.each([
  [5, 'have'],
  [0, 'missing'],
])('classifies an ingredient without an amount against a pantry quantity of %d as %s', (qty, expectedCoverage) => {
  const coverage = calculateCoverage([createIngredient({ qty: 0 })], [createPantryItem({ qty })]);

  expect(coverage).toMatchObject([{ coverage: expectedCoverage }]);
});

it('lists only what has to be bought as missing', () => {
  const ingredients = [createIngredient({ name: 'Onion' }), createIngredient({ name: 'leek' })];

  expect(listMissingIngredients(ingredients, [createPantryItem({ name: 'onion' })])).toMatchObject([{ name: 'leek' }]);
});
