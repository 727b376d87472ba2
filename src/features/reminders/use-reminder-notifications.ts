import { router } from 'expo-router';
import { useEffect } from 'react';
import { isReminderNotificationId } from '@/domain/reminders/occurrences';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/services/services-context';
import { startReminderScheduler } from './reminder-scheduler';

function handlePress(notificationId: string): void {
  // The alert of a rest or a run returns to the workout that is already on screen.
  if (!isReminderNotificationId(notificationId)) return;
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Keeps the reminders scheduled, and opens Today when one is pressed. A cold start opens there anyway. */
export function useReminderNotifications(): void {
  const { store } = useAccount();
  const { reminderNotifier } = useServices();
  useEffect(() => startReminderScheduler(store, reminderNotifier), [store, reminderNotifier]);
  useEffect(() => reminderNotifier.subscribeToPresses(handlePress), [reminderNotifier]);
}
