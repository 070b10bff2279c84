import type { FileSystem } from '../../device/fileSystem';
import { sumValues } from '../../utils/sumValues';
import type { CacheEntry } from './cacheEntry';
import type { CacheIndex } from './cacheIndex';
import {
  describePhoto,
  listFilePaths,
  PHOTOS_DIRECTORY,
  RECORD_SUFFIX,
  type PhotoFiles,
} from './photoFiles';

type Dependencies = { fileSystem: FileSystem; index: CacheIndex; photoFiles: PhotoFiles };
type FileSizes = Map<string, number>;

/**
 * Makes the index agree with the disk: drops entries with a missing file, indexes complete photos
 * that the index lost, and deletes every other file. No download may run meanwhile.
 */
export async function repairCache({ fileSystem, index, photoFiles }: Dependencies): Promise<void> {
  const files = await fileSystem.listFiles(PHOTOS_DIRECTORY);
  const unclaimedFiles: FileSizes = new Map(
    files.map(({ name, byteCount }) => [`${PHOTOS_DIRECTORY}/${name}`, byteCount]),
  );
  const changedEntries = new Map<string, CacheEntry>();
  const incompleteIds: string[] = [];

  for (const entry of index.listEntries()) {
    const bytes = claimFiles(unclaimedFiles, listFilePaths(entry));
    if (bytes === null) incompleteIds.push(entry.id);
    else if (bytes !== entry.bytes) changedEntries.set(entry.id, { ...entry, bytes });
  }
  await index.removeEntries(incompleteIds);

  const recordPaths = [...unclaimedFiles.keys()].filter((path) => path.endsWith(RECORD_SUFFIX));
  for (const recordPath of recordPaths) {
    const filePath = recordPath.slice(0, -RECORD_SUFFIX.length);
    const record = await photoFiles.readRecord(filePath);
    const description = record && describePhoto(record.photo, filePath);
    if (!description || index.getEntry(description.id) || changedEntries.has(description.id))
      continue;
    const bytes = claimFiles(unclaimedFiles, listFilePaths(description));
    if (bytes !== null) changedEntries.set(description.id, { ...description, bytes, lastUsed: 0 });
  }
  await index.putEntries([...changedEntries.values()]);

  for (const path of unclaimedFiles.keys()) await fileSystem.deleteFile(path);
}

/** Removes `paths` from `files` and returns their total size, or null if one is missing or empty. */
function claimFiles(files: FileSizes, paths: string[]): number | null {
  const byteCounts = paths.map((path) => files.get(path) ?? 0);
  if (byteCounts.includes(0)) return null;
  paths.forEach((path) => files.delete(path));
  return sumValues(byteCounts);
}
