import type { Services } from '@/services/services';
import { getApiUrl } from './api-url';
import { nativeDatabases } from './native-databases';
import { nativeFiles } from './native-files';
import { nativeSharing } from './native-sharing';
import { createNotifeeNotifier } from './notifee-notifier';
import { secureTokenStorage } from './secure-token-storage';

export function createNativeServices(): Services {
  return {
    apiUrl: getApiUrl(),
    databases: nativeDatabases,
    tokenStorage: secureTokenStorage,
    reminderNotifier: createNotifeeNotifier(),
    files: nativeFiles,
    sharing: nativeSharing,
  };
}
