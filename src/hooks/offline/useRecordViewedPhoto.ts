import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { isNotFoundError } from '../../services/api/apiError';
import { logCacheError } from '../../services/offline/logCacheError';
import type { Photo } from '../../types/api';
import { usePhotoMetadata } from '../photos/usePhotoMetadata';

/** A photo that the user only swipes past is not saved. */
const MIN_VIEW_DURATION_MS = 500;

/**
 * Saves the photo on screen, with its details once they load. It waits for `isImageLoaded`, because
 * the large image can then be copied from the image library's cache. A photo that its service no
 * longer shows is evicted instead.
 */
export function useRecordViewedPhoto(photo: Photo, isImageLoaded: boolean): void {
  const { cachePolicy } = useServices().offline;
  const { data: details, error } = usePhotoMetadata(photo, false);
  const isNotFound = isNotFoundError(error);

  useEffect(() => {
    if (isNotFound) cachePolicy.evictPhoto(photo).catch(logCacheError);
  }, [cachePolicy, photo, isNotFound]);

  useEffect(() => {
    if (!isImageLoaded || isNotFound) return;
    const timer = setTimeout(
      () => cachePolicy.recordViewedPhoto(photo, details).catch(logCacheError),
      MIN_VIEW_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [cachePolicy, photo, details, isImageLoaded, isNotFound]);
}
