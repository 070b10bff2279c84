import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

/** True without a connection, and also while the server does not answer. */
export function useIsOffline(): boolean {
  return useStore(useServices().reachability.store, (state) => state.isOffline);
}
