import type { InfiniteData } from '@tanstack/react-query';

import { FIRST_PAGE_TOKEN, getMergedItems, type Page } from '../../services/api/paging';
import { queryKeys } from '../../services/api/queryKeys';
import type { Services } from '../../services/createServices';
import { fetchPhotoPage } from '../../services/photos/photoRequests';
import type { Photo } from '../../types/api';

/** Returns the account's loaded photos if they were fetched since `since`, or else a first page. */
async function listNewestPhotos(
  { api, queryClient }: Services,
  accountId: string,
  since: number,
): Promise<Photo[]> {
  const source = { kind: 'photos', accountId } as const;
  const list = queryClient.getQueryState<InfiniteData<Page<Photo>>>(queryKeys.photoList(source));
  if (list?.data && list.dataUpdatedAt >= since) return getMergedItems(list.data.pages);
  return (await fetchPhotoPage(api, source, { pageToken: FIRST_PAGE_TOKEN })).items;
}

/** Downloads the thumbnails of jobs that were done at `doneAt`, so that Uploads has them offline. */
export async function cacheUploadedThumbnails(
  services: Services,
  accountId: string,
  doneAt: number,
): Promise<void> {
  const { device, uploadQueue, getImageRequest } = services;
  const jobs = uploadQueue.store
    .getState()
    .jobs.filter((job) => job.accountId === accountId && job.photoId && !job.thumbUrl);
  if (jobs.length === 0) return;

  const photos = await listNewestPhotos(services, accountId, doneAt);
  for (const job of jobs) {
    const url = photos.find(({ id }) => id === job.photoId)?.thumbUrl;
    if (!url) continue;
    const { uri, headers } = getImageRequest(url, accountId);
    void device.imageCache.prefetch([uri], headers);
    await uploadQueue.setThumbnailUrl(job.id, url);
  }
}
