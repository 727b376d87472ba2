import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { LIGHT_COLORS } from '@/constants/colors';
import type { ReminderNotifier, ScheduledReminder } from '@/services/reminder-notifier';
import { createTaskQueue } from '@/services/task-queue';

const IS_ANDROID = Platform.OS === 'android';
const MAX_PENDING_COUNT = IS_ANDROID ? 50 : 64;
const REPEAT_FREQUENCIES = { none: RepeatFrequency.NONE, daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };

const CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  sound: 'default',
  importance: AndroidImportance.HIGH,
};

const NOTIFICATION: Notification = {
  title: 'Evenweek',
  body: 'You have a reminder in the app',
  android: {
    channelId: CHANNEL.id,
    // plugins/with-notification-icon.js adds this drawable.
    smallIcon: 'notification_icon',
    color: LIGHT_COLORS.primaryBorder,
    // Without a press action, Android does not open the app.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
};

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL.id));
}

async function hasExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function scheduleNotification({ id, triggerAt, repeat }: ScheduledReminder): Promise<void> {
  if (!(await hasPermission())) return;
  const pendingIds = await notifee.getTriggerNotificationIds();
  if (pendingIds.length >= MAX_PENDING_COUNT && !pendingIds.includes(id)) return;

  await notifee.createChannel(CHANNEL);
  // Given an exact alarm that Android denies, Notifee schedules nothing and does not reject.
  const alarmType = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  // Notifee throws for a past timestamp, so this check follows every other await.
  if (triggerAt <= Date.now()) return;
  await notifee.createTriggerNotification(
    { ...NOTIFICATION, id },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt,
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
      alarmManager: { type: alarmType },
    }
  );
}

/** Registers Notifee's one background handler, so it must be called once, while the entry file is evaluated. */
export function createNotifeeNotifier(): ReminderNotifier {
  // Scheduling takes several native calls, and a later cancellation would otherwise overtake it.
  const enqueueTask = createTaskQueue();
  const pressListeners = new Set<(id: string) => void>();

  function handleEvent({ type, detail }: Event): void {
    const id = detail.notification?.id;
    if (type === EventType.PRESS && id) pressListeners.forEach((listener) => listener(id));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      return hasPermission();
    },
    hasPermission,
    openNotificationSettings: () => (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings()),
    hasExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule: (reminder) => enqueueTask(() => scheduleNotification(reminder)),
    listScheduledIds: () => enqueueTask(() => notifee.getTriggerNotificationIds()),
    cancel: (id) => enqueueTask(() => notifee.cancelNotification(id)),
    cancelAll: () => enqueueTask(() => notifee.cancelAllNotifications()),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}
