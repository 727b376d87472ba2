import { useSheet } from '@/components/sheets/use-sheet';
import type { Meal } from '@/domain/meal-plan/meals';
import { MoveMealSheet } from '@/features/plan-entries/move-meal-sheet';
import { MealAdaptSheet, type MealAdaptStep } from './meal-adapt-sheet';
import { MealSubstituteSheet } from './meal-substitute-sheet';
import { MealSwapSheet } from './meal-swap-sheet';

const STEP_SHEETS = { substitute: MealSubstituteSheet, move: MoveMealSheet, swap: MealSwapSheet };

/** Returns the function that opens Adapt for a meal. */
export function useAdaptMeal(): (meal: Meal) => void {
  const openSheet = useSheet();

  async function adaptMeal(meal: Meal): Promise<void> {
    const step = await openSheet<MealAdaptStep>((close) => <MealAdaptSheet meal={meal} onClose={close} />);
    if (!step) return;
    const StepSheet = STEP_SHEETS[step];
    await openSheet((close) => <StepSheet meal={meal} onClose={close} />);
  }

  return (meal) => void adaptMeal(meal);
}
