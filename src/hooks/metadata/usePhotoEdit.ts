import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { applyEditToCache, sendPhotoEdit } from '../../services/photos/photoEditRequests';
import { fetchPhotoDetails } from '../../services/photos/photoRequests';
import type { PhotoDetails, PhotoEdit, PhotoEditResult } from '../../types/api';

/** Loads a photo past every cache, so that the form never overwrites newer values with old ones. */
export function useEditablePhoto(accountId: string, photoId: string): UseQueryResult<PhotoDetails> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.account(accountId), 'editablePhoto', photoId],
    queryFn: ({ signal }) =>
      fetchPhotoDetails(api, { accountId, photoId, isRefresh: true, signal }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSavePhotoEdit(
  accountId: string,
  photoId: string,
): UseMutationResult<PhotoEditResult, Error, PhotoEdit> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (edit: PhotoEdit) => sendPhotoEdit(api, { accountId, photoId }, edit),
    onSuccess: ({ photo }, edit) => applyEditToCache(queryClient, photo, edit),
  });
}
