import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { NoticeCard } from '@/components/notice-card';
import { Section } from '@/components/section';
import { useSheet } from '@/components/sheets/use-sheet';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { createRecordId } from '@/database/record-id';
import type { Reminder } from '@/domain/records';
import { formatReminderTime } from '@/domain/reminders/reminder-times';
import { DEFAULT_REMINDERS, formatReminderSchedule } from '@/domain/reminders/reminders';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/services/services-context';
import { ExactAlarmOffer } from './exact-alarm-offer';
import { NotificationOffer } from './notification-offer';
import { REMINDER_KINDS } from './reminder-kinds';
import { ReminderSheet } from './reminder-sheet';
import { useNotificationPermission } from './use-notification-permission';
import { useReminders, useSaveReminder } from './use-reminders';

export function RemindersSection() {
  const openSheet = useSheet();
  const { reminderNotifier } = useServices();
  const reminders = useReminders();
  const permission = useNotificationPermission();
  if (!reminders || !permission) return <ListSkeleton rowCount={3} />;

  function openAddSheet(): void {
    const reminder = { ...DEFAULT_REMINDERS.meal, id: createRecordId(), time: '12:00', enabled: true };
    void openSheet((close) => <ReminderSheet reminder={reminder} isNew onClose={close} />);
  }

  return (
    <Section
      title="Reminders"
      trailing={
        <Button
          label="Add"
          aria-label="Add reminder"
          icon={Plus}
          variant="outline"
          size="small"
          onPress={openAddSheet}
        />
      }
    >
      <ListCard>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </ListCard>
      <Text variant="bodySmall" color="textSecondary">
        Tap a reminder to change its time and days.
      </Text>
      <NotificationOffer />
      {permission === 'granted' && <ExactAlarmOffer />}
      {permission === 'denied' && (
        <NoticeCard
          icon={BellOff}
          title="Notifications are off for this phone"
          message="Reminders still appear on Today."
          action={{ label: 'Open phone settings', onPress: reminderNotifier.openNotificationSettings }}
        />
      )}
    </Section>
  );
}

function ReminderRow({ reminder }: { reminder: Reminder }) {
  const openSheet = useSheet();
  const saveReminder = useSaveReminder();
  const { weekStart } = useProfile();
  const { label, icon, area } = REMINDER_KINDS[reminder.kind];

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={label}
          subtitle={formatReminderSchedule(reminder, weekStart)}
          icon={icon}
          area={area}
          trailing={false}
          onPress={() => openSheet((close) => <ReminderSheet reminder={reminder} onClose={close} />)}
        />
      </View>
      <Toggle
        label={`${label} reminder at ${formatReminderTime(reminder.time)}`}
        value={reminder.enabled}
        onChange={(enabled) => saveReminder({ ...reminder, enabled })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  summary: { flex: 1 },
});
