import type { Page } from '@playwright/test';

import type { PhotoPage } from '../../src/types/api';
import { getPhotoTiles, openExplore } from '../support/browsing';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/library';
import { linkAccount } from '../support/linkAccount';
import { openAlbum } from '../support/offline';
import { API_URL } from '../support/settings';
import {
  connectExternalDisplay,
  getInfoPanel,
  getPager,
  openExplorePhoto,
  openSearchResult,
  startExploreSlideshow,
} from '../support/viewer';
import { captureScreen } from './captureScreen';

const LONG_RIGHT_TO_LEFT_TITLE = 'جسر قديم فوق النهر عند غروب الشمس '.repeat(5).trim();
const LONG_OWNER_NAME = 'The Riverside Photographic Society and Historical Archive';

function isPhotosUrl({ origin, pathname }: URL): boolean {
  return origin === API_URL && pathname.startsWith('/photos');
}

function closeSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Close sheet' }).tap({ position: { x: 10, y: 10 } });
}

/** Gives every photo that the API sends the long title and owner name. */
async function lengthenNames(page: Page): Promise<void> {
  const names = { title: LONG_RIGHT_TO_LEFT_TITLE, ownerName: LONG_OWNER_NAME };
  await page.route(isPhotosUrl, async (route) => {
    const response = await route.fetch();
    const body: Partial<PhotoPage> = await response.json();
    const items = body.items?.map((photo) => ({ ...photo, ...names }));
    await route.fulfill({ response, json: { ...body, ...(items ? { items } : names) } });
  });
}

test('viewer and info panel', async ({ page }) => {
  await openExplorePhoto(page, 4);
  await captureScreen(page, 'viewer');
  await getButton(page, 'Add to stack').tap();
  await getButton(page, 'Info').tap();
  await expect(getInfoPanel(page).getByText('Licence')).toBeAttached();
  await captureScreen(page, 'viewer-info');
});

test('info panel loading and error', async ({ page, getSimulator }) => {
  await openExplorePhoto(page, 1);
  await getSimulator('flickr').addFault({ kind: 'status', status: 502, count: null });
  await getButton(page, 'Info').tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'viewer-info-error');
  await page.route('**/photos/*', () => {});
  await getButton(page, 'Try again').tap();
  await captureScreen(page, 'viewer-info-loading');
});

test('own private photo, its menu and its share sheet', async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openSearchResult(page, 'Under the bridge');
  await captureScreen(page, 'viewer-own');
  await getButton(page, 'Info').tap();
  await expect(getInfoPanel(page).getByText('Licence')).toBeAttached();
  await captureScreen(page, 'viewer-info-location');
  await getPager(page).tap({ position: { x: 195, y: 200 } });
  await expect(getInfoPanel(page)).toBeHidden();
  await getButton(page, 'More').tap();
  await captureScreen(page, 'viewer-menu');
  await closeSheet(page);
  await getButton(page, 'Share').tap();
  await expect(getButton(page, 'Share the file')).toBeEnabled();
  await captureScreen(page, 'share-sheet');
});

test('a long right-to-left title', async ({ page }) => {
  await lengthenNames(page);
  await openExplorePhoto(page, 4);
  await captureScreen(page, 'viewer-long-title');
  await getButton(page, 'Info').tap();
  await expect(getInfoPanel(page).getByText('Licence')).toBeAttached();
  await captureScreen(page, 'viewer-info-long-title');
});

test('an album’s share sheet, then its photo with an expired account', async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openAlbum(page, 'Weekend Walk');
  await getButton(page, /^Share/).tap();
  await captureScreen(page, 'share-sheet-album');
  await closeSheet(page);

  await getPhotoTiles(page).first().tap();
  await page.route(isPhotosUrl, (route) =>
    route.fulfill({ status: 401, json: { code: 'account_expired', message: 'Sign in again.' } }),
  );
  await getButton(page, 'More').tap();
  await closeSheet(page);
  await expect(page.getByText('Your sign-in to Field Notes has expired.')).toBeVisible();
  await captureScreen(page, 'viewer-expired');
});

test('a photo that fails to load', async ({ page }) => {
  await page.route('**/*_k.jpg', (route) => route.abort());
  await page.goto('/');
  await openSearchResult(page, 'Panorama,');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'viewer-image-error');
});

test('slideshow', async ({ page }) => {
  await startExploreSlideshow(page);
  await getButton(page, 'Pause').tap();
  await captureScreen(page, 'slideshow');
  await connectExternalDisplay(page);
  await expect(page.getByText('Up next')).toBeVisible();
  await captureScreen(page, 'slideshow-remote');
});

test('a slideshow whose photos fail to load', async ({ page }) => {
  await openExplore(page);
  await page.route(
    (url) => url.pathname.endsWith('.jpg'),
    (route) => route.abort(),
  );
  await getButton(page, /slideshow/i).tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'slideshow-error');
});
