import { useState } from 'react';
import { View } from 'react-native';

import { isListLoading, useAllAlbums } from '../../hooks/library/useCompleteLists';
import type { AlbumReference } from '../../services/photos/metadataSchema';
import { includesId, listSelectedFirst, toggleItem } from '../../utils/selection';
import { getDisplayTitle } from '../../utils/titles';
import { PickerList } from '../pickers/PickerList';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { AlbumRow } from './AlbumRow';

type AlbumPickerProps = {
  accountId: string;
  albums: AlbumReference[];
  onAlbumsChange: (albums: AlbumReference[]) => void;
  newTitles: string[];
  onNewTitlesChange: (titles: string[]) => void;
};

/** Chooses any number of albums. Once all have loaded, a name that none has can be created. */
export function AlbumPicker({
  accountId,
  albums,
  onAlbumsChange,
  newTitles,
  onNewTitlesChange,
}: AlbumPickerProps) {
  const list = useAllAlbums(accountId);
  // Ordered by the selection at opening, so that a row never moves under the user's finger.
  const [initialAlbums] = useState(albums);

  function isTitleAvailable(title: string): boolean {
    const titles = [...newTitles, ...list.items.map((album) => album.title)];
    return title !== '' && !titles.some((other) => other.toLowerCase() === title.toLowerCase());
  }

  const renderNewAlbums = (filterText: string) => (
    <View>
      {!isListLoading(list) && isTitleAvailable(filterText) && (
        <ListRow
          leading={<IconTile icon="add" />}
          title={`Create “${filterText}”`}
          trailing={null}
          onPress={() => onNewTitlesChange([...newTitles, filterText])}
        />
      )}
      {newTitles.map((title) => (
        <ListRow
          key={title}
          role="checkbox"
          leading={<IconTile icon="albums-outline" />}
          title={title}
          subtitle="New album"
          isChecked
          onPress={() => onNewTitlesChange(newTitles.filter((other) => other !== title))}
        />
      ))}
    </View>
  );

  return (
    <PickerList
      list={{ ...list, items: listSelectedFirst(list.items, initialAlbums) }}
      getName={getDisplayTitle}
      filterLabel="Find or create an album"
      emptyMessage="Type a name to create an album."
      renderHeader={renderNewAlbums}
      renderRow={(album) => (
        <AlbumRow
          album={album}
          role="checkbox"
          isChecked={includesId(albums, album.id)}
          onPress={() => onAlbumsChange(toggleItem(albums, { id: album.id, title: album.title }))}
        />
      )}
    />
  );
}

function IconTile({ icon }: { icon: IconName }) {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-xl bg-highlight">
      <Icon name={icon} size={24} color="on-highlight" />
    </View>
  );
}
