import { useState } from 'react';

import { useOpenSavedAlbum } from '../../hooks/offline/useOpenSavedAlbum';
import { useSavedAlbums } from '../../hooks/offline/useSavedAlbums';
import { getManifestId } from '../../services/offline/manifests';
import type { Album } from '../../types/api';
import { Thumbnail } from '../photos/Thumbnail';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { AlbumPickerSheet } from './AlbumPickerSheet';
import { SaveAlbumSheet } from './SaveAlbumSheet';
import { SavedAlbumRow } from './SavedAlbumRow';
import { SavedAlbumSheet } from './SavedAlbumSheet';

type SheetName = 'picker' | 'save' | 'saved';

/** The saved albums of the Offline storage screen, with the sheets that add and manage them. */
export function SavedAlbumsSection() {
  const summaries = useSavedAlbums();
  const openSavedAlbum = useOpenSavedAlbum();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  // Null stands for the stack. The value outlives the sheet, which shows it while closing.
  const [selectedAlbum, setSelectedAlbum] = useState<Album | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const selectAlbum = (album: Album | null): void => {
    setSelectedAlbum(album);
    setOpenSheet(summaries.some(({ id }) => id === getManifestId(album)) ? 'saved' : 'save');
  };

  return (
    <>
      <SectionHeader title="Saved albums" />
      {summaries.length === 0 && (
        <Text color="secondary" className="pb-1">
          None yet. Save an album to look through all of its photos without a connection.
        </Text>
      )}
      {summaries.map((summary) => (
        <SavedAlbumRow
          key={summary.id}
          summary={summary}
          onPress={() => selectAlbum(summary.album)}
        />
      ))}
      <ListRow
        leading={<Thumbnail url={null} accountId={null} icon="add" />}
        title="Save album for offline"
        trailing={null}
        onPress={() => setOpenSheet('picker')}
      />
      <AlbumPickerSheet
        isOpen={openSheet === 'picker'}
        onSelect={selectAlbum}
        onClose={closeSheet}
      />
      <SaveAlbumSheet album={selectedAlbum} isOpen={openSheet === 'save'} onClose={closeSheet} />
      <SavedAlbumSheet
        album={selectedAlbum}
        isOpen={openSheet === 'saved'}
        onClose={closeSheet}
        onOpenAlbum={() => openSavedAlbum(selectedAlbum)}
      />
    </>
  );
}
