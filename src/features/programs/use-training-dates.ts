import { unique } from 'remeda';
import type { DateRange, LocalDate } from '@/domain/dates';
import { countRemainingDays } from '@/domain/programs/enrollments';
import { listTrainingDates } from '@/domain/programs/schedule';
import { useToday } from '@/hooks/use-today';
import { useActivePrograms } from './use-active-programs';

/** The dates of `range` with a saved or upcoming session of an active program. Returns undefined while loading. */
export function useTrainingDates(range: DateRange): LocalDate[] | undefined {
  const activePrograms = useActivePrograms();
  const today = useToday();
  if (!activePrograms) return undefined;

  const dates = activePrograms.flatMap(({ enrollment, schedule }) =>
    listTrainingDates(schedule, { range, today, remainingDayCount: countRemainingDays(enrollment) })
  );
  return unique(dates).sort();
}
