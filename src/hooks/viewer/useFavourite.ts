import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { unwrapResponse } from '../../services/api/apiClient';
import { getErrorMessage } from '../../services/api/apiError';
import type { Page } from '../../services/api/paging';
import { queryKeys } from '../../services/api/queryKeys';
import type { Photo, PhotoDetails } from '../../types/api';
import { usePhotoMetadata } from '../photos/usePhotoMetadata';
import { useToast } from '../useToast';

type FavouriteChange = { accountId: string; photoId: string; isFavourite: boolean };

/** Holds the result of the last change, which is newer than any loaded list. */
function getLastChangeKey(accountId: string | null, photoId: string) {
  return [...queryKeys.account(accountId), 'favourite', photoId];
}

function getFavouritesListKey(accountId: string | null) {
  return queryKeys.photoList({ kind: 'favourites', accountId });
}

/**
 * Lists do not say which photos are favourites, and asking costs service quota. The state therefore
 * comes from the last change, loaded details or the loaded Favourites list. An unknown state counts
 * as false, because adding an existing favourite changes nothing.
 */
export function useFavourite(photo: Photo) {
  const { accountId, id: photoId } = photo;
  const details = usePhotoMetadata(photo, false);
  const lastChange = useQuery<boolean>({
    queryKey: getLastChangeKey(accountId, photoId),
    queryFn: skipToken,
  });
  const isListed = useIsInFavouritesList(photo);
  const { mutate, isPending, variables } = useFavouriteMutation();

  const isChanging = isPending && variables.photoId === photoId;
  const isFavourite = isChanging
    ? variables.isFavourite
    : (lastChange.data ?? details.data?.isFavourite ?? isListed);

  function toggleFavourite(): void {
    if (accountId) mutate({ accountId, photoId, isFavourite: !isFavourite });
  }

  return { isFavourite, toggleFavourite };
}

function useIsInFavouritesList({ accountId, id: photoId }: Photo): boolean {
  const list = useQueryClient().getQueryData<InfiniteData<Page<Photo>>>(
    getFavouritesListKey(accountId),
  );
  return list?.pages.some(({ items }) => items.some(({ id }) => id === photoId)) ?? false;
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
      queryClient.setQueryData(getLastChangeKey(accountId, photoId), isFavourite);
      queryClient.setQueryData<PhotoDetails>(
        queryKeys.photoMetadata(accountId, photoId),
        (details) => details && { ...details, isFavourite },
      );
      void queryClient.invalidateQueries({ queryKey: getFavouritesListKey(accountId) });
      showToast(isFavourite ? 'Added to Favourites' : 'Removed from Favourites');
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
