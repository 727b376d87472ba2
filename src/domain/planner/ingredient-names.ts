import type { Recipe } from '@/api/generated/schema';
import type { LocalDate } from '@/domain/dates';
import { listMealIngredients, type Meal } from '@/domain/meal-plan/meals';
import { normaliseName } from '@/domain/names';
import type { PantryItem } from '@/domain/records';
import type { Proposal } from './plan-request';

/** `name` is normalised. */
export type NeededIngredient = { name: string; date: LocalDate };

export function collectPantryNames(pantryItems: PantryItem[]): Set<string> {
  return new Set(pantryItems.filter(({ qty }) => qty !== 0).map(({ name }) => normaliseName(name)));
}

export function listNeededIngredients(weekMeals: Meal[], proposals: Proposal[]): NeededIngredient[] {
  const plannedMeals = weekMeals.filter(({ status }) => status === 'planned');
  return [
    ...plannedMeals.map((meal) => ({ date: meal.date, ingredients: listMealIngredients(meal) })),
    ...proposals.map(({ date, recipe }) => ({ date, ingredients: recipe.ingredients })),
  ].flatMap(({ date, ingredients }) => ingredients.map(({ name }) => ({ name: normaliseName(name), date })));
}

/** A main ingredient is the first one, or one that the recipe is named after. */
export function isMainIngredient(name: string, recipe: Recipe): boolean {
  return name === recipe.ingredients[0]?.name || recipe.name.toLowerCase().includes(name);
}

export function listMainIngredientNames(recipe: Recipe): string[] {
  return recipe.ingredients.map(({ name }) => name).filter((name) => isMainIngredient(name, recipe));
}
