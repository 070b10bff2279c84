import type { FileSystem } from '../../device/fileSystem';
import type { CancelTimer, Clock } from './clock';
import type { JobRepository } from './jobRepository';
import type { JobEvent } from './jobTransitions';
import type { ProgressTracker } from './progressTracker';
import type { UploadJob } from './uploadJob';
import type { SendOptions, TransportResult, UploadTransport } from './uploadTransport';

const UPLOAD_STALL_TIMEOUT_MS = 120_000;

const STALLED_MESSAGE = 'The upload stopped making progress.';
const MISSING_FILE_MESSAGE = 'The copy of this photo is missing. Cancel it and add it again.';

type Dependencies = {
  clock: Clock;
  fileSystem: FileSystem;
  transport: UploadTransport;
  repository: JobRepository;
  progress: ProgressTracker;
  markAccountExpired(accountId: string): void;
};

type Transfer = { controller: AbortController; cancelStallTimer?: CancelTimer };

export type TransferRunner = ReturnType<typeof createTransferRunner>;

/** Sends the bytes of single jobs and turns each outcome into a job event. */
export function createTransferRunner(dependencies: Dependencies) {
  const { clock, repository, progress } = dependencies;
  const transfersByJobId = new Map<string, Transfer>();

  function abortTransfer(jobId: string): void {
    const transfer = transfersByJobId.get(jobId);
    transfersByJobId.delete(jobId);
    transfer?.cancelStallTimer?.();
    transfer?.controller.abort();
    progress.clearProgress(jobId);
  }

  function endTransfer(jobId: string, event: JobEvent): void {
    abortTransfer(jobId);
    void repository.dispatchEvent([jobId], event);
  }

  // A suspended app receives no progress events, so the timeout counts only in the foreground.
  function restartStallTimer(transfer: Transfer, jobId: string): void {
    transfer.cancelStallTimer?.();
    if (!repository.store.getState().isForeground) return;
    transfer.cancelStallTimer = clock.startTimer(
      () =>
        endTransfer(jobId, {
          type: 'transient_error',
          message: STALLED_MESSAGE,
          now: clock.getMonotonicTime(),
        }),
      UPLOAD_STALL_TIMEOUT_MS,
    );
  }

  async function runTransfer(job: UploadJob): Promise<void> {
    const transfer: Transfer = { controller: new AbortController() };
    const { signal } = transfer.controller;
    transfersByJobId.set(job.id, transfer);
    restartStallTimer(transfer, job.id);
    // Stored before any byte leaves, so that a relaunch knows to ask for the ticket.
    await repository.dispatchEvent([job.id], { type: 'started' });

    const onProgress = (fraction: number) => {
      if (signal.aborted) return;
      restartStallTimer(transfer, job.id);
      progress.recordProgress(job, fraction);
    };
    const result = await deliverFile(dependencies, job, { signal, onProgress });
    if (!signal.aborted) endTransfer(job.id, handleResult(dependencies, job, result));
  }

  return {
    runTransfer,
    abortTransfer,
    endTransfer,
    listRunningJobIds: () => [...transfersByJobId.keys()],
    restartStallTimers: () => transfersByJobId.forEach(restartStallTimer),
  };
}

/** Sends the file unless an earlier transfer already reached the server. */
async function deliverFile(
  { fileSystem, transport }: Dependencies,
  job: UploadJob,
  options: SendOptions,
): Promise<TransportResult<unknown>> {
  if (job.mayHaveTicket) {
    const result = await transport.getTicket(job);
    const needsBytes =
      result.kind === 'success' && (!result.value || result.value.state === 'failed');
    if (!needsBytes) return result;
  }
  const hasFile = await fileSystem.hasFile(job.localPath);
  if (!hasFile) return { kind: 'refused', message: MISSING_FILE_MESSAGE };
  return transport.sendFile(job, options);
}

function handleResult(
  { clock, repository, markAccountExpired }: Dependencies,
  job: UploadJob,
  result: TransportResult<unknown>,
): JobEvent {
  switch (result.kind) {
    case 'success':
      return { type: 'accepted' };
    case 'refused':
      return { type: 'refused', message: result.message };
    case 'transient':
      return { type: 'transient_error', message: result.message, now: clock.getMonotonicTime() };
    case 'unauthorized':
      markAccountExpired(job.accountId);
      return { type: 'suspended' };
    case 'rate_limited':
      repository.store.setState(({ rateLimitsByAccountId }) => ({
        rateLimitsByAccountId: {
          ...rateLimitsByAccountId,
          [job.accountId]: { until: clock.getMonotonicTime() + result.retryAfterMs },
        },
      }));
      return { type: 'suspended' };
  }
}
