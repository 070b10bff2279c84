import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useActiveAccount, useSetActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { AccountPicker } from './AccountPicker';

/** Shows and switches the active account. A guest sees nothing. */
export function AccountSwitcher() {
  const accounts = useAccounts();
  const activeAccount = useActiveAccount();
  const setActiveAccount = useSetActiveAccount();
  if (!activeAccount) return null;

  return (
    <AccountPicker
      title="Switch account"
      accounts={accounts}
      selectedAccount={activeAccount}
      onSelect={(account) => setActiveAccount(account.id)}
      hasManagementRows
    />
  );
}
