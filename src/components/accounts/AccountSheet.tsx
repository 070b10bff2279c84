import { View } from 'react-native';

import { useServiceCatalog } from '../../hooks/accounts/useServiceInfo';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Account } from '../../types/api';
import { joinSummary } from '../../utils/summaries';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export type AccountChoice = {
  accounts: Account[];
  selectedAccount: Account;
  onSelect: (account: Account) => void;
};

type AccountSheetProps = AccountChoice & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Adds the rows "Add account" and "Manage accounts". */
  hasManagementRows?: boolean;
};

export function AccountSheet({
  accounts,
  selectedAccount,
  onSelect,
  isOpen,
  onClose,
  title,
  hasManagementRows = false,
}: AccountSheetProps) {
  const navigation = useAppNavigation();
  const services = useServiceCatalog();
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label="Accounts">
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            role="radio"
            leading={<Avatar name={account.displayName} url={account.avatarUrl} />}
            title={account.displayName}
            subtitle={joinSummary([
              services[account.service]?.name,
              account.status !== 'active' && 'Sign-in expired',
            ])}
            isChecked={account.id === selectedAccount.id}
            onPress={closeAndRun(() => onSelect(account))}
          />
        ))}
      </View>
      {hasManagementRows && (
        <View className="mt-2 border-t border-border pt-1">
          <ListRow
            icon="add"
            title="Add account"
            onPress={closeAndRun(() => navigation.navigate('AddAccount'))}
          />
          <ListRow
            icon="people-outline"
            title="Manage accounts"
            onPress={closeAndRun(() => navigation.navigate('Accounts'))}
          />
        </View>
      )}
    </Sheet>
  );
}
