import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import type { CacheEntry } from '../../../src/services/offline/cacheEntry';
import { createCacheIndex } from '../../../src/services/offline/cacheIndex';

const ENTRY_COUNT = 20_000;
const ACCOUNT_ID = '0b0e8f0e-6f0c-4b5e-9f57-2f1f4f5a9c11';

function buildEntry(index: number): CacheEntry {
  const photoId = `flickr:${53_000_000_000 + index}`;
  return {
    id: `${ACCOUNT_ID}/${photoId}`,
    accountId: ACCOUNT_ID,
    photoId,
    filePath: `offline/photos/mk3x9a2b-${index.toString(36)}`,
    bytes: 912_345,
    lastUsed: 1_800_000_000_000 + index,
    revision: '2026-05-15T12:00:00+00:00/6000x4000',
    thumbnailSize: { width: 640, height: 427 },
  };
}

async function createLargeIndex() {
  const keyValueStore = createFakeKeyValueStore();
  const index = createCacheIndex(keyValueStore);
  await index.putEntries(Array.from({ length: ENTRY_COUNT }, (_, number) => buildEntry(number)));
  return { keyValueStore, index };
}

describe('with 20,000 entries', () => {
  test('no stored value exceeds 500 KB', async () => {
    const { keyValueStore } = await createLargeIndex();

    const byteCounts = [...keyValueStore.values.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });

  test('changing one entry rewrites one of the stored values', async () => {
    const { keyValueStore, index } = await createLargeIndex();
    const multiSet = jest.spyOn(keyValueStore, 'multiSet');

    await index.putEntries([{ ...buildEntry(7), lastUsed: 0 }]);

    expect(multiSet.mock.calls.flatMap(([pairs]) => pairs)).toHaveLength(1);
    expect(keyValueStore.values.size).toBeGreaterThan(50);
  });

  test('every entry loads again', async () => {
    const { keyValueStore } = await createLargeIndex();
    const index = createCacheIndex(keyValueStore);

    await index.load();

    expect(index.listEntries()).toHaveLength(ENTRY_COUNT);
  });
});
