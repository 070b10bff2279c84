import { createFakeFileSystem } from '../../../dev/fake-device/fileSystem';
import { buildPhotos } from '../../../dev/fake-server/records';
import {
  createStoredPages,
  MAX_STORED_PAGE_COUNT,
} from '../../../src/services/offline/storedPages';
import { albumSchema, photoSchema } from '../../../src/services/photos/recordSchemas';

const KEY = ['account', 'guest', 'photos', { kind: 'explore', ownerId: undefined }];
const PAGE = { items: buildPhotos(2), nextPageToken: '2', totalCount: 60 };

async function loadPages(fileSystem = createFakeFileSystem()) {
  const storedPages = createStoredPages(fileSystem);
  await storedPages.load();
  return { fileSystem, ...storedPages };
}

test('returns a saved page after a restart', async () => {
  const { fileSystem, savePage } = await loadPages();
  await savePage(KEY, PAGE);

  const { getPage } = await loadPages(fileSystem);

  expect(getPage(KEY, photoSchema)).toEqual(PAGE);
});

test('ignores a page whose items do not match the schema', async () => {
  const { getPage, savePage } = await loadPages();

  await savePage(KEY, PAGE);

  expect(getPage(KEY, albumSchema)).toBeUndefined();
});

test('keeps only the most recently loaded lists', async () => {
  const { fileSystem, getPage, savePage } = await loadPages();

  for (let index = 0; index <= MAX_STORED_PAGE_COUNT; index += 1) await savePage([index], PAGE);

  expect(getPage([0], photoSchema)).toBeUndefined();
  expect(fileSystem.files.size).toBe(MAX_STORED_PAGE_COUNT);
});

test('deletes a damaged file when it loads', async () => {
  const fileSystem = createFakeFileSystem();
  await fileSystem.writeText('offline/pages/damaged.json', '{"version":1,"val');

  await loadPages(fileSystem);

  expect(fileSystem.files.size).toBe(0);
});
