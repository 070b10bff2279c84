import { countPendingJobs } from '../../services/uploads/queueState';
import { useQueueState } from './useQueueState';

/** Counts the photos that are not yet uploaded to `accountId`, or to any account without it. */
export function usePendingUploadCount(accountId?: string): number {
  return useQueueState((state) => countPendingJobs(state, accountId));
}
