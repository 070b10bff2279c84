import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ImageRequest } from '../services/api/imageRequest';

export type ImageReference = {
  url: string | null;
  accountId: string | null;
  /** The id of the photo or album that the image shows, which finds a saved copy. */
  itemId?: string;
};

export function useImageSource({ url, accountId }: ImageReference): ImageRequest | null {
  const { getImageRequest } = useServices();
  return useMemo(
    () => (url === null ? null : getImageRequest(url, accountId)),
    [getImageRequest, url, accountId],
  );
}
