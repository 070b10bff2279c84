import { sumValues } from '../../utils/sumValues';
import type { ProgressState } from './progressTracker';
import { getBlockReason, isQueueRunning, type BlockReason, type QueueState } from './queueState';
import { isJobPending, type UploadJob } from './uploadJob';

export type QueueSummary = {
  status: 'uploading' | 'processing' | 'failed' | BlockReason;
  jobCount: number;
  doneCount: number;
  failedCount: number;
  byteCount: number;
  sentByteCount: number;
  sentFraction: number;
  remainingSeconds: number | null;
};

function getQueueStatus(state: QueueState, pendingJobs: UploadJob[]): QueueSummary['status'] {
  if (isQueueRunning(state)) return 'uploading';
  const waitingJob = pendingJobs.find((job) => job.state === 'queued' || job.isErrorTransient);
  const blockReason = waitingJob && getBlockReason(state, waitingJob.accountId);
  if (blockReason) return blockReason;
  return pendingJobs.some((job) => job.state === 'processing') ? 'processing' : 'failed';
}

function getSentFraction(job: UploadJob, progress: ProgressState): number {
  if (job.state === 'processing' || job.state === 'done') return 1;
  return progress.fractionsByJobId[job.id] ?? 0;
}

/** Summarizes the batches that still have a pending job, or returns null if there is none. */
export function summarizeQueue(state: QueueState, progress: ProgressState): QueueSummary | null {
  const pendingJobs = state.jobs.filter(isJobPending);
  if (pendingJobs.length === 0) return null;

  const batchIds = new Set(pendingJobs.map((job) => job.batchId));
  const jobs = state.jobs.filter((job) => batchIds.has(job.batchId) && job.state !== 'cancelled');
  const byteCount = sumValues(jobs.map((job) => job.byteCount));
  const sentByteCount = sumValues(
    jobs.map((job) => job.byteCount * getSentFraction(job, progress)),
  );
  const status = getQueueStatus(state, pendingJobs);
  const bytesPerSecond = status === 'uploading' ? progress.bytesPerSecond : null;

  return {
    status,
    jobCount: jobs.length,
    doneCount: jobs.length - pendingJobs.length,
    failedCount: jobs.filter((job) => job.state === 'failed').length,
    byteCount,
    sentByteCount,
    sentFraction: sentByteCount / Math.max(byteCount, 1),
    remainingSeconds: bytesPerSecond ? (byteCount - sentByteCount) / bytesPerSecond : null,
  };
}
