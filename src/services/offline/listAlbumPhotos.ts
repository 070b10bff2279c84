import type { Album, Photo } from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import {
  FIRST_PAGE_TOKEN,
  MAX_PAGE_SIZE,
  mergePages,
  SYNC_POLL_INTERVAL_MS,
  type Page,
} from '../api/paging';
import { fetchPhotoPage } from '../photos/photoRequests';

/** Lists every photo of `album`, once each and in order. */
export async function listAlbumPhotos(
  api: ApiClient,
  album: Album,
  signal: AbortSignal,
): Promise<Photo[]> {
  const source = { kind: 'album', accountId: album.accountId, albumId: album.id } as const;
  const fetchPage = (pageToken: string, isRefresh: boolean) =>
    fetchPhotoPage(api, source, { pageToken, pageSize: MAX_PAGE_SIZE, isRefresh, signal });

  // While the server indexes a storage account, its albums are incomplete.
  let page: Page<Photo> = await fetchPage(FIRST_PAGE_TOKEN, true);
  while (page.isSyncing) {
    await new Promise((resolve) => setTimeout(resolve, SYNC_POLL_INTERVAL_MS));
    page = await fetchPage(FIRST_PAGE_TOKEN, false);
  }

  const pages = [page];
  while (page.nextPageToken !== null) {
    page = await fetchPage(page.nextPageToken, true);
    pages.push(page);
  }
  return mergePages(pages);
}
