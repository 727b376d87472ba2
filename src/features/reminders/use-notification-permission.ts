import type { NotificationPermission } from '@/api/generated/schema';
import { findDeviceRegistration } from '@/database/repositories/device-registrations';
import { useAccount } from '@/hooks/use-account';
import { useStoreQuery } from '@/hooks/use-store-query';
import { useServices } from '@/services/services-context';
import { requestPermissionOnce } from './notification-permission';

/** Returns undefined while loading. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useStoreQuery({
    key: ['notificationPermission'],
    topics: ['deviceRegistration'],
    read: async (database) => (await findDeviceRegistration(database))?.permission ?? 'unasked',
  });
}

export function useRequestPermission(): () => Promise<void> {
  const { store } = useAccount();
  const { reminderNotifier } = useServices();
  return () => requestPermissionOnce(store, reminderNotifier);
}
