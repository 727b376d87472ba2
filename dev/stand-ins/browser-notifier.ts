import type { ReminderNotifier } from '@/services/reminder-notifier';

const PERMISSION_KEY = 'preview.notificationPermission';
const EXACT_ALARMS_KEY = 'preview.exactAlarms';
const REMINDER_KEY_PREFIX = 'preview.reminder.';
const PRESS_CHANNEL_NAME = 'preview.notificationPress';

function promptForPermission(storageKey: string, question: string): boolean {
  const isGranted = confirm(question);
  localStorage.setItem(storageKey, isGranted ? 'granted' : 'denied');
  return isGranted;
}

function simulateSystemSettings(storageKey: string, question: string): Promise<void> {
  promptForPermission(storageKey, question);
  // A phone returns to the foreground from its settings.
  document.dispatchEvent(new Event('visibilitychange'));
  return Promise.resolve();
}

function listReminderKeys(): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(REMINDER_KEY_PREFIX));
}

/**
 * Confirm dialogs stand in for the system's prompt and settings. Scheduled reminders are listed in localStorage and
 * never fire. An id posted to the BroadcastChannel PRESS_CHANNEL_NAME stands in for a press.
 */
export const browserNotifier: ReminderNotifier = {
  requestPermission: () =>
    Promise.resolve(promptForPermission(PERMISSION_KEY, 'Allow Evenweek to send you notifications?')),
  hasPermission: () => Promise.resolve(localStorage.getItem(PERMISSION_KEY) === 'granted'),
  openNotificationSettings: () => simulateSystemSettings(PERMISSION_KEY, 'System settings: allow notifications?'),
  hasExactAlarms: () => Promise.resolve(localStorage.getItem(EXACT_ALARMS_KEY) !== 'denied'),
  openExactAlarmSettings: () => simulateSystemSettings(EXACT_ALARMS_KEY, 'System settings: allow exact alarms?'),
  schedule: (reminder) =>
    Promise.resolve(localStorage.setItem(REMINDER_KEY_PREFIX + reminder.id, JSON.stringify(reminder))),
  listScheduledIds: () => Promise.resolve(listReminderKeys().map((key) => key.slice(REMINDER_KEY_PREFIX.length))),
  cancel: (id) => Promise.resolve(localStorage.removeItem(REMINDER_KEY_PREFIX + id)),
  cancelAll: () => Promise.resolve(listReminderKeys().forEach((key) => localStorage.removeItem(key))),
  subscribeToPresses(listener) {
    const channel = new BroadcastChannel(PRESS_CHANNEL_NAME);
    channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
    return () => channel.close();
  },
};
