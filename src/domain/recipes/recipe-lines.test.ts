import { buildIngredientTable } from '@/domain/ingredients/ingredient-table';
import { createNutrientMatch, createTableIngredient } from '@test/factories/ingredient-table';
import { createIngredient } from '@test/factories/meals';
import {
  editIngredient,
  findIngredientTextError,
  findStepTextError,
  readIngredients,
  splitLines,
} from './recipe-lines';

const table = buildIngredientTable([
  createTableIngredient({ name: 'onion', aliases: ['onions'], substitutes: ['leek'] }),
  createTableIngredient({ name: 'tomato', aliases: ['tomatoes'] }),
  createTableIngredient({ name: 'chopped tomatoes', aisle: 'dry_goods' }),
  createTableIngredient({ name: 'gram flour', aisle: 'dry_goods' }),
]);

describe('splitLines', () => {
  it('removes bullets, numbering and blank lines', () => {
    expect(splitLines('- Chop\r\n\r\n2. Fry\nStep 3\nServe')).toEqual(['Chop', 'Fry', 'Serve']);
  });

  it('keeps a leading decimal number', () => {
    expect(splitLines('1.5 kg potatoes')).toEqual(['1.5 kg potatoes']);
  });
});

describe('readIngredients', () => {
  it.each([
    ['2 finely chopped Onions', 'onion', 'produce'],
    ['1 can chopped tomatoes', 'chopped tomatoes', 'dry_goods'],
    ['gram flour', 'gram flour', 'dry_goods'],
    ['2 pickled onions', 'pickled onions', 'other'],
  ])('resolves "%s" to %s in %s', (text, name, aisle) => {
    expect(readIngredients(table, text)).toMatchObject([{ name, aisle }]);
  });

  it('takes the substitutes from the table', () => {
    expect(readIngredients(table, '1 onion')[0].substitutes).toEqual(['leek']);
  });

  it('skips headings', () => {
    expect(readIngredients(table, 'For the sauce\n1 onion\nTopping:\n1 tomato')).toHaveLength(2);
  });
});

describe('editIngredient', () => {
  const ingredient = createIngredient({
    name: 'ghee',
    unit: 'tbsp',
    nutrientMatch: createNutrientMatch({ gramsPerUnit: 12 }),
  });

  it.each([
    ['tbsp', 12],
    ['tsp', 4],
    ['kg', 1000],
    ['can', undefined],
  ] as const)('gives one %s the weight %s', (unit, expectedGrams) => {
    const { nutrientMatch } = editIngredient(table, ingredient, { name: 'Ghee', qty: 2, unit });

    expect(nutrientMatch?.gramsPerUnit).toBe(expectedGrams);
  });

  it('drops the match when the name changes', () => {
    expect(editIngredient(table, ingredient, { name: 'honey', qty: 1, unit: 'tbsp' }).nutrientMatch).toBeNull();
  });
});

describe('limits', () => {
  it('accepts the 100th ingredient', () => {
    expect(findIngredientTextError('1 onion', 99)).toBeUndefined();
  });

  it.each([
    ['A recipe holds up to 100 ingredients', '1 onion\n1 leek'],
    ['Keep each name to 120 characters', 'a'.repeat(121)],
    ['Keep each quantity to 100,000 or less', '100001 g oats'],
    ['Put each ingredient on its own line', '1 onion, '.repeat(60)],
  ])('reports "%s"', (expectedMessage, text) => {
    expect(findIngredientTextError(text, 99)).toBe(expectedMessage);
  });

  it.each([
    ['A recipe holds up to 100 steps', 'Chop\nFry'],
    ['Keep each step to 2,000 characters', 'a'.repeat(2001)],
  ])('reports "%s"', (expectedMessage, text) => {
    expect(findStepTextError(text, 99)).toBe(expectedMessage);
  });
});
