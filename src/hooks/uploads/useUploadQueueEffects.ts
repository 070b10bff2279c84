import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { systemClock } from '../../services/uploads/clock';
import { watchFinishedUploads } from '../../services/uploads/watchFinishedUploads';
import { useIsOffline } from '../useIsOffline';

/** Query keys match by their leading parts, so `{ kind }` selects every list of that kind. */
function refreshOwnLists(queryClient: QueryClient, accountId: string): void {
  const affectedKeys = [
    ...['photos', 'album', 'group'].map((kind) => [...queryKeys.photoLists(accountId), { kind }]),
    queryKeys.albumList(accountId),
  ];
  affectedKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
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
      watchFinishedUploads(uploadQueue.store, systemClock, (accountId) =>
        refreshOwnLists(queryClient, accountId),
      ),
    [uploadQueue, queryClient],
  );
}
