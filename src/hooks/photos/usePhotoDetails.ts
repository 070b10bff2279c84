import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchPhotoDetails } from '../../services/photos/photoRequests';
import type { PhotoDetails } from '../../types/api';

type PhotoDetailsOptions = { accountId: string | null; photoId: string; isEnabled?: boolean };

/** Details cost several service calls, so enable this only while they are on screen. */
export function usePhotoDetails({
  accountId,
  photoId,
  isEnabled = true,
}: PhotoDetailsOptions): UseQueryResult<PhotoDetails> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.photoDetails(accountId, photoId),
    queryFn: ({ signal }) => fetchPhotoDetails(api, { accountId, photoId, signal }),
    enabled: isEnabled,
  });
}
