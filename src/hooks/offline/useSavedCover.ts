import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { CacheEntry } from '../../services/offline/cacheEntry';

/** Returns the first entry of a saved album that is on disk. */
export function useSavedCover(manifestId: string): CacheEntry | undefined {
  const { index, manifests } = useServices().offline;
  const entryIds = useStore(manifests.store, () => manifests.getManifest(manifestId)?.entryIds);
  return useStore(index.store, ({ entries }) =>
    entries.get(entryIds?.find((id) => entries.has(id)) ?? ''),
  );
}
