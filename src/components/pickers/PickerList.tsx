import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isListLoading } from '../../hooks/library/useCompleteLists';
import type { PagedList } from '../../hooks/usePagedList';
import { getErrorMessage } from '../../services/api/apiError';
import { filterByName } from '../../utils/filterByName';
import { Banner } from '../ui/Banner';
import { SearchField } from '../ui/SearchField';
import { SheetList } from '../ui/SheetList';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

type PickerListProps<Item> = {
  list: PagedList<Item>;
  getName: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  filterLabel: string;
  emptyMessage: string;
  /** Rows above the items. Receives the trimmed filter text. */
  renderHeader?: (filterText: string) => ReactElement;
};

/** The name filter and the rows of a picker sheet, with their loading, empty and error states. */
export function PickerList<Item extends { id: string }>({
  list,
  getName,
  renderRow,
  filterLabel,
  emptyMessage,
  renderHeader,
}: PickerListProps<Item>) {
  const [filterText, setFilterText] = useState('');
  const trimmedText = filterText.trim();
  const items = filterByName(list.items, trimmedText, getName);
  const error = list.status === 'error' ? list.error : list.nextPageError;
  const isLoading = isListLoading(list);
  const retry = list.nextPageError ? list.loadNextPage : list.retry;

  return (
    <View className="flex-1 gap-2">
      <SearchField label={filterLabel} value={filterText} onChangeText={setFilterText} />
      {error ? (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : null}
      <SheetList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={renderHeader?.(trimmedText)}
        ListFooterComponent={isLoading ? <ListSkeleton className="" /> : null}
        ListEmptyComponent={
          isLoading || error ? null : (
            <Text color="secondary" className="py-8 text-center">
              {trimmedText ? `Nothing matches “${trimmedText}”.` : emptyMessage}
            </Text>
          )
        }
      />
    </View>
  );
}
