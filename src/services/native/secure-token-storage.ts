import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '@/services/services';

const STORAGE_KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readValue: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeValue: (value) => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
