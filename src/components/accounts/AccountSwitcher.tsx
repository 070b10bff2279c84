import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useActiveAccount, useSetActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import { AccountPicker } from './AccountPicker';

/** In a narrower window the name would truncate the screen's title. */
const MIN_WIDTH_FOR_NAME = 375;

/** Shows and switches the active account. A guest sees nothing. */
export function AccountSwitcher() {
  const accounts = useAccounts();
  const activeAccount = useActiveAccount();
  const setActiveAccount = useSetActiveAccount();
  const scaledWidth = useScaledWindowWidth();
  if (!activeAccount) return null;

  return (
    <AccountPicker
      title="Switch account"
      accounts={accounts}
      selectedAccount={activeAccount}
      onSelect={(account) => setActiveAccount(account.id)}
      isNameVisible={scaledWidth >= MIN_WIDTH_FOR_NAME}
      hasManagementRows
    />
  );
}
