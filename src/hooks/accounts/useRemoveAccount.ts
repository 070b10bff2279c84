import { useServices } from '../../context/ServicesContext';
import type { Account } from '../../types/api';
import { useToast } from '../useToast';

/** Returns a function that removes an account and reports the outcome in a toast. */
export function useRemoveAccount(): (account: Account) => Promise<void> {
  const { accountService } = useServices();
  const showToast = useToast();
  return ({ id, displayName }) =>
    accountService.removeAccount(id).then(
      () => showToast(`Signed out of ${displayName}`),
      () => showToast(`Couldn’t sign out of ${displayName}. Try again.`),
    );
}
