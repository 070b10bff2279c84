import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { GroupList } from '../../components/groups/GroupList';
import { StatusBanners } from '../../components/lists/StatusBanners';
import { TopicSuggestions } from '../../components/search/TopicSuggestions';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { usePublicBrowsingAccount } from '../../hooks/photos/usePublicBrowsingAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { normalizeSearchText } from '../../utils/typedText';

export function GroupSearchScreen({ navigation }: ScreenProps<'GroupSearch'>) {
  return <GroupSearchView onBack={navigation.goBack} />;
}

/** Without `onBack` it is the pane beside the sources sidebar. */
export function GroupSearchView({ onBack }: { onBack?: () => void }) {
  const accountId = usePublicBrowsingAccount()?.id ?? null;
  const isOffline = useIsOffline();
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');

  const searchGroups = (text: string): void => {
    setTypedText(text);
    setSearchText(normalizeSearchText(text));
  };

  return (
    <Screen isNarrow>
      <ScreenHeader title="Groups" onBack={onBack} />
      <StatusBanners accountId={accountId} />
      <View className="px-4 pb-2">
        <SearchField
          label="Search Flickr groups"
          value={typedText}
          onChangeText={setTypedText}
          onSubmit={searchGroups}
          isDisabled={isOffline}
        />
      </View>
      {searchText === '' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-16">
          <TopicSuggestions onSelect={searchGroups} isDisabled={isOffline} />
        </ScrollView>
      ) : (
        <GroupList
          key={searchText}
          source={{ accountId, searchText }}
          empty={{
            icon: 'people-outline',
            title: 'No groups found',
            message: `No group matches “${searchText}”. Try a broader word.`,
            action: { label: 'Clear search', onPress: () => searchGroups('') },
          }}
        />
      )}
    </Screen>
  );
}
