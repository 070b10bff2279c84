import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAllAlbums } from '../../hooks/library/useCompleteLists';
import { useManifests } from '../../hooks/offline/useSavedAlbums';
import { getManifestId } from '../../services/offline/manifests';
import type { Album } from '../../types/api';
import { filterByName } from '../../utils/filterByName';
import { formatCount } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { getDisplayTitle } from '../../utils/titles';
import { QueryErrorState } from '../lists/QueryErrorState';
import { Thumbnail } from '../photos/Thumbnail';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { SheetList } from '../ui/SheetList';
import { ListSkeleton } from '../ui/Skeleton';

type AlbumPickerListProps = {
  accountId: string;
  header: ReactNode;
  onSelect: (album: Album) => void;
};

export function AlbumPickerList({ accountId, header, onSelect }: AlbumPickerListProps) {
  const list = useAllAlbums(accountId);
  const [filterText, setFilterText] = useState('');
  const albums = filterByName(list.items, filterText, getDisplayTitle);
  const isFiltering = filterText.trim() !== '';
  const isLoading = list.status === 'pending' || (list.hasNextPage && !list.nextPageError);

  function renderPlaceholder() {
    if (list.status === 'error') {
      return <QueryErrorState error={list.error} accountId={accountId} onRetry={list.retry} />;
    }
    if (isLoading) return <ListSkeleton className="" />;
    return isFiltering ? (
      <EmptyState icon="search-outline" title="No matching albums" message="Try another name." />
    ) : (
      <EmptyState
        icon="albums-outline"
        title="No albums yet"
        message="This account’s albums appear here."
      />
    );
  }

  return (
    <View className="flex-1 gap-1 pt-1">
      <SearchField label="Filter albums by name" value={filterText} onChangeText={setFilterText} />
      {list.nextPageError ? (
        <Banner
          message="Some albums didn’t load."
          action={{ label: 'Try again', onPress: list.loadNextPage }}
        />
      ) : null}
      <SheetList
        data={albums}
        keyExtractor={(album) => album.id}
        renderItem={({ item }) => <AlbumPickerRow album={item} onPress={() => onSelect(item)} />}
        ListHeaderComponent={<>{isFiltering ? null : header}</>}
        ListEmptyComponent={renderPlaceholder()}
      />
    </View>
  );
}

function AlbumPickerRow({ album, onPress }: { album: Album; onPress: () => void }) {
  const isSaved = useManifests().some(({ id }) => id === getManifestId(album));
  return (
    <ListRow
      leading={
        <Thumbnail
          url={album.coverUrl}
          accountId={album.accountId}
          itemId={album.id}
          icon="albums-outline"
          className="h-14 w-14 rounded-xl"
        />
      }
      title={getDisplayTitle(album)}
      subtitle={joinSummary([
        album.count !== null && formatCount(album.count, 'photo'),
        isSaved && 'Already added',
      ])}
      onPress={onPress}
    />
  );
}
