import { NETWORK_FAILURE } from '../../../dev/test-support/uploads/fakeUploadServer';
import {
  createQueueHarness,
  type QueueHarness,
} from '../../../dev/test-support/uploads/queueHarness';
import { getUploadKey } from '../../../src/services/uploads/uploadHistory';

let harness: QueueHarness;

beforeEach(async () => {
  harness = await createQueueHarness();
});

describe('staging', () => {
  it('copies nothing when the device lacks the space', async () => {
    harness.fileSystem.freeByteCount = 100_003_000;

    const result = await harness.queue.enqueue([harness.createItem(), harness.createItem()]);

    expect(result).toEqual({ kind: 'insufficient_space', missingByteCount: 1000 });
    expect(harness.fileSystem.files.size).toBe(0);
  });

  it('queues the other files when one cannot be read', async () => {
    const missingItem = harness.createItem();
    harness.fileSystem.externalFiles.clear();

    const result = await harness.queue.enqueue([missingItem, harness.createItem()]);

    expect(result).toEqual({ kind: 'finished', queuedCount: 1, failedCount: 1 });
  });

  it('discards a copy that is shorter than its original', async () => {
    const item = harness.createItem();
    harness.fileSystem.externalFiles.set(item.sourceUri, new Uint8Array(10));

    await harness.queue.enqueue([item]);

    expect(harness.listJobs()).toEqual([]);
    expect(harness.fileSystem.files.size).toBe(0);
  });

  it('reports a file whose job cannot be stored as failed', async () => {
    jest
      .spyOn(harness.keyValueStore, 'multiSet')
      .mockRejectedValue(new Error('The database is full.'));

    const result = await harness.queue.enqueue([harness.createItem()]);

    expect(result).toEqual({ kind: 'finished', queuedCount: 0, failedCount: 1 });
  });

  it('stops after the current file when aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onItemQueued: () => controller.abort() };

    await harness.queue.enqueue([harness.createItem(), harness.createItem()], options);

    expect(harness.listJobs()).toHaveLength(1);
  });

  it('uploads 600 files after the card is removed', async () => {
    await harness.enqueuePhotos(600);
    harness.fileSystem.externalFiles.clear();
    await harness.server.completeAllUploads();

    expect(harness.listStates()).toEqual(Array(600).fill('done'));
  });
});

describe('staged copies', () => {
  it('keeps one copy through four failures and none after a cancel', async () => {
    await harness.enqueuePhotos(1);
    for (const delayMs of [10_000, 60_000, 300_000, 0]) {
      await harness.server.getTransfer().reject(NETWORK_FAILURE);
      await harness.clock.advanceTime(delayMs);
      expect(harness.fileSystem.files.size).toBe(1);
    }
    await harness.queue.cancelJob('job-1');

    expect(harness.fileSystem.files.size).toBe(0);
  });

  it('deletes a copy without a job at launch', async () => {
    await harness.fileSystem.writeText('uploads/orphan', 'bytes');
    await harness.relaunchApp();

    expect(harness.fileSystem.files.size).toBe(0);
  });
});

describe('history', () => {
  it('remembers an uploaded file after its job is cleared', async () => {
    await harness.enqueuePhotos(1, { fingerprint: 'abc' });
    await harness.server.completeAllUploads();
    await harness.queue.clearSettledJobs();
    await harness.relaunchApp();

    expect([...harness.queue.historyStore.getState().uploadKeys]).toEqual([
      getUploadKey('field-notes', 'abc'),
    ]);
  });

  it('remembers the privacy for each account', async () => {
    await harness.enqueuePhotos(1, { accountId: 'studio', privacy: 'family' });
    await harness.relaunchApp();

    expect([...harness.queue.historyStore.getState().privacyByAccountId]).toEqual([
      ['studio', 'family'],
    ]);
  });
});
