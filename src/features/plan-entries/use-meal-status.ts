import { setMealStatus } from '@/database/repositories/meal-status';
import { getMealName } from '@/domain/meal-plan/meals';
import type { PlanEntry } from '@/domain/records';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';

type MealStatus = PlanEntry['status'];

const STATUS_MESSAGES: Record<MealStatus, string> = {
  planned: 'is back on the plan',
  done: 'done',
  skipped: 'skipped',
  eaten_out: 'marked as eaten out',
};

/** The returned function changes an entry's status with its deductions, offers Undo, and resolves to whether it saved. */
export function useMealStatus(): (entry: PlanEntry, status: MealStatus) => Promise<boolean> {
  const write = useWrite();
  const { weekStart } = useProfile();
  return (entry, status) =>
    write((writer) => setMealStatus(writer, { entryId: entry.id, status, weekStart }), {
      undoMessage: `${getMealName(entry)} ${STATUS_MESSAGES[status]}`,
    });
}
