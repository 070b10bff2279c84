import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { getOfflineId } from '../../services/offline/cacheEntry';
import { logCacheError } from '../../services/offline/logCacheError';
import type { Photo } from '../../types/api';
import { usePhotoDetails } from '../photos/usePhotoDetails';

/** A photo that the user only swipes past is not downloaded. */
const MIN_VIEW_DURATION_MS = 500;

/** Saves the photo on screen, with its details once they load, and supplies saved details. */
export function useRecordViewedPhoto(photo: Photo | undefined): void {
  const { cachePolicy, photoCache } = useServices().offline;
  const queryClient = useQueryClient();
  const accountId = photo?.accountId ?? null;
  const photoId = photo?.id ?? '';
  const { data: details } = usePhotoDetails({ accountId, photoId, isEnabled: false });

  useEffect(() => {
    if (!photo) return;
    const timer = setTimeout(
      () => cachePolicy.recordViewedPhoto(photo, details).catch(logCacheError),
      MIN_VIEW_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [cachePolicy, photo, details]);

  useEffect(() => {
    void photoCache.readRecord(getOfflineId({ accountId, id: photoId })).then((record) => {
      const queryKey = queryKeys.photoDetails(accountId, photoId);
      if (!record?.details || queryClient.getQueryData(queryKey)) return;
      // Saved details count as stale, so the info panel refreshes them when it can.
      queryClient.setQueryData(queryKey, record.details, { updatedAt: 0 });
    });
  }, [photoCache, queryClient, accountId, photoId]);
}
