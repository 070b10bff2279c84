import type { Size } from '../../types/size';
import { getOfflineId } from './cacheEntry';
import type { OfflineServices } from './createOfflineServices';

const COVER_PIXEL_SIZE = { width: 0, height: 0 };

/**
 * Returns the URI of the saved image of a photo. Offline, a saved album's first photo stands in for
 * its cover, which the service chooses and which is not saved.
 */
export function findSavedImageUri(
  { index, manifests, photoCache }: OfflineServices,
  item: { accountId: string | null; id: string },
  pixelSize: Size,
  isOffline: boolean,
): string | null {
  const id = getOfflineId(item);
  const albumEntryIds = isOffline ? manifests.getManifest(id)?.entryIds : null;
  const coverEntryId = albumEntryIds?.find((entryId) => index.getEntry(entryId));
  return coverEntryId
    ? photoCache.findImageUri(coverEntryId, COVER_PIXEL_SIZE)
    : photoCache.findImageUri(id, pixelSize);
}
