import type { TokenStorage } from '@/services/services';

const STORAGE_KEY = 'preview.session';

export const browserTokenStorage: TokenStorage = {
  readValue: () => Promise.resolve(localStorage.getItem(STORAGE_KEY)),
  writeValue: (value) => Promise.resolve(localStorage.setItem(STORAGE_KEY, value)),
  deleteValue: () => Promise.resolve(localStorage.removeItem(STORAGE_KEY)),
};
