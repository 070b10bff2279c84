import type { Account } from '../../types/api';
import { useAccounts } from '../accounts/useAccounts';
import { useActiveAccount } from '../accounts/useActiveAccount';
import { useServiceCatalog } from '../accounts/useServiceInfo';

/** Returns the active account if its service has public photos, otherwise the first such account. */
export function usePublicServiceAccount(): Account | null {
  const services = useServiceCatalog();
  const account = [useActiveAccount(), ...useAccounts()].find(
    (candidate) => candidate && services[candidate.service]?.capabilities.publicBrowsing,
  );
  return account ?? null;
}

/**
 * Returns the account that Explore, group search and Search use. Null, to browse as a guest, when
 * there is none or it needs a sign-in.
 */
export function usePublicBrowsingAccount(): Account | null {
  const account = usePublicServiceAccount();
  return account?.status === 'active' ? account : null;
}
