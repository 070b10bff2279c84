import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { summarizeQueue, type QueueSummary } from '../../services/uploads/queueSummary';

/** Renders on every progress event, so use it only in a small component that shows progress. */
export function useQueueSummary(): QueueSummary | null {
  const { store, progressStore } = useServices().uploadQueue;
  return summarizeQueue(useStore(store), useStore(progressStore));
}
