import { flushPromises } from '../../../dev/test-support/uploads/fakeClock';
import { NETWORK_FAILURE } from '../../../dev/test-support/uploads/fakeUploadServer';
import {
  createQueueHarness,
  type QueueHarness,
} from '../../../dev/test-support/uploads/queueHarness';

let harness: QueueHarness;

beforeEach(async () => {
  harness = await createQueueHarness();
});

describe('failures', () => {
  it('retries after 10 s, 60 s and 5 min, then waits for the user', async () => {
    await harness.enqueuePhotos(1);

    for (const delayMs of [10_000, 60_000, 300_000]) {
      await harness.server.getTransfer().reject(NETWORK_FAILURE);
      await harness.clock.advanceTime(delayMs - 1);
      expect(harness.listStates()).toEqual(['failed']);
      await harness.clock.advanceTime(1);
      expect(harness.listStates()).toEqual(['uploading']);
    }
    await harness.server.getTransfer().reject(NETWORK_FAILURE);

    expect(harness.listJobs()).toMatchObject([{ state: 'failed', attempts: 4, retryAt: null }]);
  });

  it('fails a refused file once, with the message of the server', async () => {
    await harness.enqueuePhotos(3);
    await harness.server
      .getTransfer()
      .reject({ kind: 'refused', message: 'Flickr does not take DNG.' });
    await harness.server.completeAllUploads();
    await harness.relaunchApp();

    expect(harness.listStates()).toEqual(['failed', 'done', 'done']);
    expect(harness.listJobs()[0]?.error).toBe('Flickr does not take DNG.');
  });

  it('sends no second copy after a lost response', async () => {
    await harness.enqueuePhotos(1);
    await harness.server.getTransfer().accept(NETWORK_FAILURE);
    await harness.clock.advanceTime(10_000);
    await harness.server.completeAllUploads();

    expect(harness.listStates()).toEqual(['done']);
    expect(harness.server.log.startedJobs).toHaveLength(1);
  });

  it('fails a job whose staged copy has disappeared', async () => {
    await harness.enqueuePhotos(1);
    harness.fileSystem.files.clear();
    await harness.relaunchApp();

    expect(harness.listJobs()).toMatchObject([
      { state: 'failed', error: expect.stringContaining('missing') },
    ]);
  });
});

describe('stall timeout', () => {
  it('fails stalled transfers after 120 s and gives their slots to the next jobs', async () => {
    await harness.enqueuePhotos(5);
    harness.server.openTransfers.forEach((transfer) => transfer.reportProgress(0.4));
    await harness.clock.advanceTime(120_000);

    expect(harness.listStates()).toEqual(['failed', 'failed', 'uploading', 'uploading', 'queued']);
    expect(harness.listJobs()[0]?.retryAt).toBe(130_000);
  });

  it('lets a slow transfer run for 10 min', async () => {
    await harness.enqueuePhotos(1);
    for (let minute = 1; minute <= 10; minute += 1) {
      await harness.clock.advanceTime(60_000);
      harness.server.getTransfer().reportProgress(minute / 10_000);
    }

    expect(harness.listJobs()).toMatchObject([{ state: 'uploading', attempts: 0 }]);
  });

  it('does not count time in the background', async () => {
    await harness.enqueuePhotos(1);
    harness.queue.setForeground(false);
    await harness.clock.advanceTime(600_000);
    harness.queue.setForeground(true);

    await harness.clock.advanceTime(119_999);
    expect(harness.listStates()).toEqual(['uploading']);
    await harness.clock.advanceTime(1);
    expect(harness.listStates()).toEqual(['failed']);
  });
});

describe('relaunch', () => {
  it('finishes uploading, processing and queued jobs without resending the processing one', async () => {
    await harness.enqueuePhotos(5);
    await harness.server.getTransfer().accept();
    await harness.relaunchApp();
    await harness.server.completeAllUploads();

    expect(harness.listStates()).toEqual(Array(5).fill('done'));
    expect(harness.server.log.startedJobs.filter(({ id }) => id === 'job-1')).toHaveLength(1);
    expect(harness.server.log.maxOpenTransferCount).toBe(2);
  });

  it('finishes after the document directory has moved', async () => {
    await harness.enqueuePhotos(2);
    harness.fileSystem.rootUri = 'file:///another-container/.lightstack/';
    await harness.relaunchApp();
    await harness.server.completeAllUploads();

    expect(harness.listStates()).toEqual(['done', 'done']);
  });

  it('resumes a transfer that failed in the background on return to the app', async () => {
    await harness.enqueuePhotos(1);
    harness.queue.setForeground(false);
    await harness.server.getTransfer().reject(NETWORK_FAILURE);
    harness.queue.setForeground(true);
    await flushPromises();

    expect(harness.listStates()).toEqual(['uploading']);
  });
});
