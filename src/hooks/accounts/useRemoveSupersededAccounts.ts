import { useServices } from '../../context/ServicesContext';
import { isSameIdentity } from '../../services/accounts/identity';
import type { Account } from '../../types/api';

/**
 * Returns a function that removes the older accounts with the identity of `account`, which takes
 * over their pending uploads.
 */
export function useRemoveSupersededAccounts(): (account: Account) => Promise<void> {
  const { accountService, accountStore, uploadQueue } = useServices();
  return async (account) => {
    const supersededAccounts = accountStore.store
      .getState()
      .accounts.filter((other) => other.id !== account.id && isSameIdentity(other, account));
    for (const { id } of supersededAccounts) {
      await uploadQueue.reassignJobs(id, account.id);
      // After a failed write the stored jobs still refer to the old account.
      if (!uploadQueue.store.getState().hasStorageError) await accountService.removeAccount(id);
    }
  };
}
