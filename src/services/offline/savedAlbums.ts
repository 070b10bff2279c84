import { createStore } from 'zustand/vanilla';

import type { Album, Photo } from '../../types/api';
import { createKeyedQueue } from '../../utils/keyedQueue';
import { getOfflineId } from './cacheEntry';
import type { CacheIndex } from './cacheIndex';
import type { CachePolicy } from './cachePolicy';
import { downloadPhotos } from './downloadPhotos';
import { getManifestId, type Manifest, type Manifests } from './manifests';
import type { PhotoCache } from './photoCache';
import type { Reachability } from './reachability';
import { isManifestComplete, type DownloadState } from './savedAlbumSummary';

export type SavedAlbumsState = { downloads: Partial<Record<string, DownloadState>> };

type Dependencies = {
  cachePolicy: CachePolicy;
  index: CacheIndex;
  /** Lists every photo of an album, or of the stack for null. */
  listPhotos: (album: Album | null, signal: AbortSignal) => Promise<Photo[]>;
  manifests: Manifests;
  photoCache: PhotoCache;
  reachability: Reachability;
};

/** Downloads the albums that the user saved, one album at a time. */
export function createSavedAlbums(dependencies: Dependencies) {
  const { cachePolicy, index, listPhotos, manifests, photoCache, reachability } = dependencies;
  const store = createStore<SavedAlbumsState>(() => ({ downloads: {} }));
  const abortControllers = new Map<string, AbortController>();
  const enqueueOperation = createKeyedQueue();
  const isOffline = () => reachability.store.getState().isOffline;

  function setDownloadState(id: string, state: DownloadState | undefined): void {
    store.setState(({ downloads }) => ({ downloads: { ...downloads, [id]: state } }));
  }

  /** Deletes the photos that `manifest` listed and that no manifest pins any more. */
  function releasePhotos(manifest: Manifest): Promise<void> {
    const releasedIds = new Set(manifest.entryIds);
    return photoCache.removePhotos((entries) => {
      const { pinnedIds } = manifests.store.getState();
      return entries.filter(({ id }) => releasedIds.has(id) && !pinnedIds.has(id));
    });
  }

  async function downloadAlbum(id: string, signal: AbortSignal): Promise<void> {
    const manifest = manifests.getManifest(id);
    if (!manifest || signal.aborted) return;
    const photos = await listPhotos(manifest.album, signal);
    if (signal.aborted) return;
    await manifests.putManifest({ ...manifest, entryIds: photos.map(getOfflineId) });
    await releasePhotos(manifest);
    if (isOffline()) return;
    await downloadPhotos(photoCache, photos, signal).finally(cachePolicy.evictPhotos);
  }

  function stopDownload(id: string): void {
    abortControllers.get(id)?.abort();
    abortControllers.delete(id);
    setDownloadState(id, undefined);
  }

  /** Lists the album again and downloads what is missing. A failure goes to `store`. */
  async function updateAlbum(id: string): Promise<void> {
    stopDownload(id);
    const controller = new AbortController();
    const { signal } = controller;
    abortControllers.set(id, controller);
    setDownloadState(id, { isActive: true });

    try {
      await enqueueOperation('albums', () => downloadAlbum(id, signal));
      if (!signal.aborted) stopDownload(id);
    } catch (error) {
      if (!signal.aborted) await reachability.checkServer();
      if (signal.aborted) return;
      stopDownload(id);
      if (!isOffline()) setDownloadState(id, { isActive: false, error });
    }
  }

  return {
    store,
    updateAlbum,

    /** Resolves once the request is stored; the download continues in the background. */
    async saveAlbum(album: Album | null): Promise<void> {
      const id = getManifestId(album);
      const manifest = manifests.getManifest(id) ?? { id, entryIds: null, createdAt: Date.now() };
      await manifests.putManifest({ ...manifest, album });
      void updateAlbum(id);
    },

    /** Cancels the download, and deletes the photos that no other saved album holds. */
    async removeAlbum(id: string): Promise<void> {
      const manifest = manifests.getManifest(id);
      stopDownload(id);
      await manifests.removeManifest(id);
      if (manifest) await releasePhotos(manifest);
    },

    resumeDownloads(): void {
      const { entries } = index.store.getState();
      for (const manifest of manifests.store.getState().manifests) {
        const isActive = abortControllers.has(manifest.id);
        if (!isActive && !isManifestComplete(manifest, entries)) void updateAlbum(manifest.id);
      }
    },

    pauseDownloads(): void {
      [...abortControllers.keys()].forEach(stopDownload);
    },
  };
}
