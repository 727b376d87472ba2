import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '@/services/services';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readValue: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeValue: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
