import { expect, type Page } from '@playwright/test';

import { openTab } from './browsing';
import { getButton, openLibrary } from './library';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function getOfflineBanner(page: Page) {
  return page.getByText('You’re offline. Showing saved photos.').filter({ visible: true });
}

/** Opens one of Field Notes' albums from Home. */
export async function openAlbum(page: Page, title: string): Promise<void> {
  await openLibrary(page, 'Field Notes');
  await page.getByRole('tab', { name: 'Albums' }).tap();
  await getButton(page, new RegExp(`^${title}, `)).tap();
}

/** Saves the album on screen, and waits until every photo is on the device. */
export async function saveCurrentAlbum(page: Page): Promise<void> {
  await getButton(page, 'Save album for offline').tap();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Saved for offline')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

export async function openOfflineStorage(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Offline storage/).tap();
}

/** Counts the images inside the elements with `testId` that the browser has decoded. */
export function countDecodedImages(page: Page, testId: string): Promise<number> {
  return page
    .getByTestId(testId)
    .filter({ visible: true })
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
}
