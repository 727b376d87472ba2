import { isSameCell } from '@/domain/meal-plan/cells';
import { getMealName, type Meal, type PlanCell } from '@/domain/meal-plan/meals';
import { PlanCellSheet } from './plan-cell-sheet';
import { useMoveMeal } from './use-move-meal';

export function MoveMealSheet({ meal, onClose }: { meal: Meal; onClose: () => void }) {
  const moveMeal = useMoveMeal();

  async function moveAndClose(cell: PlanCell): Promise<void> {
    if (isSameCell(meal, cell) || (await moveMeal(meal, cell))) onClose();
  }

  return <PlanCellSheet title="Move to…" subtitle={getMealName(meal)} selectedCell={meal} onSelect={moveAndClose} />;
}
