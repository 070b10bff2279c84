import type { CancelTimer, Clock } from './clock';
import type { JobRepository } from './jobRepository';
import type { QueueTask } from './queueTask';
import { createTicketChecker } from './ticketChecker';
import { isAwaitingTicket, type UploadJob } from './uploadJob';
import type { UploadTransport } from './uploadTransport';

export const TICKET_POLL_INTERVAL_MS = 10_000;
// Keeps a backlog of hundreds of tickets far below the server's limit on requests a minute.
const MAX_CHECKS_PER_POLL = 25;

type Dependencies = { clock: Clock; transport: UploadTransport; repository: JobRepository };

/**
 * Makes the sockets and the poll timer match the queue's state: both exist
 * only while a job awaits its ticket and the device is connected.
 */
export function createTicketMonitor(dependencies: Dependencies): QueueTask {
  const { clock, transport, repository } = dependencies;
  const checkTicket = createTicketChecker(dependencies);
  const socketClosersByAccountId = new Map<string, () => void>();
  /** The state in which each job was last checked, least recently checked first. */
  const checkedStatesByJobId = new Map<string, UploadJob['state']>();
  let cancelPollTimer: CancelTimer | null = null;

  function listAwaitingJobs(): UploadJob[] {
    const { jobs, connection } = repository.store.getState();
    return connection.isConnected ? jobs.filter(isAwaitingTicket) : [];
  }

  function checkJobs(entries: [jobId: string, state: UploadJob['state']][]): void {
    for (const [jobId, state] of entries.slice(0, MAX_CHECKS_PER_POLL)) {
      checkedStatesByJobId.delete(jobId);
      checkedStatesByJobId.set(jobId, state);
      void checkTicket(jobId);
    }
  }

  const pollTickets = () => checkJobs([...checkedStatesByJobId]);

  function checkChangedJobs(jobs: UploadJob[]): void {
    const jobIds = new Set(jobs.map(({ id }) => id));
    for (const jobId of checkedStatesByJobId.keys()) {
      if (!jobIds.has(jobId)) checkedStatesByJobId.delete(jobId);
    }
    const changedJobs = jobs.filter((job) => checkedStatesByJobId.get(job.id) !== job.state);
    changedJobs.forEach((job) => checkedStatesByJobId.set(job.id, job.state));
    checkJobs(changedJobs.map((job) => [job.id, job.state]));
  }

  function updateSockets(accountIds: Set<string>): void {
    for (const [accountId, closeSocket] of socketClosersByAccountId) {
      if (accountIds.has(accountId)) continue;
      closeSocket();
      socketClosersByAccountId.delete(accountId);
    }
    // Events from before a connection are not replayed, so each connection starts with a poll.
    const listener = { onConnected: pollTickets, onTicketChanged: checkTicket };
    for (const accountId of accountIds) {
      if (socketClosersByAccountId.has(accountId)) continue;
      socketClosersByAccountId.set(accountId, transport.watchTickets(accountId, listener));
    }
  }

  function startPollTimer(): CancelTimer {
    return clock.startTimer(() => {
      cancelPollTimer = startPollTimer();
      pollTickets();
    }, TICKET_POLL_INTERVAL_MS);
  }

  function monitorJobs(jobs: UploadJob[]): void {
    checkChangedJobs(jobs);
    updateSockets(new Set(jobs.map(({ accountId }) => accountId)));
    if (jobs.length > 0) {
      cancelPollTimer ??= startPollTimer();
    } else {
      cancelPollTimer?.();
      cancelPollTimer = null;
    }
  }

  return { update: () => monitorJobs(listAwaitingJobs()), stop: () => monitorJobs([]) };
}
