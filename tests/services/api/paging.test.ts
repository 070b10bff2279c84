import { getMergedItems, mergePages } from '../../../src/services/api/paging';

function createPage(ids: string[]) {
  return { items: ids.map((id) => ({ id })), nextPageToken: null, totalCount: null };
}

test('keeps the first occurrence of an item that a later page repeats', () => {
  const items = mergePages([createPage(['a', 'b']), createPage(['b', 'c', 'a'])]);

  expect(items.map((item) => item.id)).toEqual(['a', 'b', 'c']);
});

test('gives every caller the same items for the same pages', () => {
  const pages = [createPage(['a']), createPage(['b'])];

  expect(getMergedItems(pages)).toBe(getMergedItems(pages));
});
