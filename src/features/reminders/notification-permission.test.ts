import AsyncStorage from '@react-native-async-storage/async-storage';
import { findDeviceRegistration } from '@/database/repositories/device-registrations';
import type { Store } from '@/database/store';
import { RecordingNotifier } from '@test/fakes/recording-notifier';
import { createStore } from '@test/sqlite';
import { requestPermissionOnce } from './notification-permission';

let store: Store;
let notifier: RecordingNotifier;

beforeEach(async () => {
  await AsyncStorage.clear();
  store = await createStore();
  notifier = new RecordingNotifier();
});

it('stores a denial in the DeviceRegistration', async () => {
  notifier.promptAnswer = false;

  await requestPermissionOnce(store, notifier);

  expect(await findDeviceRegistration(store.database)).toMatchObject({
    permission: 'denied',
    askedAt: expect.any(Number),
  });
});

it('prompts once for two overlapping requests', async () => {
  await Promise.all([requestPermissionOnce(store, notifier), requestPermissionOnce(store, notifier)]);

  expect(notifier.promptCount).toBe(1);
});

it('does not prompt again for another account on the same phone', async () => {
  await requestPermissionOnce(store, notifier);

  await requestPermissionOnce(await createStore(), notifier);

  expect(notifier.promptCount).toBe(1);
});
