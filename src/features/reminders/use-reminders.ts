import { saveLocalValue } from '@/database/local-values';
import { listReminders } from '@/database/repositories/reminders';
import type { Reminder } from '@/domain/records';
import { listDueReminders } from '@/domain/reminders/occurrences';
import { useProfile } from '@/hooks/use-profile';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useWrite } from '@/hooks/use-write';
import { BANNER_DISMISSED_AT } from './reminder-values';
import { useRequestPermission } from './use-notification-permission';

/** Returns undefined while loading. */
export function useReminders(): Reminder[] | undefined {
  return useStoreQuery({ key: ['reminders'], topics: ['reminder'], read: listReminders });
}

/** The returned function resolves to whether the reminder was stored. The first enabled one asks for permission. */
export function useSaveReminder(): (reminder: Reminder) => Promise<boolean> {
  const write = useWrite();
  const { dayStartHour } = useProfile();
  const requestPermission = useRequestPermission();

  return async (reminder) => {
    const isStored = await write(async (writer) => {
      await writer.saveRecord('reminder', reminder);
      // A reminder set for an earlier time of the day must not be due at once.
      const now = Date.now();
      const isDue = listDueReminders([reminder], { now, dismissedAt: 0, dayStartHour }).length > 0;
      if (isDue) await saveLocalValue(writer, BANNER_DISMISSED_AT, now);
    });
    if (isStored && reminder.enabled) await requestPermission();
    return isStored;
  };
}
