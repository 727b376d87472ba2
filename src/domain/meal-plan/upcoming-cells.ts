import type { MealSlot } from '@/api/generated/schema';
import type { DateRange, LocalDate } from '@/domain/dates';
import { listCells } from './cells';
import type { PlanCell } from './meals';

// A day that starts by this hour only extends the evening before. A later start is when the member gets up.
const MORNING_HOUR = 6;

type MemberTime = { today: LocalDate; clockHour: number; dayStartHour: number };

/** Counts from the start of the day. Breakfast ends at 11:00 and lunch at 15:00, unless the member gets up later. */
function getSlotEndHours(dayStartHour: number): Record<MealSlot, number> {
  const hoursUntilMorning = Math.max(0, MORNING_HOUR - dayStartHour);
  return { breakfast: hoursUntilMorning + 5, lunch: hoursUntilMorning + 9, dinner: 22, snack: 24 };
}

/** Returns the cells of `range` that are still ahead. */
export function listUpcomingCells(range: DateRange, { today, clockHour, dayStartHour }: MemberTime): PlanCell[] {
  const elapsedHours = (clockHour - dayStartHour + 24) % 24;
  const slotEndHours = getSlotEndHours(dayStartHour);
  return listCells(range).filter(
    ({ date, slot }) => date > today || (date === today && elapsedHours < slotEndHours[slot])
  );
}
