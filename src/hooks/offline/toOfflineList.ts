import { createTransportError } from '../../services/api/apiError';
import type { PagedList } from '../usePagedList';

const OFFLINE_ERROR = createTransportError('unreachable');

/** Returns `list` with `items` as its whole content. */
export function toLocalList<Item>(list: PagedList<Item>, items: Item[]): PagedList<Item> {
  return {
    ...list,
    items,
    totalCount: items.length,
    status: 'success',
    error: null,
    isSyncing: false,
    hasNextPage: false,
    nextPageError: null,
    loadNextPage: doNothing,
  };
}

/** Like `toLocalList`, but no `items` means that the list is unavailable, not that it is empty. */
export function toOfflineList<Item>(list: PagedList<Item>, items: Item[]): PagedList<Item> {
  const localList = toLocalList(list, items);
  return items.length > 0 ? localList : { ...localList, status: 'error', error: OFFLINE_ERROR };
}

function doNothing(): void {}
