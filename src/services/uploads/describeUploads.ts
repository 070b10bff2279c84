import { formatBytes, formatCount, formatNumber } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { PRIVACY_LABELS } from '../photos/privacy';
import type { BlockReason } from './queueState';
import type { QueueSummary } from './queueSummary';
import type { UploadJob } from './uploadJob';

const WAITING_TEXTS: Record<BlockReason, string> = {
  offline: 'Waiting for a connection',
  account_expired: 'Paused until you sign in again',
  paused: 'Paused',
  wifi_only: 'Waiting for Wi-Fi',
  unreachable: 'Waiting for the server',
  rate_limited: 'The server is busy. Continuing shortly',
};

export type JobContext = {
  accountName: string;
  serviceName: string;
  blockReason: BlockReason | null;
  sentFraction: number;
  now: number;
};

export function getJobTitle(job: UploadJob): string {
  return job.title.trim() || job.fileName;
}

function formatDuration(seconds: number): string {
  if (seconds <= 59) return `${Math.max(1, Math.ceil(seconds))} s`;
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function describeFailure(job: UploadJob, { blockReason, now }: JobContext): string {
  if (job.isErrorTransient && blockReason === 'offline')
    return `${job.error} Retrying when you’re back online`;
  // The photos of a batch share their title, so a refusal names the file.
  if (!job.isErrorTransient && job.title.trim()) return `${job.fileName}: ${job.error}`;
  if (job.retryAt === null) return job.error ?? '';
  return `${job.error} Retrying in ${formatDuration((job.retryAt - now) / 1000)}`;
}

export function describeJob(job: UploadJob, context: JobContext): string {
  const { accountName, serviceName, blockReason, sentFraction } = context;
  switch (job.state) {
    case 'queued':
      return blockReason ? WAITING_TEXTS[blockReason] : 'Waiting';
    case 'uploading':
      return `${formatBytes(job.byteCount * sentFraction)} of ${formatBytes(job.byteCount)}`;
    case 'processing':
      return blockReason === 'account_expired'
        ? WAITING_TEXTS[blockReason]
        : `${serviceName} is processing it`;
    case 'failed':
      return describeFailure(job, context);
    case 'cancelled':
      return job.isCancelPending ? 'Cancelling…' : 'Cancelled';
    case 'done':
      return joinSummary([
        accountName,
        job.privacy && PRIVACY_LABELS[job.privacy],
        job.isVerified && 'Verified',
      ]);
  }
}

export function describeQueueStatus({
  status,
  jobCount,
  doneCount,
  failedCount,
}: QueueSummary): string {
  switch (status) {
    case 'uploading':
      return `Uploading ${formatCount(jobCount, 'photo')}`;
    case 'processing':
      return `Finishing ${formatCount(jobCount - doneCount - failedCount, 'photo')}`;
    case 'failed':
      return `${formatCount(failedCount, 'upload')} failed`;
    case 'paused':
      return 'Uploads paused';
    default:
      return WAITING_TEXTS[status];
  }
}

/** "Uploading 2 of 5 · 64%", or the status when no transfer runs. */
export function describeQueueBriefly(summary: QueueSummary): string {
  const { status, jobCount, doneCount, failedCount, sentFraction } = summary;
  if (status !== 'uploading') return describeQueueStatus(summary);
  const currentNumber = Math.min(doneCount + failedCount + 1, jobCount);
  return `Uploading ${formatNumber(currentNumber)} of ${formatNumber(jobCount)} · ${Math.floor(sentFraction * 100)}%`;
}

/** "2 of 5 done · 12 MB of 40 MB · about 2 min left" */
export function describeQueueProgress(summary: QueueSummary): string {
  const { doneCount, jobCount, sentByteCount, byteCount, remainingSeconds } = summary;
  return joinSummary([
    `${formatNumber(doneCount)} of ${formatNumber(jobCount)} done`,
    `${formatBytes(sentByteCount)} of ${formatBytes(byteCount)}`,
    remainingSeconds !== null && `about ${formatDuration(remainingSeconds)} left`,
  ]);
}
