import { reloadAppAsync } from 'expo';
import { subscribeToForeground } from '@/services/app-events';

function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Hermes keeps the time zone of its launch in `Date`, and React Native never resets it. After travel, a new runtime
 * puts today and the reminders in the new zone.
 */
export function reloadOnTimeZoneChange(): void {
  const launchTimeZone = getSystemTimeZone();
  subscribeToForeground(() => {
    if (getSystemTimeZone() !== launchTimeZone) void reloadAppAsync('The system time zone changed');
  });
}
