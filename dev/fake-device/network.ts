import type { ConnectionState, Network } from '../../src/device/network';

export type FakeNetwork = Network & { setState(state: ConnectionState): void };

export const WIFI: ConnectionState = { isConnected: true, isWifi: true };
export const CELLULAR: ConnectionState = { isConnected: true, isWifi: false };
export const OFFLINE: ConnectionState = { isConnected: false, isWifi: false };

export function createFakeNetwork(initialState: ConnectionState = WIFI): FakeNetwork {
  const listeners = new Set<(state: ConnectionState) => void>();
  let currentState = initialState;

  return {
    getState: async () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}
