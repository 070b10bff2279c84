import type { Photo } from '../../types/api';
import { DiskFullError, type PhotoCache } from './photoCache';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** This many failures in a row mean that the fault is not in single photos. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 12;

/**
 * Saves `photos` in order, continuing past a photo that fails. Rejects with `DiskFullError` when the
 * disk is full, and otherwise with the first failure.
 */
export async function downloadPhotos(
  photoCache: PhotoCache,
  photos: Photo[],
  signal: AbortSignal,
): Promise<void> {
  const remainingPhotos = [...photos].reverse();
  const errors: unknown[] = [];
  let consecutiveFailureCount = 0;

  async function runWorker(): Promise<void> {
    while (!signal.aborted && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
      const photo = remainingPhotos.pop();
      if (!photo) return;
      try {
        await photoCache.savePhoto(photo, { signal });
        consecutiveFailureCount = 0;
      } catch (error) {
        errors.push(error);
        consecutiveFailureCount += 1;
        if (error instanceof DiskFullError) return;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  if (errors.length > 0) throw errors.find((error) => error instanceof DiskFullError) ?? errors[0];
}
