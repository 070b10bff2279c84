import { View } from 'react-native';

import { useAlbumEstimate, type AlbumEstimate } from '../../hooks/offline/useAlbumEstimate';
import { useSavedAlbumActions } from '../../hooks/offline/useSavedAlbumActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getSaveActionLabel, getSavedAlbumTitle } from '../../services/offline/savedAlbumText';
import type { Album } from '../../types/api';
import { formatBytes, formatCount } from '../../utils/formatNumber';
import { Thumbnail } from '../photos/Thumbnail';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type SaveAlbumSheetProps = {
  /** Null saves the stack's photos. */
  album: Album | null;
  isOpen: boolean;
  onClose: () => void;
};

/** Shows the size estimate, and starts the download when the user agrees. */
export function SaveAlbumSheet({ album, isOpen, onClose }: SaveAlbumSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={getSaveActionLabel(album)}>
      <SaveAlbumForm album={album} onClose={onClose} />
    </Sheet>
  );
}

function SaveAlbumForm({ album, onClose }: Omit<SaveAlbumSheetProps, 'isOpen'>) {
  const estimate = useAlbumEstimate(album);
  const { saveAlbum } = useSavedAlbumActions(album);
  const isOffline = useIsOffline();
  const { bytes, availableBytes } = estimate;
  const mayNotFit = bytes !== null && availableBytes !== undefined && bytes > availableBytes;

  return (
    <View className="gap-3">
      <ListRow
        leading={
          <Thumbnail
            url={album?.coverUrl ?? null}
            accountId={album?.accountId ?? null}
            icon={album ? 'albums-outline' : 'layers-outline'}
          />
        }
        title={getSavedAlbumTitle(album)}
        subtitle={describeEstimate(estimate)}
      />
      <Text color="secondary">
        {album
          ? 'Every photo stays on this device until you remove the album, whatever the size limit.'
          : 'The stack’s photos stay on this device, and so does each one that you add later.'}
      </Text>
      {mayNotFit && (
        <Banner message={`This may not fit: there is room for ${formatBytes(availableBytes)}.`} />
      )}
      {isOffline && (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          message="Saving starts when you’re back online."
        />
      )}
      <View className="gap-2 pt-2">
        <Button
          label="Save"
          icon="download-outline"
          onPress={() => {
            onClose();
            saveAlbum();
          }}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </View>
    </View>
  );
}

function describeEstimate({ photoCount, bytes }: AlbumEstimate): string {
  if (photoCount === null || bytes === null) return 'About 1 MB for each photo';
  return `${formatCount(photoCount, 'photo')} · about ${formatBytes(bytes)}`;
}
