import type { TokenStorage } from '@/services/services';

const KEY_PREFIX = 'preview.';

export const browserTokenStorage: TokenStorage = {
  readValue: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  writeValue: (key, value) => Promise.resolve(localStorage.setItem(KEY_PREFIX + key, value)),
  deleteValue: (key) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + key)),
};
