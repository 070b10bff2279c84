import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../device/keyValueStore';
import type { SecureStorage } from '../../device/secureStorage';
import type { Account } from '../../types/api';
import { createRecordStore } from '../storage/recordStore';
import { accountSchema } from './schemas';

const ACTIVE_ACCOUNT_KEY = 'accounts/activeAccountId';

const accountRecordSchema = z.object({
  id: z.string(),
  account: accountSchema,
  /** The key of the session token in secure storage. */
  tokenRef: z.string(),
  /** True from the user's removal until the server confirms it. */
  isRemoved: z.boolean(),
});
type AccountRecord = z.infer<typeof accountRecordSchema>;

export type AccountState = { accounts: Account[]; activeAccountId: string | null };
export type AccountRemovedListener = (accountId: string) => void | Promise<void>;

export type AccountStore = {
  store: StoreApi<AccountState>;
  load(): Promise<void>;
  /** Returns null for an unknown or removed account. */
  getSessionToken(accountId: string): string | null;
  /** Adds a linked account or replaces the one with its id, keeping the active account. */
  saveAccount(account: Account, sessionToken: string): Promise<void>;
  /** Does nothing for an unknown or removed account. */
  updateAccount(account: Account): Promise<void>;
  markExpired(accountId: string): Promise<void>;
  setActiveAccount(accountId: string): Promise<void>;
  /** Hides the account and deletes its data. Its token is kept until `confirmRemoval`. */
  removeAccount(accountId: string): Promise<void>;
  listPendingRemovals(): { accountId: string; sessionToken: string | null }[];
  confirmRemoval(accountId: string): Promise<void>;
  /** `removeAccount` awaits `listener`. Returns the function that unsubscribes. */
  onAccountRemoved(listener: AccountRemovedListener): () => void;
};

type Dependencies = { keyValueStore: KeyValueStore; secureStorage: SecureStorage };

export function createAccountStore({ keyValueStore, secureStorage }: Dependencies): AccountStore {
  const store = createStore<AccountState>(() => ({ accounts: [], activeAccountId: null }));
  const recordStore = createRecordStore({
    keyValueStore,
    name: 'accounts',
    schema: accountRecordSchema,
  });
  const records = new Map<string, AccountRecord>();
  const sessionTokens = new Map<string, string | null>();
  const removalListeners = new Set<AccountRemovedListener>();

  function publishState(preferredAccountId = store.getState().activeAccountId): void {
    store.setState(buildState([...records.values()], preferredAccountId));
  }

  function publishRecord(record: AccountRecord): void {
    records.set(record.id, record);
    publishState();
  }

  function findLinkedRecord(accountId: string): AccountRecord | null {
    const record = records.get(accountId);
    return record && !record.isRemoved ? record : null;
  }

  async function updateAccount(account: Account): Promise<void> {
    const record = findLinkedRecord(account.id);
    if (!record) return;
    publishRecord({ ...record, account });
    await recordStore.putMany([{ ...record, account }]);
  }

  return {
    store,
    updateAccount,

    async load() {
      for (const record of await recordStore.loadAll()) {
        const sessionToken = await secureStorage.getItem(record.tokenRef);
        sessionTokens.set(record.id, sessionToken);
        // Secure storage can lose a token, as when Android's keystore is reset.
        const status = sessionToken === null ? 'expired' : record.account.status;
        records.set(record.id, { ...record, account: { ...record.account, status } });
      }
      publishState(await keyValueStore.getItem(ACTIVE_ACCOUNT_KEY));
    },

    getSessionToken: (accountId) =>
      findLinkedRecord(accountId) && (sessionTokens.get(accountId) ?? null),

    async saveAccount(account, sessionToken) {
      const record = {
        id: account.id,
        account,
        tokenRef: buildTokenRef(account.id),
        isRemoved: false,
      };
      await secureStorage.setItem(record.tokenRef, sessionToken);
      await recordStore.putMany([record]);
      sessionTokens.set(account.id, sessionToken);
      publishRecord(record);
    },

    async markExpired(accountId) {
      const account = findLinkedRecord(accountId)?.account;
      if (account?.status === 'active') await updateAccount({ ...account, status: 'expired' });
    },

    async setActiveAccount(accountId) {
      if (!findLinkedRecord(accountId)) return;
      publishState(accountId);
      await keyValueStore.setItem(ACTIVE_ACCOUNT_KEY, accountId);
    },

    async removeAccount(accountId) {
      const record = findLinkedRecord(accountId);
      if (!record) return;
      publishRecord({ ...record, isRemoved: true });
      try {
        // Stored last, so that an interrupted clean-up leaves an account to remove again.
        await Promise.all([...removalListeners].map((listener) => listener(accountId)));
        await recordStore.putMany([{ ...record, isRemoved: true }]);
      } catch (error) {
        publishRecord(record);
        throw error;
      }
    },

    listPendingRemovals: () =>
      [...records.values()]
        .filter((record) => record.isRemoved)
        .map(({ id }) => ({ accountId: id, sessionToken: sessionTokens.get(id) ?? null })),

    async confirmRemoval(accountId) {
      const record = records.get(accountId);
      if (!record?.isRemoved) return;
      await secureStorage.removeItem(record.tokenRef);
      await recordStore.removeMany([accountId]);
      records.delete(accountId);
      sessionTokens.delete(accountId);
    },

    onAccountRemoved(listener) {
      removalListeners.add(listener);
      return () => removalListeners.delete(listener);
    },
  };
}

/** Lists linked accounts oldest first. The first is active unless `preferredAccountId` is listed. */
function buildState(records: AccountRecord[], preferredAccountId: string | null): AccountState {
  const accounts = records
    .filter((record) => !record.isRemoved)
    .map((record) => record.account)
    .sort((first, second) => Date.parse(first.addedAt) - Date.parse(second.addedAt));
  const activeAccount = accounts.find(({ id }) => id === preferredAccountId) ?? accounts[0];
  return { accounts, activeAccountId: activeAccount?.id ?? null };
}

/** Escapes the characters that secure storage refuses in a key. */
function buildTokenRef(accountId: string): string {
  const escapedId = accountId.replace(
    /[^A-Za-z0-9-]/g,
    (character) => `_${character.charCodeAt(0)}_`,
  );
  return `sessionToken.${escapedId}`;
}
