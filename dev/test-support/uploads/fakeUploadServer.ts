import type { UploadJob } from '../../../src/services/uploads/uploadJob';
import type {
  TicketListener,
  TransportResult,
  UploadFailure,
  UploadTicket,
  UploadTransport,
} from '../../../src/services/uploads/uploadTransport';
import { flushPromises } from './fakeClock';

export const NETWORK_FAILURE: UploadFailure = { kind: 'transient', message: 'Connection lost.' };

export type OpenTransfer = {
  job: UploadJob;
  reportProgress(fraction: number): void;
  /** Stores the file and responds. With `failure`, stores the file but loses the response. */
  accept(failure?: UploadFailure): Promise<void>;
  reject(failure: UploadFailure): Promise<void>;
};

export function createTicket(ticket: string, state: UploadTicket['state']): UploadTicket {
  const remoteId = state === 'done' ? `remote-${ticket}` : null;
  const photoId = remoteId && `flickr:${remoteId}`;
  return { ticket, state, remoteId, photoId, notices: [], error: null, isVerified: false };
}

const toSuccess = <Value>(value: Value): TransportResult<Value> => ({ kind: 'success', value });

export type FakeUploadServer = ReturnType<typeof createFakeUploadServer>;

/** The server's ticket rules behind an `UploadTransport`. A test decides when each transfer ends. */
export function createFakeUploadServer() {
  const tickets = new Map<string, UploadTicket>();
  const openTransfers = new Set<OpenTransfer>();
  const listenersByAccountId = new Map<string, TicketListener>();
  const log = {
    startedJobs: [] as UploadJob[],
    /** The ticket of each file that arrived in full, repeated if it arrived again. */
    receivedTickets: [] as string[],
    pinnedPhotoIds: [] as string[],
    maxOpenTransferCount: 0,
  };
  const failures: { ticketRequest?: UploadFailure; location?: UploadFailure } = {};

  function storeFile(ticket: string): void {
    log.receivedTickets.push(ticket);
    const state = tickets.get(ticket)?.state;
    if (!state || state === 'failed') tickets.set(ticket, createTicket(ticket, 'processing'));
  }

  const transport: UploadTransport = {
    sendFile: (job, { signal, onProgress }) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(NETWORK_FAILURE);
        const endTransfer = (result: TransportResult<null>) => {
          openTransfers.delete(transfer);
          resolve(result);
          return flushPromises();
        };
        const transfer: OpenTransfer = {
          job,
          reportProgress: onProgress,
          reject: endTransfer,
          accept(failure) {
            storeFile(job.id);
            return endTransfer(failure ?? toSuccess(null));
          },
        };
        signal.addEventListener('abort', () => endTransfer(NETWORK_FAILURE));
        openTransfers.add(transfer);
        log.startedJobs.push(job);
        log.maxOpenTransferCount = Math.max(log.maxOpenTransferCount, openTransfers.size);
      }),

    getTicket: async ({ id }) => failures.ticketRequest ?? toSuccess(tickets.get(id) ?? null),

    async cancelTicket({ id }) {
      if (failures.ticketRequest) return failures.ticketRequest;
      const storedTicket = tickets.get(id);
      const ticket = storedTicket?.state === 'done' ? storedTicket : createTicket(id, 'cancelled');
      tickets.set(id, ticket);
      return toSuccess(ticket);
    },

    async sendLocation(_job, photoId) {
      if (failures.location) return failures.location;
      log.pinnedPhotoIds.push(photoId);
      return toSuccess(null);
    },

    watchTickets(accountId, listener) {
      listenersByAccountId.set(accountId, listener);
      return () => listenersByAccountId.delete(accountId);
    },
  };

  const listProcessingTickets = () =>
    [...tickets.values()].filter(({ state }) => state === 'processing').map(({ ticket }) => ticket);

  /** Ends the processing of `ticket` and pushes the event. */
  function settleTicket(ticket: string, changes: Partial<UploadTicket> = {}): Promise<void> {
    tickets.set(ticket, { ...createTicket(ticket, changes.state ?? 'done'), ...changes });
    listenersByAccountId.forEach((listener) => listener.onTicketChanged(ticket));
    return flushPromises();
  }

  function getTransfer(index = 0): OpenTransfer {
    const transfer = [...openTransfers][index];
    if (!transfer) throw new Error(`No transfer is open at index ${index}.`);
    return transfer;
  }

  /** Accepts and processes everything until the app sends nothing more. */
  async function completeAllUploads(): Promise<void> {
    await flushPromises();
    while (openTransfers.size > 0 || listProcessingTickets().length > 0) {
      if (openTransfers.size > 0) await getTransfer().accept();
      for (const ticket of listProcessingTickets()) await settleTicket(ticket);
    }
  }

  return {
    transport,
    tickets,
    openTransfers,
    listenersByAccountId,
    log,
    failures,
    getTransfer,
    listProcessingTickets,
    settleTicket,
    completeAllUploads,
  };
}
