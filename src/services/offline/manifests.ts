import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSystem } from '../../device/fileSystem';
import type { Album } from '../../types/api';
import { createKeyedQueue } from '../../utils/keyedQueue';
import { sumValues } from '../../utils/sumValues';
import { albumSchema } from '../photos/recordSchemas';
import { getOfflineId } from './cacheEntry';
import { createFileName, loadJsonDirectory, writeJsonFile, type JsonFile } from './jsonFile';

const MANIFESTS_DIRECTORY = 'offline/albums';
export const STACK_MANIFEST_ID = 'stack';

const manifestSchema = z.object({
  id: z.string(),
  /** Null for the stack, whose photos are saved as one more album. */
  album: albumSchema.nullable(),
  /** The ids of its cache entries in the album's order; null until every page was listed. */
  entryIds: z.array(z.string()).nullable(),
  createdAt: z.number(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type ManifestsState = {
  /** Oldest first. */
  manifests: Manifest[];
  pinnedIds: ReadonlySet<string>;
  /** The size of the manifest files. */
  bytes: number;
};

export type Manifests = {
  store: StoreApi<ManifestsState>;
  load(): Promise<void>;
  getManifest(id: string): Manifest | undefined;
  putManifest(manifest: Manifest): Promise<void>;
  removeManifest(id: string): Promise<void>;
};

export function getManifestId(album: Pick<Album, 'accountId' | 'id'> | null): string {
  return album ? getOfflineId(album) : STACK_MANIFEST_ID;
}

/** Manifests are files, because one large album would exceed the size of an AsyncStorage value. */
export function createManifests(fileSystem: FileSystem): Manifests {
  const store = createStore<ManifestsState>(() => ({
    manifests: [],
    pinnedIds: new Set(),
    bytes: 0,
  }));
  const files = new Map<string, JsonFile<Manifest>>();
  const enqueueOperation = createKeyedQueue();

  function publishState(): void {
    const manifests = [...files.values()]
      .map((file) => file.value)
      .sort((first, second) => first.createdAt - second.createdAt);
    store.setState({
      manifests,
      pinnedIds: new Set(manifests.flatMap((manifest) => manifest.entryIds ?? [])),
      bytes: sumValues([...files.values()].map((file) => file.byteCount)),
    });
  }

  return {
    store,
    getManifest: (id) => files.get(id)?.value,

    async load() {
      for (const file of await loadJsonDirectory(fileSystem, MANIFESTS_DIRECTORY, manifestSchema)) {
        files.set(file.value.id, file);
      }
      publishState();
    },

    putManifest: (manifest) =>
      enqueueOperation(manifest.id, async () => {
        const path =
          files.get(manifest.id)?.path ?? `${MANIFESTS_DIRECTORY}/${createFileName()}.json`;
        const byteCount = await writeJsonFile(fileSystem, path, manifest);
        files.set(manifest.id, { path, byteCount, value: manifest });
        publishState();
      }),

    removeManifest: (id) =>
      enqueueOperation(id, async () => {
        const file = files.get(id);
        if (file) await fileSystem.deleteFile(file.path);
        files.delete(id);
        publishState();
      }),
  };
}
