import type { QueryClient } from '@tanstack/react-query';

import type { DeviceAdapters } from '../../device/deviceAdapters';
import type { Account } from '../../types/api';
import type { AccountStore } from '../accounts/accountStore';
import type { ApiClient } from '../api/apiClient';
import { isNetworkError } from '../api/apiError';
import type { GetImageRequest } from '../api/imageRequest';
import { queryKeys } from '../api/queryKeys';
import { deleteExportedFile } from '../sharing/downloadPhotoFile';
import type { StackStore } from '../stack/stackStore';
import { getOfflineId } from './cacheEntry';
import { createCacheIndex, type CacheIndexState } from './cacheIndex';
import { createCachePolicy } from './cachePolicy';
import { listAlbumPhotos } from './listAlbumPhotos';
import { listStackPhotos } from './listStackPhotos';
import { logCacheError } from './logCacheError';
import { createManifests, STACK_MANIFEST_ID } from './manifests';
import { createPhotoCache } from './photoCache';
import { createPhotoFiles } from './photoFiles';
import type { Reachability, ReachabilityState } from './reachability';
import { SAVED_PHOTOS_KEY } from './readSavedPhotos';
import { createSavedAlbums } from './savedAlbums';
import { createStoredPages } from './storedPages';

type Dependencies = {
  accountStore: AccountStore;
  api: ApiClient;
  device: Pick<DeviceAdapters, 'fileSystem' | 'fileTransfer' | 'imageCache' | 'keyValueStore'>;
  getImageRequest: GetImageRequest;
  queryClient: QueryClient;
  reachability: Reachability;
  stack: StackStore;
};

export type OfflineServices = ReturnType<typeof createOfflineServices>;

type AccountsState = { accounts: Account[] };

function countActiveAccounts({ accounts }: AccountsState): number {
  return accounts.filter(({ status }) => status === 'active').length;
}

export function createOfflineServices(dependencies: Dependencies) {
  const { accountStore, api, device, getImageRequest, queryClient, reachability, stack } =
    dependencies;
  const getAccounts = () => accountStore.store.getState().accounts;
  const getStackPhotos = () => listStackPhotos(stack.store.getState().items, getAccounts());
  const isAccountLinked = (accountId: string) => getAccounts().some(({ id }) => id === accountId);

  const index = createCacheIndex(device.keyValueStore);
  const manifests = createManifests(device.fileSystem);
  const storedPages = createStoredPages(device.fileSystem);
  const photoFiles = createPhotoFiles({ ...device, getImageRequest });
  const photoCache = createPhotoCache({ ...device, index, photoFiles, isAccountLinked });
  const parts = { index, manifests, photoCache, reachability, storedPages };
  const cachePolicy = createCachePolicy({ ...device, ...parts });
  const savedAlbums = createSavedAlbums({
    ...parts,
    cachePolicy,
    listPhotos: async (album, signal) =>
      album ? listAlbumPhotos(api, album, signal) : getStackPhotos(),
  });

  function handleReachabilityChange({ isOffline }: ReachabilityState): void {
    if (isOffline) return savedAlbums.pauseDownloads();
    savedAlbums.resumeDownloads();
    void queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => isNetworkError(query.state.error),
    });
  }

  function handleIndexChange(state: CacheIndexState, previousState: CacheIndexState): void {
    const hasLostEntries = state.entries.size < previousState.entries.size;
    if (hasLostEntries) void queryClient.invalidateQueries({ queryKey: [SAVED_PHOTOS_KEY] });
  }

  function updateSavedStack(): void {
    const manifest = manifests.getManifest(STACK_MANIFEST_ID);
    if (!manifest) return;
    const hasChanged = getStackPhotos().map(getOfflineId).join() !== manifest.entryIds?.join();
    if (hasChanged) void savedAlbums.updateAlbum(STACK_MANIFEST_ID);
  }

  function handleAccountsChange(state: AccountsState, previousState: AccountsState): void {
    updateSavedStack();
    const hasSignedIn = countActiveAccounts(state) > countActiveAccounts(previousState);
    if (hasSignedIn) savedAlbums.resumeDownloads();
  }

  async function deleteAccountData(accountId: string): Promise<void> {
    for (const { id, album } of manifests.store.getState().manifests) {
      if (album?.accountId === accountId) await savedAlbums.removeAlbum(id);
    }
    await photoCache.removePhotos((entries) =>
      entries.filter((entry) => entry.accountId === accountId),
    );
    await storedPages.removePages(queryKeys.account(accountId));
    await cachePolicy.clearImageCache();
    await deleteExportedFile(device.fileSystem);
  }

  async function runLaunchMaintenance(): Promise<void> {
    await deleteExportedFile(device.fileSystem);
    await photoCache.ensureRepaired();
    if (reachability.store.getState().isOffline) return;
    savedAlbums.resumeDownloads();
    await cachePolicy.enforceLimit();
  }

  return {
    ...parts,
    cachePolicy,
    savedAlbums,

    async load(): Promise<void> {
      await Promise.all([index.load(), manifests.load(), storedPages.load(), cachePolicy.load()]);
    },

    /** Starts the repair and the downloads in the background. Returns the function that stops them. */
    start(): () => void {
      const stopFunctions = [
        reachability.store.subscribe(handleReachabilityChange),
        index.store.subscribe(handleIndexChange),
        stack.store.subscribe(updateSavedStack),
        accountStore.store.subscribe(handleAccountsChange),
        accountStore.onAccountRemoved(deleteAccountData),
        savedAlbums.pauseDownloads,
      ];
      runLaunchMaintenance().catch(logCacheError);
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
