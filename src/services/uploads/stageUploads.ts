import type { FileSystem } from '../../device/fileSystem';
import { sumValues } from '../../utils/sumValues';
import type { Clock } from './clock';
import { STAGING_DIRECTORY, type JobRepository } from './jobRepository';
import { deleteRecoveredFiles } from './orphanedFiles';
import type { StagingJournal } from './stagingJournal';
import { createUploadJob, type UploadRequest } from './uploadJob';

const RESERVED_BYTE_COUNT = 100_000_000;

export type StagingItem = {
  sourceUri: string;
  /** True if `sourceUri` is a picker's copy on the app's own volume, which APFS clones for free. */
  isTemporary: boolean;
  request: UploadRequest;
};

export type StagingOptions = {
  signal?: AbortSignal;
  /** Called for each item once its copy and its job are both stored. */
  onItemQueued?(item: StagingItem): void;
};

export type StagingResult =
  | { kind: 'insufficient_space'; missingByteCount: number }
  | { kind: 'finished'; queuedCount: number; failedCount: number };

type Dependencies = {
  clock: Clock;
  fileSystem: FileSystem;
  repository: JobRepository;
  journal: StagingJournal;
  createId(): string;
};

function getRequiredByteCount(items: StagingItem[]): number {
  const copiedItems = items.filter((item) => !item.isTemporary);
  const copiedByteCount = sumValues(copiedItems.map((item) => item.request.byteCount));
  // iOS writes each of the two running transfers to a temporary multipart file.
  const largestByteCount = Math.max(0, ...items.map((item) => item.request.byteCount));
  return copiedByteCount + 2 * largestByteCount + RESERVED_BYTE_COUNT;
}

/** Returns false, and leaves no copy behind, if the file or its job could not be stored. */
async function stageItem(dependencies: Dependencies, item: StagingItem): Promise<boolean> {
  const { clock, fileSystem, repository, createId } = dependencies;
  const id = createId();
  const localPath = `${STAGING_DIRECTORY}/${id}`;
  try {
    await fileSystem.importFile(item.sourceUri, localPath);
    // A card that is removed during a copy can end the stream early without an error.
    const byteCount = await fileSystem.getByteCount(localPath);
    if (byteCount !== item.request.byteCount) {
      throw new Error(`Copied ${byteCount} of ${item.request.byteCount} bytes.`);
    }
    const position = repository.allocatePosition();
    await repository.addJob(
      createUploadJob(item.request, { id, position, localPath, createdAt: clock.getWallTime() }),
    );
    return true;
  } catch {
    await fileSystem.deleteFile(localPath);
    return false;
  }
}

/** Copies each item into the app's own directory and queues it. A failure does not stop the rest. */
export async function stageUploads(
  dependencies: Dependencies,
  items: StagingItem[],
  { signal, onItemQueued }: StagingOptions = {},
): Promise<StagingResult> {
  const freeByteCount = await dependencies.fileSystem.getFreeByteCount();
  const missingByteCount = getRequiredByteCount(items) - freeByteCount;
  if (missingByteCount > 0) return { kind: 'insufficient_space', missingByteCount };

  const { journal } = dependencies;
  const batchId = items[0]?.request.batchId ?? '';
  let queuedCount = 0;
  let failedCount = 0;
  try {
    for (const item of items) {
      if (signal?.aborted) break;
      await journal.putEntry(batchId, items.length - queuedCount);
      if (await stageItem(dependencies, item)) {
        queuedCount += 1;
        onItemQueued?.(item);
        await deleteRecoveredFiles(dependencies, [item.sourceUri]);
      } else {
        failedCount += 1;
      }
    }
  } finally {
    await journal.removeEntry(batchId);
  }
  return { kind: 'finished', queuedCount, failedCount };
}
