import type { Album } from '../../types/api';
import { sumBytes, type CacheEntries } from './cacheEntry';
import type { Manifest } from './manifests';

/** A 2048 px JPEG with its thumbnail, as Flickr encodes them. */
const TYPICAL_PHOTO_BYTES = 900_000;
const MIN_SAMPLE_COUNT = 20;

export type DownloadState = { isActive: true } | { isActive: false; error: unknown };

export type SavedAlbumSummary = {
  id: string;
  /** Null for the stack. */
  album: Album | null;
  status: 'saved' | 'saving' | 'paused' | 'failed';
  /** The reason why the last download or update stopped, or null. */
  error: unknown;
  savedCount: number;
  /** Null until the album was listed, if its service reports no count. */
  photoCount: number | null;
  bytes: number;
};

export function isManifestComplete({ entryIds }: Manifest, entries: CacheEntries): boolean {
  return entryIds !== null && entryIds.every((id) => entries.has(id));
}

export function summarizeSavedAlbum(
  manifest: Manifest,
  entries: CacheEntries,
  download: DownloadState | undefined,
): SavedAlbumSummary {
  const savedEntries = (manifest.entryIds ?? []).flatMap((id) => entries.get(id) ?? []);
  return {
    id: manifest.id,
    album: manifest.album,
    status: getStatus(isManifestComplete(manifest, entries), download),
    error: download && !download.isActive ? download.error : null,
    savedCount: savedEntries.length,
    photoCount: manifest.entryIds?.length ?? manifest.album?.count ?? null,
    bytes: sumBytes(savedEntries),
  };
}

function getStatus(isComplete: boolean, download?: DownloadState): SavedAlbumSummary['status'] {
  if (download?.isActive) return 'saving';
  if (isComplete) return 'saved';
  return download ? 'failed' : 'paused';
}

/** Estimates from the photos already on disk, once there are enough of them. */
export function estimateAlbumBytes(photoCount: number, entries: CacheEntries): number {
  const hasSample = entries.size >= MIN_SAMPLE_COUNT;
  const photoBytes = hasSample
    ? sumBytes([...entries.values()]) / entries.size
    : TYPICAL_PHOTO_BYTES;
  return Math.round(photoCount * photoBytes);
}
