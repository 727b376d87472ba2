import { swapPlanEntryRecipe } from '@/database/repositories/plan-entries';
import type { Meal } from '@/domain/meal-plan/meals';
import type { PickedMeal } from '@/features/recipes/recipe-picker-sheet';
import { useWrite } from '@/hooks/use-write';

/** The returned function replaces `meal`, offers Undo, and calls `onSwapped` once that is saved. */
export function useSwapMeal(meal: Meal, onSwapped: () => void): (replacement: PickedMeal) => void {
  const write = useWrite();

  async function swapMeal({ recipe, note }: PickedMeal): Promise<void> {
    const undoMessage = `Swapped to ${recipe?.name ?? note}`;
    if (await write((writer) => swapPlanEntryRecipe(writer, meal.id, recipe, note), { undoMessage })) onSwapped();
  }

  return (replacement) => void swapMeal(replacement);
}
