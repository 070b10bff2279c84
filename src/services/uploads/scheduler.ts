import type { CancelTimer, Clock } from './clock';
import type { JobRepository } from './jobRepository';
import type { QueueTask } from './queueTask';
import { getBlockReason } from './queueState';
import type { TransferRunner } from './transferRunner';

const MAX_CONCURRENT_TRANSFERS = 2;

type Dependencies = { clock: Clock; repository: JobRepository; runner: TransferRunner };

/**
 * Makes the running transfers match the queue's state. `update` is idempotent,
 * so it runs after every state change and no caller has to know what its change implies.
 */
export function createScheduler({ clock, repository, runner }: Dependencies): QueueTask {
  const { store } = repository;
  let cancelWakeTimer: CancelTimer | undefined;

  function stopBlockedTransfers(): void {
    for (const jobId of runner.listRunningJobIds()) {
      const job = repository.findJob(jobId);
      if (job?.state !== 'uploading') {
        runner.abortTransfer(jobId);
        continue;
      }
      const reason = getBlockReason(store.getState(), job.accountId);
      // A transfer that fills a slow connection can itself make the server's health check time out.
      if (reason === null || reason === 'rate_limited' || reason === 'unreachable') continue;
      runner.endTransfer(jobId, { type: reason === 'offline' ? 'disconnected' : 'suspended' });
    }
  }

  function releaseElapsedDelays(): void {
    const { jobs, rateLimitsByAccountId } = store.getState();
    const dueJobIds = jobs
      .filter(({ retryAt }) => retryAt !== null && retryAt <= clock.getMonotonicTime())
      .map(({ id }) => id);
    void repository.dispatchEvent(dueJobIds, { type: 'backoff_elapsed' });

    const limits = Object.entries(rateLimitsByAccountId);
    const currentLimits = limits.filter(([, { until }]) => until > clock.getMonotonicTime());
    if (currentLimits.length < limits.length) {
      store.setState({ rateLimitsByAccountId: Object.fromEntries(currentLimits) });
    }
  }

  function startTransfers(): void {
    const state = store.getState();
    state.jobs
      .filter((job) => job.state === 'queued' && getBlockReason(state, job.accountId) === null)
      .slice(0, MAX_CONCURRENT_TRANSFERS - runner.listRunningJobIds().length)
      .forEach((job) => void runner.runTransfer(job));
  }

  function restartWakeTimer(): void {
    const { jobs, rateLimitsByAccountId } = store.getState();
    const wakeTimes = [
      ...jobs.flatMap(({ retryAt }) => retryAt ?? []),
      ...Object.values(rateLimitsByAccountId).map(({ until }) => until),
    ];
    cancelWakeTimer?.();
    if (wakeTimes.length === 0) return;
    cancelWakeTimer = clock.startTimer(
      scheduleTransfers,
      Math.min(...wakeTimes) - clock.getMonotonicTime(),
    );
  }

  function scheduleTransfers(): void {
    stopBlockedTransfers();
    releaseElapsedDelays();
    startTransfers();
    restartWakeTimer();
  }

  function stopTransfers(): void {
    cancelWakeTimer?.();
    runner.listRunningJobIds().forEach((jobId) => runner.endTransfer(jobId, { type: 'suspended' }));
  }

  return { update: scheduleTransfers, stop: stopTransfers };
}
