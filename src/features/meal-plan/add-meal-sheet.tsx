import { addPlanEntry } from '@/database/repositories/plan-entries';
import { formatCell } from '@/domain/meal-plan/cells';
import type { PlanCell } from '@/domain/meal-plan/meals';
import { RecipePickerSheet, type PickedMeal } from '@/features/recipes/recipe-picker-sheet';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

export function AddMealSheet({ cell, onClose }: { cell: PlanCell; onClose: () => void }) {
  const write = useWrite();
  const today = useToday();
  const { defaultServings } = useProfile();

  function addMeal({ recipe, note }: PickedMeal): void {
    // A closing sheet ignores taps, so closing first keeps a double tap from adding the meal twice.
    onClose();
    const fields = { date: cell.date, slot: cell.slot, recipe, note, servings: defaultServings };
    void write((writer) => addPlanEntry(writer, fields), { undoMessage: `${recipe?.name ?? note} added` });
  }

  return <RecipePickerSheet title={formatCell(cell, today)} slot={cell.slot} onPick={addMeal} />;
}
