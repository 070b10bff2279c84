import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import {
  fetchAlbum,
  fetchAlbumPage,
  fetchGroup,
  fetchGroupPage,
  fetchPerson,
  type AlbumSource,
  type GroupSource,
} from '../../services/photos/collectionRequests';
import type { Album, Group, Person } from '../../types/api';
import { usePagedList, type PagedList } from '../usePagedList';

export function useAlbumList(source: AlbumSource): PagedList<Album> {
  const { api } = useServices();
  return usePagedList({
    queryKey: queryKeys.albumList(source.accountId, source.ownerId),
    fetchPage: (request) => fetchAlbumPage(api, source, request),
  });
}

export function useGroupList(source: GroupSource): PagedList<Group> {
  const { api } = useServices();
  return usePagedList({
    queryKey: queryKeys.groupList(source.accountId, source.searchText),
    fetchPage: (request) => fetchGroupPage(api, source, request),
  });
}

export function useAlbum(accountId: string | null, id: string): UseQueryResult<Album> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.album(accountId, id),
    queryFn: ({ signal }) => fetchAlbum(api, { accountId, id, signal }),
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
