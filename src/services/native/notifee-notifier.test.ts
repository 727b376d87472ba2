import { AlarmType, EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { notifeeModule } from '@test/fakes/notifee-module';
import { createNotifeeNotifier } from './notifee-notifier';

// Notifee's own JavaScript runs, validation included. Jest runs this file once for each platform.
jest.mock('@notifee/react-native', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.NotifeeApiModule = jest.requireActual('@test/fakes/notifee-module').notifeeModule;
  return jest.requireActual('@notifee/react-native');
});

const notifier = createNotifeeNotifier();
const reminder = { id: 'rest', triggerAt: Date.now() + 3_600_000, repeat: 'none' } as const;

const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { id: 'rest' } } };
const DELIVERED_EVENT = { ...PRESS_EVENT, type: EventType.DELIVERED };

async function fillPendingNotifications() {
  for (let index = 0; index < 70; index += 1) await notifier.schedule({ ...reminder, id: `run-${index}` });
}

beforeEach(() => notifeeModule.resetState());

it('shows only the fixed title and body', async () => {
  await notifier.schedule(reminder);

  expect(notifeeModule.pendingById.get('rest')?.notification).toMatchObject({
    title: 'Evenweek',
    body: 'You have a reminder in the app',
  });
});

it('schedules nothing without permission', async () => {
  notifeeModule.isAuthorised = false;

  await notifier.schedule(reminder);

  expect(await notifier.listScheduledIds()).toEqual([]);
});

it('schedules a deferred notification once permission is granted', async () => {
  notifeeModule.isAuthorised = false;
  await notifier.schedule(reminder);

  notifeeModule.isAuthorised = true;
  await notifier.requestPermission();

  expect(await notifier.listScheduledIds()).toEqual(['rest']);
});

it('drops a deferred notification that was cancelled', async () => {
  notifeeModule.isAuthorised = false;
  await notifier.schedule(reminder);
  await notifier.cancel('rest');

  notifeeModule.isAuthorised = true;
  await notifier.requestPermission();

  expect(await notifier.listScheduledIds()).toEqual([]);
});

it('does not prompt when it schedules', async () => {
  notifeeModule.isAuthorised = false;

  await notifier.schedule(reminder);

  expect(notifeeModule.promptCount).toBe(0);
});

it('resolves to the answer of the prompt', async () => {
  notifeeModule.isAuthorised = false;

  expect(await notifier.requestPermission()).toBe(false);
});

it('ignores a past timestamp', async () => {
  await notifier.schedule({ ...reminder, triggerAt: Date.now() - 1 });

  expect(await notifier.listScheduledIds()).toEqual([]);
});

it('cancels a notification whose scheduling is still under way', async () => {
  await Promise.all([notifier.schedule(reminder), notifier.cancel('rest')]);

  expect(await notifier.listScheduledIds()).toEqual([]);
});

it("stops at the platform's pending limit", async () => {
  await fillPendingNotifications();

  expect(await notifier.listScheduledIds()).toHaveLength(Platform.OS === 'android' ? 50 : 64);
});

it('replaces a pending notification at the limit', async () => {
  await fillPendingNotifications();

  await notifier.schedule({ ...reminder, id: 'run-0', triggerAt: reminder.triggerAt + 15_000 });

  expect(notifeeModule.pendingById.get('run-0')?.trigger.timestamp).toBe(reminder.triggerAt + 15_000);
});

it('reports presses and no other event', () => {
  const listener = jest.fn();
  notifier.subscribeToPresses(listener);

  DeviceEventEmitter.emit('app.notifee.notification-event', DELIVERED_EVENT);
  DeviceEventEmitter.emit('app.notifee.notification-event', PRESS_EVENT);

  expect(listener.mock.calls).toEqual([['rest']]);
});

if (Platform.OS === 'ios') {
  it('plays the default sound', async () => {
    await notifier.schedule(reminder);

    expect(notifeeModule.pendingById.get('rest')?.notification.ios?.sound).toBe('default');
  });

  it('reports a press in the background', () => {
    const listener = jest.fn();
    notifier.subscribeToPresses(listener);

    DeviceEventEmitter.emit('app.notifee.notification-event-background', PRESS_EVENT);

    expect(listener).toHaveBeenCalledWith('rest');
  });
}

if (Platform.OS === 'android') {
  it('creates the channel with a sound', async () => {
    await notifier.schedule(reminder);

    expect(notifeeModule.channels).toMatchObject([{ id: 'reminders', sound: 'default' }]);
  });

  it('sets the channel, the small icon and the action that opens the app', async () => {
    await notifier.schedule(reminder);

    expect(notifeeModule.pendingById.get('rest')?.notification.android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    });
  });

  it.each([
    { areExactAlarmsGranted: true, expected: 'SET_EXACT_AND_ALLOW_WHILE_IDLE' },
    { areExactAlarmsGranted: false, expected: 'SET_AND_ALLOW_WHILE_IDLE' },
  ] as const)(
    'uses $expected when areExactAlarmsGranted is $areExactAlarmsGranted',
    async ({ areExactAlarmsGranted, expected }) => {
      notifeeModule.areExactAlarmsGranted = areExactAlarmsGranted;

      await notifier.schedule(reminder);

      expect(notifeeModule.pendingById.get('rest')?.trigger.alarmManager).toEqual({ type: AlarmType[expected] });
    }
  );

  it('has no permission while the channel is blocked', async () => {
    notifeeModule.hasBlockedChannel = true;

    expect(await notifier.hasPermission()).toBe(false);
  });
}
