import type { Page } from '@playwright/test';

import { getPhotoTiles, openExplore, openTab } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton } from './support/library';
import { linkAccount } from './support/linkAccount';
import {
  countDecodedImages,
  getOfflineBanner,
  openAlbum,
  openOfflineStorage,
  saveCurrentAlbum,
} from './support/offline';

const ALBUM_TITLE = 'Weekend Walk';
const PHOTO_COUNT = 8;

async function saveAlbum(page: Page): Promise<void> {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openAlbum(page, ALBUM_TITLE);
  await saveCurrentAlbum(page);
}

async function expectEveryPhotoToDisplay(page: Page): Promise<void> {
  await expect(getPhotoTiles(page)).toHaveCount(PHOTO_COUNT);
  await expect.poll(() => countDecodedImages(page, 'photo-tile')).toBe(PHOTO_COUNT);
}

test('acceptance 11: a saved album displays all of its photos in airplane mode', async ({
  page,
  network,
}) => {
  await saveAlbum(page);
  await network.disconnect();
  await page.reload();

  await getButton(page, `${ALBUM_TITLE}, ${PHOTO_COUNT} photos`).tap();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expectEveryPhotoToDisplay(page);
  await getPhotoTiles(page).last().tap();
  await expect.poll(() => countDecodedImages(page, `viewer-image-${PHOTO_COUNT - 1}`)).toBe(1);
});

test('the slideshow plays a saved album in airplane mode', async ({ page, network }) => {
  await saveAlbum(page);
  await network.disconnect();
  await page.reload();
  await getButton(page, `${ALBUM_TITLE}, ${PHOTO_COUNT} photos`).tap();

  await getButton(page, /slideshow/i).tap();

  await expect(page.getByText(`2 of ${PHOTO_COUNT}`)).toBeAttached();
});

test('a saved album opens when the server never answers', async ({ page, network }) => {
  await saveAlbum(page);
  await network.stallServer();
  await page.reload();

  await openAlbum(page, ALBUM_TITLE);

  await expectEveryPhotoToDisplay(page);
  await expect(getOfflineBanner(page)).toBeVisible();
});

test('a viewed photo is the only one in its grid until the connection returns', async ({
  page,
  network,
}) => {
  await openExplore(page);
  await getPhotoTiles(page).first().tap();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('offline/index');
  await getButton(page, 'Close').tap();

  await network.disconnect();
  await expect(getPhotoTiles(page)).toHaveCount(1);

  await network.reconnect();
  await expect(getPhotoTiles(page).nth(5)).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('search is disabled in airplane mode', async ({ page, network }) => {
  await page.goto('/');
  await openTab(page, 'Search');

  await network.disconnect();

  await expect(
    page.getByRole('searchbox', { name: 'Search Flickr', exact: true }),
  ).not.toBeEditable();
});

test('an album is saved from settings, and survives clearing the cache', async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openOfflineStorage(page);
  await getButton(page, 'Save album for offline').tap();
  await getButton(page, `${ALBUM_TITLE}, ${PHOTO_COUNT} photos`).tap();
  await getButton(page, 'Save').tap();
  const savedRow = getButton(
    page,
    new RegExp(`^${ALBUM_TITLE}, ${PHOTO_COUNT} photos · [\\d.]+ [KM]B$`),
  );
  await expect(savedRow).toBeVisible();

  await getButton(page, 'Clear cache').tap();
  await getButton(page, /^Clear [\d.]+ [KM]B$/).tap();

  await expect(page.getByText('Recently viewed 0 KB')).toBeVisible();
  await expect(savedRow).toBeVisible();
});
