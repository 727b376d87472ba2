import { createReminder } from '@test/factories/reminders';
import { listDueReminders, planNotifications } from './occurrences';

const TUESDAY_NOON = Date.parse('2027-01-12T12:00');

describe('planNotifications', () => {
  it('uses one daily notification for a reminder on every day', () => {
    expect(planNotifications([createReminder({ time: '18:00' })], TUESDAY_NOON)).toEqual([
      { id: 'reminder-18:00', triggerAt: Date.parse('2027-01-12T18:00'), repeat: 'daily' },
    ]);
  });

  it('starts a weekday whose time has passed in the next week', () => {
    expect(planNotifications([createReminder({ time: '12:00', days: [2, 4] })], TUESDAY_NOON)).toEqual([
      { id: 'reminder-12:00-4', triggerAt: Date.parse('2027-01-14T12:00'), repeat: 'weekly' },
      { id: 'reminder-12:00-2', triggerAt: Date.parse('2027-01-19T12:00'), repeat: 'weekly' },
    ]);
  });

  it('plans nothing for a disabled reminder', () => {
    expect(planNotifications([createReminder({ enabled: false })], TUESDAY_NOON)).toEqual([]);
  });

  it('merges reminders at the same time', () => {
    const reminders = [createReminder({ kind: 'meal' }), createReminder({ kind: 'workout', days: [1] })];

    expect(planNotifications(reminders, TUESDAY_NOON)).toHaveLength(1);
  });

  it('keeps the 26 soonest notifications', () => {
    const times = ['13:00', '14:00', '15:00', '16:00', '17:00'];
    const reminders = times.map((time) => createReminder({ time, days: [1, 2, 3, 4, 5, 6] }));

    const notifications = planNotifications(reminders, TUESDAY_NOON);

    expect(notifications).toHaveLength(26);
    expect(notifications.at(-1)?.triggerAt).toBe(Date.parse('2027-01-18T13:00'));
  });
});

describe('listDueReminders', () => {
  const options = { now: TUESDAY_NOON, dismissedAt: 0, dayStartHour: 0 };

  it.each([
    { title: 'is due at its time', time: '12:00', overrides: {}, expectedCount: 1 },
    { title: 'is not due before its time', time: '12:05', overrides: {}, expectedCount: 0 },
    { title: 'stays due for the day', time: '06:00', overrides: {}, expectedCount: 1 },
    { title: 'is not due once dismissed', time: '12:00', overrides: { dismissedAt: TUESDAY_NOON }, expectedCount: 0 },
    { title: "follows a shift worker's day", time: '22:00', overrides: { dayStartHour: 14 }, expectedCount: 1 },
    {
      title: 'stays due just after midnight',
      time: '23:30',
      overrides: { now: Date.parse('2027-01-13T00:20') },
      expectedCount: 1,
    },
  ])('$title', ({ time, overrides, expectedCount }) => {
    expect(listDueReminders([createReminder({ time })], { ...options, ...overrides })).toHaveLength(expectedCount);
  });

  it('returns the latest reminder of each kind', () => {
    const breakfast = createReminder({ time: '07:00' });
    const workout = createReminder({ kind: 'workout', time: '08:00' });
    const lunch = createReminder({ time: '11:30' });

    expect(listDueReminders([breakfast, workout, lunch], options)).toEqual([lunch, workout]);
  });
});
