import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectionState, Network } from '../network';

// By default NetInfo polls a Google URL on iOS to compute `isInternetReachable`. The app ignores that
// flag, which is false on a local network that does reach the server.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS delivers no connection change to an app in the background.
AppState.addEventListener('change', (state) => {
  if (state === 'active') void NetInfo.refresh();
});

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
