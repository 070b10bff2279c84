import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ImageCache } from '../../device/imageCache';
import type { KeyValueStore } from '../../device/keyValueStore';
import type { Photo, PhotoDetails } from '../../types/api';
import { getOfflineId, sumBytes, type CacheEntry } from './cacheEntry';
import type { CacheIndex } from './cacheIndex';
import { selectEvictions } from './eviction';
import type { Manifests } from './manifests';
import type { PhotoCache } from './photoCache';
import type { Reachability } from './reachability';
import type { StoredPages } from './storedPages';

const LIMIT_KEY = 'offline/limitBytes';
const DEFAULT_LIMIT_BYTES = 500_000_000;

/** The image library's cache can only be cleared whole, which happens past this share of the limit. */
const MAX_IMAGE_CACHE_SHARE = 0.25;

const limitSchema = z.coerce.number().positive().catch(DEFAULT_LIMIT_BYTES);

export type CachePolicyState = { limitBytes: number; imageCacheBytes: number };

type Dependencies = {
  imageCache: ImageCache;
  index: CacheIndex;
  keyValueStore: KeyValueStore;
  manifests: Manifests;
  photoCache: PhotoCache;
  reachability: Reachability;
  storedPages: StoredPages;
};

export type CachePolicy = ReturnType<typeof createCachePolicy>;

/** Decides what stays on disk: saved albums always, and the rest within the size limit. */
export function createCachePolicy(dependencies: Dependencies) {
  const { imageCache, index, keyValueStore, manifests, photoCache, storedPages } = dependencies;
  const store = createStore<CachePolicyState>(() => ({
    limitBytes: DEFAULT_LIMIT_BYTES,
    imageCacheBytes: 0,
  }));

  const isPinned = (entry: CacheEntry) => manifests.store.getState().pinnedIds.has(entry.id);

  /** Returns the part of the limit that is left for photos. */
  function getPhotoLimitBytes(): number {
    const { limitBytes, imageCacheBytes } = store.getState();
    const listBytes = manifests.store.getState().bytes + storedPages.store.getState().bytes;
    return limitBytes - imageCacheBytes - listBytes;
  }

  function evictPhotos(): Promise<void> {
    return photoCache.removePhotos((entries) =>
      selectEvictions(entries, manifests.store.getState().pinnedIds, getPhotoLimitBytes()),
    );
  }

  async function clearImageCache(): Promise<void> {
    await imageCache.clear();
    store.setState({ imageCacheBytes: await imageCache.getByteCount() });
  }

  /** Measures the image library's cache too, which reads a large directory. */
  async function enforceLimit(): Promise<void> {
    const imageCacheBytes = await imageCache.getByteCount();
    const isOversized = imageCacheBytes > store.getState().limitBytes * MAX_IMAGE_CACHE_SHARE;
    if (isOversized) await clearImageCache();
    else store.setState({ imageCacheBytes });
    await evictPhotos();
  }

  return {
    store,
    clearImageCache,
    enforceLimit,
    evictPhotos,

    async load(): Promise<void> {
      store.setState({ limitBytes: limitSchema.parse(await keyValueStore.getItem(LIMIT_KEY)) });
    },

    async setLimit(limitBytes: number): Promise<void> {
      await keyValueStore.setItem(LIMIT_KEY, String(limitBytes));
      store.setState({ limitBytes });
      await enforceLimit();
    },

    async recordViewedPhoto(photo: Photo, details?: PhotoDetails): Promise<void> {
      const id = getOfflineId(photo);
      await photoCache.markUsed(id);
      if (dependencies.reachability.store.getState().isOffline) return;
      // When saved albums fill the limit, a new photo would be evicted as soon as it arrived.
      const hasRoom = sumBytes(index.listEntries().filter(isPinned)) < getPhotoLimitBytes();
      if (!hasRoom && !index.getEntry(id)) return;
      await photoCache.savePhoto(photo, { details });
      await evictPhotos();
    },

    /** Deletes the copy of `photo`, unless a saved album holds it. */
    evictPhoto: (photo: Photo): Promise<void> =>
      photoCache.removePhotos((entries) =>
        entries.filter((entry) => entry.id === getOfflineId(photo) && !isPinned(entry)),
      ),

    /** Deletes everything that can be loaded again, except saved albums. */
    async clearCache(): Promise<void> {
      await photoCache.removePhotos((entries) => entries.filter((entry) => !isPinned(entry)));
      await storedPages.removePages([]);
      await clearImageCache();
    },
  };
}
