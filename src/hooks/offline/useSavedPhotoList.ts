import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { getOfflineId } from '../../services/offline/cacheEntry';
import { getManifestId, type Manifest } from '../../services/offline/manifests';
import { readSavedPhotos, SAVED_PHOTOS_KEY } from '../../services/offline/readSavedPhotos';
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
  const { savedAlbums } = useServices().offline;
  const isOffline = useIsOffline();
  const manifest = useAlbumManifest(source);
  const manifestLength = manifest?.entryIds?.length ?? 0;
  const needsDisk = isOffline
    ? manifestLength > 0 || source.kind === 'photo'
    : manifestLength > 0 && remoteList.status !== 'success';
  const { snapshot, resetSnapshot } = useSnapshot(source, needsDisk || source.kind === 'recent');
  const openablePhotos = useOpenablePhotos(remoteList.items, isOffline);
  const pendingList: PagedList<Photo> = {
    ...toLocalList(remoteList, openablePhotos),
    status: 'pending',
  };

  if (source.kind === 'recent') {
    return snapshot
      ? { ...toLocalList(remoteList, snapshot), refresh: resetSnapshot }
      : pendingList;
  }
  if (needsDisk && !snapshot) return pendingList;
  if (isOffline)
    return toOfflineList(remoteList, needsDisk && snapshot ? snapshot : openablePhotos);
  if (!manifest) return remoteList;

  const refresh = (): void => {
    resetSnapshot();
    remoteList.refresh();
    void savedAlbums.updateAlbum(manifest.id);
  };
  // Returning to the server's first pages would take away the photos that the user has reached.
  const keepsSnapshot = snapshot?.length === manifestLength && remoteList.hasNextPage;
  const showsSnapshot = snapshot && snapshot.length > 0 && (needsDisk || keepsSnapshot);
  return { ...(showsSnapshot ? toLocalList(remoteList, snapshot) : remoteList), refresh };
}

function useAlbumManifest(source: PhotoSource): Manifest | undefined {
  const { manifests } = useServices().offline;
  return useStore(manifests.store, () =>
    source.kind === 'album'
      ? manifests.getManifest(getManifestId({ ...source, id: source.albumId }))
      : undefined,
  );
}

/**
 * Reads the photos of `source` from the disk whenever `isEnabled` turns true. The grid and the viewer
 * share the result, which viewing a photo does not reorder.
 */
function useSnapshot(source: PhotoSource, isEnabled: boolean) {
  const { offline } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [SAVED_PHOTOS_KEY, source];
  const { data: snapshot } = useQuery({
    queryKey,
    queryFn: () => readSavedPhotos(offline, source),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    refetchOnMount: false,
  });
  return { snapshot, resetSnapshot: () => void queryClient.resetQueries({ queryKey }) };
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
