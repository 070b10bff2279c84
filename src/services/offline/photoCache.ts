import type { FileSystem } from '../../device/fileSystem';
import type { Photo, PhotoDetails } from '../../types/api';
import type { Size } from '../../types/size';
import { createKeyedQueue } from '../../utils/keyedQueue';
import { getOfflineId, getRevision, type CacheEntry } from './cacheEntry';
import type { CacheIndex } from './cacheIndex';
import { selectImagePath, type PhotoFiles, type PhotoRecord } from './photoFiles';
import { logCacheError } from './logCacheError';
import { repairCache } from './repairCache';

/** Downloads stop with this much free, which the upload queue and the system still need. */
export const RESERVED_DISK_BYTES = 100_000_000;

export class DiskFullError extends Error {
  constructor(freeBytes: number) {
    super(`Only ${freeBytes} bytes are free; ${RESERVED_DISK_BYTES} are reserved.`);
    this.name = 'DiskFullError';
  }
}

type Dependencies = {
  fileSystem: FileSystem;
  index: CacheIndex;
  photoFiles: PhotoFiles;
  isAccountLinked: (accountId: string) => boolean;
};

type SaveOptions = { details?: PhotoDetails; signal?: AbortSignal };

export type PhotoCache = ReturnType<typeof createPhotoCache>;

/** The photos on disk. It keeps the files and the index in step, and decides nothing about space. */
export function createPhotoCache({ fileSystem, index, photoFiles, isAccountLinked }: Dependencies) {
  const enqueueOperation = createKeyedQueue();
  let repairResult: Promise<void> | undefined;

  /** Runs the repair once per launch. Every change waits for it; reads do not. */
  function ensureRepaired(): Promise<void> {
    repairResult ??= repairCache({ fileSystem, index, photoFiles }).catch(logCacheError);
    return repairResult;
  }

  async function requireFreeSpace(): Promise<void> {
    const freeBytes = await fileSystem.getFreeByteCount();
    if (freeBytes < RESERVED_DISK_BYTES) throw new DiskFullError(freeBytes);
  }

  async function downloadPhoto(record: PhotoRecord, signal?: AbortSignal): Promise<void> {
    await requireFreeSpace();
    const description = await photoFiles.downloadFiles(record, signal);
    const bytes = await photoFiles.measureFiles(description);

    // The account can be removed while its photo downloads.
    const { id, accountId } = description;
    if (accountId !== null && !isAccountLinked(accountId))
      return photoFiles.deleteFiles(description);

    const replacedEntry = index.getEntry(id);
    await index.putEntries([{ ...description, bytes, lastUsed: Date.now() }]);
    if (replacedEntry) await photoFiles.deleteFiles(replacedEntry);
  }

  async function updateRecord(entry: CacheEntry, record: PhotoRecord): Promise<void> {
    await photoFiles.writeRecord(entry.filePath, record);
    const bytes = await photoFiles.measureFiles(entry);
    if (bytes !== entry.bytes) await index.putEntries([{ ...entry, bytes }]);
  }

  async function storePhoto(photo: Photo, entry: CacheEntry | undefined, options: SaveOptions) {
    // The stack keeps an abridged record, without renditions, whose thumbnail is a local URI.
    const isAbridged = photo.renditions.length === 0;
    const newPhoto = isAbridged ? { ...photo, thumbUrl: photo.largeUrl } : photo;
    if (!entry || (!isAbridged && entry.revision !== getRevision(photo))) {
      return downloadPhoto({ photo: newPhoto, details: options.details ?? null }, options.signal);
    }

    const storedRecord = await photoFiles.readRecord(entry.filePath);
    await updateRecord(entry, {
      photo: isAbridged ? (storedRecord?.photo ?? newPhoto) : photo,
      details: options.details ?? storedRecord?.details ?? null,
    });
  }

  async function deleteEntry(entry: CacheEntry): Promise<void> {
    await photoFiles.deleteFiles(entry);
    // An update that was already running may have put the entry back.
    if (index.getEntry(entry.id)?.filePath === entry.filePath)
      await index.removeEntries([entry.id]);
  }

  /** Runs `operation` after the launch's repair, and alone for the entry `id`. */
  function changeEntry(id: string, operation: (entry?: CacheEntry) => Promise<void>) {
    return enqueueOperation(id, async () => {
      await ensureRepaired();
      await operation(index.getEntry(id));
    });
  }

  async function readRecord(id: string): Promise<PhotoRecord | null> {
    const entry = index.getEntry(id);
    return entry ? photoFiles.readRecord(entry.filePath) : null;
  }

  return {
    ensureRepaired,
    readRecord,

    /** Downloads the photo unless its current revision is on disk, and stores its latest records. */
    savePhoto: (photo: Photo, options: SaveOptions = {}) =>
      changeEntry(getOfflineId(photo), (entry) => storePhoto(photo, entry, options)),

    markUsed: (id: string) =>
      changeEntry(id, async (entry) => {
        if (entry) await index.putEntries([{ ...entry, lastUsed: Date.now() }]);
      }),

    /** Deletes the entries that `selectEntries` returns; it runs once the index is reliable. */
    async removePhotos(selectEntries: (entries: CacheEntry[]) => CacheEntry[]): Promise<void> {
      await ensureRepaired();
      const entries = selectEntries(index.listEntries());
      await Promise.all([
        index.removeEntries(entries.map((entry) => entry.id)),
        ...entries.map((entry) => enqueueOperation(entry.id, () => deleteEntry(entry))),
      ]);
    },

    /** Resolves to the photos of `ids` that are on disk, in order. */
    async readPhotos(ids: string[]): Promise<Photo[]> {
      const records = await Promise.all(ids.map(readRecord));
      return records.flatMap((record) => (record ? [record.photo] : []));
    },

    findImageUri(id: string, pixelSize?: Size): string | null {
      const entry = index.getEntry(id);
      return entry ? fileSystem.getUri(selectImagePath(entry, pixelSize)) : null;
    },
  };
}
