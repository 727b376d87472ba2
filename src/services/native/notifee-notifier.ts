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
  // Permission is often granted during a rest or a run, whose alerts were requested before it.
  const deferredById = new Map<string, ScheduledReminder>();
  const pressListeners = new Set<(id: string) => void>();

  async function scheduleWhenPermitted(reminder: ScheduledReminder): Promise<void> {
    deferredById.delete(reminder.id);
    if (await hasPermission()) await scheduleNotification(reminder);
    else deferredById.set(reminder.id, reminder);
  }

  async function scheduleDeferredReminders(): Promise<void> {
    for (const reminder of [...deferredById.values()]) await scheduleWhenPermitted(reminder);
  }

  function cancelNotification(id: string): Promise<void> {
    deferredById.delete(id);
    return notifee.cancelNotification(id);
  }

  function cancelAllNotifications(): Promise<void> {
    deferredById.clear();
    return notifee.cancelAllNotifications();
  }

  function handleEvent({ type, detail }: Event): void {
    const id = detail.notification?.id;
    if (type === EventType.PRESS && id) pressListeners.forEach((listener) => listener(id));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      await enqueueTask(scheduleDeferredReminders);
      return hasPermission();
    },
    hasPermission,
    openNotificationSettings: () => (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings()),
    hasExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule: (reminder) => enqueueTask(() => scheduleWhenPermitted(reminder)),
    listScheduledIds: () => enqueueTask(() => notifee.getTriggerNotificationIds()),
    cancel: (id) => enqueueTask(() => cancelNotification(id)),
    cancelAll: () => enqueueTask(cancelAllNotifications),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}
