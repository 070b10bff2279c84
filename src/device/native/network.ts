import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionState, Network } from '../network';

// `isInternetReachable` is ignored: it is false on a local network that does reach the server.
function toConnectionState({ isConnected, type }: NetInfoState): ConnectionState {
  return {
    isConnected: isConnected !== false,
    isWifi: type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet,
  };
}

export const nativeNetwork: Network = {
  getState: async () => toConnectionState(await NetInfo.fetch()),
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(toConnectionState(state))),
};
