import { sumBytes, type CacheEntry } from './cacheEntry';

/** Returns the least recently used unpinned entries whose removal brings `entries` within the limit. */
export function selectEvictions(
  entries: CacheEntry[],
  pinnedIds: ReadonlySet<string>,
  limitBytes: number,
): CacheEntry[] {
  let excessBytes = sumBytes(entries) - limitBytes;
  if (excessBytes <= 0) return [];

  const candidates = entries
    .filter((entry) => !pinnedIds.has(entry.id))
    .sort((first, second) => first.lastUsed - second.lastUsed);
  const evictions: CacheEntry[] = [];
  for (const entry of candidates) {
    if (excessBytes <= 0) break;
    evictions.push(entry);
    excessBytes -= entry.bytes;
  }
  return evictions;
}
