import Bell from 'lucide-react-native/icons/bell';
import { NoticeCard } from '@/components/notice-card';
import { useNotificationPermission, useRequestPermission } from './use-notification-permission';
import { useReminders } from './use-reminders';

/** Appears when reminders have arrived from another phone and this one has not been asked yet. */
export function NotificationOffer({ onDismiss }: { onDismiss?: () => unknown }) {
  const reminders = useReminders();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();
  if (permission !== 'unasked' || !reminders?.some(({ enabled }) => enabled)) return null;

  return (
    <NoticeCard
      icon={Bell}
      title="Your reminders are here"
      message="They appear on Today, and can be notifications too."
      action={{ label: 'Show on this phone', onPress: requestPermission }}
      onDismiss={onDismiss}
    />
  );
}
