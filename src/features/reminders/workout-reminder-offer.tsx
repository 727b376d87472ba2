import BellRing from 'lucide-react-native/icons/bell-ring';
import { NoticeCard } from '@/components/notice-card';
import { saveLocalValue } from '@/database/local-values';
import { formatReminderSchedule } from '@/domain/reminders/reminders';
import { useLocalValue } from '@/hooks/use-local-value';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import { ExactAlarmOffer } from './exact-alarm-offer';
import { IS_WORKOUT_OFFER_DISMISSED } from './reminder-values';
import { useNotificationPermission } from './use-notification-permission';
import { useReminders, useSaveReminder } from './use-reminders';

/** Offers what the alerts of a rest or a run still need on this phone: a reminder, and then exact alarms. */
export function WorkoutReminderOffer() {
  const write = useWrite();
  const saveReminder = useSaveReminder();
  const { weekStart } = useProfile();
  const permission = useNotificationPermission();
  const isDismissed = useLocalValue(IS_WORKOUT_OFFER_DISMISSED) ?? true;
  const workoutReminders = useReminders()?.filter(({ kind }) => kind === 'workout') ?? [];
  const reminder = workoutReminders.find(({ enabled }) => enabled) ?? workoutReminders[0];
  if (isDismissed || !reminder) return null;

  const dismissOffer = () => write((writer) => saveLocalValue(writer, IS_WORKOUT_OFFER_DISMISSED, true));
  if (permission === 'granted') return <ExactAlarmOffer onDismiss={dismissOffer} />;
  if (permission !== 'unasked') return null;

  return (
    <NoticeCard
      icon={BellRing}
      area="workout"
      title="Alerts on a locked screen"
      message={`To get them, turn on your workout reminder (${formatReminderSchedule(reminder, weekStart)}).`}
      action={{
        label: reminder.enabled ? 'Show on this phone' : 'Turn on reminder',
        onPress: () => saveReminder({ ...reminder, enabled: true }),
      }}
      onDismiss={dismissOffer}
    />
  );
}
