import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { listStackPhotos } from '../../services/offline/listStackPhotos';
import { RESERVED_DISK_BYTES } from '../../services/offline/photoCache';
import { estimateAlbumBytes } from '../../services/offline/savedAlbumSummary';
import type { Album } from '../../types/api';
import { useAccounts } from '../accounts/useAccounts';
import { useStackItems } from '../stack/useStackItems';
import { useCacheEntries } from './useSavedAlbums';

export type AlbumEstimate = {
  /** Both are null when the service does not report the album's size. */
  photoCount: number | null;
  bytes: number | null;
  /** The space that downloads may use; undefined until it is measured. */
  availableBytes: number | undefined;
};

export function useStackPhotoCount(): number {
  return listStackPhotos(useStackItems(), useAccounts()).length;
}

/** Estimates what saving `album`, or the stack for null, would take. */
export function useAlbumEstimate(album: Album | null): AlbumEstimate {
  const { fileSystem } = useServices().device;
  const entries = useCacheEntries();
  const stackPhotoCount = useStackPhotoCount();
  const { data: availableBytes } = useQuery({
    queryKey: ['availableDiskBytes'],
    queryFn: async () => Math.max(0, (await fileSystem.getFreeByteCount()) - RESERVED_DISK_BYTES),
    staleTime: 0,
  });

  const photoCount = album ? album.count : stackPhotoCount;
  const bytes = photoCount === null ? null : estimateAlbumBytes(photoCount, entries);
  return { photoCount, bytes, availableBytes };
}
