import { startOfMinute } from 'date-fns/startOfMinute';
import { NoticeCard } from '@/components/notice-card';
import { saveLocalValue } from '@/database/local-values';
import type { Reminder } from '@/domain/records';
import { listDueReminders } from '@/domain/reminders/occurrences';
import { formatReminderTime } from '@/domain/reminders/reminder-times';
import { useClock } from '@/hooks/use-clock';
import { useLocalValue } from '@/hooks/use-local-value';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import { NotificationOffer } from './notification-offer';
import { REMINDER_KINDS } from './reminder-kinds';
import { BANNER_DISMISSED_AT, IS_NOTIFICATION_OFFER_DISMISSED } from './reminder-values';
import { useReminders } from './use-reminders';

function describeReminder({ kind, time }: Reminder): string {
  return `${REMINDER_KINDS[kind].label} reminder · ${formatReminderTime(time)}`;
}

/** Shows the due reminders, whatever the permission. With none due, it may offer notifications on this phone. */
export function ReminderBanner() {
  const write = useWrite();
  const { dayStartHour } = useProfile();
  const reminders = useReminders();
  const dismissedAt = useLocalValue(BANNER_DISMISSED_AT);
  const isOfferDismissed = useLocalValue(IS_NOTIFICATION_OFFER_DISMISSED);
  const now = useClock((date) => startOfMinute(date).getTime());
  if (!reminders || dismissedAt === undefined || isOfferDismissed === undefined) return null;

  const dueReminders = listDueReminders(reminders, { now, dismissedAt, dayStartHour });
  const [latestReminder] = dueReminders;
  if (!latestReminder) {
    const dismissOffer = () => write((writer) => saveLocalValue(writer, IS_NOTIFICATION_OFFER_DISMISSED, true));
    return isOfferDismissed ? null : <NotificationOffer onDismiss={dismissOffer} />;
  }

  const { icon, area, dueTitle } = REMINDER_KINDS[latestReminder.kind];
  return (
    <NoticeCard
      icon={icon}
      area={area}
      title={dueTitle}
      message={dueReminders.map(describeReminder).join('\n')}
      onDismiss={() => write((writer) => saveLocalValue(writer, BANNER_DISMISSED_AT, now))}
    />
  );
}
