import { z } from 'zod';

import type { KeyValueStore } from '../../device/keyValueStore';
import { sumValues } from '../../utils/sumValues';
import { createRecordStore } from '../storage/recordStore';
import type { JobRepository } from './jobRepository';

const entrySchema = z.object({ id: z.string(), remainingCount: z.number() });

type Dependencies = { keyValueStore: KeyValueStore; repository: JobRepository };

export type StagingJournal = ReturnType<typeof createStagingJournal>;

/**
 * Stores how many files of a batch are still to be copied. An entry that is present at launch means
 * that the app was terminated during staging, and that those files have no job.
 */
export function createStagingJournal({ keyValueStore, repository }: Dependencies) {
  const records = createRecordStore({ keyValueStore, name: 'uploadStaging', schema: entrySchema });
  let interruptedBatchIds: string[] = [];

  async function load(): Promise<void> {
    const entries = await records.loadAll();
    interruptedBatchIds = entries.map(({ id }) => id);
    const unstagedCount = sumValues(entries.map((entry) => entry.remainingCount));
    repository.store.setState({ unstagedCount });
  }

  function clearInterruptedBatches(): Promise<void> {
    repository.store.setState({ unstagedCount: 0 });
    return repository.persistChange(() => records.removeMany(interruptedBatchIds));
  }

  return {
    load,
    clearInterruptedBatches,
    putEntry: (batchId: string, remainingCount: number) =>
      repository.persistChange(() => records.putMany([{ id: batchId, remainingCount }])),
    removeEntry: (batchId: string) => repository.persistChange(() => records.removeMany([batchId])),
  };
}
