import { useServices } from '../../context/ServicesContext';
import { isSameIdentity } from '../../services/accounts/identity';
import { countPendingJobs } from '../../services/uploads/queueState';
import type { Account } from '../../types/api';

/**
 * Returns a function that removes the older accounts with the identity of `account`. One with
 * pending uploads stays, because the queue may hold the only copy of a photo.
 */
export function useRemoveSupersededAccounts(): (account: Account) => Promise<void> {
  const { accountService, accountStore, uploadQueue } = useServices();
  return async (account) => {
    const supersededAccounts = accountStore.store
      .getState()
      .accounts.filter((other) => other.id !== account.id && isSameIdentity(other, account))
      .filter(({ id }) => countPendingJobs(uploadQueue.store.getState(), id) === 0);
    for (const { id } of supersededAccounts) await accountService.removeAccount(id);
  };
}
