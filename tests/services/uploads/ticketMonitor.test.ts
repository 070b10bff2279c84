import { OFFLINE, WIFI } from '../../../dev/fake-device/network';
import { flushPromises } from '../../../dev/test-support/uploads/fakeClock';
import { createTicket, NETWORK_FAILURE } from '../../../dev/test-support/uploads/fakeUploadServer';
import {
  createQueueHarness,
  type QueueHarness,
} from '../../../dev/test-support/uploads/queueHarness';
import { LATE_CANCEL_NOTICE } from '../../../src/services/uploads/jobTransitions';
import { TICKET_POLL_INTERVAL_MS } from '../../../src/services/uploads/ticketMonitor';
import type { UploadRequest } from '../../../src/services/uploads/uploadJob';

let harness: QueueHarness;

beforeEach(async () => {
  harness = await createQueueHarness();
});

const MOVED_PIN: Partial<UploadRequest> = { locationMode: 'manual', lat: 51.48, lon: 0 };

async function startProcessing(overrides?: Partial<UploadRequest>): Promise<void> {
  await harness.enqueuePhotos(1, overrides);
  await harness.server.getTransfer().accept();
}

describe('tickets', () => {
  it('opens a socket only once a job is processing', async () => {
    await harness.enqueuePhotos(1);
    expect(harness.server.listenersByAccountId.size).toBe(0);

    await harness.server.getTransfer().accept();
    expect([...harness.server.listenersByAccountId.keys()]).toEqual(['field-notes']);
  });

  it('copies the result of a pushed ticket to its job', async () => {
    await startProcessing();
    await harness.server.settleTicket('job-1', {
      notices: ['Not added to the group.'],
      isVerified: true,
    });

    expect(harness.listJobs()).toMatchObject([
      {
        state: 'done',
        remoteId: 'remote-job-1',
        notices: ['Not added to the group.'],
        isVerified: true,
      },
    ]);
  });

  it('finds a finished ticket by polling when no event arrives', async () => {
    await startProcessing();
    harness.server.tickets.set('job-1', createTicket('job-1', 'done'));
    await harness.clock.advanceTime(TICKET_POLL_INTERVAL_MS);

    expect(harness.listStates()).toEqual(['done']);
  });

  it('reaches every ticket of a large backlog', async () => {
    await harness.enqueuePhotos(60);
    while (harness.server.openTransfers.size > 0) await harness.server.getTransfer().accept();
    harness.server.tickets.set('job-60', createTicket('job-60', 'done'));
    await harness.clock.advanceTime(3 * TICKET_POLL_INTERVAL_MS);

    expect(harness.listStates().at(-1)).toBe('done');
  });

  it('sends the file again when the user retries a failed ticket', async () => {
    await startProcessing();
    await harness.server.settleTicket('job-1', {
      state: 'failed',
      error: 'Your Flickr account is full.',
    });
    expect(harness.listJobs()).toMatchObject([
      { state: 'failed', error: 'Your Flickr account is full.' },
    ]);

    await harness.queue.retryJob('job-1');
    await harness.server.completeAllUploads();
    expect(harness.listStates()).toEqual(['done']);
  });

  it('sends the file again when the server has lost the ticket', async () => {
    await startProcessing();
    harness.server.tickets.clear();
    await harness.clock.advanceTime(TICKET_POLL_INTERVAL_MS + 10_000);

    expect(harness.listStates()).toEqual(['uploading']);
  });
});

describe('moved pin', () => {
  it('keeps the job and its copy until the pin is sent', async () => {
    await startProcessing(MOVED_PIN);
    harness.server.failures.location = NETWORK_FAILURE;
    await harness.server.settleTicket('job-1');
    expect(harness.listStates()).toEqual(['processing']);
    expect(harness.fileSystem.files.size).toBe(1);

    harness.server.failures.location = undefined;
    await harness.clock.advanceTime(TICKET_POLL_INTERVAL_MS);
    expect(harness.listStates()).toEqual(['done']);
    expect(harness.server.log.pinnedPhotoIds).toEqual(['flickr:remote-job-1']);
  });

  it('finishes with a notice when the pin is refused', async () => {
    await startProcessing(MOVED_PIN);
    harness.server.failures.location = { kind: 'refused', message: 'Flickr refused it.' };
    await harness.server.settleTicket('job-1');

    expect(harness.listJobs()).toMatchObject([
      { state: 'done', notices: ['Location not set. Flickr refused it.'] },
    ]);
  });
});

describe('cancelling', () => {
  it('makes no request for a job that never started', async () => {
    await harness.enqueuePhotos(3);
    await harness.queue.cancelJob('job-3');
    await flushPromises();

    expect(harness.server.tickets.size).toBe(0);
  });

  it('stops the transfer, deletes the copy and cancels the ticket', async () => {
    await harness.enqueuePhotos(1);
    await harness.queue.cancelJob('job-1');
    await flushPromises();

    expect(harness.server.openTransfers.size).toBe(0);
    expect(harness.fileSystem.files.size).toBe(0);
    expect(harness.server.tickets.get('job-1')?.state).toBe('cancelled');
  });

  it('delivers an offline cancellation after a relaunch', async () => {
    await startProcessing();
    harness.network.setState(OFFLINE);
    await harness.queue.cancelJob('job-1');
    await harness.queue.clearSettledJobs();
    await harness.relaunchApp();
    harness.network.setState(WIFI);
    await flushPromises();

    expect(harness.server.tickets.get('job-1')?.state).toBe('cancelled');
  });

  it('reports a photo that the service had already stored', async () => {
    await startProcessing();
    harness.server.tickets.set('job-1', createTicket('job-1', 'done'));
    await harness.queue.cancelJob('job-1');
    await flushPromises();

    expect(harness.listJobs()).toMatchObject([{ state: 'done', notices: [LATE_CANCEL_NOTICE] }]);
  });
});
