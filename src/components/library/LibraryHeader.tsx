import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useSetActiveAccount } from '../../hooks/accounts/useActiveAccount';
import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RemotePhotoSource } from '../../services/photos/photoSource';
import type { Account } from '../../types/api';
import { AccountSheet } from '../accounts/AccountSheet';
import { SlideshowButton } from '../grid/SlideshowButton';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

type LibraryHeaderProps = {
  account: Account;
  slideshowSource: RemotePhotoSource | null;
  onBack?: () => void;
  onSwitchAccount?: (accountId: string) => void;
};

/** A `ScreenHeader` whose title switches the account when there are several. */
export function LibraryHeader({
  account,
  slideshowSource,
  onBack,
  onSwitchAccount,
}: LibraryHeaderProps) {
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  const setActiveAccount = useSetActiveAccount();
  const canSearch = useServiceInfo(account.service)?.capabilities.search;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function switchAccount({ id }: Account): void {
    setActiveAccount(id);
    onSwitchAccount?.(id);
  }

  function openSearch(): void {
    // "Me" in Search means the active account.
    setActiveAccount(account.id);
    navigation.navigate('Tabs', { screen: 'SearchTab' });
  }

  const title = (
    <Text
      role="heading"
      variant={onBack ? 'section' : 'title'}
      numberOfLines={1}
      className="shrink"
    >
      {account.displayName}
    </Text>
  );

  return (
    <View className={`min-h-[60px] flex-row items-center py-2 pr-3.5 ${onBack ? 'pl-1' : 'pl-4'}`}>
      {onBack && <IconButton icon="chevron-back" label="Back" variant="plain" onPress={onBack} />}
      <View className="flex-1 flex-row pr-2">
        {onSwitchAccount && accounts.length > 1 ? (
          <Pressable
            role="button"
            aria-label={`Switch account, ${account.displayName}`}
            onPress={() => setIsSheetOpen(true)}
            className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
          >
            {title}
            <Icon name="chevron-down" size={16} />
          </Pressable>
        ) : (
          title
        )}
      </View>
      <View className="flex-row gap-1">
        {canSearch && <IconButton icon="search" label="Search photos" onPress={openSearch} />}
        {slideshowSource && <SlideshowButton source={slideshowSource} />}
      </View>
      <AccountSheet
        title="Switch account"
        accounts={accounts}
        selectedAccount={account}
        onSelect={switchAccount}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        hasManagementRows
      />
    </View>
  );
}
