import type { Photo } from '../../types/api';
import { mergePages } from '../api/paging';
import type { PhotoSource } from '../photos/photoSource';
import { getOfflineId, type CacheEntries, type CacheEntry } from './cacheEntry';
import type { OfflineServices } from './createOfflineServices';
import { getManifestId } from './manifests';

export const SAVED_PHOTOS_KEY = 'savedPhotos';
export const RECENT_SOURCE = { kind: 'recent', accountId: null } as const;

/** Returns the entries that no saved album holds, most recently viewed first. */
export function listRecentEntries(
  entries: CacheEntries,
  pinnedIds: ReadonlySet<string>,
): CacheEntry[] {
  return [...entries.values()]
    .filter((entry) => !pinnedIds.has(entry.id))
    .sort((first, second) => second.lastUsed - first.lastUsed);
}

function listEntryIds({ index, manifests }: OfflineServices, source: PhotoSource): string[] {
  switch (source.kind) {
    case 'album': {
      const manifestId = getManifestId({ accountId: source.accountId, id: source.albumId });
      return manifests.getManifest(manifestId)?.entryIds ?? [];
    }
    case 'photo':
      return [getOfflineId({ accountId: source.accountId, id: source.photoId })];
    case 'recent': {
      const { pinnedIds } = manifests.store.getState();
      return listRecentEntries(index.store.getState().entries, pinnedIds).map((entry) => entry.id);
    }
    default:
      return [];
  }
}

/** Reads the photos of `source` from the disk, for the sources whose order the disk knows. */
export async function readSavedPhotos(
  offline: OfflineServices,
  source: PhotoSource,
): Promise<Photo[]> {
  const items = await offline.photoCache.readPhotos(listEntryIds(offline, source));
  // Two accounts can each hold a copy of one photo, and a list has each id once.
  return mergePages([{ items, nextPageToken: null, totalCount: null }]);
}
