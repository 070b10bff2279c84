import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AccountRow } from '../../components/accounts/AccountRow';
import { SignOutSheet } from '../../components/accounts/SignOutSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useOpenLibrary } from '../../hooks/library/useOpenLibrary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Account } from '../../types/api';

export function AccountsScreen() {
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  const openLibrary = useOpenLibrary();
  // The account outlives `isOpen`, so that the sheet keeps its text while it slides away.
  const [signOut, setSignOut] = useState<{ account: Account; isOpen: boolean } | null>(null);
  const addAction = { label: 'Add account', onPress: () => navigation.navigate('AddAccount') };

  return (
    <Screen isNarrow>
      <ScreenHeader title="Accounts" onBack={navigation.goBack} />
      {accounts.length === 0 ? (
        <EmptyState
          icon="person-circle-outline"
          title="No accounts yet"
          message="Add an account to browse your own photos and upload new ones."
          action={addAction}
        />
      ) : (
        <ScrollView contentContainerClassName="px-4 pb-8">
          {accounts.map((account) => (
            <AccountRow
              key={account.id}
              account={account}
              onOpen={() => openLibrary(account.id)}
              onSignOut={() => setSignOut({ account, isOpen: true })}
            />
          ))}
          <Button {...addAction} icon="add" className="mt-6" />
        </ScrollView>
      )}
      {signOut && (
        <SignOutSheet {...signOut} onClose={() => setSignOut({ ...signOut, isOpen: false })} />
      )}
    </Screen>
  );
}
