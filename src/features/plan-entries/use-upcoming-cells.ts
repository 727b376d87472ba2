import type { DateRange } from '@/domain/dates';
import type { PlanCell } from '@/domain/meal-plan/meals';
import { listUpcomingCells } from '@/domain/meal-plan/upcoming-cells';
import { useClock } from '@/hooks/use-clock';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';

export function useUpcomingCells(range: DateRange): PlanCell[] {
  const today = useToday();
  const { dayStartHour } = useProfile();
  const clockHour = useClock((now) => now.getHours());
  return listUpcomingCells(range, { today, clockHour, dayStartHour });
}
