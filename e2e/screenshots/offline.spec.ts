import type { Page } from '@playwright/test';

import { getPhotoTiles, openExplore, openTab } from '../support/browsing';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/library';
import { linkAccount } from '../support/linkAccount';
import {
  countDecodedImages,
  getOfflineBanner,
  openAlbum,
  openOfflineStorage,
  saveCurrentAlbum,
} from '../support/offline';
import { stackPhotos } from '../support/stack';
import { captureScreen } from './captureScreen';

const VIEWED_PHOTO_COUNT = 4;
const VIEW_DURATION_MS = 1500;

async function viewPhotos(page: Page): Promise<void> {
  for (let index = 0; index < VIEWED_PHOTO_COUNT; index += 1) {
    await getPhotoTiles(page)
      .nth(index + 3)
      .tap();
    await expect
      .poll(() => countDecodedImages(page, `viewer-page-${index + 3}`))
      .toBeGreaterThan(1);
    await page.waitForTimeout(VIEW_DURATION_MS);
    await getButton(page, 'Close').tap();
  }
}

test('offline with nothing saved', async ({ page, network }) => {
  await openExplore(page);
  await network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, 'offline-grid-empty');

  await page.reload();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'offline-home-empty');

  await openOfflineStorage(page);
  await captureScreen(page, 'offline-storage-empty');
  await getButton(page, /^Size limit/).tap();
  await captureScreen(page, 'offline-size-limit');
});

async function saveOwnAlbum(page: Page): Promise<void> {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openAlbum(page, 'Weekend Walk');
  await saveCurrentAlbum(page);
}

test('saving albums', async ({ page, network }) => {
  await saveOwnAlbum(page);
  await openOfflineStorage(page);
  await getButton(page, 'Save album for offline').tap();
  await getButton(page, /^Grand Tour/).waitFor();
  await captureScreen(page, 'offline-album-picker');
  await getButton(page, /^Grand Tour/).tap();
  await captureScreen(page, 'offline-save-album');
  await getButton(page, 'Save').tap();
  await expect(page.getByText(/^\d{2,3} of 1,200/)).toBeVisible({ timeout: 60_000 });

  await network.disconnect();
  await captureScreen(page, 'offline-storage');
  await getButton(page, /^Weekend Walk, 8 photos ·/).tap();
  await captureScreen(page, 'offline-saved-album');
});

test('browsing offline', async ({ page, network }) => {
  await openExplore(page);
  await stackPhotos(page, 3);
  await viewPhotos(page);
  await saveOwnAlbum(page);

  await network.disconnect();
  await page.reload();
  await getButton(page, /^Recently viewed/).waitFor();
  await captureScreen(page, 'offline-home');
  await getButton(page, 'Weekend Walk, 8 photos').tap();
  await captureScreen(page, 'offline-album');
  await getButton(page, 'Back').tap();
  await getButton(page, /^Recently viewed/).tap();
  await captureScreen(page, 'offline-recently-viewed');
  await getPhotoTiles(page).first().tap();
  await getButton(page, 'Info').tap();
  await captureScreen(page, 'offline-viewer-info');
  await page.reload();
  await openTab(page, 'Stack');
  await captureScreen(page, 'offline-stack');
});
