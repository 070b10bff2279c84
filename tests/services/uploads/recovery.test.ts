import { CELLULAR } from '../../../dev/fake-device/network';
import { flushPromises } from '../../../dev/test-support/uploads/fakeClock';
import { NETWORK_FAILURE } from '../../../dev/test-support/uploads/fakeUploadServer';
import {
  createQueueHarness,
  type QueueHarness,
} from '../../../dev/test-support/uploads/queueHarness';
import { UNKNOWN_OUTCOME_MESSAGE } from '../../../src/services/uploads/jobTransitions';

const DAY_MS = 24 * 60 * 60 * 1000;

let harness: QueueHarness;

beforeEach(async () => {
  harness = await createQueueHarness();
});

const getState = () => harness.queue.store.getState();

describe('termination during staging', () => {
  async function terminateDuringSecondOfThreeCopies(): Promise<void> {
    const { importFile } = harness.fileSystem;
    jest
      .spyOn(harness.fileSystem, 'importFile')
      .mockImplementationOnce(importFile)
      .mockImplementationOnce((uri, path) =>
        importFile(uri, path).then(() => new Promise(() => undefined)),
      );
    void harness.enqueuePhotos(3);
    await harness.relaunchApp();
  }

  it('counts the files that have no job', async () => {
    await terminateDuringSecondOfThreeCopies();

    expect(getState()).toMatchObject({ unstagedCount: 2, jobs: [{ state: 'uploading' }] });
  });

  it('deletes the unfinished copy', async () => {
    await terminateDuringSecondOfThreeCopies();

    expect([...harness.fileSystem.files.keys()]).toEqual(['uploads/job-1']);
  });

  it('keeps the count across another launch', async () => {
    await terminateDuringSecondOfThreeCopies();
    await harness.relaunchApp();

    expect(getState().unstagedCount).toBe(2);
  });

  it('forgets the count once it is cleared', async () => {
    await terminateDuringSecondOfThreeCopies();
    await harness.queue.clearInterruptedBatches();
    await harness.relaunchApp();

    expect(getState().unstagedCount).toBe(0);
  });

  it('counts nothing for a batch that the user stopped', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onItemQueued: () => controller.abort() };
    await harness.queue.enqueue([harness.createItem(), harness.createItem()], options);
    await harness.relaunchApp();

    expect(getState().unstagedCount).toBe(0);
  });
});

describe('an unreadable job record', () => {
  beforeEach(async () => {
    await harness.enqueuePhotos(1);
    const keys = await harness.keyValueStore.getAllKeys();
    const jobKeys = keys.filter((key) => key.startsWith('uploadJobs/'));
    await harness.keyValueStore.multiSet(jobKeys.map((key) => [key, '{"version":1,"rec']));
    await harness.relaunchApp();
  });

  it('turns its copy into a recovered file', () => {
    expect(getState()).toMatchObject({ jobs: [], recoveredFiles: [{ path: 'uploads/job-1' }] });
    expect(harness.fileSystem.files.size).toBe(1);
  });

  it('deletes the recovered file once it has a new job', async () => {
    const sourceUri = harness.fileSystem.getUri('uploads/job-1');

    await harness.queue.enqueue([{ ...harness.createItem(), sourceUri }]);

    expect(getState().recoveredFiles).toEqual([]);
    expect([...harness.fileSystem.files.keys()]).toEqual(['uploads/job-2']);
  });
});

describe('a failed write', () => {
  it('does not let a cancelled job send its photo after a relaunch', async () => {
    await harness.queue.updateSettings({ isWifiOnly: true });
    harness.network.setState({ isConnected: true, isWifi: false });
    await harness.enqueuePhotos(1);
    jest.spyOn(harness.keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('Disk full.'));

    await harness.queue.cancelJob('job-1');
    await harness.relaunchApp();
    await harness.queue.updateSettings({ isWifiOnly: false });
    await flushPromises();

    expect(harness.server.log.startedJobs).toEqual([]);
  });
});

describe('reassigning the jobs of a replaced account', () => {
  async function reassignProcessingJob(): Promise<void> {
    await harness.enqueuePhotos(1, { accountId: 'field-notes' });
    await harness.server.getTransfer().accept();
    harness.server.tickets.clear();
    await harness.queue.reassignJobs('field-notes', 'studio');
    await flushPromises();
  }

  it('does not resend a processing job, which the service may already have', async () => {
    await reassignProcessingJob();

    await harness.relaunchApp();

    expect(harness.listJobs()).toMatchObject([{ state: 'failed', error: UNKNOWN_OUTCOME_MESSAGE }]);
  });

  it('sends a processing job to the new account when the user retries it', async () => {
    await reassignProcessingJob();

    await harness.queue.retryAll();
    await flushPromises();

    expect(harness.server.getTransfer().job.accountId).toBe('studio');
  });

  it('does not send a finished job again', async () => {
    await harness.enqueuePhotos(1, { accountId: 'field-notes' });
    await harness.server.completeAllUploads();

    await harness.queue.reassignJobs('field-notes', 'studio');

    expect(harness.listJobs()).toMatchObject([{ accountId: 'field-notes', state: 'done' }]);
  });

  it('keeps the jobs through the removal of the old account and a relaunch', async () => {
    await harness.accountStore.markExpired('field-notes');
    await harness.enqueuePhotos(2, { accountId: 'field-notes' });

    await harness.queue.reassignJobs('field-notes', 'studio');
    await harness.accountStore.removeAccount('field-notes');
    await harness.relaunchApp();
    await harness.server.completeAllUploads();

    expect(harness.listStates()).toEqual(['done', 'done']);
  });
});

// Android can recreate the activity, and with it the queue, in a JavaScript runtime that lives on.
describe('a stopped queue', () => {
  it('writes nothing when the connection changes', async () => {
    await harness.enqueuePhotos(1);
    await harness.server.getTransfer().reject(NETWORK_FAILURE);
    harness.stopQueue();
    const storedValues = new Map(harness.keyValueStore.values);

    harness.network.setState(CELLULAR);
    await flushPromises();

    expect(harness.keyValueStore.values).toEqual(storedValues);
  });
});

describe('a change of the date', () => {
  it.each([-DAY_MS, DAY_MS])('by %i ms leaves the retry delay at 10 s', async (offsetMs) => {
    await harness.enqueuePhotos(1);
    await harness.server.getTransfer().reject(NETWORK_FAILURE);

    harness.clock.shiftWallTime(offsetMs);

    await harness.clock.advanceTime(9_999);
    expect(harness.listStates()).toEqual(['failed']);
    await harness.clock.advanceTime(1);
    expect(harness.listStates()).toEqual(['uploading']);
  });

  it('never expires a pending job', async () => {
    await harness.enqueuePhotos(1);

    harness.clock.shiftWallTime(365 * DAY_MS);
    await harness.relaunchApp();

    expect(harness.listStates()).toEqual(['uploading']);
  });
});
