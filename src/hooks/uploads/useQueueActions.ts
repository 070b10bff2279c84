import { useServices } from '../../context/ServicesContext';
import type { UploadQueue } from '../../services/uploads/uploadQueue';

type QueueActions = Pick<
  UploadQueue,
  | 'retryJob'
  | 'cancelJob'
  | 'retryAll'
  | 'cancelAll'
  | 'clearSettledJobs'
  | 'updateSettings'
  | 'clearInterruptedBatches'
  | 'deleteRecoveredFiles'
>;

/** None of these rejects: a failed write sets the queue's `hasStorageError`. */
export function useQueueActions(): QueueActions {
  return useServices().uploadQueue;
}
