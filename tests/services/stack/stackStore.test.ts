import * as fc from 'fast-check';

import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import { buildAlbum, buildPhoto } from '../../../dev/fake-server/records';
import { createStackStore, type StackStore } from '../../../src/services/stack/stackStore';

async function loadStack(keyValueStore = createFakeKeyValueStore()) {
  const stack = createStackStore({ keyValueStore, getAccounts: () => [] });
  await stack.load();
  return stack;
}

function getIds(stack: StackStore) {
  return stack.store.getState().items.map((item) => item.id);
}

const photoIndex = fc.integer({ min: 1, max: 8 });
const command = fc.oneof(
  fc.record({ type: fc.constant('add' as const), photoIndex }),
  fc.record({ type: fc.constant('remove' as const), photoIndex }),
  fc.record({ type: fc.constant('move' as const), photoIndex, toIndex: fc.nat(8) }),
  fc.record({ type: fc.constant('restart' as const), photoIndex }),
);

test('matches a plain list under random additions, removals, moves and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(command, { maxLength: 40, size: 'max' }), async (commands) => {
      const keyValueStore = createFakeKeyValueStore();
      let stack = await loadStack(keyValueStore);
      let expectedIds: string[] = [];

      for (const step of commands) {
        const photo = buildPhoto(step.photoIndex);
        const isPresent = expectedIds.includes(photo.id);
        const otherIds = expectedIds.filter((id) => id !== photo.id);
        if (step.type === 'add') {
          await stack.addItem(photo);
          if (!isPresent) expectedIds.push(photo.id);
        } else if (step.type === 'remove') {
          await stack.removeItem(photo.id);
          expectedIds = otherIds;
        } else if (step.type === 'move') {
          await stack.moveItem(photo.id, step.toIndex);
          if (isPresent) expectedIds = otherIds.toSpliced(step.toIndex, 0, photo.id);
        } else {
          stack = await loadStack(keyValueStore);
        }
        expect(getIds(stack)).toEqual(expectedIds);
      }
    }),
  );
});

test('refuses a duplicate', async () => {
  const stack = await loadStack();
  await stack.addItem(buildPhoto(1));

  expect(await stack.addItem(buildPhoto(1, { title: 'Renamed' }))).toBe(false);
  expect(stack.store.getState().items).toMatchObject([{ title: 'Photo 1' }]);
});

test('lists photos before albums', async () => {
  const stack = await loadStack();
  await stack.addItem(buildAlbum(1));
  await stack.addItem(buildPhoto(1));

  expect(getIds(stack)).toEqual([buildPhoto(1).id, buildAlbum(1).id]);
});

test('keeps the order when moves exhaust the positions between two items', async () => {
  const stack = await loadStack();
  for (const index of [1, 2, 3]) await stack.addItem(buildPhoto(index));

  for (let moveCount = 0; moveCount < 80; moveCount += 1) {
    const [firstId, secondId, lastId = ''] = getIds(stack);
    await stack.moveItem(lastId, 1);
    expect(getIds(stack)).toEqual([firstId, lastId, secondId]);
  }
});

test('a move in 2,000 items writes one stored value', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const stack = await loadStack(keyValueStore);
  for (let index = 1; index <= 2000; index += 1) await stack.addItem(buildPhoto(index));
  const multiSet = jest.spyOn(keyValueStore, 'multiSet');

  await stack.moveItem(buildPhoto(2000).id, 0);

  expect(multiSet.mock.calls.flatMap(([pairs]) => pairs)).toHaveLength(1);
});

test('undoes a change that cannot be stored', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const stack = await loadStack(keyValueStore);
  jest.spyOn(keyValueStore, 'multiSet').mockRejectedValue(new Error('disk full'));

  await expect(stack.addItem(buildPhoto(1))).rejects.toThrow('disk full');

  expect(getIds(stack)).toEqual([]);
});

test('an unlisted photo is still unlisted after a restart', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await (await loadStack(keyValueStore)).addItem({ ...buildPhoto(1), privacy: 'unlisted' });

  const stack = await loadStack(keyValueStore);

  expect(stack.store.getState().items).toMatchObject([{ privacy: 'unlisted' }]);
});
