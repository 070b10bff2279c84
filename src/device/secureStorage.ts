/** The keychain on iOS and the keystore on Android. Keys match `[A-Za-z0-9._-]+`. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};
