import { useSetActiveAccount } from '../accounts/useActiveAccount';
import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that opens an account and makes it active, so that Upload targets it. */
export function useOpenLibrary(): (accountId: string) => void {
  const navigation = useAppNavigation();
  const setActiveAccount = useSetActiveAccount();
  return (accountId) => {
    setActiveAccount(accountId);
    navigation.push('Library', { accountId });
  };
}
