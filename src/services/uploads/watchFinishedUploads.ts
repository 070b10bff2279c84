import type { StoreApi } from 'zustand/vanilla';

import type { CancelTimer, Clock } from './clock';
import type { QueueState } from './queueState';
import { isJobPending, type UploadJob } from './uploadJob';

export const REFRESH_INTERVAL_MS = 20_000;

const isJobActive = (job: UploadJob) => isJobPending(job) && job.state !== 'failed';

/**
 * Reports the accounts that received photos: when the last active job ends, and otherwise at most
 * once per interval, because each refresh spends the service's quota. Returns the unsubscriber.
 */
export function watchFinishedUploads(
  store: StoreApi<QueueState>,
  clock: Clock,
  onAccountChanged: (accountId: string) => void,
): () => void {
  const changedAccountIds = new Set<string>();
  let cancelTimer: CancelTimer | null = null;

  function reportChanges(): void {
    cancelTimer?.();
    cancelTimer = null;
    changedAccountIds.forEach((accountId) => onAccountChanged(accountId));
    changedAccountIds.clear();
  }

  const unsubscribe = store.subscribe(({ jobs }, previousState) => {
    const previousJobs = new Set(previousState.jobs);
    const finishedJobs = jobs.filter((job) => job.state === 'done' && !previousJobs.has(job));
    finishedJobs.forEach(({ accountId }) => changedAccountIds.add(accountId));
    if (changedAccountIds.size === 0) return;
    if (jobs.some(isJobActive))
      cancelTimer ??= clock.startTimer(reportChanges, REFRESH_INTERVAL_MS);
    else reportChanges();
  });

  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
