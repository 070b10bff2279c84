import type { Photo } from '../../types/api';
import { DiskFullError, type PhotoCache } from './photoCache';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** This many failures in a row mean that the fault is not in single photos. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 12;

/**
 * Saves `photos` in order. A photo that fails is tried once more, after the others. Rejects with
 * `DiskFullError` when the disk is full, and otherwise with a failure that remains.
 */
export async function downloadPhotos(
  photoCache: PhotoCache,
  photos: Photo[],
  signal: AbortSignal,
): Promise<void> {
  const remainingPhotos = [...photos];
  const errorsByPhoto = new Map<Photo, unknown>();
  let consecutiveFailureCount = 0;

  async function runWorker(): Promise<void> {
    while (!signal.aborted && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
      const photo = remainingPhotos.shift();
      if (!photo) return;
      try {
        await photoCache.savePhoto(photo, { signal });
        errorsByPhoto.delete(photo);
        consecutiveFailureCount = 0;
      } catch (error) {
        if (!errorsByPhoto.has(photo)) remainingPhotos.push(photo);
        errorsByPhoto.set(photo, error);
        consecutiveFailureCount += 1;
        if (error instanceof DiskFullError) return;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  const errors = [...errorsByPhoto.values()];
  if (errors.length > 0) throw errors.find((error) => error instanceof DiskFullError) ?? errors[0];
}
