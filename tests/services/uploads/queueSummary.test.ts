import { OFFLINE } from '../../../dev/fake-device/network';
import { flushPromises } from '../../../dev/test-support/uploads/fakeClock';
import {
  createQueueHarness,
  type QueueHarness,
} from '../../../dev/test-support/uploads/queueHarness';
import { summarizeQueue } from '../../../src/services/uploads/queueSummary';
import {
  REFRESH_INTERVAL_MS,
  watchFinishedUploads,
} from '../../../src/services/uploads/watchFinishedUploads';

let harness: QueueHarness;

beforeEach(async () => {
  harness = await createQueueHarness();
});

const getSummary = () =>
  summarizeQueue(harness.queue.store.getState(), harness.queue.progressStore.getState());

describe('summarizeQueue', () => {
  it('leaves out batches that have finished', async () => {
    await harness.enqueuePhotos(3, { batchId: 'earlier' });
    await harness.server.completeAllUploads();
    expect(getSummary()).toBeNull();

    await harness.enqueuePhotos(2);
    expect(getSummary()).toMatchObject({ status: 'uploading', jobCount: 2, doneCount: 0 });
  });

  it('estimates the remaining time from the measured throughput', async () => {
    await harness.enqueuePhotos(1);
    harness.server.getTransfer().reportProgress(0.25);
    await harness.clock.advanceTime(10_000);
    harness.server.getTransfer().reportProgress(0.5);

    expect(getSummary()).toMatchObject({ sentFraction: 0.5, remainingSeconds: 20 });
  });

  it('reports a lost connection as waiting, not as a failure', async () => {
    await harness.enqueuePhotos(1);
    harness.network.setState(OFFLINE);
    await flushPromises();

    expect(getSummary()?.status).toBe('offline');
  });

  it('reports a failure once nothing else is left to do', async () => {
    await harness.enqueuePhotos(1);
    await harness.server.getTransfer().reject({ kind: 'refused', message: 'Refused.' });

    expect(getSummary()).toMatchObject({ status: 'failed', failedCount: 1 });
  });
});

describe('watchFinishedUploads', () => {
  it('reports an account once for a batch that finishes quickly', async () => {
    const listener = jest.fn();
    watchFinishedUploads(harness.queue.store, harness.clock, listener);
    await harness.enqueuePhotos(20);
    await harness.server.completeAllUploads();

    expect(listener.mock.calls).toEqual([['field-notes', false]]);
  });

  it('reports an account while a long batch is still running', async () => {
    const listener = jest.fn();
    watchFinishedUploads(harness.queue.store, harness.clock, listener);
    await harness.enqueuePhotos(3);
    await harness.server.getTransfer().accept();
    await harness.server.settleTicket('job-1');
    await harness.clock.advanceTime(REFRESH_INTERVAL_MS);

    expect(listener.mock.calls).toEqual([['field-notes', true]]);
  });
});
