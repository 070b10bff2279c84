import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ImageRequest } from '../services/api/imageRequest';
import { findSavedImageUri } from '../services/offline/findSavedImageUri';
import type { Size } from '../types/size';
import { useIsOffline } from './useIsOffline';

export type ImageReference = {
  url: string | null;
  accountId: string | null;
  /** The id of the photo or album that the image shows, which finds a saved copy. */
  itemId?: string;
  /** The size at which it shows. Without it, a saved photo resolves to its large image. */
  pixelSize?: Size;
};

/**
 * Prefers a saved copy to `url`. A copy that is saved while the image shows is not swapped in, which
 * would decode it again, until the app goes offline or online.
 */
export function useImageSource(reference: ImageReference): ImageRequest | null {
  const { url, accountId, itemId } = reference;
  const { width, height } = reference.pixelSize ?? { width: Infinity, height: Infinity };
  const { getImageRequest, offline } = useServices();
  const isOffline = useIsOffline();

  return useMemo(() => {
    const item = itemId === undefined ? null : { accountId, id: itemId };
    const savedUri = item && findSavedImageUri(offline, item, { width, height }, isOffline);
    if (savedUri) return { uri: savedUri };
    return url === null ? null : getImageRequest(url, accountId);
  }, [getImageRequest, offline, isOffline, url, accountId, itemId, width, height]);
}
