import { ScrollView, View } from 'react-native';

import { useRecentSearches } from '../../hooks/accounts/useRecentSearches';
import { PopularSection } from '../home/PopularSection';
import { RecentSearchList } from './RecentSearchList';
import { TopicSuggestions } from './TopicSuggestions';

type SearchSuggestionsProps = { accountId: string | null; onSelect: (text: string) => void };

/** What Search shows until a criterion is set. */
export function SearchSuggestions({ accountId, onSelect }: SearchSuggestionsProps) {
  const { searches, clearSearches } = useRecentSearches(accountId);
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="pb-16"
    >
      <View className="px-4">
        <RecentSearchList searches={searches} onSelect={onSelect} onClear={clearSearches} />
        <TopicSuggestions onSelect={onSelect} />
      </View>
      <PopularSection />
    </ScrollView>
  );
}
