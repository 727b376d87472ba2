import { createReminder } from '@test/factories/reminders';
import { addDefaultReminders, formatReminderDays } from './reminders';

it('replaces a default reminder with the stored one of the same id', () => {
  const reminders = addDefaultReminders([createReminder({ id: 'meal', time: '19:00' })]);

  expect(reminders.map(({ time }) => time)).toEqual(['19:00', '17:00', '20:30']);
});

it('orders an added reminder by time within its kind', () => {
  const reminders = addDefaultReminders([createReminder({ id: 'early', kind: 'workout', time: '06:00' })]);

  expect(reminders.map(({ id }) => id)).toEqual(['meal', 'early', 'workout', 'checkin']);
});

it.each([
  { days: [0, 1, 2, 3, 4, 5, 6], weekStart: 1, expected: 'Every day' },
  { days: [5, 4, 3, 2, 1], weekStart: 1, expected: 'Mon – Fri' },
  { days: [1, 3, 5], weekStart: 1, expected: 'Mon, Wed, Fri' },
  { days: [0, 6], weekStart: 1, expected: 'Sat, Sun' },
  { days: [0, 6], weekStart: 0, expected: 'Sun, Sat' },
])('formats $days as "$expected"', ({ days, weekStart, expected }) => {
  expect(formatReminderDays(days, weekStart)).toBe(expected);
});
