import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { getManifestId } from '../../services/offline/manifests';
import {
  fetchAlbum,
  fetchAlbumPage,
  fetchGroup,
  fetchGroupPage,
  fetchPerson,
  type AlbumSource,
  type GroupSource,
} from '../../services/photos/collectionRequests';
import { albumSchema } from '../../services/photos/recordSchemas';
import type { Album, Group, Person } from '../../types/api';
import { useAccount } from '../accounts/useAccount';
import { toOfflineList } from '../offline/toOfflineList';
import { useManifests } from '../offline/useSavedAlbums';
import { useIsOffline } from '../useIsOffline';
import { usePagedList, type PagedList } from '../usePagedList';

/** Offline, it lists the saved albums of `source`. */
export function useAlbumList(source: AlbumSource): PagedList<Album> {
  const { api } = useServices();
  const savedAlbums = useSavedAlbumsOf(source);
  const list = usePagedList({
    queryKey: queryKeys.albumList(source.accountId, source.ownerId),
    fetchPage: (request) => fetchAlbumPage(api, source, request),
    storedItemSchema: albumSchema,
  });
  return useIsOffline() ? toOfflineList(list, savedAlbums) : list;
}

function useSavedAlbumsOf({ accountId, ownerId }: AlbumSource): Album[] {
  const manifests = useManifests();
  const personId = useAccount(accountId)?.personId;
  return useMemo(
    () =>
      manifests
        .flatMap((manifest) => manifest.album ?? [])
        .filter(
          (album) => album.accountId === accountId && album.ownerId === (ownerId ?? personId),
        ),
    [manifests, accountId, ownerId, personId],
  );
}

export function useGroupList(source: GroupSource): PagedList<Group> {
  const { api } = useServices();
  const list = usePagedList({
    queryKey: queryKeys.groupList(source.accountId, source.searchText),
    fetchPage: (request) => fetchGroupPage(api, source, request),
  });
  return useIsOffline() ? toOfflineList(list, []) : list;
}

export function useAlbum(accountId: string | null, id: string): UseQueryResult<Album> {
  const { api, offline } = useServices();
  return useQuery({
    queryKey: queryKeys.album(accountId, id),
    queryFn: ({ signal }) => fetchAlbum(api, { accountId, id, signal }),
    initialData: () =>
      offline.manifests.getManifest(getManifestId({ accountId, id }))?.album ?? undefined,
    initialDataUpdatedAt: 0,
  });
}

export function useGroup(accountId: string | null, id: string): UseQueryResult<Group> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.group(accountId, id),
    queryFn: ({ signal }) => fetchGroup(api, { accountId, id, signal }),
  });
}

export function usePerson(accountId: string | null, id: string): UseQueryResult<Person> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.person(accountId, id),
    queryFn: ({ signal }) => fetchPerson(api, { accountId, id, signal }),
  });
}
