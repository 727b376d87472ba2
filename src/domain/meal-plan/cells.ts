import { mealSlotValues } from '@/api/generated/schema';
import { formatDate } from '@/domain/date-format';
import { countDaysBetween, listDates, type DateRange, type LocalDate } from '@/domain/dates';
import { MEAL_SLOT_LABELS } from '@/domain/labels';
import { compareCells, type PlanCell } from './meals';

export function isSameCell(first: PlanCell, second: PlanCell): boolean {
  return compareCells(first, second) === 0;
}

export function listCells(range: DateRange): PlanCell[] {
  return listDates(range).flatMap((date) => mealSlotValues.map((slot) => ({ date, slot })));
}

export function listFreeCells<Cell extends PlanCell>(cells: Cell[], entries: PlanCell[]): Cell[] {
  return cells.filter((cell) => !entries.some((entry) => isSameCell(entry, cell)));
}

/** Returns the first of `cells` that none of `entries` occupies. */
export function findFreeCell(cells: PlanCell[], entries: PlanCell[]): PlanCell | undefined {
  return listFreeCells(cells, entries)[0];
}

/** Returns "Friday dinner", or "Fri 22 Jan dinner" when the date is a week or more from `today`. */
export function formatCell(
  { date, slot }: PlanCell,
  today: LocalDate,
  weekdayStyle: 'weekday' | 'shortWeekday' = 'weekday'
): string {
  const style = Math.abs(countDaysBetween(today, date)) < 7 ? weekdayStyle : 'weekdayDayMonth';
  return `${formatDate(date, style)} ${MEAL_SLOT_LABELS[slot].toLowerCase()}`;
}
