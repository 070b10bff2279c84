import type { DeviceAdapters } from '../device/deviceAdapters';
import { createAccountService } from './accounts/accountService';
import { createAccountStore } from './accounts/accountStore';
import { createRecentSearches } from './accounts/recentSearches';
import { createServiceCatalog } from './accounts/serviceCatalog';
import { createApiClient } from './api/apiClient';
import { createImageRequestGetter } from './api/imageRequest';
import { createQueryClient } from './api/queryClient';
import { queryKeys } from './api/queryKeys';
import { createOfflineServices } from './offline/createOfflineServices';
import { monitorUploads } from './offline/monitorUploads';
import { createReachability } from './offline/reachability';
import { createViewedPhotoChannel } from './photos/viewedPhotoChannel';
import { createStackStore } from './stack/stackStore';
import { createStackThumbnails } from './stack/stackThumbnails';
import { syncStackItems } from './stack/syncStackItems';
import { createUploadService } from './uploads/createUploadService';

export type Services = ReturnType<typeof createServices>;

/** Builds the app's services and connects them to each other and to the device. */
export function createServices(device: DeviceAdapters, apiUrl: string) {
  const queryClient = createQueryClient();
  const accountStore = createAccountStore(device);
  const serviceCatalog = createServiceCatalog(device);
  const recentSearches = createRecentSearches(device);
  const { getSessionToken } = accountStore;
  const getAccounts = () => accountStore.store.getState().accounts;

  const reachability = createReachability({ ...device, apiUrl });
  const api = createApiClient({
    apiUrl,
    fetch: reachability.fetch,
    getSessionToken,
    onUnauthorized: (accountId) => void accountStore.markExpired(accountId),
  });
  const getImageRequest = createImageRequestGetter({ apiUrl, getSessionToken });
  const accountService = createAccountService({ ...device, api, accountStore, serviceCatalog });

  const stack = createStackStore({ ...device, getAccounts });
  const stackThumbnails = createStackThumbnails({ ...device, stack, getImageRequest, getAccounts });
  const uploadQueue = createUploadService({
    ...device,
    api,
    apiUrl,
    accountStore,
    fileTransfer: monitorUploads(device.fileTransfer, reachability),
  });
  const offline = createOfflineServices({
    accountStore,
    api,
    device,
    getImageRequest,
    queryClient,
    reachability,
    stack,
  });

  accountStore.onAccountRemoved(recentSearches.clearSearches);
  accountStore.onAccountRemoved((accountId) =>
    queryClient.removeQueries({ queryKey: queryKeys.account(accountId) }),
  );

  /** Reads what the device has stored. It waits for no request. */
  async function load(): Promise<void> {
    await Promise.all([
      accountStore.load(),
      serviceCatalog.load(),
      recentSearches.load(),
      stack.load(),
      reachability.load(),
      offline.load(),
    ]);
    await uploadQueue.load();
  }

  /** Starts the background work, after `load`. Returns the function that stops it. */
  function start(): () => void {
    const stopFunctions = [
      reachability.start(),
      offline.start(),
      accountService.start(),
      stackThumbnails.start(),
      syncStackItems(queryClient, stack),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    load,
    start,
    device,
    api,
    queryClient,
    getImageRequest,
    accountStore,
    accountService,
    serviceCatalog,
    recentSearches,
    stack,
    stackThumbnails,
    uploadQueue,
    reachability,
    offline,
    viewedPhotoChannel: createViewedPhotoChannel(),
  };
}
