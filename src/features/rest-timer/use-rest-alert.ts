import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '@/services/services-context';
import { useRestTimer } from './stored-rest-timer';

const REST_ALERT_ID = 'rest-timer';
const MAX_SIGNAL_DELAY_MS = 2000;

function signalRestEnd(endsAt: number): void {
  // A timeout that came due in the background fires on the return to the app, after the notification.
  if (Date.now() - endsAt > MAX_SIGNAL_DELAY_MS) return;
  void notificationAsync(NotificationFeedbackType.Success);
  AccessibilityInfo.announceForAccessibility('Rest is over');
}

/** Keeps one notification scheduled for the end of the rest, and signals the end while the app is open. */
export function useRestAlert(): void {
  const { reminderNotifier } = useServices();
  const timer = useRestTimer();

  useEffect(() => {
    if (timer === undefined) return;
    const request = timer
      ? reminderNotifier.schedule({ id: REST_ALERT_ID, triggerAt: timer.endsAt, repeat: 'none' })
      : reminderNotifier.cancel(REST_ALERT_ID);
    request.catch((error: unknown) => console.error('Rest alert was not updated', error));
  }, [timer, reminderNotifier]);

  useEffect(() => {
    if (!timer) return;
    const timeout = setTimeout(() => signalRestEnd(timer.endsAt), timer.endsAt - Date.now());
    return () => clearTimeout(timeout);
  }, [timer]);
}
