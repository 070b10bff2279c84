import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import { createFakeNetwork, OFFLINE, WIFI } from '../../../dev/fake-device/network';
import { createFakeSecureStorage } from '../../../dev/fake-device/secureStorage';
import { createFakeSignInBrowser } from '../../../dev/fake-device/signInBrowser';
import { createFakeServer, FAKE_API_URL } from '../../../dev/fake-server/createFakeServer';
import { getSessionToken } from '../../../dev/fake-server/data';
import { RouteError } from '../../../dev/fake-server/route';
import { createAccountService } from '../../../src/services/accounts/accountService';
import { createAccountStore } from '../../../src/services/accounts/accountStore';
import { createServiceCatalog } from '../../../src/services/accounts/serviceCatalog';
import { createApiClient } from '../../../src/services/api/apiClient';

const STUDIO_ID = 'account-studio';

function setUpService() {
  const server = createFakeServer();
  const device = {
    keyValueStore: createFakeKeyValueStore(),
    secureStorage: createFakeSecureStorage(),
    signInBrowser: createFakeSignInBrowser(),
    network: createFakeNetwork(),
  };
  const accountStore = createAccountStore(device);
  const api = createApiClient({
    apiUrl: FAKE_API_URL,
    fetch: server.fetch,
    getSessionToken: accountStore.getSessionToken,
    onUnauthorized: accountStore.markExpired,
  });
  const serviceCatalog = createServiceCatalog(device);
  const service = createAccountService({ ...device, api, accountStore, serviceCatalog });

  function signInAs(displayName: string) {
    device.signInBrowser.openSignIn.mockResolvedValueOnce(
      `lightstack://link?authorizationCode=${displayName}`,
    );
    return service.linkAccount('flickr');
  }
  return {
    ...device,
    server,
    accountStore,
    service,
    signInAs,
    getState: accountStore.store.getState,
  };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('linking', () => {
  test('a new account becomes the active one', async () => {
    const { signInAs, getState } = setUpService();
    await signInAs('Archive');

    expect(await signInAs('Studio')).toMatchObject({ outcome: 'added' });
    expect(getState().activeAccountId).toBe(STUDIO_ID);
  });

  test('a later sign-in identifies the installation with an existing token', async () => {
    const { signInAs, server } = setUpService();
    await signInAs('Studio');
    await signInAs('Archive');

    const requests = server.listRequests('post', '/accounts/link/start');
    expect(requests.map(({ headers }) => headers.get('Authorization'))).toEqual([
      null,
      `Bearer ${getSessionToken(STUDIO_ID)}`,
    ]);
  });

  test('the same identity repairs an expired account in place', async () => {
    const { signInAs, accountStore, getState } = setUpService();
    await signInAs('Studio');
    await accountStore.markExpired(STUDIO_ID);

    expect(await signInAs('Studio')).toMatchObject({ outcome: 'repaired' });
    expect(getState().accounts).toMatchObject([{ id: STUDIO_ID, status: 'active' }]);
  });

  test.each([
    [null, { outcome: 'cancelled' }],
    ['lightstack://link?error=access_denied', { outcome: 'cancelled' }],
    [
      'lightstack://link?error=link_failed&message=No+access',
      { outcome: 'failed', message: 'No access' },
    ],
  ])('the browser result %s stores nothing', async (redirectUrl, expectedResult) => {
    const { service, signInBrowser, secureStorage, keyValueStore } = setUpService();
    signInBrowser.openSignIn.mockResolvedValueOnce(redirectUrl);

    expect(await service.linkAccount('flickr')).toEqual(expectedResult);
    expect([...secureStorage.values, ...keyValueStore.values]).toEqual([]);
  });

  test('no answer for 15 s fails and stores nothing', async () => {
    const { signInAs, server, secureStorage } = setUpService();
    server.addFault({ kind: 'stall', path: '/accounts/link/complete' });

    const result = signInAs('Studio').catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toMatchObject({ code: 'timeout' });
    expect(secureStorage.values.size).toBe(0);
  });
});

describe('removal', () => {
  test('offline, the token is kept until the server confirms after a reconnect', async () => {
    const { signInAs, service, server, network, secureStorage } = setUpService();
    await signInAs('Studio');
    service.start();
    server.addFault({ kind: 'unreachable' });
    network.setState(OFFLINE);

    await service.removeAccount(STUDIO_ID);
    await jest.advanceTimersByTimeAsync(0);
    expect(secureStorage.values.size).toBe(1);

    server.clearFaults();
    network.setState(WIFI);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.data.accounts).toEqual([]);
    expect(secureStorage.values.size).toBe(0);
  });

  test.each([
    [401, 0],
    [503, 1],
  ])('status %i leaves %i stored tokens', async (status, expectedCount) => {
    const { signInAs, service, server, secureStorage } = setUpService();
    await signInAs('Studio');
    server.addFault({
      kind: 'error',
      method: 'delete',
      error: new RouteError(status, 'error', ''),
    });

    await service.removeAccount(STUDIO_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(secureStorage.values.size).toBe(expectedCount);
  });
});

describe('synchronisation', () => {
  test('adopts the status that the server reports for each account', async () => {
    const { signInAs, service, server, getState } = setUpService();
    await signInAs('Archive');
    await signInAs('Studio');
    server.expireAccount(STUDIO_ID);

    await service.synchronize();

    expect(getState().accounts.map(({ status }) => status)).toEqual(['active', 'expired']);
  });

  test('a gateway error changes no status', async () => {
    const { signInAs, service, server, getState } = setUpService();
    await signInAs('Studio');
    server.addFault({ kind: 'html', status: 502 });

    await service.synchronize();

    expect(getState().accounts).toMatchObject([{ status: 'active' }]);
  });

  test('stores the capabilities for a later launch without a connection', async () => {
    const { service, server, keyValueStore } = setUpService();
    await service.synchronize();

    const catalog = createServiceCatalog({ keyValueStore });
    await catalog.load();

    expect(Object.values(catalog.store.getState().services)).toEqual(server.data.services);
  });
});
