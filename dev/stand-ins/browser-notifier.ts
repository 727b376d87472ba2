import type { ReminderNotifier } from '@/services/reminder-notifier';

const PERMISSION_KEY = 'preview.notificationPermission';
const REMINDER_KEY_PREFIX = 'preview.reminder.';

/** A confirm dialog stands in for the system prompt. Scheduled reminders are listed in localStorage and never fire. */
export const browserNotifier: ReminderNotifier = {
  requestPermission() {
    const isGranted = confirm('Allow Evenweek to send you notifications?');
    localStorage.setItem(PERMISSION_KEY, isGranted ? 'granted' : 'denied');
    return Promise.resolve(isGranted);
  },
  hasPermission: () => Promise.resolve(localStorage.getItem(PERMISSION_KEY) === 'granted'),
  schedule: (reminder) =>
    Promise.resolve(localStorage.setItem(REMINDER_KEY_PREFIX + reminder.id, JSON.stringify(reminder))),
  cancel: (id) => Promise.resolve(localStorage.removeItem(REMINDER_KEY_PREFIX + id)),
  cancelAll() {
    const reminderKeys = Object.keys(localStorage).filter((key) => key.startsWith(REMINDER_KEY_PREFIX));
    reminderKeys.forEach((key) => localStorage.removeItem(key));
    return Promise.resolve();
  },
};
