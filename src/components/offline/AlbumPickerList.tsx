import type { ReactNode } from 'react';

import { useAllAlbums } from '../../hooks/library/useCompleteLists';
import { useManifests } from '../../hooks/offline/useSavedAlbums';
import { getManifestId } from '../../services/offline/manifests';
import type { Album } from '../../types/api';
import { getDisplayTitle } from '../../utils/titles';
import { AlbumRow } from '../metadata/AlbumRow';
import { PickerList } from '../pickers/PickerList';

type AlbumPickerListProps = {
  accountId: string;
  header: ReactNode;
  onSelect: (album: Album) => void;
};

export function AlbumPickerList({ accountId, header, onSelect }: AlbumPickerListProps) {
  const savedIds = new Set(useManifests().map(({ id }) => id));
  return (
    <PickerList
      list={useAllAlbums(accountId)}
      getName={getDisplayTitle}
      filterLabel="Filter albums by name"
      emptyMessage="This account’s albums appear here."
      renderHeader={(filterText) => <>{filterText === '' && header}</>}
      renderRow={(album) => (
        <AlbumRow
          album={album}
          note={savedIds.has(getManifestId(album)) ? 'Already added' : undefined}
          onPress={() => onSelect(album)}
        />
      )}
    />
  );
}
