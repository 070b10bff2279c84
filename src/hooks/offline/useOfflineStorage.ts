import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { sumBytes, type CacheEntry } from '../../services/offline/cacheEntry';
import { logCacheError } from '../../services/offline/logCacheError';
import { listRecentEntries } from '../../services/offline/readSavedPhotos';
import { useToast } from '../useToast';
import { useCacheEntries } from './useSavedAlbums';

export type StorageUsage = {
  savedBytes: number;
  /** Viewed photos, stored first pages and the image library's thumbnails. */
  recentBytes: number;
  limitBytes: number;
};

export function useRecentEntries(): CacheEntry[] {
  const entries = useCacheEntries();
  const pinnedIds = useStore(useServices().offline.manifests.store, (state) => state.pinnedIds);
  return useMemo(() => listRecentEntries(entries, pinnedIds), [entries, pinnedIds]);
}

/** The image library's cache is measured whenever the screen gains focus. */
export function useStorageUsage(): StorageUsage {
  const { cachePolicy, manifests, storedPages } = useServices().offline;
  const { limitBytes, imageCacheBytes } = useStore(cachePolicy.store);
  const manifestBytes = useStore(manifests.store, (state) => state.bytes);
  const pageBytes = useStore(storedPages.store, (state) => state.bytes);
  const photoBytes = sumBytes([...useCacheEntries().values()]);
  const recentPhotoBytes = sumBytes(useRecentEntries());

  useFocusEffect(
    useCallback(() => void cachePolicy.enforceLimit().catch(logCacheError), [cachePolicy]),
  );

  return {
    savedBytes: photoBytes - recentPhotoBytes + manifestBytes,
    recentBytes: recentPhotoBytes + pageBytes + imageCacheBytes,
    limitBytes,
  };
}

export function useStorageActions() {
  const { cachePolicy } = useServices().offline;
  const showToast = useToast();
  return {
    setLimit: (limitBytes: number) =>
      void cachePolicy
        .setLimit(limitBytes)
        .catch(() => showToast('The size limit couldn’t be changed. Try again.')),
    clearCache: () =>
      void cachePolicy.clearCache().then(
        () => showToast('Cache cleared'),
        () => showToast('The cache couldn’t be cleared. Try again.'),
      ),
  };
}
