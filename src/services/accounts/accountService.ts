import type { Network } from '../../device/network';
import type { SignInBrowser } from '../../device/signInBrowser';
import type { Account, Service, ServiceId } from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { isNotFoundError, isSignInError } from '../api/apiError';
import {
  completeLink,
  deleteAccount,
  fetchAccount,
  fetchServices,
  startLink,
} from './accountRequests';
import type { AccountStore } from './accountStore';
import { isSameIdentity } from './identity';
import type { ServiceCatalog } from './serviceCatalog';

export type LinkResult =
  | { outcome: 'added' | 'repaired' | 'alreadyLinked'; account: Account }
  | { outcome: 'cancelled' }
  | { outcome: 'failed'; message: string | null };

export type AccountService = {
  /** Synchronises now and on each reconnect. Returns the function that stops it. */
  start(): () => void;
  /** Refreshes services and accounts, and repeats unconfirmed removals. Never rejects. */
  synchronize(): Promise<void>;
  /** Resolves to the services that the server offers, and stores them in the catalog. */
  refreshServices(): Promise<Service[]>;
  /** Runs a sign-in. Rejects with an `ApiError`, storing nothing, when a call fails. */
  linkAccount(service: ServiceId, accountIdToRepair?: string): Promise<LinkResult>;
  /** Resolves once the device has forgotten the account, without waiting for the server. */
  removeAccount(accountId: string): Promise<void>;
};

type Dependencies = {
  api: ApiClient;
  accountStore: AccountStore;
  serviceCatalog: ServiceCatalog;
  signInBrowser: SignInBrowser;
  network: Network;
};

export function createAccountService({
  api,
  accountStore,
  serviceCatalog,
  signInBrowser,
  network,
}: Dependencies): AccountService {
  const listAccounts = (): Account[] => accountStore.store.getState().accounts;

  async function refreshServices(): Promise<Service[]> {
    const services = await fetchServices(api);
    await serviceCatalog.saveServices(services);
    return services;
  }

  async function refreshAccount({ id }: Account): Promise<void> {
    const sessionToken = accountStore.getSessionToken(id);
    const account = await fetchAccount(api, id);
    // A sign-in that completed meanwhile has stored a newer record.
    const isCurrent = sessionToken === accountStore.getSessionToken(id);
    if (account && isCurrent) await accountStore.updateAccount(account);
  }

  /** A removal that fails stays pending, with its token, for the next call. */
  async function sendPendingRemovals(): Promise<void> {
    await Promise.allSettled(
      accountStore.listPendingRemovals().map(async ({ accountId, sessionToken }) => {
        if (sessionToken)
          await deleteAccount(api, accountId, sessionToken).catch(rethrowUnlessGone);
        await accountStore.confirmRemoval(accountId);
      }),
    );
  }

  async function synchronize(): Promise<void> {
    await Promise.allSettled([
      refreshServices(),
      sendPendingRemovals(),
      ...listAccounts().map(refreshAccount),
    ]);
  }

  async function storeLink(account: Account, sessionToken: string): Promise<LinkResult> {
    const previousAccount = listAccounts().find((other) => isSameIdentity(other, account));
    await accountStore.saveAccount(account, sessionToken);
    if (previousAccount?.id !== account.id) await accountStore.setActiveAccount(account.id);
    if (!previousAccount) return { outcome: 'added', account };
    return { outcome: previousAccount.status === 'active' ? 'alreadyLinked' : 'repaired', account };
  }

  return {
    synchronize,
    refreshServices,

    start() {
      let wasConnected = true;
      void synchronize();
      return network.subscribe(({ isConnected }) => {
        if (isConnected && !wasConnected) void synchronize();
        wasConnected = isConnected;
      });
    },

    async linkAccount(service, accountIdToRepair) {
      const knownAccount =
        listAccounts().find(({ status }) => status === 'active') ?? listAccounts()[0];
      const { returnUrl } = signInBrowser;
      const { authorizeUrl, linkSecret } = await startLink(
        api,
        { service, returnUrl },
        accountIdToRepair ?? knownAccount?.id,
      );

      const redirectUrl = await signInBrowser.openSignIn(authorizeUrl);
      if (redirectUrl === null) return { outcome: 'cancelled' };
      const parameters = new URL(redirectUrl).searchParams;
      const authorizationCode = parameters.get('authorizationCode');
      if (!authorizationCode) {
        if (parameters.get('error') === 'access_denied') return { outcome: 'cancelled' };
        return { outcome: 'failed', message: parameters.get('message') };
      }

      const { account, sessionToken } = await completeLink(api, { authorizationCode, linkSecret });
      return storeLink(account, sessionToken);
    },

    async removeAccount(accountId) {
      await accountStore.removeAccount(accountId);
      void sendPendingRemovals();
    },
  };
}

/** The server refuses the token of an account that it has already deleted. */
function rethrowUnlessGone(error: unknown): void {
  if (!isSignInError(error) && !isNotFoundError(error)) throw error;
}
