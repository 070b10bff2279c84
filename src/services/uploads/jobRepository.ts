import { createStore } from 'zustand/vanilla';

import type { FileSystem } from '../../device/fileSystem';
import type { KeyValueStore } from '../../device/keyValueStore';
import { createRecordStore } from '../storage/recordStore';
import { applyJobEvent, type JobEvent } from './jobTransitions';
import { INITIAL_QUEUE_STATE, type QueueState } from './queueState';
import { isJobPending, uploadJobSchema, type UploadJob } from './uploadJob';

export const STAGING_DIRECTORY = 'uploads';

type Dependencies = {
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  onJobDone(job: UploadJob): Promise<void>;
};

export type JobRepository = ReturnType<typeof createJobRepository>;

/** Keeps the jobs in memory, in storage and on disk consistent with each other. */
export function createJobRepository({ keyValueStore, fileSystem, onJobDone }: Dependencies) {
  const store = createStore<QueueState>(() => INITIAL_QUEUE_STATE);
  const records = createRecordStore({
    keyValueStore,
    name: 'uploadJobs',
    schema: uploadJobSchema,
    shardCount: 64,
  });
  let nextPosition = 0;

  async function loadJobs(): Promise<void> {
    const jobs = (await records.loadAll())
      .map((job) => applyJobEvent(job, { type: 'suspended' }))
      .sort((first, second) => first.position - second.position);
    nextPosition = (jobs.at(-1)?.position ?? 0) + 1;
    store.setState({ jobs });
  }

  /** The queue keeps running from memory after a failed write, and the Uploads screen says so. */
  async function persistChange(write: () => Promise<void>): Promise<void> {
    const hasStorageError = await write().then(
      () => false,
      () => true,
    );
    if (hasStorageError !== store.getState().hasStorageError) store.setState({ hasStorageError });
  }

  async function deleteStagedFiles(jobs: UploadJob[]): Promise<void> {
    for (const job of jobs) await fileSystem.deleteFile(job.localPath);
  }

  /** Changes the state at once; the promise resolves when storage has caught up. It never rejects. */
  async function dispatchEvent(jobIds: string[], event: JobEvent): Promise<void> {
    const targetIds = new Set(jobIds);
    const previousJobs = store.getState().jobs;
    const jobs = previousJobs.map((job) =>
      targetIds.has(job.id) ? applyJobEvent(job, event) : job,
    );
    const changedJobs = jobs.filter((job, index) => job !== previousJobs[index]);
    if (changedJobs.length === 0) return;

    store.setState({ jobs });
    await persistChange(async () => {
      // A cancelled job whose write fails is queued again at launch; without its copy it cannot send.
      await Promise.all([
        records.putMany(changedJobs),
        deleteStagedFiles(changedJobs.filter((job) => !isJobPending(job))),
      ]);
      await Promise.all(changedJobs.filter((job) => job.state === 'done').map(onJobDone));
    });
  }

  async function removeJobs(isRemoved: (job: UploadJob) => boolean): Promise<void> {
    const { jobs } = store.getState();
    const removedJobs = jobs.filter(isRemoved);
    store.setState({ jobs: jobs.filter((job) => !isRemoved(job)) });
    await persistChange(async () => {
      await records.removeMany(removedJobs.map(({ id }) => id));
      await deleteStagedFiles(removedJobs);
    });
  }

  /** Rejects, and queues nothing, if the job cannot be stored. */
  async function addJob(job: UploadJob): Promise<void> {
    await records.putMany([job]);
    store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
  }

  return {
    store,
    loadJobs,
    addJob,
    dispatchEvent,
    removeJobs,
    persistChange,
    hasUnreadableRecords: records.hasQuarantinedRecords,
    allocatePosition: () => nextPosition++,
    findJob: (jobId: string) => store.getState().jobs.find(({ id }) => id === jobId),
  };
}
