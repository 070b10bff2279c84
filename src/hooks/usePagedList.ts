import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import type { z } from 'zod';

import { useServices } from '../context/ServicesContext';
import { createTransportError, getErrorMessage, isNotFoundError } from '../services/api/apiError';
import {
  FIRST_PAGE_TOKEN,
  getMergedItems,
  SYNC_POLL_INTERVAL_MS,
  type Page,
  type PageRequest,
} from '../services/api/paging';
import { logCacheError } from '../services/offline/logCacheError';
import { useToast } from './useToast';

const NO_PAGES: Page<never>[] = [];

export type PagedList<Item> = {
  items: Item[];
  totalCount: number | null;
  /** True while the server is still indexing a storage account. */
  isSyncing: boolean;
  /** `error` only when there is nothing to show; a failed later page sets `nextPageError`. */
  status: 'pending' | 'error' | 'success';
  error: unknown;
  retry: () => void;
  hasNextPage: boolean;
  nextPageError: unknown;
  /** Does nothing at the end of the list or while a page loads. */
  loadNextPage: () => void;
  isRefreshing: boolean;
  /** Set when `items` may be out of date, because their automatic refresh failed. */
  refreshError: unknown;
  /** Replaces the list with a fresh first page. A failure keeps the list and shows a toast. */
  refresh: () => void;
};

type PagedListOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (request: PageRequest) => Promise<Page<Item>>;
  isEnabled?: boolean;
  /** With it, the first page is stored, and the next launch shows it while the list loads. */
  storedItemSchema?: z.ZodType<Item>;
};

export function usePagedList<Item extends { id: string }>({
  queryKey,
  fetchPage,
  isEnabled = true,
  storedItemSchema,
}: PagedListOptions<Item>): PagedList<Item> {
  const { storedPages } = useServices().offline;
  const fetchValidPage = async (request: PageRequest): Promise<Page<Item>> => {
    const page = await fetchPage(request);
    if (!Array.isArray(page?.items)) throw createTransportError('malformed_response');
    if (storedItemSchema && request.pageToken === FIRST_PAGE_TOKEN && !page.isSyncing) {
      storedPages.savePage(queryKey, page).catch(logCacheError);
    }
    return page;
  };

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchValidPage({ pageToken: pageParam, signal }),
    initialPageParam: FIRST_PAGE_TOKEN,
    getNextPageParam: (page) => page.nextPageToken,
    enabled: isEnabled,
    initialData: () => {
      const page = storedItemSchema && storedPages.getPage(queryKey, storedItemSchema);
      return page && { pages: [page], pageParams: [FIRST_PAGE_TOKEN] };
    },
    initialDataUpdatedAt: 0,
    // A refetch requests every loaded page again, so age alone refetches only a single page.
    refetchOnMount: ({ state }) => state.isInvalidated || state.data?.pages.length === 1,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.isSyncing ? SYNC_POLL_INTERVAL_MS : false,
  });
  const refresh = useFirstPageRefresh(queryKey, fetchValidPage);

  const { hasNextPage, refetch, isFetching, isRefetchError } = query;
  // A stored page can outlive its album or group.
  const data = isRefetchError && isNotFoundError(query.error) ? undefined : query.data;
  const items = getMergedItems(data?.pages ?? NO_PAGES);
  const nextPageError = query.isFetchNextPageError && !isFetching ? query.error : null;
  const loadNextPage = useNextPageLoader(query, data?.pages);

  return {
    items,
    totalCount: data?.pages[0]?.totalCount ?? null,
    isSyncing: data?.pages[0]?.isSyncing ?? false,
    status: data ? 'success' : query.status,
    error: query.error,
    retry: () => void refetch(),
    hasNextPage,
    nextPageError,
    loadNextPage,
    isRefreshing: refresh.isPending,
    refreshError: isRefetchError && !isFetching ? query.error : null,
    refresh: () => refresh.mutate(),
  };
}

/**
 * Returns the function that loads the page after `pages`. A list reports its end only once, so a
 * request is repeated if a refetch that changed nothing has displaced it or cleared its error.
 */
function useNextPageLoader(query: UseInfiniteQueryResult, pages: Page<unknown>[] | undefined) {
  const { hasNextPage, fetchNextPage, isFetching, isFetchNextPageError, dataUpdatedAt } = query;
  const pagesAtLastRequest = useRef<typeof pages>(undefined);

  const loadNextPage = useCallback(() => {
    if (!hasNextPage) return;
    pagesAtLastRequest.current = pages;
    void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage, pages]);

  useEffect(() => {
    if (!pages || isFetching || isFetchNextPageError) return;
    // An empty page that is not the last gives the user nothing to scroll to.
    const isLastPageEmpty = pages.at(-1)?.items.length === 0;
    if (isLastPageEmpty || pages === pagesAtLastRequest.current) loadNextPage();
  }, [pages, dataUpdatedAt, isFetching, isFetchNextPageError, loadNextPage]);

  return loadNextPage;
}

function useFirstPageRefresh<Item>(
  queryKey: QueryKey,
  fetchPage: (request: PageRequest) => Promise<Page<Item>>,
) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => {
      const page = await fetchPage({ pageToken: FIRST_PAGE_TOKEN, isRefresh: true });
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData<InfiniteData<Page<Item>>>(queryKey, {
        pages: [page],
        pageParams: [FIRST_PAGE_TOKEN],
      });
    },
    onError: (error) => showToast(getErrorMessage(error)),
  });
}
