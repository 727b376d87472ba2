import { set } from 'date-fns/set';
import { groupBy, sortBy, unique, uniqueBy } from 'remeda';
import { getMemberDate, getWeekday, listDates, parseLocalDate, shiftDate, toLocalDate } from '@/domain/dates';
import type { Reminder } from '@/domain/records';
import { parseReminderTime } from './reminder-times';

const NOTIFICATION_ID_PREFIX = 'reminder-';
// Android holds 50 pending notifications, and 24 of them stay free for runs and rests.
const MAX_NOTIFICATION_COUNT = 26;
// Keeps a reminder from late in the day due across the day boundary.
const MIN_DUE_DURATION_MS = 3 * 60 * 60 * 1000;

type ReminderNotification = { id: string; triggerAt: number; repeat: 'daily' | 'weekly' };

/** Returns epoch milliseconds from yesterday to a week ahead. Each is built on its own date, so clock changes apply. */
function listOccurrences(time: string, days: number[], now: number): number[] {
  const { hour, minute } = parseReminderTime(time);
  const today = toLocalDate(now);
  return listDates({ startDate: shiftDate(today, -1), endDate: shiftDate(today, 7) })
    .filter((date) => days.includes(getWeekday(date)))
    .map((date) => set(parseLocalDate(date), { hours: hour, minutes: minute }).getTime());
}

function planNotificationsAt(time: string, days: number[], now: number): ReminderNotification[] {
  const id = NOTIFICATION_ID_PREFIX + time;
  const findNextOccurrence = (weekdays: number[]) =>
    Math.min(...listOccurrences(time, weekdays, now).filter((occurrence) => occurrence > now));

  if (days.length === 7) return [{ id, triggerAt: findNextOccurrence(days), repeat: 'daily' }];
  return days.map((day) => ({ id: `${id}-${day}`, triggerAt: findNextOccurrence([day]), repeat: 'weekly' }));
}

/** Returns the soonest repeating notifications. Reminders at the same time share one, since all read the same. */
export function planNotifications(reminders: Reminder[], now: number): ReminderNotification[] {
  const enabledReminders = reminders.filter(({ enabled }) => enabled);
  const notifications = Object.entries(groupBy(enabledReminders, ({ time }) => time)).flatMap(([time, group]) =>
    planNotificationsAt(time, unique(group.flatMap(({ days }) => days)), now)
  );
  return sortBy(notifications, ({ triggerAt }) => triggerAt).slice(0, MAX_NOTIFICATION_COUNT);
}

/** Tells a reminder's notification from the alert of a rest or a run. */
export function isReminderNotificationId(id: string): boolean {
  return id.startsWith(NOTIFICATION_ID_PREFIX);
}

type DueOptions = { now: number; dismissedAt: number; dayStartHour: number };

/** Returns the latest reminder of each kind that fell due on the member's day after `dismissedAt`, latest first. */
export function listDueReminders(reminders: Reminder[], { now, dismissedAt, dayStartHour }: DueOptions): Reminder[] {
  const today = getMemberDate(now, dayStartHour);
  const dueOccurrences = reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) => listOccurrences(reminder.time, reminder.days, now).map((dueAt) => ({ reminder, dueAt })))
    .filter(({ dueAt }) => dismissedAt < dueAt && dueAt <= now)
    .filter(({ dueAt }) => getMemberDate(dueAt, dayStartHour) === today || now - dueAt < MIN_DUE_DURATION_MS);
  const dueReminders = sortBy(dueOccurrences, [({ dueAt }) => dueAt, 'desc']).map(({ reminder }) => reminder);
  return uniqueBy(dueReminders, ({ kind }) => kind);
}
