import { View } from 'react-native';

import { ExpiredAccountBanner } from '../../components/accounts/ExpiredAccountBanner';
import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { SearchFilters } from '../../components/search/SearchFilters';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import {
  usePublicBrowsingAccount,
  usePublicServiceAccount,
} from '../../hooks/photos/usePublicBrowsingAccount';
import { usePhotoSearch } from '../../hooks/search/usePhotoSearch';
import { useIsOffline } from '../../hooks/useIsOffline';

export function SearchScreen() {
  const linkedAccountId = usePublicServiceAccount()?.id ?? null;
  // The key discards one account's criteria, such as its contact, when another takes over.
  return <AccountSearch key={linkedAccountId} linkedAccountId={linkedAccountId} />;
}

function AccountSearch({ linkedAccountId }: { linkedAccountId: string | null }) {
  const account = usePublicBrowsingAccount();
  const accountId = account?.id ?? null;
  const isOffline = useIsOffline();
  const search = usePhotoSearch(accountId);
  const submitText = (text: string): void => search.submitSearch({ text });

  return (
    <Screen>
      <ScreenHeader title="Search">
        {search.source && !isOffline && <SlideshowButton source={search.source} />}
      </ScreenHeader>
      {!isOffline && <ExpiredAccountBanner accountId={linkedAccountId} className="mx-4 mb-2.5" />}
      <View className="px-4">
        <SearchField
          label="Search Flickr"
          value={search.typedText}
          onChangeText={search.setTypedText}
          onSubmit={submitText}
          isDisabled={isOffline}
        />
      </View>
      <SearchFilters
        account={account}
        criteria={search.criteria}
        onChange={search.submitSearch}
        isDisabled={isOffline}
      />
      {isOffline && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Search needs a connection"
          message="You’re offline. Your stack and saved photos still work."
        />
      )}
      {!isOffline && search.source && (
        <PhotoGrid
          source={search.source}
          empty={{
            icon: 'search-outline',
            title: 'No photos found',
            message: 'Try another word, a wider area or a different owner.',
            action: { label: 'Clear search', onPress: search.clearSearch },
          }}
        />
      )}
      {!isOffline && !search.source && (
        <SearchSuggestions accountId={accountId} onSelect={submitText} />
      )}
    </Screen>
  );
}
