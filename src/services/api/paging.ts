export const FIRST_PAGE_TOKEN = '1';
export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
/** The interval at which a page with `isSyncing` is requested again. */
export const SYNC_POLL_INTERVAL_MS = 2000;

export type Page<Item> = {
  items: Item[];
  nextPageToken: string | null;
  totalCount: number | null;
  isSyncing?: boolean;
};

export type PageRequest = {
  pageToken: string;
  pageSize?: number;
  /** Bypasses the server's cache. */
  isRefresh?: boolean;
  signal?: AbortSignal;
};

/** Returns the query parameters that every list route takes. */
export function getPageParameters(accountId: string | null, request: PageRequest) {
  return {
    account: accountId ?? undefined,
    page: request.pageToken,
    per_page: request.pageSize ?? PAGE_SIZE,
    refresh: request.isRefresh || undefined,
  };
}

/** Joins pages, keeping the first item of each id: a service may repeat items across pages. */
export function mergePages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const itemsById = new Map<string, Item>();
  for (const page of pages) {
    for (const item of page.items) {
      if (!itemsById.has(item.id)) itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}

const mergedItemsByPages = new WeakMap<Page<unknown>[], unknown[]>();

/** `mergePages`, run once for each `pages` array however many components show that list. */
export function getMergedItems<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  if (!mergedItemsByPages.has(pages)) mergedItemsByPages.set(pages, mergePages(pages));
  return mergedItemsByPages.get(pages) as Item[];
}
