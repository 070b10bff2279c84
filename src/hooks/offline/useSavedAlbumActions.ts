import { useServices } from '../../context/ServicesContext';
import { getManifestId } from '../../services/offline/manifests';
import type { Album } from '../../types/api';
import { useToast } from '../useToast';

/** Acts on `album`, or on the stack's photos for null. A failure shows as a toast. */
export function useSavedAlbumActions(album: Album | null) {
  const { savedAlbums } = useServices().offline;
  const showToast = useToast();
  const id = getManifestId(album);

  return {
    saveAlbum: () =>
      void savedAlbums
        .saveAlbum(album)
        .catch(() => showToast('That couldn’t be saved. Check that this device has free space.')),
    updateAlbum: () => void savedAlbums.updateAlbum(id),
    removeAlbum: () =>
      void savedAlbums.removeAlbum(id).then(
        () => showToast('Removed from this device'),
        () => showToast('That couldn’t be removed. Try again.'),
      ),
  };
}
