import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { getOfflineId } from '../../services/offline/cacheEntry';
import { getManifestId } from '../../services/offline/manifests';
import { readSavedPhotos } from '../../services/offline/readSavedPhotos';
import type { PhotoSource } from '../../services/photos/photoSource';
import type { Photo } from '../../types/api';
import { useIsOffline } from '../useIsOffline';
import type { PagedList } from '../usePagedList';
import { toLocalList, toOfflineList } from './toOfflineList';

/**
 * Combines `remoteList` with the disk. Offline, the result holds only photos that can be opened.
 * Online, a saved album shows from the disk until the server's list has loaded.
 */
export function useSavedPhotoList(
  source: PhotoSource,
  remoteList: PagedList<Photo>,
): PagedList<Photo> {
  const { offline } = useServices();
  const isOffline = useIsOffline();
  const manifest = useStore(offline.manifests.store, () =>
    source.kind === 'album'
      ? offline.manifests.getManifest(getManifestId({ ...source, id: source.albumId }))
      : undefined,
  );
  const isOrderOnDisk =
    Boolean(manifest?.entryIds?.length) || (isOffline && source.kind === 'photo');
  const isReadFromDisk =
    source.kind === 'recent' || (isOrderOnDisk && (isOffline || remoteList.status !== 'success'));

  // The result is a snapshot, so that viewing a photo does not reorder the recently viewed ones.
  const savedQuery = useQuery({
    queryKey: ['savedPhotos', source, isOffline],
    queryFn: () => readSavedPhotos(offline, source),
    enabled: isReadFromDisk,
    staleTime: Infinity,
    gcTime: 0,
  });
  const openablePhotos = useOpenablePhotos(remoteList.items, isOffline);

  if (isReadFromDisk) {
    const { data: photos, refetch } = savedQuery;
    if (!photos) return { ...toLocalList(remoteList, []), status: 'pending' };
    if (source.kind === 'recent')
      return { ...toLocalList(remoteList, photos), refresh: () => void refetch() };
    if (photos.length > 0) return toLocalList(remoteList, photos);
  }
  if (isOffline) return toOfflineList(remoteList, openablePhotos);
  if (!manifest) return remoteList;

  const refresh = (): void => {
    remoteList.refresh();
    void offline.savedAlbums.updateAlbum(manifest.id);
  };
  return { ...remoteList, refresh };
}

/** Online it returns no photos, and a download causes no render. */
function useOpenablePhotos(photos: Photo[], isOffline: boolean): Photo[] {
  const { index } = useServices().offline;
  const entryCount = useStore(index.store, (state) => (isOffline ? state.entries.size : 0));
  return useMemo(
    () => (entryCount === 0 ? [] : photos.filter((photo) => index.getEntry(getOfflineId(photo)))),
    [index, entryCount, photos],
  );
}
