import { test as baseTest, expect } from '@playwright/test';
import { createNetworkControls, type NetworkControls } from './network';
import { API_URL } from './settings';
import {
  createSimulatorControls,
  type SimulatedService,
  type SimulatorControls,
} from './simulators';

type Fixtures = {
  network: NetworkControls;
  /** Returns a simulator's controls. Flickr and every simulator named here are reset afterwards. */
  getSimulator: (service: SimulatedService) => SimulatorControls;
};

export const test = baseTest.extend<Fixtures>({
  context: async ({ context }, use) => {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.addInitScript((apiUrl) => (globalThis.previewApiUrl = apiUrl), API_URL);
    await use(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    expect(
      pageErrors.map((error) => error.stack),
      'uncaught errors in the page',
    ).toEqual([]);
  },

  network: ({ context }, use) => use(createNetworkControls(context)),

  getSimulator: [
    async ({ request }, use) => {
      const usedServices = new Set<SimulatedService>(['flickr']);
      await use((service) => {
        usedServices.add(service);
        return createSimulatorControls(request, service);
      });
      for (const service of usedServices) await createSimulatorControls(request, service).reset();
    },
    { auto: true },
  ],
});

export { expect };
