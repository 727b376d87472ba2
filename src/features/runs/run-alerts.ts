import { range } from 'remeda';
import type { ReminderNotifier } from '@/services/reminder-notifier';
import { createTaskQueue } from '@/services/task-queue';

// Reminders leave 24 of the system's pending notifications free, and the rest timer uses one.
const MAX_PENDING_ALERTS = 23;

// Without a queue, a pause could cancel an alert before the previous call had scheduled it.
const enqueueTask = createTaskQueue();

/** Replaces all pending run alerts with the first `MAX_PENDING_ALERTS` of `triggerTimesSec`, in epoch seconds. */
export function replaceRunAlerts(notifier: ReminderNotifier, triggerTimesSec: number[]): void {
  enqueueTask(async () => {
    for (const index of range(0, MAX_PENDING_ALERTS)) {
      const id = `run-${index}`;
      const triggerAtSec = triggerTimesSec[index];
      if (triggerAtSec === undefined) await notifier.cancel(id);
      else await notifier.schedule({ id, triggerAt: triggerAtSec * 1000, repeat: 'none' });
    }
  }).catch((error: unknown) => console.error('Run alerts were not replaced', error));
}
