import type { Page } from '@playwright/test';

import { createFakeKeyValueStore } from '../../dev/fake-device/keyValueStore';
import { buildPhotos } from '../../dev/fake-server/records';
import { createStackStore } from '../../src/services/stack/stackStore';

/** Stores the photos "Photo 1" to "Photo <count>", without thumbnails, for the next launch. */
export async function seedStack(page: Page, count: number): Promise<void> {
  const keyValueStore = createFakeKeyValueStore();
  const stack = createStackStore({ keyValueStore, getAccounts: () => [] });
  for (const photo of buildPhotos(count, { thumbUrl: '' })) await stack.addItem(photo);
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...keyValueStore.values],
  );
}
