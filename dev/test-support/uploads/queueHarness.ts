import { createAccountStore } from '../../../src/services/accounts/accountStore';
import type { StagingItem } from '../../../src/services/uploads/stageUploads';
import type { UploadJob, UploadRequest } from '../../../src/services/uploads/uploadJob';
import { createUploadQueue } from '../../../src/services/uploads/uploadQueue';
import { createFakeFileSystem } from '../../fake-device/fileSystem';
import { createJpegBytes } from '../../fake-device/fileTransfer';
import { createFakeKeyValueStore } from '../../fake-device/keyValueStore';
import { createFakeNetwork, WIFI } from '../../fake-device/network';
import { createFakeSecureStorage } from '../../fake-device/secureStorage';
import { buildAccount } from '../../fake-server/records';
import { createUploadRequest } from './createUploadRequest';
import { createFakeClock, flushPromises } from './fakeClock';
import { createFakeUploadServer } from './fakeUploadServer';

export const ACCOUNT_IDS = ['field-notes', 'studio'];

export type QueueHarness = Awaited<ReturnType<typeof createQueueHarness>>;

/** A loaded queue with two accounts, on storage and a server that outlive `relaunchApp`. */
export async function createQueueHarness() {
  const server = createFakeUploadServer();
  const fileSystem = createFakeFileSystem();
  const keyValueStore = createFakeKeyValueStore();
  const secureStorage = createFakeSecureStorage();
  let idCount = 0;
  let sourceCount = 0;

  async function launchApp(wallTime: number, connection = WIFI) {
    const clock = createFakeClock(wallTime);
    const network = createFakeNetwork(connection);
    const accountStore = createAccountStore({ keyValueStore, secureStorage });
    const dependencies = { clock, network, accountStore, keyValueStore, fileSystem };
    const createId = () => `job-${(idCount += 1)}`;
    const queue = createUploadQueue({ ...dependencies, transport: server.transport, createId });
    await accountStore.load();
    await queue.load();
    const stopQueue = queue.start();
    await flushPromises();
    return { clock, network, accountStore, queue, stopQueue };
  }

  function createItem(overrides: Partial<UploadRequest> = {}): StagingItem {
    const request = createUploadRequest(overrides);
    const sourceUri = `file:///card/${(sourceCount += 1)}.jpg`;
    fileSystem.externalFiles.set(sourceUri, createJpegBytes(request.byteCount));
    return { sourceUri, isTemporary: false, request };
  }

  const harness = {
    ...(await launchApp(0)),
    server,
    fileSystem,
    keyValueStore,
    createItem,
    listJobs: (): UploadJob[] => harness.queue.store.getState().jobs,
    listStates: (): UploadJob['state'][] => harness.listJobs().map(({ state }) => state),
    signIn: (accountId: string): Promise<void> =>
      harness.accountStore.saveAccount(
        buildAccount({ id: accountId, displayName: accountId }),
        'token',
      ),

    async enqueuePhotos(count: number, overrides: Partial<UploadRequest> = {}): Promise<void> {
      await harness.queue.enqueue(Array.from({ length: count }, () => createItem(overrides)));
      await flushPromises();
    },

    /** The old process gets no further timer, response or event, as after a termination. */
    async relaunchApp(): Promise<void> {
      await flushPromises();
      server.openTransfers.clear();
      server.listenersByAccountId.clear();
      Object.assign(
        harness,
        await launchApp(harness.clock.getWallTime(), await harness.network.getState()),
      );
    },
  };
  for (const accountId of ACCOUNT_IDS) await harness.signIn(accountId);
  return harness;
}
