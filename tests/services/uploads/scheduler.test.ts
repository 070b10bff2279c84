import { CELLULAR, OFFLINE, WIFI } from '../../../dev/fake-device/network';
import { flushPromises } from '../../../dev/test-support/uploads/fakeClock';
import { NETWORK_FAILURE } from '../../../dev/test-support/uploads/fakeUploadServer';
import {
  createQueueHarness,
  type QueueHarness,
} from '../../../dev/test-support/uploads/queueHarness';
import { getBlockReason, isQueueRunning } from '../../../src/services/uploads/queueState';

let harness: QueueHarness;

beforeEach(async () => {
  harness = await createQueueHarness();
});

const getReason = (accountId = 'field-notes') =>
  getBlockReason(harness.queue.store.getState(), accountId);

describe('scheduling', () => {
  it('runs two transfers at once, in submission order', async () => {
    await harness.enqueuePhotos(3);

    expect(harness.listStates()).toEqual(['uploading', 'uploading', 'queued']);
  });

  it('frees a slot when a job starts processing', async () => {
    await harness.enqueuePhotos(3);
    await harness.server.getTransfer().accept();

    expect(harness.listStates()).toEqual(['processing', 'uploading', 'uploading']);
  });

  it('finishes three batches that are submitted at the same time', async () => {
    await Promise.all(['a', 'b', 'c'].map((batchId) => harness.enqueuePhotos(2, { batchId })));
    await harness.server.completeAllUploads();

    expect(harness.listStates()).toEqual(Array(6).fill('done'));
  });

  it('does not notify queue subscribers of progress', async () => {
    await harness.enqueuePhotos(1);
    const listener = jest.fn();
    harness.queue.store.subscribe(listener);

    harness.server.getTransfer().reportProgress(0.4);

    expect(harness.queue.progressStore.getState().fractionsByJobId).toEqual({ 'job-1': 0.4 });
    expect(listener).not.toHaveBeenCalled();
  });

  it('leaves no timer or socket once every job is done', async () => {
    await harness.enqueuePhotos(3);
    await harness.server.completeAllUploads();

    expect(harness.clock.countTimers()).toBe(0);
    expect(harness.server.listenersByAccountId.size).toBe(0);
    expect(isQueueRunning(harness.queue.store.getState())).toBe(false);
  });
});

describe('connection', () => {
  it('keeps jobs queued while offline', async () => {
    harness.network.setState(OFFLINE);
    await harness.enqueuePhotos(1);

    expect(harness.listStates()).toEqual(['queued']);
    expect(getReason()).toBe('offline');
  });

  it('fails a transfer that loses the connection without counting an attempt', async () => {
    await harness.enqueuePhotos(1);
    harness.network.setState(OFFLINE);
    await flushPromises();

    expect(harness.listJobs()).toMatchObject([{ state: 'failed', attempts: 0 }]);
  });

  it('retries a failed job on reconnect without waiting for its backoff', async () => {
    await harness.enqueuePhotos(1);
    await harness.server.getTransfer().reject(NETWORK_FAILURE);
    harness.network.setState(OFFLINE);
    harness.network.setState(WIFI);
    await flushPromises();

    expect(harness.listStates()).toEqual(['uploading']);
  });

  it('starts nothing while the server is unreachable, but lets running transfers continue', async () => {
    await harness.enqueuePhotos(1);
    harness.queue.setServerReachable(false);
    await harness.enqueuePhotos(1);

    expect(harness.listStates()).toEqual(['uploading', 'queued']);
  });

  it('retries a failed job when the server answers again', async () => {
    await harness.enqueuePhotos(1);
    await harness.server.getTransfer().reject(NETWORK_FAILURE);
    harness.queue.setServerReachable(false);
    harness.queue.setServerReachable(true);
    await flushPromises();

    expect(harness.listStates()).toEqual(['uploading']);
  });

  it('stops a transfer when Wi-Fi only is set and the device moves to mobile data', async () => {
    await harness.queue.updateSettings({ isWifiOnly: true });
    await harness.enqueuePhotos(1);
    harness.network.setState(CELLULAR);
    await flushPromises();

    expect(harness.server.openTransfers.size).toBe(0);
    expect(getReason()).toBe('wifi_only');
  });
});

describe('pause', () => {
  it('returns running jobs to the queue, also across a relaunch', async () => {
    await harness.enqueuePhotos(2);
    await harness.queue.updateSettings({ isPaused: true });
    await harness.relaunchApp();

    expect(harness.listStates()).toEqual(['queued', 'queued']);
  });

  it('does not hold a new batch once the paused jobs are gone', async () => {
    await harness.enqueuePhotos(1);
    await harness.queue.updateSettings({ isPaused: true });
    await harness.queue.cancelAll();
    await harness.enqueuePhotos(1);

    expect(harness.listStates()).toEqual(['cancelled', 'uploading']);
  });
});

describe('accounts', () => {
  it('pauses only the account that answered 401', async () => {
    await harness.enqueuePhotos(2);
    await harness.enqueuePhotos(1, { accountId: 'studio' });
    await harness.server.getTransfer().reject({ kind: 'unauthorized' });

    expect(harness.listStates()).toEqual(['queued', 'queued', 'uploading']);
    expect(getReason()).toBe('account_expired');
  });

  it('resumes after the user signs in again', async () => {
    await harness.accountStore.markExpired('field-notes');
    await harness.enqueuePhotos(1);
    await harness.signIn('field-notes');
    await flushPromises();

    expect(harness.listStates()).toEqual(['uploading']);
  });

  it('sends each photo to the account chosen for it after the active account changes', async () => {
    await harness.enqueuePhotos(3);
    await harness.accountStore.setActiveAccount('studio');
    await harness.server.completeAllUploads();

    expect(harness.server.log.startedJobs.map((job) => job.accountId)).toEqual(
      Array(3).fill('field-notes'),
    );
  });

  it('sends nothing more to a removed account and deletes its copies', async () => {
    await harness.enqueuePhotos(3, { accountId: 'studio' });
    await harness.enqueuePhotos(1);
    await harness.accountStore.removeAccount('studio');
    await harness.server.completeAllUploads();

    expect(harness.server.log.receivedTickets).toEqual(['job-4']);
    expect(harness.listJobs()).toMatchObject([{ id: 'job-4', state: 'done' }]);
    expect(harness.fileSystem.files.size).toBe(0);
  });

  it('holds an account after a 429 until its Retry-After has passed', async () => {
    await harness.enqueuePhotos(1);
    await harness.server
      .getTransfer()
      .reject({ kind: 'rate_limited', message: 'Too many.', retryAfterMs: 30_000 });

    await harness.clock.advanceTime(29_999);
    expect(harness.listJobs()).toMatchObject([{ state: 'queued', attempts: 0 }]);
    await harness.clock.advanceTime(1);
    expect(harness.listStates()).toEqual(['uploading']);
  });
});
