import type { MealSlot } from '@/api/generated/schema';
import { shiftDate, type DateRange } from '@/domain/dates';
import { findFreeCell, listCells } from './cells';
import { MAX_LEFTOVER_DAYS, type PlanCell } from './meals';

const MAIN_SLOTS: MealSlot[] = ['lunch', 'dinner'];

export function getLeftoverRange({ date }: PlanCell): DateRange {
  return { startDate: date, endDate: shiftDate(date, MAX_LEFTOVER_DAYS) };
}

/** Returns the first free slot of the same kind on a later day, or else the same slot on the next day. */
export function proposeLeftoverCell(source: PlanCell, entries: PlanCell[]): PlanCell {
  const slots = MAIN_SLOTS.includes(source.slot) ? MAIN_SLOTS : [source.slot];
  const cells = listCells(getLeftoverRange(source)).filter(
    ({ date, slot }) => date > source.date && slots.includes(slot)
  );
  return findFreeCell(cells, entries) ?? { date: shiftDate(source.date, 1), slot: source.slot };
}
