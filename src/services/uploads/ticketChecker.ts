import type { Clock } from './clock';
import type { JobRepository } from './jobRepository';
import type { JobEvent } from './jobTransitions';
import { getMovedPin, isAwaitingTicket, type UploadJob } from './uploadJob';
import type { UploadTicket, UploadTransport } from './uploadTransport';

const UNKNOWN_TICKET_MESSAGE = 'The server did not keep this photo.';

type Dependencies = { clock: Clock; transport: UploadTransport; repository: JobRepository };

/** Returns the function that reconciles one job with its ticket. */
export function createTicketChecker({ clock, transport, repository }: Dependencies) {
  const checksByJobId = new Map<string, { isStale: boolean }>();

  /** Returns null if the pin could not be sent yet; the next check sends it again. */
  async function sendPin(job: UploadJob, ticket: UploadTicket): Promise<UploadTicket | null> {
    const pin = getMovedPin(job);
    if (ticket.state !== 'done' || !ticket.photoId || !pin) return ticket;
    const result = await transport.sendLocation(job, ticket.photoId, pin);
    if (result.kind === 'success') return ticket;
    if (result.kind !== 'refused') return null;
    return { ...ticket, notices: [...ticket.notices, `Location not set. ${result.message}`] };
  }

  async function fetchEvent(job: UploadJob): Promise<JobEvent | null> {
    const result = await (job.isCancelPending
      ? transport.cancelTicket(job)
      : transport.getTicket(job));
    if (result.kind !== 'success' || result.value?.state === 'processing') return null;
    if (!result.value) {
      return {
        type: 'transient_error',
        message: UNKNOWN_TICKET_MESSAGE,
        now: clock.getMonotonicTime(),
      };
    }
    const ticket = await sendPin(job, result.value);
    return ticket && { type: 'ticket_settled', ticket };
  }

  // Checks of one job never overlap, so an old response cannot overwrite a newer one.
  return async function checkTicket(jobId: string): Promise<void> {
    const runningCheck = checksByJobId.get(jobId);
    if (runningCheck) {
      runningCheck.isStale = true;
      return;
    }
    const job = repository.findJob(jobId);
    if (!job || !isAwaitingTicket(job)) return;

    const check = { isStale: false };
    checksByJobId.set(jobId, check);
    const event = await fetchEvent(job);
    if (event) await repository.dispatchEvent([jobId], event);
    checksByJobId.delete(jobId);
    if (check.isStale) await checkTicket(jobId);
  };
}
