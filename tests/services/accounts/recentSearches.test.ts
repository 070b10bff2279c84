import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import { createRecentSearches } from '../../../src/services/accounts/recentSearches';

/** Adds `texts` for the account "a" and returns the searches of a relaunched app. */
async function addAndReload(texts: string[]) {
  const keyValueStore = createFakeKeyValueStore();
  const recentSearches = createRecentSearches({ keyValueStore });
  for (const text of texts) await recentSearches.addSearch('a', text);
  const reloaded = createRecentSearches({ keyValueStore });
  await reloaded.load();
  return reloaded.store.getState().searches;
}

test('a repeated search moves to the front', async () => {
  expect(await addAndReload(['bridge', 'owl', ' Bridge '])).toEqual({ a: ['Bridge', 'owl'] });
});

test('only the ten newest searches are kept', async () => {
  expect(await addAndReload([...'abcdefghijkl'])).toEqual({ a: [...'lkjihgfedc'] });
});

test('a blank search is not kept', async () => {
  expect(await addAndReload(['  '])).toEqual({});
});

test('clearing one account leaves the searches of another', async () => {
  const keyValueStore = createFakeKeyValueStore();
  const recentSearches = createRecentSearches({ keyValueStore });
  await recentSearches.addSearch('a', 'bridge');
  await recentSearches.addSearch('b', 'owl');

  await recentSearches.clearSearches('a');

  expect(recentSearches.store.getState().searches).toEqual({ b: ['owl'] });
  expect([...keyValueStore.values.values()].join()).not.toContain('bridge');
});
