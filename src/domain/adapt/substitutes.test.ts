import type { DietTag } from '@/api/generated/schema';
import { buildIngredientTable } from '@/domain/ingredients/ingredient-table';
import type { PantryItem } from '@/domain/records';
import { createTableIngredient } from '@test/factories/ingredient-table';
import { createIngredient, createPantryItem } from '@test/factories/meals';
import { buildSubstitution, suggestSubstitutes, mergeIngredientRows } from './substitutes';

const table = buildIngredientTable([
  createTableIngredient({ name: 'onion', gramsPerUnit: { piece: 130 }, substitutes: ['shallot', 'leek'] }),
  createTableIngredient({ name: 'shallot', aliases: ['shallots'], gramsPerUnit: { piece: 30 } }),
  createTableIngredient({ name: 'leek', gramsPerUnit: { piece: 130 } }),
  createTableIngredient({ name: 'garlic', defaultUnit: 'clove', gramsPerUnit: { clove: 3 } }),
  createTableIngredient({ name: 'garlic powder', aisle: 'spices', defaultUnit: 'tsp', gramsPerUnit: { tsp: 3.1 } }),
  createTableIngredient({ name: 'butter', defaultUnit: 'g', dietTags: ['vegetarian'] }),
  createTableIngredient({ name: 'olive oil', aisle: 'dry_goods', defaultUnit: 'tbsp', gramsPerUnit: { tbsp: 13.5 } }),
  createTableIngredient({ name: 'sesame oil', aisle: 'dry_goods', defaultUnit: 'tsp', gramsPerUnit: { tsp: 4.5 } }),
]);

describe('buildSubstitution', () => {
  it.each([
    [1, 'piece', 'onion', 4, 'piece', 'shallot'],
    [40, 'g', 'butter', 3, 'tbsp', 'olive oil'],
    [2, 'tbsp', 'olive oil', 25, 'g', 'butter'],
    [1, 'tbsp', 'olive oil', 3, 'tsp', 'sesame oil'],
    [3, 'clove', 'garlic', 0.5, 'tsp', 'garlic powder'],
    [0.5, 'tsp', 'garlic powder', 3, 'clove', 'garlic'],
    [1, 'g', 'butter', 0.25, 'tbsp', 'olive oil'],
  ] as const)('replaces %d %s of %s with %d %s of %s', (qty, unit, name, expectedQty, expectedUnit, substituteName) => {
    const substitution = buildSubstitution(table, createIngredient({ name, qty, unit }), substituteName);

    expect(substitution).toMatchObject({ qty: expectedQty, unit: expectedUnit });
  });

  it('keeps the amount for a substitute that the table lacks', () => {
    const substitution = buildSubstitution(table, createIngredient({ name: 'butter', qty: 40, unit: 'g' }), 'Duck fat');

    expect(substitution).toEqual({ name: 'Duck fat', aisle: 'other', qty: 40, unit: 'g' });
  });

  it('keeps the amount when its unit has no weight', () => {
    const substitution = buildSubstitution(table, createIngredient({ qty: 2, unit: 'handful' }), 'leek');

    expect(substitution).toMatchObject({ qty: 2, unit: 'handful' });
  });
});

describe('suggestSubstitutes', () => {
  function listNames(options: { substitutes?: string[]; pantryItems?: PantryItem[]; dietTags?: DietTag[] }) {
    const { substitutes = [], pantryItems = [], dietTags = [] } = options;
    const onion = createIngredient({ name: 'onion', substitutes });
    return suggestSubstitutes(onion, { table, pantryItems, dietTags }).map(({ name }) => name);
  }

  it('lists a substitute once when both the recipe and the table name it', () => {
    expect(listNames({ substitutes: ['Shallots'] })).toEqual(['shallot', 'leek']);
  });

  it('puts a substitute that is in the pantry first', () => {
    expect(listNames({ pantryItems: [createPantryItem({ name: 'leek' })] })).toEqual(['leek', 'shallot']);
  });

  it('ignores a pantry item that is used up', () => {
    expect(listNames({ pantryItems: [createPantryItem({ name: 'leek', qty: 0 })] })).toEqual(['shallot', 'leek']);
  });

  it('omits substitutes that are not known to fit the diet', () => {
    expect(listNames({ substitutes: ['butter', 'duck fat'], dietTags: ['vegan'] })).toEqual(['shallot', 'leek']);
  });

  it('does not apply tags that describe a whole recipe', () => {
    expect(listNames({ dietTags: ['high_protein', 'low_carb'] })).toEqual(['shallot', 'leek']);
  });
});

it('merges the rows of one ingredient in the unit of the first', () => {
  const rows = [
    createIngredient({ name: 'butter', qty: 200, unit: 'g' }),
    createIngredient({ name: 'Butter', qty: 0.05, unit: 'kg' }),
  ];

  expect(mergeIngredientRows(rows)).toMatchObject([{ name: 'butter', qty: 250, unit: 'g' }]);
});
