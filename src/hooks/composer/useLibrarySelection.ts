import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '../../context/ServicesContext';
import type { BrowsableLibrary, LibraryAsset, PickedFile } from '../../device/photoSources';
import { toggleItem } from '../../utils/selection';
import { useToast } from '../useToast';

const PAGE_SIZE = 120;

/** Returns null where the system's own picker is used. */
export function useBrowsableLibrary(): BrowsableLibrary | null {
  const { library } = useDevice().photoSources;
  return library.kind === 'browsable' ? library : null;
}

/** Pages through the device library and keeps the selection in the order it was made. */
export function useLibrarySelection(
  library: BrowsableLibrary,
  onPicked: (files: PickedFile[]) => void,
) {
  const showToast = useToast();
  const [selectedAssets, setSelectedAssets] = useState<LibraryAsset[]>([]);
  const query = useInfiniteQuery({
    queryKey: ['deviceLibrary'],
    queryFn: ({ pageParam }) => library.listAssets(pageParam, PAGE_SIZE),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    staleTime: 0,
    gcTime: 0,
  });
  const confirmation = useMutation({
    mutationFn: () => Promise.all(selectedAssets.map((asset) => library.getOriginal(asset))),
    onSuccess: (files) => onPicked(files),
    onError: () => showToast('Those photos couldn’t be opened. Try again.'),
  });
  const accessChange = useMutation({
    mutationFn: () => library.changeLimitedAccess(),
    onSettled: () => query.refetch(),
  });

  const getSelectionIndex = (asset: LibraryAsset) =>
    selectedAssets.findIndex(({ id }) => id === asset.id);

  return {
    assets: query.data?.pages.flat() ?? [],
    status: query.status,
    reload: () => void query.refetch(),
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    selectedAssets,
    getSelectionIndex,
    toggleAsset: (asset: LibraryAsset) => setSelectedAssets(toggleItem(selectedAssets, asset)),
    confirmSelection: () => confirmation.mutate(),
    isConfirming: confirmation.isPending,
    changeAccess: () => accessChange.mutate(),
  };
}
