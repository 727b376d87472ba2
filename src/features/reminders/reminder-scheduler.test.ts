import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import type { Store } from '@/database/store';
import { createReminder } from '@test/factories/reminders';
import { RecordingNotifier } from '@test/fakes/recording-notifier';
import { createStore, saveRecords } from '@test/sqlite';
import { refreshPermission, requestPermissionOnce } from './notification-permission';
import { rescheduleReminders, startReminderScheduler } from './reminder-scheduler';

const reminder = createReminder({ time: '18:00' });

let store: Store;
let notifier: RecordingNotifier;

beforeEach(async () => {
  await AsyncStorage.clear();
  store = await createStore();
  notifier = new RecordingNotifier();
  await saveRecords(store, 'reminder', [reminder]);
});

it('schedules nothing on an unasked phone whose system allows notifications by default', async () => {
  notifier.isGranted = true;
  await refreshPermission(store, notifier);

  await rescheduleReminders(store, notifier);

  expect(await notifier.listScheduledIds()).toEqual([]);
});

it('schedules once the member allows notifications in system settings', async () => {
  notifier.promptAnswer = false;
  await requestPermissionOnce(store, notifier);

  notifier.isGranted = true;
  const stopScheduler = startReminderScheduler(store, notifier);

  await waitFor(async () => expect(await notifier.listScheduledIds()).toEqual(['reminder-18:00']));
  stopScheduler();
});

it('cancels the previous time of a changed reminder', async () => {
  await requestPermissionOnce(store, notifier);
  await rescheduleReminders(store, notifier);

  await saveRecords(store, 'reminder', [{ ...reminder, time: '19:00' }]);
  await rescheduleReminders(store, notifier);

  expect(await notifier.listScheduledIds()).toEqual(['reminder-19:00']);
});

it('keeps the alert of a running rest', async () => {
  await notifier.schedule({ id: 'rest', triggerAt: Date.now() + 90_000, repeat: 'none' });

  await rescheduleReminders(store, notifier);

  expect(await notifier.listScheduledIds()).toEqual(['rest']);
});
