import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../device/keyValueStore';
import { createRecordStore } from '../storage/recordStore';
import { cacheEntrySchema, type CacheEntries, type CacheEntry } from './cacheEntry';

/** At 20,000 entries a shard is about 80 kB, and viewing a photo rewrites one shard. */
const SHARD_COUNT = 64;

export type CacheIndexState = { entries: CacheEntries };

export type CacheIndex = {
  store: StoreApi<CacheIndexState>;
  load(): Promise<void>;
  getEntry(id: string): CacheEntry | undefined;
  listEntries(): CacheEntry[];
  putEntries(entries: CacheEntry[]): Promise<void>;
  removeEntries(ids: string[]): Promise<void>;
};

/** A change applies in memory first. If storing it fails, the next launch's repair catches up. */
export function createCacheIndex(keyValueStore: KeyValueStore): CacheIndex {
  const store = createStore<CacheIndexState>(() => ({ entries: new Map() }));
  const recordStore = createRecordStore({
    keyValueStore,
    name: 'offline/index',
    schema: cacheEntrySchema,
    shardCount: SHARD_COUNT,
  });

  function publishChanges(changedEntries: CacheEntry[], removedIds: string[]): void {
    if (changedEntries.length + removedIds.length === 0) return;
    const entries = new Map(store.getState().entries);
    changedEntries.forEach((entry) => entries.set(entry.id, entry));
    removedIds.forEach((id) => entries.delete(id));
    store.setState({ entries });
  }

  return {
    store,
    load: async () => publishChanges(await recordStore.loadAll(), []),
    getEntry: (id) => store.getState().entries.get(id),
    listEntries: () => [...store.getState().entries.values()],
    putEntries(entries) {
      publishChanges(entries, []);
      return recordStore.putMany(entries);
    },
    removeEntries(ids) {
      publishChanges([], ids);
      return recordStore.removeMany(ids);
    },
  };
}
