import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '../../device/keyValueStore';
import type { Account } from '../../types/api';
import { createRecordStore } from '../storage/recordStore';
import { createStackItem, stackItemSchema, type StackItem, type StackTarget } from './stackItem';
import { getMoveChanges, getNextPosition, sortItems } from './stackOrder';

const SHARD_COUNT = 32;

export type StackState = { items: StackItem[]; itemsById: ReadonlyMap<string, StackItem> };
export type StackStore = ReturnType<typeof createStackStore>;

type Dependencies = { keyValueStore: KeyValueStore; getAccounts: () => Account[] };

/** The private stack. A change shows at once; one that cannot be stored is undone and rejects. */
export function createStackStore({ keyValueStore, getAccounts }: Dependencies) {
  const store = createStore<StackState>(() => buildState([]));
  const recordStore = createRecordStore({
    keyValueStore,
    name: 'stack',
    schema: stackItemSchema,
    shardCount: SHARD_COUNT,
  });
  const findItem = (id: string) => store.getState().itemsById.get(id);

  async function load(): Promise<void> {
    store.setState(buildState(await recordStore.loadAll()));
  }

  async function commitChange(items: StackItem[], write: Promise<void>): Promise<void> {
    store.setState(buildState(items));
    try {
      await write;
    } catch (error) {
      await load();
      throw error;
    }
  }

  function putItems(changedItems: StackItem[]): Promise<void> {
    const itemsById = new Map(store.getState().itemsById);
    changedItems.forEach((item) => itemsById.set(item.id, item));
    return commitChange([...itemsById.values()], recordStore.putMany(changedItems));
  }

  return {
    store,
    load,

    /** Appends `target`. Resolves to false, changing nothing, when it is already in the stack. */
    async addItem(target: StackTarget): Promise<boolean> {
      if (findItem(target.id)) return false;
      const item = createStackItem(target, {
        account: getAccounts().find(({ id }) => id === target.accountId),
        position: getNextPosition(store.getState().items),
        addedAt: new Date().toISOString(),
      });
      await putItems([item]);
      return true;
    },

    /** Undoes a removal, unless the item has been added again. */
    async restoreItem(item: StackItem): Promise<void> {
      if (!findItem(item.id)) await putItems([item]);
    },

    removeItem(id: string): Promise<void> {
      const remainingItems = store.getState().items.filter((item) => item.id !== id);
      return commitChange(remainingItems, recordStore.removeMany([id]));
    },

    removeAllItems(): Promise<void> {
      return commitChange([], recordStore.removeMany([...store.getState().itemsById.keys()]));
    },

    /** `index` counts the items of the same kind. */
    async moveItem(id: string, index: number): Promise<void> {
      const item = findItem(id);
      if (item) await putItems(getMoveChanges(store.getState().items, item, index));
    },

    /** Keeps a marked item's title, privacy and links current, since "Email all" relies on them. */
    async updateItem(target: StackTarget): Promise<void> {
      const item = findItem(target.id);
      if (!item) return;
      const { title, link } = target;
      const privacy = target.privacy ?? item.privacy;
      if (title === item.title && link === item.link && privacy === item.privacy) return;
      await putItems([stackItemSchema.parse({ ...item, title, link, privacy })]);
    },

    async setThumbnailPath(id: string, thumbnailPath: string | null): Promise<void> {
      const item = findItem(id);
      if (item) await putItems([{ ...item, thumbnailPath }]);
    },
  };
}

function buildState(items: StackItem[]): StackState {
  return { items: sortItems(items), itemsById: new Map(items.map((item) => [item.id, item])) };
}
