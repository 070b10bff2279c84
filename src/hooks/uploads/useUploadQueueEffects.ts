import {
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { systemClock } from '../../services/uploads/clock';
import { watchFinishedUploads } from '../../services/uploads/watchFinishedUploads';
import { useIsOffline } from '../useIsOffline';

function hasOnePage({ state }: Query): boolean {
  return (state.data as InfiniteData<unknown> | undefined)?.pages.length === 1;
}

/** Query keys match by their leading parts, so `{ kind }` selects every list of that kind. */
function refreshOwnLists(
  queryClient: QueryClient,
  accountId: string,
  isQueueActive: boolean,
): void {
  const affectedKeys = [
    ...['photos', 'album', 'group'].map((kind) => [...queryKeys.photoLists(accountId), { kind }]),
    queryKeys.albumList(accountId),
  ];
  // A refresh costs one call for each loaded page, so long lists wait for the end of the queue.
  const predicate = isQueueActive ? hasOnePage : undefined;
  affectedKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey, predicate }));
}

/** Runs the queue, keeps it informed of the app's state, and refreshes lists after uploads. */
export function useUploadQueueEffects(): void {
  const { uploadQueue } = useServices();
  const queryClient = useQueryClient();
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
      watchFinishedUploads(uploadQueue.store, systemClock, (accountId, isQueueActive) =>
        refreshOwnLists(queryClient, accountId, isQueueActive),
      ),
    [uploadQueue, queryClient],
  );
}
