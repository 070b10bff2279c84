import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { ApiClient } from '../../services/api/apiClient';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchPhotoDetails } from '../../services/photos/photoRequests';
import type { Photo, PhotoDetails } from '../../types/api';

function getMetadataOptions(api: ApiClient, { accountId, id: photoId }: Photo) {
  return queryOptions({
    queryKey: queryKeys.photoMetadata(accountId, photoId),
    queryFn: ({ signal }) =>
      fetchPhotoDetails(api, { accountId, photoId, isMetadataOnly: true, signal }),
  });
}

/** A photo's details without usable images, size or `downloadUrl`, for one service call less. */
export function usePhotoMetadata(photo: Photo, isEnabled: boolean): UseQueryResult<PhotoDetails> {
  const { api } = useServices();
  return useQuery({ ...getMetadataOptions(api, photo), enabled: isEnabled });
}

/** Returns a function that starts the request, so that it runs while the info panel renders. */
export function usePrefetchPhotoMetadata(): (photo: Photo) => void {
  const { api, queryClient } = useServices();
  return (photo) => void queryClient.prefetchQuery(getMetadataOptions(api, photo));
}
