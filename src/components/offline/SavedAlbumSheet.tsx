import { View } from 'react-native';

import { useSavedAlbumActions } from '../../hooks/offline/useSavedAlbumActions';
import { useSavedAlbum } from '../../hooks/offline/useSavedAlbums';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getDownloadErrorMessage } from '../../services/offline/savedAlbumText';
import type { Album } from '../../types/api';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { SavedAlbumRow } from './SavedAlbumRow';

type SavedAlbumSheetProps = {
  /** Null for the stack's photos. */
  album: Album | null;
  isOpen: boolean;
  onClose: () => void;
  /** Offers to open the album. */
  onOpenAlbum?: () => void;
};

/** The progress of an album that the user saved, with the actions that its state allows. */
export function SavedAlbumSheet({ album, isOpen, onClose, onOpenAlbum }: SavedAlbumSheetProps) {
  const summary = useSavedAlbum(album);
  const { updateAlbum, removeAlbum } = useSavedAlbumActions(album);
  const isOffline = useIsOffline();
  const status = summary?.status;
  const isDownloading = status === 'saving' || status === 'paused';
  const updateError = status === 'saved' ? summary?.error : null;

  const createClosingHandler = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Offline copy">
      {summary && <SavedAlbumRow summary={summary} />}
      {updateError ? (
        <Banner
          className="mt-2"
          message={`It couldn’t be updated. ${getDownloadErrorMessage(updateError)}`}
        />
      ) : null}
      <View className="gap-2 pt-4">
        {status === 'failed' && (
          <Button label="Try again" isDisabled={isOffline} onPress={updateAlbum} />
        )}
        {onOpenAlbum && (
          <Button
            label={album ? 'Open album' : 'Open stack'}
            variant="secondary"
            onPress={createClosingHandler(onOpenAlbum)}
          />
        )}
        {status === 'saved' && album && (
          <Button
            label="Check for changes"
            variant="secondary"
            isDisabled={isOffline}
            onPress={updateAlbum}
          />
        )}
        <Button
          label={isDownloading ? 'Cancel and remove' : 'Remove from this device'}
          variant="danger"
          onPress={createClosingHandler(removeAlbum)}
        />
        <Text variant="caption" className="pt-1 text-center">
          This only affects the copy on this device.
        </Text>
      </View>
    </Sheet>
  );
}
