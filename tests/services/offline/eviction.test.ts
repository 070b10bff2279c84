import * as fc from 'fast-check';

import { sumBytes, type CacheEntry } from '../../../src/services/offline/cacheEntry';
import { selectEvictions } from '../../../src/services/offline/eviction';

const cacheArbitrary = fc
  .record({
    rows: fc.array(
      fc.record({
        bytes: fc.integer({ min: 1, max: 100 }),
        lastUsed: fc.nat(50),
        isPinned: fc.boolean(),
      }),
      { maxLength: 40, size: 'max' },
    ),
    limitBytes: fc.integer({ min: -10, max: 2500 }),
  })
  .map(({ rows, limitBytes }) => {
    const entries = rows.map(({ bytes, lastUsed }, index): CacheEntry => {
      const id = String(index);
      return {
        id,
        accountId: null,
        photoId: id,
        filePath: id,
        bytes,
        lastUsed,
        revision: '',
        thumbnailSize: null,
      };
    });
    const pinnedIds = new Set(
      entries.filter((_, index) => rows[index]?.isPinned).map(({ id }) => id),
    );
    const evicted = selectEvictions(entries, pinnedIds, limitBytes);
    const kept = entries.filter((entry) => !evicted.includes(entry));
    const keptUnpinned = kept.filter(({ id }) => !pinnedIds.has(id));
    return { evicted, kept, keptUnpinned, limitBytes, pinnedIds };
  });

test('never evicts a pinned entry', () => {
  fc.assert(
    fc.property(cacheArbitrary, ({ evicted, pinnedIds }) => {
      expect(evicted.filter(({ id }) => pinnedIds.has(id))).toEqual([]);
    }),
  );
});

test('exceeds the limit only when nothing but pinned entries remains', () => {
  fc.assert(
    fc.property(cacheArbitrary, ({ kept, keptUnpinned, limitBytes }) => {
      fc.pre(keptUnpinned.length > 0);
      expect(sumBytes(kept)).toBeLessThanOrEqual(limitBytes);
    }),
  );
});

test('evicts no entry that was used after a kept one', () => {
  fc.assert(
    fc.property(cacheArbitrary, ({ evicted, keptUnpinned }) => {
      const newestEvicted = Math.max(...evicted.map(({ lastUsed }) => lastUsed));
      const oldestKept = Math.min(...keptUnpinned.map(({ lastUsed }) => lastUsed));
      expect(newestEvicted).toBeLessThanOrEqual(oldestKept);
    }),
  );
});

test('evicts no more than the limit requires', () => {
  fc.assert(
    fc.property(cacheArbitrary, ({ evicted, kept, limitBytes }) => {
      fc.pre(evicted.length > 0);
      expect(sumBytes([...kept, ...evicted.slice(-1)])).toBeGreaterThan(limitBytes);
    }),
  );
});
