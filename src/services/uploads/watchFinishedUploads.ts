import type { StoreApi } from 'zustand/vanilla';

import type { CancelTimer, Clock } from './clock';
import type { QueueState } from './queueState';
import { isJobActive, type UploadJob } from './uploadJob';

export const REFRESH_INTERVAL_MS = 10_000;

const isJobDone = (job: UploadJob) => job.state === 'done';

/**
 * Reports the accounts that received photos: when the last active job ends, and otherwise at most
 * once per interval, because each refresh spends the service's quota. Returns the unsubscriber.
 */
export function watchFinishedUploads(
  store: StoreApi<QueueState>,
  clock: Clock,
  onAccountChanged: (accountId: string, isQueueActive: boolean) => void,
): () => void {
  const changedAccountIds = new Set<string>();
  let cancelTimer: CancelTimer | null = null;

  function reportChanges(isQueueActive: boolean): void {
    cancelTimer?.();
    cancelTimer = null;
    changedAccountIds.forEach((accountId) => onAccountChanged(accountId, isQueueActive));
    if (!isQueueActive) changedAccountIds.clear();
  }

  const unsubscribe = store.subscribe(({ jobs }, previousState) => {
    const previousDoneIds = new Set(previousState.jobs.filter(isJobDone).map(({ id }) => id));
    const finishedJobs = jobs.filter((job) => isJobDone(job) && !previousDoneIds.has(job.id));
    finishedJobs.forEach(({ accountId }) => changedAccountIds.add(accountId));
    if (!jobs.some(isJobActive)) reportChanges(false);
    else if (finishedJobs.length > 0)
      cancelTimer ??= clock.startTimer(() => reportChanges(true), REFRESH_INTERVAL_MS);
  });

  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
