import type { components } from '../../types/api.generated';
import type { Coordinates } from '../../types/coordinates';
import type { UploadJob } from './uploadJob';

export type UploadTicket = components['schemas']['UploadTicket'];

export type UploadFailure =
  | { kind: 'transient'; message: string }
  | { kind: 'refused'; message: string }
  | { kind: 'rate_limited'; message: string; retryAfterMs: number }
  | { kind: 'unauthorized' };

export type TransportResult<Value> = { kind: 'success'; value: Value } | UploadFailure;

export type SendOptions = { signal: AbortSignal; onProgress(fraction: number): void };

export type TicketListener = { onConnected(): void; onTicketChanged(ticket: string): void };

/** The queue's view of the server. No method rejects: a failure is a result. */
export type UploadTransport = {
  sendFile(job: UploadJob, options: SendOptions): Promise<TransportResult<null>>;
  /** The value is null if the server does not know the ticket. */
  getTicket(job: UploadJob): Promise<TransportResult<UploadTicket | null>>;
  cancelTicket(job: UploadJob): Promise<TransportResult<UploadTicket>>;
  sendLocation(
    job: UploadJob,
    photoId: string,
    pin: Coordinates,
  ): Promise<TransportResult<unknown>>;
  /** Returns the function that closes the connection. */
  watchTickets(accountId: string, listener: TicketListener): () => void;
};
