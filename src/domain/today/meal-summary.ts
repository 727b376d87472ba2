import { MEAL_SLOT_LABELS } from '@/domain/labels';
import { listMealIngredients, type Meal } from '@/domain/meal-plan/meals';
import { formatMacros } from '@/domain/recipes/macro-format';
import type { PantryItem } from '@/domain/records';
import { listMissingIngredients } from '@/domain/shopping/coverage';

/** Returns "Dinner · Serves 2", "Dinner · Serves 2 + 2 for later" or "Lunch · Leftovers". */
export function formatMealServings({ slot, recipeSnapshot, isLeftovers, servings, cookedServings }: Meal): string {
  const slotLabel = MEAL_SLOT_LABELS[slot];
  if (!recipeSnapshot) return slotLabel;
  if (isLeftovers) return `${slotLabel} · Leftovers`;
  const extraServings = cookedServings > servings ? ` + ${cookedServings - servings} for later` : '';
  return `${slotLabel} · Serves ${servings}${extraServings}`;
}

export function formatMissingCount(missingCount: number): string {
  return missingCount === 0 ? 'you have everything' : `${missingCount} to buy`;
}

/** Returns "25 min · 520 kcal · 2 to buy". */
export function formatMealSummary(meal: Meal, availableItems: PantryItem[]): string {
  const recipe = meal.recipeSnapshot;
  if (!recipe) return 'No recipe · not counted';

  const facts = [meal.isLeftovers ? 'No prep' : `${recipe.prepMinutes} min`, `${formatMacros(recipe).kcal} kcal`];
  const ingredients = listMealIngredients(meal);
  // A member who keeps no pantry and checks nothing off would be told to buy everything every day.
  if (ingredients.length > 0 && availableItems.length > 0) {
    facts.push(formatMissingCount(listMissingIngredients(ingredients, availableItems).length));
  }
  return facts.join(' · ');
}
