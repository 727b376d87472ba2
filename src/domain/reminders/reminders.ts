import { sortBy, uniqueBy } from 'remeda';
import { reminderKindValues, type ReminderKind } from '@/api/generated/schema';
import { formatWeekday } from '@/domain/date-format';
import { listWeekdays } from '@/domain/dates';
import type { Reminder } from '@/domain/records';
import { formatReminderTime } from './reminder-times';

const EVERY_DAY = listWeekdays(0);

/** Stored only once changed. The ids are fixed, so that two phones cannot duplicate one. */
export const DEFAULT_REMINDERS: Record<ReminderKind, Reminder> = {
  meal: { id: 'meal', kind: 'meal', time: '18:00', days: EVERY_DAY, enabled: false },
  workout: { id: 'workout', kind: 'workout', time: '17:00', days: [1, 3, 5], enabled: false },
  checkin: { id: 'checkin', kind: 'checkin', time: '20:30', days: EVERY_DAY, enabled: false },
};

export function isDefaultReminder({ id, kind }: Reminder): boolean {
  return id === DEFAULT_REMINDERS[kind].id;
}

/** Returns at least one reminder of each kind, ordered by kind and time. */
export function addDefaultReminders(storedReminders: Reminder[]): Reminder[] {
  const reminders = uniqueBy([...storedReminders, ...Object.values(DEFAULT_REMINDERS)], ({ id }) => id);
  return sortBy(
    reminders,
    (reminder) => reminderKindValues.indexOf(reminder.kind),
    (reminder) => reminder.time
  );
}

/** Returns "Every day", a range such as "Mon – Fri", or a list such as "Mon, Wed". */
export function formatReminderDays(days: number[], weekStart: number): string {
  const weekdays = listWeekdays(weekStart);
  const labels = weekdays.filter((day) => days.includes(day)).map((day) => formatWeekday(day, 'shortWeekday'));
  if (labels.length === EVERY_DAY.length) return 'Every day';

  const firstIndex = weekdays.findIndex((day) => days.includes(day));
  const isRange = weekdays.slice(firstIndex, firstIndex + labels.length).every((day) => days.includes(day));
  return isRange && labels.length > 2 ? `${labels[0]} – ${labels.at(-1)}` : labels.join(', ');
}

export function formatReminderSchedule({ time, days }: Reminder, weekStart: number): string {
  return `${formatReminderTime(time)} · ${formatReminderDays(days, weekStart)}`;
}
