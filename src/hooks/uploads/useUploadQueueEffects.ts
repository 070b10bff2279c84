import { type InfiniteData, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { logCacheError } from '../../services/offline/logCacheError';
import { systemClock } from '../../services/uploads/clock';
import { watchFinishedUploads } from '../../services/uploads/watchFinishedUploads';
import { useIsOffline } from '../useIsOffline';
import { cacheUploadedThumbnails } from './cacheUploadedThumbnails';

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
        const doneAt = Date.now();
        await refreshOwnLists(queryClient, accountId, isQueueActive);
        await cacheUploadedThumbnails(services, accountId, doneAt).catch(logCacheError);
      }),
    [services, uploadQueue, queryClient],
  );
}
