import { useServices } from '../../context/ServicesContext';
import { useToast } from '../useToast';

/** Returns the function that probes the server now, and says so if it still cannot be reached. */
export function useCheckServer(): () => Promise<void> {
  const { reachability } = useServices();
  const showToast = useToast();
  return async () => {
    await reachability.checkServer();
    if (reachability.store.getState().isOffline) showToast('Still offline');
  };
}
