import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { summariseQueue, type QueueSummary } from '../../services/uploads/queueSummary';

/** Renders on every progress event, so use it only in a small component that shows progress. */
export function useQueueSummary(): QueueSummary | null {
  const { store, progressStore } = useServices().uploadQueue;
  return summariseQueue(useStore(store), useStore(progressStore));
}
