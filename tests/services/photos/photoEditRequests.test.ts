import { QueryClient } from '@tanstack/react-query';

import { buildPhoto, buildPhotoDetails } from '../../../dev/fake-server/records';
import { queryKeys } from '../../../src/services/api/queryKeys';
import { applyEditToCache } from '../../../src/services/photos/photoEditRequests';
import type { PhotoEdit } from '../../../src/types/api';

const accountId = 'account-studio';
const criteria = { text: 'bridge', area: null, owner: 'me' };
const LIST_KEYS = {
  photos: queryKeys.photoList({ kind: 'photos', accountId }),
  search: queryKeys.photoList({ kind: 'search', accountId, criteria }),
  album: queryKeys.photoList({ kind: 'album', accountId, albumId: 'album-1' }),
  albums: queryKeys.albumList(accountId),
  groups: queryKeys.groupList(accountId),
};

test.each<[PhotoEdit, string[]]>([
  [{ privacy: 'private' }, []],
  [{ tags: [] }, ['search']],
  [{ location: null }, ['search']],
  [{ removeAlbumIds: ['album-1'] }, ['album', 'albums']],
  [{ addGroupIds: ['group-1'] }, ['groups']],
])('the edit %j invalidates the lists %j', (edit, expectedNames) => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const queryKey of Object.values(LIST_KEYS)) {
    queryClient.setQueryData(queryKey, { pages: [], pageParams: [] });
  }

  applyEditToCache(queryClient, buildPhotoDetails(buildPhoto(1, { accountId })), edit);

  const invalidatedNames = Object.entries(LIST_KEYS)
    .filter(([, queryKey]) => queryClient.getQueryState(queryKey)?.isInvalidated)
    .map(([name]) => name);
  expect(invalidatedNames).toEqual(expectedNames);
});
