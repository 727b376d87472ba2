import type { MealSlot } from '@/api/generated/schema';
import type { DateRange, LocalDate } from '@/domain/dates';
import { listCells } from './cells';
import type { PlanCell } from './meals';

// Counted from the start of the member's day, so that they move with a shift worker's.
const SLOT_END_HOURS: Record<MealSlot, number> = { breakfast: 11, lunch: 15, dinner: 22, snack: 24 };

/** Returns the cells of `range` that are still ahead, `elapsedHours` after the start of `today`. */
export function listUpcomingCells(range: DateRange, today: LocalDate, elapsedHours: number): PlanCell[] {
  return listCells(range).filter(
    ({ date, slot }) => date > today || (date === today && elapsedHours < SLOT_END_HOURS[slot])
  );
}
