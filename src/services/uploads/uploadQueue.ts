import { z } from 'zod';

import type { FileSystem } from '../../device/fileSystem';
import type { KeyValueStore } from '../../device/keyValueStore';
import type { ConnectionState, Network } from '../../device/network';
import type { AccountState, AccountStore } from '../accounts/accountStore';
import { createRecordStore } from '../storage/recordStore';
import type { Clock } from './clock';
import { createJobRepository } from './jobRepository';
import type { JobEvent } from './jobTransitions';
import { deleteRecoveredFiles, reconcileOrphanedFiles } from './orphanedFiles';
import { createProgressTracker } from './progressTracker';
import { runQueueTasks } from './queueTask';
import { createScheduler } from './scheduler';
import { stageUploads, type StagingItem, type StagingOptions } from './stageUploads';
import { createStagingJournal } from './stagingJournal';
import { createTicketMonitor } from './ticketMonitor';
import { createTransferRunner } from './transferRunner';
import { createUploadHistory } from './uploadHistory';
import { isJobPending, isJobSettled, type UploadJob } from './uploadJob';
import type { UploadTransport } from './uploadTransport';

const SETTLED_JOB_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const settingsSchema = z.object({
  id: z.literal('queue'),
  isPaused: z.boolean(),
  isWifiOnly: z.boolean(),
});

export type QueueSettings = Omit<z.infer<typeof settingsSchema>, 'id'>;

export type UploadQueueDependencies = {
  clock: Clock;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  network: Network;
  transport: UploadTransport;
  accountStore: Pick<AccountStore, 'store' | 'markExpired' | 'onAccountRemoved'>;
  createId(): string;
};

export type UploadQueue = ReturnType<typeof createUploadQueue>;

/** Assembles the queue. Call `load` once, after the account store has loaded, then `start`. */
export function createUploadQueue(dependencies: UploadQueueDependencies) {
  const { clock, keyValueStore, network, accountStore } = dependencies;
  const history = createUploadHistory(keyValueStore);
  const repository = createJobRepository({ ...dependencies, onJobDone: history.recordUpload });
  const progress = createProgressTracker(clock);
  const journal = createStagingJournal({ keyValueStore, repository });
  const context = { ...dependencies, repository, progress, journal };
  const runner = createTransferRunner({
    ...context,
    markAccountExpired: (accountId) =>
      void repository.persistChange(() => accountStore.markExpired(accountId)),
  });
  const settingsRecords = createRecordStore({
    keyValueStore,
    name: 'uploadSettings',
    schema: settingsSchema,
  });
  const { store } = repository;

  const dispatchToJobs = (isTarget: (job: UploadJob) => boolean, event: JobEvent) =>
    repository.dispatchEvent(
      store
        .getState()
        .jobs.filter(isTarget)
        .map(({ id }) => id),
      event,
    );

  const retryTransientFailures = () =>
    void dispatchToJobs((job) => job.isErrorTransient, { type: 'retried' });

  function setConnection(connection: ConnectionState): void {
    const previous = store.getState().connection;
    store.setState({ connection });
    const isNewNetwork = !previous.isConnected || previous.isWifi !== connection.isWifi;
    if (connection.isConnected && isNewNetwork) retryTransientFailures();
  }

  function setAccounts({ accounts }: AccountState): void {
    const activeAccounts = accounts.filter(({ status }) => status === 'active');
    store.setState({ activeAccountIds: activeAccounts.map(({ id }) => id) });
  }

  async function removeAccountData(accountId: string): Promise<void> {
    await repository.removeJobs((job) => job.accountId === accountId);
    await history.forgetAccount(accountId);
  }

  async function load(): Promise<void> {
    await Promise.all([history.load(), journal.load(), repository.loadJobs()]);
    await reconcileOrphanedFiles(context);
    const oldestKeptTime = clock.getWallTime() - SETTLED_JOB_RETENTION_MS;
    await repository.removeJobs((job) => isJobSettled(job) && job.createdAt < oldestKeptTime);
    const [settings] = await settingsRecords.loadAll();
    if (settings) store.setState({ isPaused: settings.isPaused, isWifiOnly: settings.isWifiOnly });

    store.setState({ connection: await network.getState() });
    setAccounts(accountStore.store.getState());
    accountStore.store.subscribe(setAccounts);
    accountStore.onAccountRemoved(removeAccountData);
    retryTransientFailures();
  }

  /** Starts transfers and ticket checks. Returns the function that stops them. */
  function start(): () => void {
    const tasks = [createScheduler({ ...context, runner }), createTicketMonitor(context)];
    const stopFunctions = [network.subscribe(setConnection), runQueueTasks(store, tasks)];
    return () => stopFunctions.forEach((stop) => stop());
  }

  function setForeground(isForeground: boolean): void {
    if (isForeground === store.getState().isForeground) return;
    store.setState({ isForeground });
    runner.restartStallTimers();
    // Android cuts the connections of a background process.
    if (isForeground) retryTransientFailures();
  }

  function setServerReachable(isServerReachable: boolean): void {
    if (isServerReachable === store.getState().isServerReachable) return;
    store.setState({ isServerReachable });
    if (isServerReachable) retryTransientFailures();
  }

  function updateSettings(changes: Partial<QueueSettings>): Promise<void> {
    store.setState(changes);
    const { isPaused, isWifiOnly } = store.getState();
    return repository.persistChange(() =>
      settingsRecords.putMany([{ id: 'queue', isPaused, isWifiOnly }]),
    );
  }

  async function enqueue(items: StagingItem[], options?: StagingOptions) {
    // A pause applies to the jobs that it found; once none is left, it must not hold a new batch.
    if (!store.getState().jobs.some(isJobPending)) await updateSettings({ isPaused: false });
    const request = items[0]?.request;
    if (request?.privacy) {
      const { accountId, privacy } = request;
      await repository.persistChange(() => history.recordPrivacy(accountId, privacy));
    }
    return stageUploads(context, items, options);
  }

  return {
    store,
    progressStore: progress.store,
    historyStore: history.store,
    load,
    start,
    enqueue,
    createBatchId: dependencies.createId,
    setForeground,
    setServerReachable,
    updateSettings,
    retryJob: (jobId: string) => repository.dispatchEvent([jobId], { type: 'retried' }),
    cancelJob: (jobId: string) => repository.dispatchEvent([jobId], { type: 'cancelled' }),
    retryAll: () => dispatchToJobs(isJobPending, { type: 'retried' }),
    cancelAll: () => dispatchToJobs(isJobPending, { type: 'cancelled' }),
    reassignJobs: (previousAccountId: string, accountId: string) =>
      dispatchToJobs((job) => job.accountId === previousAccountId, {
        type: 'account_replaced',
        accountId,
      }),
    clearSettledJobs: () => repository.removeJobs(isJobSettled),
    setThumbnailUrl: (jobId: string, thumbUrl: string) =>
      repository.dispatchEvent([jobId], { type: 'thumbnail_found', thumbUrl }),
    clearInterruptedBatches: journal.clearInterruptedBatches,
    deleteRecoveredFiles: (uris: string[]) => deleteRecoveredFiles(context, uris),
  };
}
