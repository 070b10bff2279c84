import type { FileSystem } from '../../device/fileSystem';
import { STAGING_DIRECTORY, type JobRepository } from './jobRepository';
import { isJobPending } from './uploadJob';

type Dependencies = { fileSystem: FileSystem; repository: JobRepository };

/**
 * Deletes the staged copies that no pending job refers to. If a job record was unreadable, they
 * become `recoveredFiles` instead, because one of them may be the only copy of a photo.
 */
export async function reconcileOrphanedFiles(dependencies: Dependencies): Promise<void> {
  const { fileSystem, repository } = dependencies;
  const pendingJobs = repository.store.getState().jobs.filter(isJobPending);
  const referencedPaths = new Set(pendingJobs.map((job) => job.localPath));
  const orphanedFiles = (await fileSystem.listFiles(STAGING_DIRECTORY))
    .map(({ name, byteCount }) => ({ path: `${STAGING_DIRECTORY}/${name}`, byteCount }))
    .filter(({ path }) => !referencedPaths.has(path));

  if (await repository.hasUnreadableRecords()) {
    const recoveredFiles = orphanedFiles.map((file) => ({
      ...file,
      uri: fileSystem.getUri(file.path),
    }));
    repository.store.setState({ recoveredFiles });
  } else {
    for (const { path } of orphanedFiles) await fileSystem.deleteFile(path);
  }
}

/** Ignores each of `uris` that is not a recovered file. */
export async function deleteRecoveredFiles(
  { fileSystem, repository }: Dependencies,
  uris: string[],
): Promise<void> {
  const { recoveredFiles } = repository.store.getState();
  const deletedFiles = recoveredFiles.filter(({ uri }) => uris.includes(uri));
  if (deletedFiles.length === 0) return;
  repository.store.setState({
    recoveredFiles: recoveredFiles.filter((file) => !deletedFiles.includes(file)),
  });
  await repository.persistChange(async () => {
    for (const { path } of deletedFiles) await fileSystem.deleteFile(path);
  });
}
