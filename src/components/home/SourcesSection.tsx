import { View } from 'react-native';

import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useOpenLibrary } from '../../hooks/library/useOpenLibrary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { AccountCard } from './AccountCard';
import { CardRow } from './CardRow';
import { SourceCard } from './SourceCard';
import { SourceIcon } from './SourceIcon';

export function SourcesSection() {
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  const openLibrary = useOpenLibrary();

  if (accounts.length === 0) {
    return (
      <View className="mx-4 mt-4 gap-1 rounded-2xl bg-surface p-4">
        <Text variant="strong">Bring your own photos</Text>
        <Text variant="secondary">
          Sign in to Flickr or your cloud storage to browse and upload.
        </Text>
        <Button
          label="Add account"
          icon="add"
          className="mt-2 max-w-sm"
          onPress={() => navigation.push('AddAccount')}
        />
      </View>
    );
  }

  return (
    <>
      <SectionHeader
        title="Your sources"
        className="px-4"
        action={{
          label: 'Manage',
          accessibilityLabel: 'Manage accounts',
          onPress: () => navigation.push('Accounts'),
        }}
      />
      <CardRow>
        {accounts.map((account) => (
          <AccountCard key={account.id} account={account} onPress={() => openLibrary(account.id)} />
        ))}
        <SourceCard
          title="Add a source"
          subtitle="Link an account"
          onPress={() => navigation.push('AddAccount')}
        >
          <View className="flex-1 items-center justify-center rounded-2xl bg-surface">
            <SourceIcon name="add" />
          </View>
        </SourceCard>
      </CardRow>
    </>
  );
}
