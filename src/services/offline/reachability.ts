import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fetch } from '../../device/deviceAdapters';
import type { ConnectionState, Network } from '../../device/network';
import { fetchWithTimeout } from '../api/fetchWithTimeout';

export const PROBE_TIMEOUT_MS = 6000;
export const PROBE_INTERVAL_MS = 5000;
export const SLOW_REQUEST_MS = 4000;

export type ReachabilityState = {
  /** True without a connection, and also while the server does not answer. */
  isOffline: boolean;
};

export type Reachability = {
  store: StoreApi<ReachabilityState>;
  /** Reads the device's connection state; it sends no request. */
  load(): Promise<void>;
  /** Starts monitoring. Returns the function that stops it. */
  start(): () => void;
  /** Probes the server now and updates `store`. Concurrent calls share one probe. */
  checkServer(): Promise<void>;
  /** Notes that data is reaching the server, so that a probe which times out meanwhile is ignored. */
  recordActivity(): void;
  /** The `fetch` for the API client. A failed or slow request triggers a probe. */
  fetch: Fetch;
};

type Dependencies = { apiUrl: string; fetch: Fetch; network: Network };

/**
 * Only `GET /health` decides that the server is unreachable: any other request may be slow or fail
 * because of the photo service behind it.
 */
export function createReachability({ apiUrl, fetch, network }: Dependencies): Reachability {
  const store = createStore<ReachabilityState>(() => ({ isOffline: false }));
  let isMonitoring = false;
  let isConnected = true;
  let activeProbe: AbortController | null = null;
  let probeResult = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let activityCount = 0;

  function recordActivity(): void {
    activityCount += 1;
  }

  function publishState(isOffline: boolean): void {
    if (isOffline !== store.getState().isOffline) store.setState({ isOffline });
  }

  function cancelProbes(): void {
    clearTimeout(retryTimer);
    activeProbe?.abort();
    activeProbe = null;
  }

  async function runProbe(signal: AbortSignal): Promise<void> {
    const initialActivityCount = activityCount;
    const isHealthy = await isServerHealthy(fetch, new Request(`${apiUrl}/health`, { signal }));
    if (signal.aborted) return;
    activeProbe = null;
    // On a congested connection the probe can time out while other requests make progress.
    publishState(!isHealthy && activityCount === initialActivityCount);
    if (store.getState().isOffline) retryTimer = setTimeout(checkServer, PROBE_INTERVAL_MS);
  }

  function checkServer(): Promise<void> {
    if (isMonitoring && isConnected && !activeProbe) {
      clearTimeout(retryTimer);
      activeProbe = new AbortController();
      probeResult = runProbe(activeProbe.signal);
    }
    return probeResult;
  }

  function handleConnectionChange(state: ConnectionState): void {
    isConnected = state.isConnected;
    cancelProbes();
    if (isConnected) void checkServer();
    else publishState(true);
  }

  const monitoredFetch: Fetch = async (url, init) => {
    const slowRequestTimer = setTimeout(checkServer, SLOW_REQUEST_MS);
    try {
      const response = await (init.method === 'GET'
        ? fetchWhileOnline(url, init)
        : fetch(url, init));
      if (response.status < 500 && isApiResponse(response)) recordActivity();
      else void checkServer();
      return response;
    } catch (error) {
      if (!init.signal?.aborted) void checkServer();
      throw error;
    } finally {
      clearTimeout(slowRequestTimer);
    }
  };

  /** Rejects as soon as the app is offline, so that no screen waits for a request's timeout. */
  function fetchWhileOnline(url: string, init: RequestInit): Promise<Response> {
    return new Promise((resolve, reject) => {
      const rejectAsOffline = () => reject(new Error(`GET ${url} failed: the app is offline.`));
      if (store.getState().isOffline) return rejectAsOffline();
      const unsubscribe = store.subscribe(rejectAsOffline);
      fetch(url, init).then(resolve, reject).finally(unsubscribe);
    });
  }

  return {
    store,
    checkServer,
    recordActivity,
    fetch: monitoredFetch,
    async load() {
      isConnected = (await network.getState()).isConnected;
      publishState(!isConnected);
    },
    start() {
      const unsubscribe = network.subscribe(handleConnectionChange);
      isMonitoring = true;
      void checkServer();
      return () => {
        isMonitoring = false;
        unsubscribe();
        cancelProbes();
      };
    },
  };
}

/** The API sends JSON or no content. A proxy or a captive portal sends HTML, even with status 200. */
function isApiResponse({ status, headers }: Response): boolean {
  return status === 204 || headers.get('content-type')?.includes('json') === true;
}

async function isServerHealthy(fetch: Fetch, request: Request): Promise<boolean> {
  try {
    const response = await fetchWithTimeout(fetch, request, PROBE_TIMEOUT_MS);
    await response.json();
    return response.ok;
  } catch {
    return false;
  }
}
