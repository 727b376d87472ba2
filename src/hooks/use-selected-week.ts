import { atom, useAtom } from 'jotai';
import { getWeekRange, isInRange, shiftDate, type DateRange, type LocalDate } from '@/domain/dates';
import { useProfile } from './use-profile';
import { useToday } from './use-today';

// A selection lasts for the day on which it was made, so the app never reopens on a forgotten week.
const selectionAtom = atom<{ date: LocalDate; selectedOn: LocalDate } | null>(null);

export type SelectedWeek = {
  week: DateRange;
  isCurrentWeek: boolean;
  shiftWeek: (weekCount: number) => void;
  /** Selects the week of `date`, or the current week for null. */
  selectDate: (date: LocalDate | null) => void;
};

/** The week that the plan and the shopping list both show. */
export function useSelectedWeek(): SelectedWeek {
  const today = useToday();
  const { weekStart } = useProfile();
  const [selection, setSelection] = useAtom(selectionAtom);
  const week = getWeekRange(selection?.selectedOn === today ? selection.date : today, weekStart);

  function selectDate(date: LocalDate | null): void {
    setSelection({ date: date ?? today, selectedOn: today });
  }

  return {
    week,
    isCurrentWeek: isInRange(today, week),
    shiftWeek: (weekCount) => selectDate(shiftDate(week.startDate, weekCount * 7)),
    selectDate,
  };
}
