import type { Ingredient, MealSlot, Recipe } from '@/api/generated/schema';
import { getWeekRange, listDates, shiftDate, type LocalDate } from '@/domain/dates';
import { buildPlanEntry } from '@/domain/meal-plan/meals';
import { generateWeekPlan } from '@/domain/planner/week-plan';
import type { PantryItem, PlanEntry } from '@/domain/records';

const MONDAY = 1;
const PLANNED_SLOTS: MealSlot[] = ['breakfast', 'lunch', 'dinner'];
const EATEN_OUT_INTERVAL = 10;

const PANTRY_STOCK: Pick<PantryItem, 'name' | 'qty' | 'unit'>[] = [
  { name: 'onion', qty: 3, unit: 'piece' },
  { name: 'garlic', qty: 8, unit: 'clove' },
  { name: 'lemon', qty: 2, unit: 'piece' },
  { name: 'egg', qty: 6, unit: 'piece' },
  { name: 'milk', qty: 1, unit: 'l' },
  { name: 'butter', qty: 200, unit: 'g' },
  { name: 'oats', qty: 500, unit: 'g' },
  { name: 'honey', qty: null, unit: null },
  { name: 'olive oil', qty: null, unit: null },
  { name: 'soy sauce', qty: null, unit: null },
  { name: 'salt', qty: null, unit: null },
  { name: 'black pepper', qty: null, unit: null },
];

export function buildDemoPantry(ingredients: Ingredient[]): PantryItem[] {
  return PANTRY_STOCK.map((item, index) => ({
    ...item,
    id: `demo-pantry-${index}`,
    aisle: ingredients.find(({ name }) => name === item.name)?.aisle ?? 'other',
  }));
}

/** Plans the week that lies `weeksAgo` weeks before that of `today`. Meals before `today` have been eaten. */
export function buildDemoWeek(recipes: Recipe[], today: LocalDate, weeksAgo: number): PlanEntry[] {
  const week = getWeekRange(shiftDate(today, -7 * weeksAgo), MONDAY);
  const proposals = generateWeekPlan({
    cells: listDates(week).flatMap((date) => PLANNED_SLOTS.map((slot) => ({ date, slot }))),
    recipes,
    dietTags: [],
    busyDates: [],
    trainingDates: [],
    favouriteIds: new Set(),
    pantryItems: [],
    weekMeals: [],
    lastWeekMeals: [],
    seed: week.startDate,
  });

  return proposals.map((proposal, index) => {
    const entry = buildPlanEntry({ ...proposal, id: `demo-meal-${weeksAgo}-${index}`, servings: 2 });
    if (entry.date >= today) return entry;
    return { ...entry, status: (index + 1) % EATEN_OUT_INTERVAL === 0 ? 'eaten_out' : 'done' };
  });
}
