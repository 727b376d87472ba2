import { findCheckIn } from '@/database/repositories/check-ins';
import type { LocalDate } from '@/domain/dates';
import type { CheckIn } from '@/domain/records';
import { useStoreQuery } from '@/hooks/use-store-query';

/** Returns null if `date` has no check-in, and undefined while loading. */
export function useCheckIn(date: LocalDate): CheckIn | null | undefined {
  return useStoreQuery({
    key: ['checkIn', date],
    topics: ['checkIn'],
    read: (database) => findCheckIn(database, date),
  });
}
