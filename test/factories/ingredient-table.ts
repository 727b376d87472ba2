import type { Ingredient } from '@/api/generated/schema';

export function createTableIngredient(overrides: Partial<Ingredient> = {}): Ingredient {
  return {
    name: 'onion',
    aliases: [],
    aisle: 'produce',
    ndbNumber: '11282',
    defaultUnit: 'piece',
    gramsPerUnit: { g: 1, piece: 120 },
    dietTags: ['vegan', 'gluten_free'],
    substitutes: [],
    kcal: 40,
    protein: 1,
    carbs: 9,
    fat: 0,
    ...overrides,
  };
}
