import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { QueueState } from '../../services/uploads/queueState';

/** `selector` must return a stable value. Progress events never cause a render here. */
export function useQueueState<Value>(selector: (state: QueueState) => Value): Value {
  return useStore(useServices().uploadQueue.store, selector);
}
