import type { SecureStorage } from '../../src/device/secureStorage';

/** The rule that expo-secure-store enforces. */
const KEY_PATTERN = /^[\w.-]+$/;

export type FakeSecureStorage = SecureStorage & { values: Map<string, string> };

export function createFakeSecureStorage(): FakeSecureStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (!KEY_PATTERN.test(key)) throw new Error(`key "${key}" does not match ${KEY_PATTERN}`);
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
