import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { fetchContactPage } from '../../services/accounts/contactRequests';
import { MAX_PAGE_SIZE } from '../../services/api/paging';
import { queryKeys } from '../../services/api/queryKeys';
import { fetchAlbumPage, fetchGroupPage } from '../../services/photos/collectionRequests';
import type { Album, Contact, Group } from '../../types/api';
import { usePagedList, type PagedList } from '../usePagedList';

/** Loads every page, because the services cannot filter these lists by name. */
function useCompleteList<Item extends { id: string }>({
  queryKey,
  fetchPage,
  isEnabled = true,
}: Parameters<typeof usePagedList<Item>>[0]): PagedList<Item> {
  const list = usePagedList({
    queryKey: [...queryKey, 'complete'],
    fetchPage: (request) => fetchPage({ ...request, pageSize: MAX_PAGE_SIZE }),
    isEnabled,
  });
  const { items, nextPageError, loadNextPage } = list;
  useEffect(() => {
    if (isEnabled && !nextPageError) loadNextPage();
  }, [items, isEnabled, nextPageError, loadNextPage]);
  return list;
}

/** Whether more items will arrive without a retry. */
export function isListLoading(list: PagedList<unknown>): boolean {
  const hasFailed = list.status === 'error' || Boolean(list.nextPageError);
  return !hasFailed && (list.status === 'pending' || list.hasNextPage || list.isSyncing);
}

export function useAllAlbums(accountId: string, isEnabled = true): PagedList<Album> {
  const { api } = useServices();
  return useCompleteList({
    queryKey: queryKeys.albumList(accountId),
    fetchPage: (request) => fetchAlbumPage(api, { accountId }, request),
    isEnabled,
  });
}

export function useAllGroups(accountId: string): PagedList<Group> {
  const { api } = useServices();
  return useCompleteList({
    queryKey: queryKeys.groupList(accountId),
    fetchPage: (request) => fetchGroupPage(api, { accountId }, request),
  });
}

export function useAllContacts(accountId: string): PagedList<Contact> {
  const { api } = useServices();
  return useCompleteList({
    queryKey: queryKeys.contactList(accountId),
    fetchPage: (request) => fetchContactPage(api, accountId, request),
  });
}
