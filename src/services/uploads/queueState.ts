import type { ConnectionState } from '../../device/network';
import { isJobPending, type UploadJob } from './uploadJob';

export type RecoveredFile = { path: string; uri: string; byteCount: number };

export type QueueState = {
  /** In submission order. */
  jobs: UploadJob[];
  isPaused: boolean;
  isWifiOnly: boolean;
  isForeground: boolean;
  connection: ConnectionState;
  isServerReachable: boolean;
  activeAccountIds: string[];
  /** `until` is a monotonic time. */
  rateLimitsByAccountId: Record<string, { until: number }>;
  /** True while the last write of the queue to storage has failed. */
  hasStorageError: boolean;
  /** The files that were not yet copied when an earlier process was terminated during staging. */
  unstagedCount: number;
  /** The staged copies whose job record is unreadable. */
  recoveredFiles: RecoveredFile[];
};

export const INITIAL_QUEUE_STATE: QueueState = {
  jobs: [],
  isPaused: false,
  isWifiOnly: false,
  isForeground: true,
  connection: { isConnected: true, isWifi: false },
  isServerReachable: true,
  activeAccountIds: [],
  rateLimitsByAccountId: {},
  hasStorageError: false,
  unstagedCount: 0,
  recoveredFiles: [],
};

export type BlockReason =
  'offline' | 'account_expired' | 'paused' | 'wifi_only' | 'unreachable' | 'rate_limited';

/** Returns why no transfer to `accountId` may start, or null if one may. */
export function getBlockReason(state: QueueState, accountId: string): BlockReason | null {
  if (!state.activeAccountIds.includes(accountId)) return 'account_expired';
  if (state.isPaused) return 'paused';
  if (!state.connection.isConnected) return 'offline';
  if (state.isWifiOnly && !state.connection.isWifi) return 'wifi_only';
  if (!state.isServerReachable) return 'unreachable';
  return accountId in state.rateLimitsByAccountId ? 'rate_limited' : null;
}

/** True while a transfer runs or one will start without the user's help. */
export function isQueueRunning(state: QueueState): boolean {
  return state.jobs.some((job) => {
    const reason = getBlockReason(state, job.accountId);
    const needsTransfer = job.state === 'queued' || job.retryAt !== null;
    return (
      job.state === 'uploading' || (needsTransfer && (reason === null || reason === 'rate_limited'))
    );
  });
}

export function hasUnqueuedPhotos(state: QueueState): boolean {
  return state.unstagedCount > 0 || state.recoveredFiles.length > 0;
}

export function countPendingJobs(state: QueueState, accountId?: string): number {
  const isCounted = (job: UploadJob) => accountId === undefined || job.accountId === accountId;
  return state.jobs.filter((job) => isJobPending(job) && isCounted(job)).length;
}
