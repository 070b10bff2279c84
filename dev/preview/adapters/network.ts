import type { ConnectionState, Network } from '../../../src/device/network';

const readState = (): ConnectionState => ({
  isConnected: navigator.onLine,
  isWifi: navigator.onLine,
});

export const previewNetwork: Network = {
  getState: async () => readState(),

  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(readState()), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
};
