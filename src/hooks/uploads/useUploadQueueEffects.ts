import { type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { Page } from '../../services/api/paging';
import { queryKeys } from '../../services/api/queryKeys';
import type { Services } from '../../services/createServices';
import { systemClock } from '../../services/uploads/clock';
import { watchFinishedUploads } from '../../services/uploads/watchFinishedUploads';
import type { Photo } from '../../types/api';
import { useIsOffline } from '../useIsOffline';

function hasOnePage({ state }: Query): boolean {
  return (state.data as InfiniteData<unknown> | undefined)?.pages.length === 1;
}

/** Query keys match by their leading parts, so `{ kind }` selects every list of that kind. */
async function refreshOwnLists(
  queryClient: QueryClient,
  accountId: string,
  isQueueActive: boolean,
): Promise<void> {
  const affectedKeys = [
    ...['photos', 'album', 'group'].map((kind) => [...queryKeys.photoLists(accountId), { kind }]),
    queryKeys.albumList(accountId),
  ];
  // A refresh costs one call for each loaded page, so long lists wait for the end of the queue.
  const predicate = isQueueActive ? hasOnePage : undefined;
  await Promise.all(
    affectedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey, predicate })),
  );
}

/** Downloads the thumbnails that the loaded list names, so that Uploads shows them offline too. */
function cacheUploadedThumbnails(services: Services, accountId: string): void {
  const { queryClient, uploadQueue, getImageRequest } = services;
  const list = queryClient.getQueryData<InfiniteData<Page<Photo>>>(
    queryKeys.photoList({ kind: 'photos', accountId }),
  );
  const urlsByPhotoId = new Map(
    list?.pages.flatMap(({ items }) => items.map(({ id, thumbUrl }) => [id, thumbUrl])),
  );
  for (const job of uploadQueue.store.getState().jobs) {
    const url = job.photoId && urlsByPhotoId.get(job.photoId);
    if (!url || job.thumbUrl || job.accountId !== accountId) continue;
    const { uri, headers } = getImageRequest(url, accountId);
    void uploadQueue.setThumbnailUrl(job.id, url);
    void Image.prefetch(uri, { cachePolicy: 'disk', headers });
  }
}

/** Runs the queue, keeps it informed of the app's state, and refreshes lists after uploads. */
export function useUploadQueueEffects(): void {
  const services = useServices();
  const { uploadQueue, queryClient } = services;
  const isOffline = useIsOffline();

  useEffect(() => uploadQueue.setServerReachable(!isOffline), [uploadQueue, isOffline]);

  useEffect(() => uploadQueue.start(), [uploadQueue]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      uploadQueue.setForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, [uploadQueue]);

  useEffect(
    () =>
      watchFinishedUploads(uploadQueue.store, systemClock, async (accountId, isQueueActive) => {
        await refreshOwnLists(queryClient, accountId, isQueueActive);
        cacheUploadedThumbnails(services, accountId);
      }),
    [services, uploadQueue, queryClient],
  );
}
