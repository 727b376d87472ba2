import { range } from 'remeda';
import type { ReminderNotifier } from '@/services/reminder-notifier';

// Reminders leave 24 of the system's pending notifications free, and the rest timer uses one.
const MAX_PENDING_ALERTS = 23;

/** Replaces all pending run alerts with the first `MAX_PENDING_ALERTS` of `triggerTimesSec`, in epoch seconds. */
export function replaceRunAlerts(notifier: ReminderNotifier, triggerTimesSec: number[]): void {
  const requests = range(0, MAX_PENDING_ALERTS).map((index) => {
    const id = `run-${index}`;
    const triggerAtSec = triggerTimesSec[index];
    if (triggerAtSec === undefined) return notifier.cancel(id);
    return notifier.schedule({ id, triggerAt: triggerAtSec * 1000, repeat: 'none' });
  });
  Promise.all(requests).catch((error: unknown) => console.error('Run alerts were not replaced', error));
}
