import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../hooks/accounts/useAccount';
import { useServiceInfo } from '../../hooks/accounts/useServiceInfo';
import type { RemotePhotoSource } from '../../services/photos/photoSource';
import type { Account } from '../../types/api';
import { getNextMonthStart } from '../../utils/months';
import { StatusBanners } from '../lists/StatusBanners';
import { CategoryTabs } from '../ui/CategoryTabs';
import { EmptyState } from '../ui/EmptyState';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AlbumsTab } from './AlbumsTab';
import { ContactsTab } from './ContactsTab';
import { FavouritesTab } from './FavouritesTab';
import { GroupsTab } from './GroupsTab';
import { LibraryHeader } from './LibraryHeader';
import { listTabs, type LibraryTab } from './libraryTabs';
import { PhotosTab } from './PhotosTab';

type LibraryViewProps = {
  accountId: string;
  /** Omitted beside the sources sidebar, as is `onSwitchAccount`. */
  onBack?: () => void;
  onSwitchAccount?: (accountId: string) => void;
};

/** Everything that one account holds, in the tabs that its service has. */
export function LibraryView({ accountId, ...props }: LibraryViewProps) {
  const account = useAccount(accountId);
  // The key resets the tab, the month and the filter when the account changes.
  if (account) return <AccountLibrary key={account.id} account={account} {...props} />;

  return (
    <View className="flex-1">
      <ScreenHeader title="Library" onBack={props.onBack} />
      <EmptyState
        icon="person-circle-outline"
        title="Signed out"
        message="This account is no longer on this device."
      />
    </View>
  );
}

type AccountLibraryProps = Omit<LibraryViewProps, 'accountId'> & { account: Account };

function AccountLibrary({ account, onBack, onSwitchAccount }: AccountLibraryProps) {
  const accountId = account.id;
  const tabs = listTabs(useServiceInfo(account.service));
  const [tab, setTab] = useState<LibraryTab>('photos');
  const [month, setMonth] = useState<Date | null>(null);
  const source = useMemo(() => getPhotoSource(tab, accountId, month), [tab, accountId, month]);

  return (
    <View className="flex-1">
      <LibraryHeader
        account={account}
        slideshowSource={source}
        onBack={onBack}
        onSwitchAccount={onSwitchAccount}
      />
      <StatusBanners accountId={accountId} />
      {tabs.length > 1 && <CategoryTabs tabs={tabs} selectedKey={tab} onSelect={setTab} />}
      {source?.kind === 'photos' && (
        <PhotosTab account={account} source={source} month={month} onMonthChange={setMonth} />
      )}
      {source?.kind === 'favourites' && <FavouritesTab source={source} />}
      {source?.kind === 'contacts' && <ContactsTab accountId={accountId} source={source} />}
      {tab === 'albums' && <AlbumsTab accountId={accountId} />}
      {tab === 'groups' && <GroupsTab accountId={accountId} />}
    </View>
  );
}

/** Returns null for the tabs that list no photos. */
function getPhotoSource(
  tab: LibraryTab,
  accountId: string,
  month: Date | null,
): RemotePhotoSource | null {
  if (tab === 'albums' || tab === 'groups') return null;
  if (tab !== 'photos' || month === null) return { kind: tab, accountId };
  return { kind: tab, accountId, addedBefore: getNextMonthStart(month).toISOString() };
}
