import { getMealName, type Meal } from '@/domain/meal-plan/meals';
import { RecipePickerSheet } from '@/features/recipes/recipe-picker-sheet';
import { useSwapMeal } from './use-swap-meal';

export function MealSwapSheet({ meal, onClose }: { meal: Meal; onClose: () => void }) {
  const swapMeal = useSwapMeal(meal, onClose);
  return (
    <RecipePickerSheet
      title="Something else"
      subtitle={`Instead of ${getMealName(meal)}`}
      slot={meal.slot}
      onPick={swapMeal}
    />
  );
}
