import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Photo, PhotoDetails, PhotoEdit, PhotoEditResult } from '../../types/api';
import { unwrapResponse, type ApiClient } from '../api/apiClient';
import type { Page } from '../api/paging';
import { queryKeys } from '../api/queryKeys';

const SEARCHED_FIELDS: (keyof PhotoEdit)[] = ['title', 'caption', 'tags', 'location'];

export function sendPhotoEdit(
  api: ApiClient,
  { accountId, photoId }: { accountId: string; photoId: string },
  edit: PhotoEdit,
): Promise<PhotoEditResult> {
  const params = { query: { account: accountId }, path: { id: photoId } };
  return unwrapResponse(api.PATCH('/photos/{id}', { params, body: edit }));
}

/**
 * Shows a saved edit everywhere. Lists are patched in place, because refetching costs one service
 * call for each loaded page; only those whose members may have changed are refetched.
 */
export function applyEditToCache(
  queryClient: QueryClient,
  photo: PhotoDetails,
  edit: PhotoEdit,
): void {
  const { accountId } = photo;
  queryClient.setQueryData(queryKeys.photoDetails(accountId, photo.id), photo);
  queryClient.setQueryData(queryKeys.photoMetadata(accountId, photo.id), photo);
  queryClient.setQueriesData<InfiniteData<Page<Photo>>>(
    { queryKey: queryKeys.photoLists(accountId) },
    (data) => data && { ...data, pages: data.pages.map((page) => replacePhoto(page, photo)) },
  );
  for (const queryKey of listStaleQueryKeys(accountId, edit)) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

function listStaleQueryKeys(accountId: string | null, edit: PhotoEdit): QueryKey[] {
  const albumIds = [...(edit.addAlbumIds ?? []), ...(edit.removeAlbumIds ?? [])];
  const groupIds = [...(edit.addGroupIds ?? []), ...(edit.removeGroupIds ?? [])];
  const haveAlbumsChanged = albumIds.length > 0 || edit.newAlbumTitles !== undefined;
  const affectsSearch = SEARCHED_FIELDS.some((field) => field in edit);
  return [
    ...(affectsSearch ? [[...queryKeys.photoLists(accountId), { kind: 'search' }]] : []),
    ...(groupIds.length > 0 ? [queryKeys.groupList(accountId)] : []),
    ...(haveAlbumsChanged ? [queryKeys.albumLists(accountId)] : []),
    ...albumIds.flatMap((albumId) => [
      queryKeys.album(accountId, albumId),
      queryKeys.photoList({ kind: 'album', accountId, albumId }),
    ]),
    ...groupIds.flatMap((groupId) => [
      queryKeys.group(accountId, groupId),
      queryKeys.photoList({ kind: 'group', accountId, groupId }),
    ]),
  ];
}

function replacePhoto(page: Page<Photo>, photo: Photo): Page<Photo> {
  return { ...page, items: page.items.map((item) => (item.id === photo.id ? photo : item)) };
}
