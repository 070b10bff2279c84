import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import { createFakeSecureStorage } from '../../../dev/fake-device/secureStorage';
import { buildAccount } from '../../../dev/fake-server/records';
import { createAccountStore } from '../../../src/services/accounts/accountStore';

const FIELD_NOTES = buildAccount({ id: 'flickr:1@N01' });
const STUDIO = buildAccount({ displayName: 'Studio', addedAt: '2026-07-01T12:00:00Z' });

async function setUpTwoAccounts() {
  const device = {
    keyValueStore: createFakeKeyValueStore(),
    secureStorage: createFakeSecureStorage(),
  };
  const accountStore = createAccountStore(device);
  await accountStore.saveAccount(FIELD_NOTES, 'field-notes-token');
  await accountStore.saveAccount(STUDIO, 'studio-token');

  async function relaunchApp() {
    const relaunchedStore = createAccountStore(device);
    await relaunchedStore.load();
    return relaunchedStore;
  }
  return { ...device, accountStore, relaunchApp };
}

test('the accounts, their tokens and the active one survive a relaunch', async () => {
  const { accountStore, relaunchApp } = await setUpTwoAccounts();
  await accountStore.setActiveAccount(STUDIO.id);

  const { store, getSessionToken } = await relaunchApp();

  expect(store.getState()).toEqual({ accounts: [FIELD_NOTES, STUDIO], activeAccountId: STUDIO.id });
  expect(getSessionToken(FIELD_NOTES.id)).toBe('field-notes-token');
});

test('tokens are written to secure storage only', async () => {
  const { keyValueStore, secureStorage } = await setUpTwoAccounts();

  expect([...secureStorage.values.values()]).toEqual(['field-notes-token', 'studio-token']);
  expect([...keyValueStore.values.values()].join()).not.toContain('studio-token');
});

test('expiring one account leaves the other active', async () => {
  const { accountStore, relaunchApp } = await setUpTwoAccounts();

  await accountStore.markExpired(STUDIO.id);

  const { accounts } = (await relaunchApp()).store.getState();
  expect(accounts.map(({ status }) => status)).toEqual(['active', 'expired']);
});

test('accounts restored without their tokens are expired', async () => {
  const { secureStorage, relaunchApp } = await setUpTwoAccounts();
  secureStorage.values.clear();

  const { accounts } = (await relaunchApp()).store.getState();

  expect(accounts.map(({ status }) => status)).toEqual(['expired', 'expired']);
});

test('removing the active account activates another', async () => {
  const { accountStore } = await setUpTwoAccounts();

  await accountStore.removeAccount(FIELD_NOTES.id);

  expect(accountStore.store.getState()).toEqual({ accounts: [STUDIO], activeAccountId: STUDIO.id });
});

test('the token of a removed account serves only its pending removal', async () => {
  const { accountStore, relaunchApp } = await setUpTwoAccounts();
  await accountStore.removeAccount(STUDIO.id);

  const { getSessionToken, listPendingRemovals } = await relaunchApp();

  expect(getSessionToken(STUDIO.id)).toBeNull();
  expect(listPendingRemovals()).toEqual([{ accountId: STUDIO.id, sessionToken: 'studio-token' }]);
});

test('a late update does not restore a removed account', async () => {
  const { accountStore } = await setUpTwoAccounts();
  await accountStore.removeAccount(STUDIO.id);

  await accountStore.updateAccount(STUDIO);

  expect(accountStore.store.getState().accounts).toEqual([FIELD_NOTES]);
});

test('a late confirmation keeps an account that was linked again', async () => {
  const { accountStore, relaunchApp } = await setUpTwoAccounts();
  await accountStore.removeAccount(STUDIO.id);
  await accountStore.saveAccount(STUDIO, 'new-token');

  await accountStore.confirmRemoval(STUDIO.id);

  expect((await relaunchApp()).getSessionToken(STUDIO.id)).toBe('new-token');
});

test('a failed clean-up keeps the account', async () => {
  const { accountStore } = await setUpTwoAccounts();
  accountStore.onAccountRemoved(() => Promise.reject(new Error('disk error')));

  await expect(accountStore.removeAccount(STUDIO.id)).rejects.toThrow('disk error');

  expect(accountStore.store.getState().accounts).toEqual([FIELD_NOTES, STUDIO]);
});
