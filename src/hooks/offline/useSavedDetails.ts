import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { getOfflineId } from '../../services/offline/cacheEntry';
import type { Photo, PhotoDetails } from '../../types/api';

/**
 * Returns the details that were saved with `photo`, or null. They can be months old, so they are
 * for display only and stay out of the queries that downloads and favourites rely on.
 */
export function useSavedDetails(photo: Photo): PhotoDetails | null {
  const { photoCache } = useServices().offline;
  const { data: record } = useQuery({
    queryKey: [...queryKeys.account(photo.accountId), 'savedRecord', photo.id],
    queryFn: () => photoCache.readRecord(getOfflineId(photo)),
    gcTime: 0,
  });
  return record?.details ?? null;
}
