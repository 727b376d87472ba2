import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import type { ReminderNotifier } from '@/services/reminder-notifier';

const REPEAT_FREQUENCIES = { none: RepeatFrequency.NONE, daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };

function isAuthorised(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function selectAlarmType(settings: NotificationSettings): AlarmType {
  // With exact alarms denied, Notifee schedules nothing and does not reject.
  return settings.android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export const notifeeNotifier: ReminderNotifier = {
  requestPermission: async () => isAuthorised(await notifee.requestPermission()),
  hasPermission: async () => isAuthorised(await notifee.getNotificationSettings()),
  async schedule({ id, triggerAt, repeat }) {
    const settings = await notifee.getNotificationSettings();
    if (!isAuthorised(settings) || triggerAt <= Date.now()) return;

    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: 'Reminders',
      sound: 'default',
      importance: AndroidImportance.HIGH,
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: 'Evenweek',
        body: 'You have a reminder in the app',
        android: { channelId, pressAction: { id: 'default' } },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        repeatFrequency: REPEAT_FREQUENCIES[repeat],
        alarmManager: { type: selectAlarmType(settings) },
      }
    );
  },
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};
