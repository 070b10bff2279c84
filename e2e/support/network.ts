import type { BrowserContext } from '@playwright/test';
import { API_URL, PREVIEW_URL, SIMULATOR_URL } from './settings';

const PREVIEW_PATTERN = `${PREVIEW_URL}/**`;
const REMOTE_PATTERNS = [`${API_URL}/**`, `${SIMULATOR_URL}/**`];

export type NetworkControls = ReturnType<typeof createNetworkControls>;

export function createNetworkControls(context: BrowserContext) {
  return {
    /** Airplane mode. The app's own files still load, as they do on a phone, so a reload works. */
    async disconnect() {
      await context.route(PREVIEW_PATTERN, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
    },

    /** Keeps the device connected while the server and the services never answer. */
    async stallServer() {
      for (const pattern of REMOTE_PATTERNS) await context.route(pattern, () => {});
    },

    /** Ends `disconnect` or `stallServer`. */
    async reconnect() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.setOffline(false);
    },
  };
}
