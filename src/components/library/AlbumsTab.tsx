import { useState } from 'react';
import { View } from 'react-native';

import { useAllAlbums } from '../../hooks/library/useCompleteLists';
import { useAlbumList } from '../../hooks/photos/useCollections';
import { filterByName } from '../../utils/filterByName';
import { getDisplayTitle } from '../../utils/titles';
import { AlbumGrid } from '../albums/AlbumGrid';
import type { EmptyStateProps } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { SyncProgress } from './SyncProgress';

const NO_ALBUMS: EmptyStateProps = {
  icon: 'albums-outline',
  title: 'No albums yet',
  message: 'This account’s albums appear here.',
};

export function AlbumsTab({ accountId }: { accountId: string }) {
  const [filterText, setFilterText] = useState('');
  const trimmedText = filterText.trim();
  const isFiltering = trimmedText !== '';
  const pagedList = useAlbumList({ accountId });
  const completeList = useAllAlbums(accountId, isFiltering);

  const list = isFiltering ? completeList : pagedList;
  const noMatches: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No matching albums',
    message: `No album has “${trimmedText}” in its name.`,
    action: { label: 'Show all albums', onPress: () => setFilterText('') },
  };

  return (
    <View className="flex-1">
      {(pagedList.items.length > 0 || pagedList.status === 'pending') && (
        <View className="px-4 pb-1 pt-3">
          <SearchField
            label="Filter albums by name"
            value={filterText}
            onChangeText={setFilterText}
          />
        </View>
      )}
      {list.isSyncing && (
        <SyncProgress foundCount={list.totalCount ?? list.items.length} noun="album" />
      )}
      <AlbumGrid
        list={{ ...list, items: filterByName(list.items, trimmedText, getDisplayTitle) }}
        accountId={accountId}
        empty={isFiltering ? noMatches : NO_ALBUMS}
      />
    </View>
  );
}
