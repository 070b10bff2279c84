import type { FileTransfer } from '../../device/fileTransfer';
import type { AccountStore } from '../accounts/accountStore';
import type { ApiClient } from '../api/apiClient';
import { systemClock } from './clock';
import { createHttpUploadTransport } from './httpUploadTransport';
import { createTicketWatcher } from './ticketSocket';
import { createUploadQueue, type UploadQueue, type UploadQueueDependencies } from './uploadQueue';

type Dependencies = Omit<UploadQueueDependencies, 'clock' | 'transport'> & {
  api: ApiClient;
  apiUrl: string;
  accountStore: AccountStore;
  fileTransfer: FileTransfer;
};

/** Creates the upload queue on the real clock and the real server. */
export function createUploadService(dependencies: Dependencies): UploadQueue {
  const connection = {
    ...dependencies,
    getSessionToken: dependencies.accountStore.getSessionToken,
  };
  const transport = createHttpUploadTransport({
    ...connection,
    watchTickets: createTicketWatcher(connection),
  });
  return createUploadQueue({ ...dependencies, clock: systemClock, transport });
}
