import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NotificationPermission } from '@/api/generated/schema';
import { writeRecords } from '@/database/record-writer';
import { saveDevicePermission } from '@/database/repositories/device-registrations';
import type { Store } from '@/database/store';
import type { ReminderNotifier } from '@/services/reminder-notifier';
import { createTaskQueue } from '@/services/task-queue';

// Belongs to the phone and holds no account data, so it survives sign-out and deletion.
const HAS_REQUESTED_KEY = 'hasRequestedPermission';

// Two quick taps must not prompt twice, and an open prompt must not be read as a denial.
const enqueueTask = createTaskQueue();

async function readPermission(notifier: ReminderNotifier): Promise<NotificationPermission> {
  // Android reports a denial before it has ever asked.
  if ((await AsyncStorage.getItem(HAS_REQUESTED_KEY)) === null) return 'unasked';
  return (await notifier.hasPermission()) ? 'granted' : 'denied';
}

/** Copies the system's current permission into this phone's DeviceRegistration. */
export async function refreshPermission(store: Store, notifier: ReminderNotifier): Promise<void> {
  const permission = await enqueueTask(() => readPermission(notifier));
  await writeRecords(store, (writer) => saveDevicePermission(writer, permission, Date.now()));
}

/** Shows the system prompt unless this phone has shown it before, and stores the answer. */
export async function requestPermissionOnce(store: Store, notifier: ReminderNotifier): Promise<void> {
  await enqueueTask(async () => {
    if ((await readPermission(notifier)) !== 'unasked') return;
    // The flag is set first, so that a process killed during the prompt does not ask again.
    await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
    await notifier.requestPermission();
  });
  await refreshPermission(store, notifier);
}
