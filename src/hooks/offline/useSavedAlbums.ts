import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { CacheEntries } from '../../services/offline/cacheEntry';
import { getManifestId, type Manifest } from '../../services/offline/manifests';
import {
  summarizeSavedAlbum,
  type SavedAlbumSummary,
} from '../../services/offline/savedAlbumSummary';
import type { Album } from '../../types/api';

export function useManifests(): Manifest[] {
  return useStore(useServices().offline.manifests.store, (state) => state.manifests);
}

export function useCacheEntries(): CacheEntries {
  return useStore(useServices().offline.index.store, (state) => state.entries);
}

/** The saved albums with their progress, oldest first. */
export function useSavedAlbums(): SavedAlbumSummary[] {
  const manifests = useManifests();
  const entries = useCacheEntries();
  const downloads = useStore(useServices().offline.savedAlbums.store, (state) => state.downloads);
  return useMemo(
    () =>
      manifests.map((manifest) => summarizeSavedAlbum(manifest, entries, downloads[manifest.id])),
    [manifests, entries, downloads],
  );
}

/** Returns undefined when `album`, or the stack for null, is not saved. */
export function useSavedAlbum(album: Album | null): SavedAlbumSummary | undefined {
  return useSavedAlbums().find(({ id }) => id === getManifestId(album));
}
