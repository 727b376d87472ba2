import { getMemberDate, type LocalDate } from '@/domain/dates';
import { useClock } from './use-clock';
import { useProfile } from './use-profile';

/** The member's current day, which rolls over at `dayStartHour`. */
export function useToday(): LocalDate {
  const { dayStartHour } = useProfile();
  return useClock((now) => getMemberDate(now, dayStartHour));
}
