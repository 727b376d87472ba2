import type { Recipe } from '@/api/generated/schema';
import { listDates } from '@/domain/dates';
import { buildMeals } from '@/domain/meal-plan/meals';
import { buildNextSession } from '@/domain/programs/next-session';
import { createIngredient, createMeal, createPantryItem, createPlanEntry, createRecipe } from '@test/factories/meals';
import { createProfile } from '@test/factories/profile';
import { createEnrollment } from '@test/factories/programs';
import { proposeLowEffortDay } from './low-effort-day';

const TODAY = '2027-01-12';
const stew = createMeal({ recipe: createRecipe({ name: 'Stew', prepMinutes: 45 }), servings: 4 });
const omelette = createRecipeWith(['egg'], { name: 'Omelette', prepMinutes: 10 });

function createRecipeWith(ingredientNames: string[], overrides: Partial<Recipe>) {
  return createRecipe({ ingredients: ingredientNames.map((name) => createIngredient({ name })), ...overrides });
}

function createNextSession(trainingWeekdays: number[], profile = createProfile()) {
  const schedule = { trainingWeekdays, overrides: [], savedDates: [] };
  const activeProgram = {
    enrollment: createEnrollment(),
    schedule,
    hasSessionInProgress: false,
    selectedAdaptation: null,
  };
  return buildNextSession(activeProgram, TODAY, profile);
}

function proposeDay(overrides: Partial<Parameters<typeof proposeLowEffortDay>[0]> = {}) {
  return proposeLowEffortDay({
    today: TODAY,
    meals: [stew],
    recipes: [omelette],
    availableItems: [],
    nextSessions: [],
    profile: createProfile(),
    ...overrides,
  });
}

describe('the workout', () => {
  it('has half the sets, rounded up', () => {
    const [{ shortVersion }] = proposeDay({ nextSessions: [createNextSession([2])] }).shortWorkouts;

    expect(shortVersion.exercises).toMatchObject([{ sets: 2 }, { sets: 2 }]);
  });

  it('stays without equipment', () => {
    const nextSession = createNextSession([2], createProfile({ gymAccess: false }));

    expect(proposeDay({ nextSessions: [nextSession] }).shortWorkouts).toMatchObject([
      { shortVersion: { isNoEquipment: true } },
    ]);
  });

  it('is left alone when it is due on another day', () => {
    expect(proposeDay({ nextSessions: [createNextSession([4])] }).shortWorkouts).toEqual([]);
  });
});

describe('the dinner', () => {
  it('is the quickest when the shopping is equal', () => {
    const recipes = [createRecipeWith(['pasta'], { prepMinutes: 15 }), omelette];

    expect(proposeDay({ recipes }).dinner?.recipe.name).toBe('Omelette');
  });

  it('is a slightly slower one when that needs no shopping', () => {
    const recipes = [omelette, createRecipeWith(['pasta'], { name: 'Pasta', prepMinutes: 15 })];
    const availableItems = [createPantryItem({ name: 'pasta', qty: null })];

    expect(proposeDay({ recipes, availableItems }).dinner).toMatchObject({
      recipe: { name: 'Pasta' },
      missingCount: 0,
    });
  });

  it('keeps the servings of the dinner that it replaces', () => {
    expect(proposeDay().dinner?.servings).toBe(4);
  });

  it('never breaks the diet', () => {
    expect(proposeDay({ profile: createProfile({ dietTags: ['vegan'] }) }).dinner).toBeNull();
  });

  it('is never a recipe for another slot', () => {
    expect(proposeDay({ recipes: [{ ...omelette, mealSlots: ['snack'] }] }).dinner).toBeNull();
  });

  it('is not replaced when a shop visit outweighs the time saved', () => {
    const meals = [createMeal({ recipe: createRecipeWith(['onion'], { prepMinutes: 20 }) })];

    expect(proposeDay({ meals, availableItems: [createPantryItem({ name: 'onion' })] }).dinner).toBeNull();
  });

  it.each(['done', 'skipped', 'eaten_out'] as const)('is not replaced when its status is %s', (status) => {
    expect(proposeDay({ meals: [{ ...stew, status }] }).dinner).toBeNull();
  });

  it('is not replaced when it is leftovers', () => {
    expect(proposeDay({ meals: [{ ...stew, isLeftovers: true }] }).dinner).toBeNull();
  });

  it('fills an empty slot and displaces nothing', () => {
    expect(proposeDay({ meals: [] })).toMatchObject({ dinner: { recipe: omelette }, displacedDinner: null });
  });

  it('is never a later dinner that provides leftovers', () => {
    const source = createPlanEntry({ recipe: omelette, date: '2027-01-15' });
    const leftovers = createPlanEntry({ recipe: omelette, date: '2027-01-16', sourceEntryId: source.id });

    expect(proposeDay({ meals: buildMeals([stew, source, leftovers]) }).dinner).toBeNull();
  });
});

describe('the displaced dinner', () => {
  it('moves to the first free day', () => {
    const meals = [stew, createMeal({ recipe: stew.recipeSnapshot, date: '2027-01-13' })];

    expect(proposeDay({ meals }).displacedDinner).toEqual({
      meal: stew,
      freeCell: { date: '2027-01-14', slot: 'dinner' },
    });
  });

  it('trades days with a quick dinner that is already planned', () => {
    const plannedOmelette = createMeal({ recipe: omelette, date: '2027-01-13' });

    expect(proposeDay({ meals: [stew, plannedOmelette] })).toMatchObject({
      dinner: { plannedMeal: plannedOmelette },
      displacedDinner: { freeCell: { date: '2027-01-13' } },
    });
  });

  it('has no free cell when the next six dinners are taken', () => {
    const dates = listDates({ startDate: TODAY, endDate: '2027-01-18' });
    const meals = dates.map((date) => createMeal({ recipe: stew.recipeSnapshot, date }));

    expect(proposeDay({ meals }).displacedDinner).toMatchObject({ freeCell: null });
  });
});
