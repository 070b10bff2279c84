import type { SecureStorage } from '../../../src/device/secureStorage';

const KEY_PREFIX = 'secure/';

export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
