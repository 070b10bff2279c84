import type { ConnectionState, Network } from '../../device/network';
import type { Reachability } from './reachability';

/** Returns a view of `network` that counts as disconnected while the server cannot be reached. */
export function createServerConnection(network: Network, { store }: Reachability): Network {
  const applyReachability = (state: ConnectionState): ConnectionState => ({
    ...state,
    isConnected: state.isConnected && !store.getState().isOffline,
  });

  return {
    getState: async () => applyReachability(await network.getState()),
    subscribe(listener) {
      const publishState = (state: ConnectionState) => listener(applyReachability(state));
      const unsubscribeFunctions = [
        network.subscribe(publishState),
        store.subscribe(() => void network.getState().then(publishState)),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
