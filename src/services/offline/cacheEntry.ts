import { z } from 'zod';

import type { Photo } from '../../types/api';
import { sumValues } from '../../utils/sumValues';

export const cacheEntrySchema = z.object({
  id: z.string(),
  accountId: z.string().nullable(),
  photoId: z.string(),
  /** The relative path of the photo's files, without their suffixes. */
  filePath: z.string(),
  /** The total size of those files. */
  bytes: z.number(),
  /** Milliseconds since the epoch. */
  lastUsed: z.number(),
  revision: z.string(),
  /** Null when the photo has no rendition smaller than its large one. */
  thumbnailSize: z.object({ width: z.number(), height: z.number() }).nullable(),
});

/** One photo on disk. Whether it is pinned derives from the manifests of the saved albums. */
export type CacheEntry = z.infer<typeof cacheEntrySchema>;
export type CacheEntries = ReadonlyMap<string, CacheEntry>;

/** Identifies a photo or album as one account sees it; no other account can open that copy. */
export function getOfflineId({ accountId, id }: { accountId: string | null; id: string }): string {
  return `${accountId ?? 'guest'}/${id}`;
}

/** Changes when a photo is replaced or rotated. URLs cannot tell: some services sign each anew. */
export function getRevision({ addedAt, width, height }: Photo): string {
  return `${addedAt}/${width}x${height}`;
}

export function sumBytes(entries: CacheEntry[]): number {
  return sumValues(entries.map((entry) => entry.bytes));
}
