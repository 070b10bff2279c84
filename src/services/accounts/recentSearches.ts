import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../../device/keyValueStore';
import { createRecordStore } from '../storage/recordStore';

const MAX_SEARCH_COUNT = 10;

/** `searches` maps an account id, or `GUEST_ID`, to its keywords, newest first. */
export type RecentSearchesState = { searches: Partial<Record<string, string[]>> };
export const GUEST_ID = 'guest';

export type RecentSearches = {
  store: StoreApi<RecentSearchesState>;
  load(): Promise<void>;
  addSearch(ownerId: string, text: string): Promise<void>;
  clearSearches(ownerId: string): Promise<void>;
};

export function createRecentSearches({
  keyValueStore,
}: {
  keyValueStore: KeyValueStore;
}): RecentSearches {
  const store = createStore<RecentSearchesState>(() => ({ searches: {} }));
  const recordStore = createRecordStore({
    keyValueStore,
    name: 'recentSearches',
    schema: z.object({ id: z.string(), texts: z.array(z.string()) }),
  });

  function publishTexts(ownerId: string, texts: string[] | undefined): void {
    store.setState(({ searches }) => ({ searches: { ...searches, [ownerId]: texts } }));
  }

  return {
    store,
    async load() {
      for (const { id, texts } of await recordStore.loadAll()) publishTexts(id, texts);
    },
    async addSearch(ownerId, text) {
      const newText = text.trim();
      if (newText === '') return;
      const otherTexts = (store.getState().searches[ownerId] ?? []).filter(
        (otherText) => otherText.toLowerCase() !== newText.toLowerCase(),
      );
      const texts = [newText, ...otherTexts].slice(0, MAX_SEARCH_COUNT);
      publishTexts(ownerId, texts);
      await recordStore.putMany([{ id: ownerId, texts }]);
    },
    async clearSearches(ownerId) {
      publishTexts(ownerId, undefined);
      await recordStore.removeMany([ownerId]);
    },
  };
}
