import { isJobPending, type UploadJob } from './uploadJob';
import type { UploadTicket } from './uploadTransport';

const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];

export const CONNECTION_LOST_MESSAGE = 'Connection lost.';
export const LATE_CANCEL_NOTICE = 'This photo had already been uploaded when you cancelled.';
export const UNKNOWN_OUTCOME_MESSAGE =
  'This photo may already be in your account. Check before you retry.';
const TICKET_FAILED_MESSAGE = 'The photo could not be uploaded.';

export type JobEvent =
  | { type: 'started' }
  /** The transfer stopped for a reason that is no fault: a pause, a relaunch, a 401 or a 429. */
  | { type: 'suspended' }
  | { type: 'disconnected' }
  | { type: 'transient_error'; message: string; now: number }
  | { type: 'refused'; message: string }
  | { type: 'accepted' }
  | { type: 'ticket_settled'; ticket: UploadTicket }
  | { type: 'backoff_elapsed' }
  | { type: 'retried' }
  | { type: 'cancelled' }
  /** The identity has a new account id. Tickets are scoped to an account, so the job loses its own. */
  | { type: 'account_replaced'; accountId: string }
  | { type: 'thumbnail_found'; thumbUrl: string };

const SOURCE_STATES: Record<JobEvent['type'], UploadJob['state'][]> = {
  started: ['queued'],
  suspended: ['uploading'],
  disconnected: ['uploading'],
  transient_error: ['uploading', 'processing'],
  refused: ['uploading'],
  accepted: ['uploading'],
  ticket_settled: ['processing', 'cancelled'],
  backoff_elapsed: ['failed'],
  retried: ['failed'],
  cancelled: ['queued', 'uploading', 'processing', 'failed'],
  account_replaced: ['queued', 'uploading', 'processing', 'failed'],
  thumbnail_found: ['done'],
};

const NO_ERROR = { error: null, isErrorTransient: false, retryAt: null };

/** Returns the job after `event`, or the same object if the event does not apply to its state. */
export function applyJobEvent(job: UploadJob, event: JobEvent): UploadJob {
  if (!SOURCE_STATES[event.type].includes(job.state)) return job;
  return { ...job, ...getChanges(job, event) };
}

function getChanges(job: UploadJob, event: JobEvent): Partial<UploadJob> {
  switch (event.type) {
    case 'started':
      return { state: 'uploading', mayHaveTicket: true };
    case 'suspended':
    case 'backoff_elapsed':
      return { state: 'queued', ...NO_ERROR };
    case 'disconnected':
      return { state: 'failed', error: CONNECTION_LOST_MESSAGE, isErrorTransient: true };
    case 'transient_error':
      return getBackoffChanges(job, event.message, event.now);
    case 'refused':
      return { state: 'failed', error: event.message };
    case 'accepted':
      return { state: 'processing' };
    case 'ticket_settled':
      return { ...getTicketChanges(job, event.ticket), isCancelPending: false };
    case 'retried':
      return { state: 'queued', attempts: 0, ...NO_ERROR };
    case 'cancelled':
      return { state: 'cancelled', isCancelPending: job.mayHaveTicket, ...NO_ERROR };
    case 'account_replaced':
      return { ...getReassignmentChanges(job), accountId: event.accountId, attempts: 0 };
    case 'thumbnail_found':
      return { thumbUrl: event.thumbUrl };
  }
}

function getBackoffChanges(job: UploadJob, message: string, now: number): Partial<UploadJob> {
  const delayMs = RETRY_DELAYS_MS[job.attempts];
  return {
    state: 'failed',
    attempts: job.attempts + 1,
    error: message,
    isErrorTransient: true,
    retryAt: delayMs === undefined ? null : now + delayMs,
  };
}

/** The server has probably delivered a `processing` job, so a resend could create a duplicate. */
function getReassignmentChanges(job: UploadJob): Partial<UploadJob> {
  return job.state === 'processing'
    ? { ...NO_ERROR, state: 'failed', error: UNKNOWN_OUTCOME_MESSAGE }
    : { ...NO_ERROR, state: 'queued' };
}

function getTicketChanges(job: UploadJob, ticket: UploadTicket): Partial<UploadJob> {
  if (ticket.state === 'done') {
    const { remoteId, photoId, isVerified } = ticket;
    const hasNoExplanation = job.state === 'cancelled' && ticket.notices.length === 0;
    const notices = hasNoExplanation ? [LATE_CANCEL_NOTICE] : ticket.notices;
    return { state: 'done', remoteId, photoId, isVerified, notices };
  }
  if (ticket.state === 'failed' && isJobPending(job)) {
    return { state: 'failed', error: ticket.error ?? TICKET_FAILED_MESSAGE };
  }
  return { state: 'cancelled' };
}
