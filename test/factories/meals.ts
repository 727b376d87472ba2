import type { Recipe, RecipeIngredient } from '@/api/generated/schema';
import { buildMeals, buildPlanEntry, type Meal } from '@/domain/meal-plan/meals';
import type { PantryItem, PlanEntry, ShoppingItem } from '@/domain/records';
import { createId } from './ids';

export function createIngredient(overrides: Partial<RecipeIngredient> = {}): RecipeIngredient {
  return {
    name: 'onion',
    qty: 1,
    unit: 'piece',
    aisle: 'produce',
    fdcId: null,
    substitutes: [],
    nutrientMatch: null,
    ...overrides,
  };
}

export function createRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: createId('recipe'),
    ownerId: null,
    name: 'Onion soup',
    servings: 2,
    prepMinutes: 20,
    cuisine: 'french',
    dietTags: [],
    mealSlots: ['dinner'],
    ingredients: [createIngredient()],
    steps: ['Simmer until soft.'],
    kcal: 400,
    protein: 20,
    carbs: 50,
    fat: 10,
    imageUrl: null,
    ...overrides,
  };
}

type PlanEntryOverrides = Partial<PlanEntry> & { recipe?: Recipe | null };

export function createPlanEntry({ recipe = createRecipe(), ...overrides }: PlanEntryOverrides = {}): PlanEntry {
  return {
    ...buildPlanEntry({ id: createId('entry'), date: '2027-01-12', slot: 'dinner', recipe, servings: 2 }),
    ...overrides,
  };
}

export function createMeal(overrides: PlanEntryOverrides = {}): Meal {
  return buildMeals([createPlanEntry(overrides)])[0];
}

export function createPantryItem(overrides: Partial<PantryItem> = {}): PantryItem {
  return { id: createId('pantry'), name: 'onion', qty: 1, unit: 'piece', aisle: 'produce', ...overrides };
}

/** Returns the check of a plan line, unless `overrides` say otherwise. */
export function createShoppingItem(overrides: Partial<ShoppingItem> = {}): ShoppingItem {
  return {
    id: createId('shopping'),
    weekStart: '2027-01-11',
    name: 'onion',
    qty: 1,
    unit: 'piece',
    aisle: 'produce',
    source: 'plan',
    checked: true,
    checkedQty: 1,
    ...overrides,
  };
}
