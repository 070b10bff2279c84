import { createAccountStore } from '../../src/services/accounts/accountStore';
import { createServiceCatalog } from '../../src/services/accounts/serviceCatalog';
import { createServices, type Services } from '../../src/services/createServices';
import type { Account } from '../../src/types/api';
import { createFakeDevice, type FakeDevice } from '../fake-device';
import { createFakeServer, FAKE_API_URL, type FakeServer } from '../fake-server/createFakeServer';
import { getSessionToken, type FakeData } from '../fake-server/data';

/** What outlives a launch of the app: the server, and the device with its storage. */
export type TestEnvironment = { server: FakeServer; device: FakeDevice };

const openServers: FakeServer[] = [];

afterEach(() => openServers.splice(0).forEach((server) => server.close()));

/** The accounts in `data` are linked on the device too, and the first one is active. */
export async function createTestEnvironment(
  data: Partial<FakeData> = {},
): Promise<TestEnvironment> {
  const server = createFakeServer(data);
  openServers.push(server);
  const device = createFakeDevice(server.fetch);
  if (data.accounts?.length) {
    await storeAccounts(device, data.accounts);
    await createServiceCatalog(device).saveServices(server.data.services);
  }
  return { server, device };
}

async function storeAccounts(device: FakeDevice, accounts: Account[]): Promise<void> {
  const accountStore = createAccountStore(device);
  for (const account of accounts)
    await accountStore.saveAccount(account, getSessionToken(account.id));
  if (accounts[0]) await accountStore.setActiveAccount(accounts[0].id);
}

/** Builds and loads the app's real services, without starting their background work. */
export async function loadServices(device: FakeDevice): Promise<Services> {
  const services = createServices(device, FAKE_API_URL);
  // A garbage collection timer would keep Jest's process alive.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await services.load();
  return services;
}
