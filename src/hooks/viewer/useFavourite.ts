import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { unwrapResponse } from '../../services/api/apiClient';
import { getErrorMessage } from '../../services/api/apiError';
import { queryKeys } from '../../services/api/queryKeys';
import type { PhotoSource } from '../../services/photos/photoSource';
import type { Photo, PhotoDetails } from '../../types/api';
import { usePhotoDetails } from '../photos/usePhotoDetails';
import { useToast } from '../useToast';

type FavouriteChange = { accountId: string; photoId: string; isFavourite: boolean };

/** The result of the last change, for a photo whose details have not been loaded. */
function getFavouriteKey(accountId: string | null, photoId: string) {
  return [...queryKeys.account(accountId), 'favourite', photoId];
}

/**
 * Lists do not say which photos are favourites, and asking costs service quota. The state therefore
 * comes from what is already known; setting it again is harmless.
 */
export function useFavourite(photo: Photo, source: PhotoSource) {
  const { accountId, id: photoId } = photo;
  const details = usePhotoDetails({ accountId, photoId, isEnabled: false });
  const lastChange = useQuery<boolean>({
    queryKey: getFavouriteKey(accountId, photoId),
    queryFn: skipToken,
  });
  const { mutate, isPending, variables } = useFavouriteMutation();

  const isChanging = isPending && variables.photoId === photoId;
  const isFavourite = isChanging
    ? variables.isFavourite
    : (details.data?.isFavourite ?? lastChange.data ?? source.kind === 'favourites');

  function toggleFavourite(): void {
    if (accountId) mutate({ accountId, photoId, isFavourite: !isFavourite });
  }

  return { isFavourite, toggleFavourite };
}

function useFavouriteMutation() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();

  return useMutation({
    // Changes in one scope run in order, so the last of several quick taps wins.
    scope: { id: 'favourite' },
    mutationFn: ({ accountId, photoId, isFavourite }: FavouriteChange) => {
      const options = { params: { path: { id: photoId }, query: { account: accountId } } };
      const path = '/photos/{id}/favourite';
      return unwrapResponse(isFavourite ? api.PUT(path, options) : api.DELETE(path, options));
    },
    onSuccess: (_data, { accountId, photoId, isFavourite }) => {
      queryClient.setQueryData(getFavouriteKey(accountId, photoId), isFavourite);
      queryClient.setQueryData<PhotoDetails>(
        queryKeys.photoDetails(accountId, photoId),
        (details) => details && { ...details, isFavourite },
      );
      const queryKey = queryKeys.photoList({ kind: 'favourites', accountId });
      void queryClient.invalidateQueries({ queryKey });
      showToast(isFavourite ? 'Added to Favourites' : 'Removed from Favourites');
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
