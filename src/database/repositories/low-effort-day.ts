import type { RecordWriter } from '@/database/record-writer';
import type { LocalDate } from '@/domain/dates';
import type { PlanCell } from '@/domain/meal-plan/meals';
import type { LowEffortDay } from '@/domain/today/low-effort-day';
import { selectShortVersion } from './active-programs';
import { moveMeal } from './meal-moves';
import { setMealStatus } from './meal-status';
import { addPlanEntry } from './plan-entries';

/** A displaced dinner without a free cell is skipped rather than deleted, so that it can be reopened. */
export async function applyLowEffortDay(
  writer: RecordWriter,
  { shortWorkouts, dinner, displacedDinner }: LowEffortDay,
  { today, weekStart }: { today: LocalDate; weekStart: number }
): Promise<void> {
  for (const { nextSession } of shortWorkouts) await selectShortVersion(writer, nextSession);

  if (dinner) {
    const dinnerCell: PlanCell = { date: today, slot: 'dinner' };
    if (dinner.plannedMeal) await moveMeal(writer, { entryId: dinner.plannedMeal.id, cell: dinnerCell, weekStart });
    else await addPlanEntry(writer, { ...dinnerCell, recipe: dinner.recipe, servings: dinner.servings });
  }

  if (displacedDinner) {
    const { meal, freeCell } = displacedDinner;
    if (freeCell) await moveMeal(writer, { entryId: meal.id, cell: freeCell, weekStart });
    else await setMealStatus(writer, { entryId: meal.id, status: 'skipped', weekStart });
  }
}
