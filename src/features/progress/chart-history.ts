import { atom, useAtomValue } from 'jotai';
import type { LocalDate } from '@/domain/dates';
import { buildTimeline, getEarliestDate, selectDefaultMonthCount, type Timeline } from '@/domain/progress/timeline';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';

/** Undefined until the member chooses a range. Null is all time. All views share it. */
export const chosenMonthCountAtom = atom<number | null>();

export type ChartRange = { today: LocalDate; weekStart: number; chosenMonthCount: number | null | undefined };

/** `timeline` is null when the range holds no entry. */
export type ChartHistory<Day> = { latestDate: LocalDate; monthCount: number | null; timeline: Timeline<Day> | null };

export function useChartRange(): ChartRange {
  const today = useToday();
  const { weekStart } = useProfile();
  const chosenMonthCount = useAtomValue(chosenMonthCountAtom);
  return { today, weekStart, chosenMonthCount };
}

/** Reads only the days of the range. `listDays` returns them oldest first, and all of them without `startDate`. */
export async function readChartHistory<Day extends { date: LocalDate }>(
  { today, weekStart, chosenMonthCount }: ChartRange,
  latestDate: LocalDate,
  listDays: (startDate?: LocalDate) => Promise<Day[]>
): Promise<ChartHistory<Day>> {
  const monthCount = chosenMonthCount === undefined ? selectDefaultMonthCount(latestDate, today) : chosenMonthCount;
  const options = { today, weekStart, monthCount };
  const days = await listDays(getEarliestDate(options));
  return { latestDate, monthCount, timeline: buildTimeline(days, options) };
}
