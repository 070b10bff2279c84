import { hashKey, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSystem } from '../../device/fileSystem';
import { createKeyedQueue } from '../../utils/keyedQueue';
import { sumValues } from '../../utils/sumValues';
import type { Page } from '../api/paging';
import { createFileName, loadJsonDirectory, writeJsonFile, type JsonFile } from './jsonFile';

const PAGES_DIRECTORY = 'offline/pages';

/** Every stored page is read at launch, which this bounds to about 2 MB. */
export const MAX_STORED_PAGE_COUNT = 30;

const storedPageSchema = z.object({
  queryKey: z.array(z.unknown()),
  storedAt: z.number(),
  page: z.object({
    items: z.array(z.unknown()),
    nextPageToken: z.string().nullable(),
    totalCount: z.number().nullable(),
  }),
});

type StoredPage = z.infer<typeof storedPageSchema>;

export type StoredPages = {
  /** Holds the size of the page files. */
  store: StoreApi<{ bytes: number }>;
  load(): Promise<void>;
  /** Returns undefined when no page is stored or an item does not match `itemSchema`. */
  getPage<Item>(queryKey: QueryKey, itemSchema: z.ZodType<Item>): Page<Item> | undefined;
  savePage(queryKey: QueryKey, page: Page<unknown>): Promise<void>;
  /** Deletes the pages whose key starts with `keyPrefix`. */
  removePages(keyPrefix: readonly string[]): Promise<void>;
};

/** The first page of the most recently loaded lists, which the next launch shows at once. */
export function createStoredPages(fileSystem: FileSystem): StoredPages {
  const store = createStore(() => ({ bytes: 0 }));
  const files = new Map<string, JsonFile<StoredPage>>();
  const enqueueOperation = createKeyedQueue();

  function publishState(): void {
    store.setState({ bytes: sumValues([...files.values()].map((file) => file.byteCount)) });
  }

  async function deleteFiles(deletedFiles: JsonFile<StoredPage>[]): Promise<void> {
    for (const file of deletedFiles) {
      files.delete(hashKey(file.value.queryKey));
      await fileSystem.deleteFile(file.path);
    }
    publishState();
  }

  return {
    store,

    async load() {
      for (const file of await loadJsonDirectory(fileSystem, PAGES_DIRECTORY, storedPageSchema)) {
        files.set(hashKey(file.value.queryKey), file);
      }
      publishState();
    },

    getPage(queryKey, itemSchema) {
      const page = files.get(hashKey(queryKey))?.value.page;
      const items = page && z.array(itemSchema).safeParse(page.items).data;
      return items && { ...page, items };
    },

    savePage: (queryKey, { items, nextPageToken, totalCount }) =>
      enqueueOperation(PAGES_DIRECTORY, async () => {
        const key = hashKey(queryKey);
        const path = files.get(key)?.path ?? `${PAGES_DIRECTORY}/${createFileName()}.json`;
        const page = { items, nextPageToken, totalCount };
        const value = { queryKey: [...queryKey], storedAt: Date.now(), page };
        files.set(key, { path, value, byteCount: await writeJsonFile(fileSystem, path, value) });

        const oldestFirst = [...files.values()].sort(
          (first, second) => first.value.storedAt - second.value.storedAt,
        );
        await deleteFiles(oldestFirst.slice(0, -MAX_STORED_PAGE_COUNT));
      }),

    removePages: (keyPrefix) =>
      enqueueOperation(PAGES_DIRECTORY, () =>
        deleteFiles(
          [...files.values()].filter(({ value }) =>
            keyPrefix.every((part, index) => value.queryKey[index] === part),
          ),
        ),
      ),
  };
}
