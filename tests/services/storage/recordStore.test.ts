import * as fc from 'fast-check';
import { z } from 'zod';

import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import type { KeyValueStore } from '../../../src/device/keyValueStore';
import { createRecordStore } from '../../../src/services/storage/recordStore';

const schema = z.object({ id: z.string(), count: z.number() });
const FIRST = { id: 'first', count: 1 };
const SECOND = { id: 'second', count: 2 };

function openStore(keyValueStore: KeyValueStore, shardCount = 1) {
  return createRecordStore({ keyValueStore, name: 'items', schema, shardCount });
}

test('any concurrent writes reload as if they had run in order', async () => {
  const changeArbitrary = fc.tuple(fc.constantFrom(...'abcdefg'), fc.option(fc.integer()));
  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary), async (changes) => {
      const keyValueStore = createFakeKeyValueStore();
      const store = openStore(keyValueStore, 3);

      await Promise.all(
        changes.map(([id, count]) =>
          count === null ? store.removeMany([id]) : store.putMany([{ id, count }]),
        ),
      );

      const expectedRecords = [...new Map(changes)]
        .filter(([, count]) => count !== null)
        .map(([id, count]) => ({ id, count }));
      expect(new Set(await openStore(keyValueStore, 3).loadAll())).toEqual(
        new Set(expectedRecords),
      );
    }),
  );
});

test('a write before the first load keeps the stored records', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await openStore(keyValueStore).putMany([FIRST]);

  await openStore(keyValueStore).putMany([SECOND]);

  expect(await openStore(keyValueStore).loadAll()).toEqual([FIRST, SECOND]);
});

test('changing one record writes one shard', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const store = openStore(keyValueStore, 8);
  await store.putMany(Array.from({ length: 200 }, (_, count) => ({ id: `item-${count}`, count })));
  const multiSet = jest.spyOn(keyValueStore, 'multiSet');

  await store.putMany([{ id: 'item-7', count: 0 }]);

  expect(keyValueStore.values.size).toBe(8);
  expect(multiSet.mock.calls.flat(2)).toHaveLength(1);
});

test('a rejected write changes nothing and blocks no later write', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const store = openStore(keyValueStore);
  jest.spyOn(keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  await expect(store.putMany([FIRST])).rejects.toThrow('disk full');
  await store.putMany([SECOND]);

  expect(await openStore(keyValueStore).loadAll()).toEqual([SECOND]);
});

test('an invalid record is quarantined and the others load', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const records = [FIRST, { id: 'broken' }];
  keyValueStore.values.set('items/shard/0', JSON.stringify({ version: 1, records }));

  expect(await openStore(keyValueStore).loadAll()).toEqual([FIRST]);
  expect([...keyValueStore.values.values()]).toContain('{"id":"broken"}');
});

test.each([
  ['truncated JSON', '{"version":1,"rec'],
  ['a newer format version', '{"version":2,"records":[]}'],
])('a shard with %s stays in quarantine after a write and a relaunch', async (_, text) => {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.values.set('items/shard/0', text);

  await openStore(keyValueStore).putMany([FIRST]);

  expect(await openStore(keyValueStore).hasQuarantinedRecords()).toBe(true);
  expect([...keyValueStore.values.values()]).toContain(text);
});
