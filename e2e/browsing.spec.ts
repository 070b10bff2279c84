import type { Page } from '@playwright/test';

import {
  getPhotoTiles,
  openExplore,
  openTab,
  searchNearMe,
  searchPhotos,
} from './support/browsing';
import { expect, test } from './support/fixtures';

const CINCINNATI = { latitude: 39.093, longitude: -84.51 };

async function scrollGridToEnd(page: Page) {
  await getPhotoTiles(page).last().scrollIntoViewIfNeeded();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
}

test('acceptance 1: a guest sees Explore, and the owner filter is disabled in Search', async ({
  page,
}) => {
  await openExplore(page);
  await expect(getPhotoTiles(page).first().locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await openTab(page, 'Search');

  await expect(page.getByRole('radio', { name: 'Anyone' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Me', exact: true })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'My contacts' })).toBeDisabled();
});

test('scrolling Explore loads further pages of 50', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openExplore(page);

  await expect(async () => {
    await scrollGridToEnd(page);
    expect(requestedUrls).toContainEqual(expect.stringMatching(/[?&]page=3&per_page=50/));
  }).toPass();
});

test('a guest finds a group and opens its pool', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Groups/ }).tap();
  await page.getByRole('button', { name: 'Landscape', exact: true }).tap();

  await page.getByRole('button', { name: /^Landscape Photography/ }).tap();

  await expect(page.getByRole('heading', { name: 'Landscape Photography' })).toBeVisible();
  await expect(getPhotoTiles(page).first()).toBeVisible();
});

test('a failing service shows the error state, and Try again recovers', async ({
  page,
  getSimulator,
}) => {
  await page.goto('/');
  await openTab(page, 'Search');
  await getSimulator('flickr').addFault({ kind: 'status', status: 502, count: null });
  await searchPhotos(page, 'bridge at dusk');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();

  await getSimulator('flickr').clearFaults();

  // The server repeats a failure for a few seconds before it asks the service again.
  await expect(async () => {
    await retryButton.tap();
    await expect(getPhotoTiles(page).first()).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test.describe('with location permission', () => {
  test.use({ geolocation: CINCINNATI, permissions: ['geolocation'] });

  test('a keyword and "Near me" find old photos at that place', async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Search');
    await searchPhotos(page, 'bridge');

    await searchNearMe(page);

    await expect(page.getByRole('button', { name: 'Location, within 5 km' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Crossing the bridge' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Railway bridge upriver' })).toBeHidden();
  });
});

test('without location permission a dropped pin still searches', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Search');
  await searchPhotos(page, 'bridge');
  await page.getByRole('button', { name: 'Location', exact: true }).tap();

  await page.getByTestId('map').tap();
  await page.getByRole('button', { name: 'Search here' }).tap();

  await expect(page.getByRole('button', { name: 'Location, within 5 km' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Crossing the bridge' })).toBeVisible();
});
