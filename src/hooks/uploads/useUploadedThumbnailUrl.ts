import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../services/api/queryKeys';
import { isJobActive } from '../../services/uploads/uploadJob';
import { usePhotoDetails } from '../photos/usePhotoDetails';
import { usePhotoList } from '../photos/usePhotoList';
import { useQueueState } from './useQueueState';

/** Rows that only scroll past are mounted for less than this. */
const DETAILS_DELAY_MS = 1000;

function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}

type UploadedPhoto = { jobId: string; accountId: string; photoId: string };

/**
 * Finds the thumbnail of an uploaded photo and stores its URL in the job. It looks in the account's
 * photo list, which all rows share. Details cost several service calls, so they are requested only
 * for a photo that the list still lacks after the refresh at the end of the queue.
 */
export function useUploadedThumbnailUrl({
  jobId,
  accountId,
  photoId,
}: UploadedPhoto): string | null {
  const { setThumbnailUrl } = useServices().uploadQueue;
  const list = usePhotoList({ kind: 'photos', accountId });
  const listedPhoto = list.items.find(({ id }) => id === photoId);
  const isListFetching = useIsFetching({ queryKey: queryKeys.photoLists(accountId) }) > 0;
  const isQueueActive = useQueueState((state) => state.jobs.some(isJobActive));
  const hasDelayElapsed = useHasElapsed(DETAILS_DELAY_MS);
  const isEnabled = hasDelayElapsed && !listedPhoto && !isListFetching && !isQueueActive;
  const details = usePhotoDetails({ accountId, photoId, isEnabled });
  const url = (listedPhoto ?? details.data)?.thumbUrl ?? null;

  useEffect(() => {
    if (url) void setThumbnailUrl(jobId, url);
  }, [setThumbnailUrl, jobId, url]);
  return url;
}
