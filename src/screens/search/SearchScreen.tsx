import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PhotoGrid } from '../../components/grid/PhotoGrid';
import { SlideshowButton } from '../../components/grid/SlideshowButton';
import { RecentSearchList } from '../../components/search/RecentSearchList';
import { SearchFilters } from '../../components/search/SearchFilters';
import { TopicSuggestions } from '../../components/search/TopicSuggestions';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useRecentSearches } from '../../hooks/accounts/useRecentSearches';
import { usePublicBrowsingAccount } from '../../hooks/photos/usePublicBrowsingAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { SearchCriteria } from '../../services/photos/photoSource';
import type { Account } from '../../types/api';

const EMPTY_CRITERIA: SearchCriteria = { text: '', area: null, owner: 'anyone' };

export function SearchScreen() {
  const account = usePublicBrowsingAccount();
  // The key discards one account's criteria, such as its contact, when another takes over.
  return <AccountSearch key={account?.id} account={account} />;
}

function AccountSearch({ account }: { account: Account | null }) {
  const accountId = account?.id ?? null;
  const isOffline = useIsOffline();
  const { searches, addSearch, clearSearches } = useRecentSearches(accountId);
  const [typedText, setTypedText] = useState('');
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const source = useMemo(
    () => ({ kind: 'search', accountId, criteria }) as const,
    [accountId, criteria],
  );
  const hasCriteria = criteria.text !== '' || criteria.area !== null || criteria.owner !== 'anyone';

  const searchPhotos = (changes: Partial<SearchCriteria>): void => {
    const text = (changes.text ?? typedText).trim();
    setTypedText(text);
    setCriteria({ ...criteria, ...changes, text });
    if (text !== '') void addSearch(text);
  };

  return (
    <Screen>
      <ScreenHeader title="Search">
        {hasCriteria && !isOffline && <SlideshowButton source={source} />}
      </ScreenHeader>
      <View className="max-w-form px-4">
        <SearchField
          label="Search Flickr"
          value={typedText}
          onChangeText={setTypedText}
          onSubmit={(text) => searchPhotos({ text })}
          isDisabled={isOffline}
        />
      </View>
      <SearchFilters
        account={account}
        criteria={criteria}
        onChange={searchPhotos}
        isDisabled={isOffline}
      />
      {isOffline && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Search needs a connection"
          message="You’re offline. Your stack and saved photos still work."
        />
      )}
      {!isOffline && hasCriteria && (
        <PhotoGrid
          source={source}
          empty={{
            icon: 'search-outline',
            title: 'No photos found',
            message: 'Try another word, a wider area or a different owner.',
            action: { label: 'Clear search', onPress: () => searchPhotos(EMPTY_CRITERIA) },
          }}
        />
      )}
      {!isOffline && !hasCriteria && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="max-w-form px-4 pb-6"
        >
          <RecentSearchList
            searches={searches}
            onSelect={(text) => searchPhotos({ text })}
            onClear={() => void clearSearches()}
          />
          <TopicSuggestions onSelect={(text) => searchPhotos({ text })} />
        </ScrollView>
      )}
    </Screen>
  );
}
