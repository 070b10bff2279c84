import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { systemClock } from '../../services/uploads/clock';
import { watchFinishedUploads } from '../../services/uploads/watchFinishedUploads';

/** Runs the queue, tells it whether the app is in the foreground, and refreshes lists after uploads. */
export function useUploadQueueEffects(): void {
  const { uploadQueue } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => uploadQueue.start(), [uploadQueue]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      uploadQueue.setForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, [uploadQueue]);

  useEffect(
    () =>
      watchFinishedUploads(uploadQueue.store, systemClock, (accountId) => {
        void queryClient.invalidateQueries({ queryKey: queryKeys.photoLists(accountId) });
        void queryClient.invalidateQueries({ queryKey: queryKeys.albumLists(accountId) });
      }),
    [uploadQueue, queryClient],
  );
}
