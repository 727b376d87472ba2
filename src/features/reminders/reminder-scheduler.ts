import { difference } from 'remeda';
import { findDeviceRegistration } from '@/database/repositories/device-registrations';
import { listReminders } from '@/database/repositories/reminders';
import type { Store } from '@/database/store';
import { isReminderNotificationId, planNotifications } from '@/domain/reminders/occurrences';
import { subscribeToForeground } from '@/services/app-events';
import type { ReminderNotifier } from '@/services/reminder-notifier';
import { createTaskQueue } from '@/services/task-queue';
import { refreshPermission } from './notification-permission';

/** Makes the pending notifications match the stored reminders and this phone's stored permission. */
export async function rescheduleReminders(store: Store, notifier: ReminderNotifier): Promise<void> {
  const scheduledIds = (await notifier.listScheduledIds()).filter(isReminderNotificationId);
  const registration = await findDeviceRegistration(store.database);
  const reminders = registration?.permission === 'granted' ? await listReminders(store.database) : [];

  const notifications = planNotifications(reminders, Date.now());
  const plannedIds = notifications.map(({ id }) => id);
  // Every call is made straight after the read. Sign-out closes the store before it cancels, so it cancels these too.
  await Promise.all([
    ...difference(scheduledIds, plannedIds).map((id) => notifier.cancel(id)),
    ...notifications.map((notification) => notifier.schedule(notification)),
  ]);
}

/** Reschedules now, after a change of reminders or permission, and on foreground, until the result is called. */
export function startReminderScheduler(store: Store, notifier: ReminderNotifier): () => void {
  const enqueueTask = createTaskQueue();

  function enqueueStep(runStep: typeof rescheduleReminders): void {
    enqueueTask(() => runStep(store, notifier)).catch((error: unknown) =>
      console.warn('Rescheduling stopped, and is retried on the next foreground', error)
    );
  }

  function refreshAndReschedule(): void {
    enqueueStep(refreshPermission);
    enqueueStep(rescheduleReminders);
  }

  const cleanups = [
    // Android repeats at a fixed interval, which drifts when the clock or the time zone changes.
    subscribeToForeground(refreshAndReschedule),
    // A pull must not write the permission back, because a phone restored from a backup shares its registration.
    store.subscribe((changedTopics) => {
      if (changedTopics.has('reminder') || changedTopics.has('deviceRegistration')) enqueueStep(rescheduleReminders);
    }),
  ];
  refreshAndReschedule();

  return () => cleanups.forEach((cleanup) => cleanup());
}
