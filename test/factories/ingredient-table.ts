import type { Ingredient, NutrientMatch } from '@/api/generated/schema';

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

export function createNutrientMatch(overrides: Partial<NutrientMatch> = {}): NutrientMatch {
  return {
    ndbNumber: '01003',
    name: 'Butter oil',
    gramsPerUnit: 1,
    kcal: 876,
    protein: 0,
    carbs: 0,
    fat: 99,
    ...overrides,
  };
}
