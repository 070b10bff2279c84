import type { Page } from '@playwright/test';

import { getPhotoTiles, openTab } from '../support/browsing';
import { expect, test } from '../support/fixtures';
import { getButton, openLibrary } from '../support/library';
import { linkAccount } from '../support/linkAccount';
import { API_URL } from '../support/settings';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'The Northern Coast and Islands Landscape Photography Society';
const RIGHT_TO_LEFT_NAME = 'جمعية مصوري المناظر الطبيعية في الساحل الشمالي والجزر';

async function openFirstContact(page: Page): Promise<void> {
  await openLibrary(page, 'Field Notes');
  await openTab(page, 'Contacts');
  await getButton(page, 'Night Walks').click();
}

/** Replaces `name` in every JSON response of the server. */
async function replaceName(page: Page, name: string, replacement: string): Promise<void> {
  await page.context().route(`${API_URL}/**`, async (route) => {
    if (route.request().resourceType() !== 'fetch') return route.fallback();
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll(name, replacement) });
  });
}

test.beforeEach(({ page }) => page.goto('/'));

test('person and album', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openFirstContact(page);
  await expect(getPhotoTiles(page).first()).toBeVisible();
  await captureScreen(page, 'person');
  await openTab(page, 'Albums');
  const album = page.getByTestId('album-card').first();
  await expect(album).toBeVisible();
  await captureScreen(page, 'person-albums');
  await album.click();
  await expect(getPhotoTiles(page).first()).toBeVisible();
  await captureScreen(page, 'album');
});

test('a person whose profile fails to load', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await page.route(`${API_URL}/people/*`, (route) => route.fulfill({ status: 500, body: '' }));
  await openFirstContact(page);
  await expect(getPhotoTiles(page).first()).toBeVisible();
  await captureScreen(page, 'person-profile-error');
});

test('long and right-to-left names', async ({ page }) => {
  await replaceName(page, 'Field Notes', LONG_NAME);
  await linkAccount(page, 'Flickr', 'Field Notes');
  await captureScreen(page, 'home-long-name');
  await openTab(page, 'Search');
  await captureScreen(page, 'search-long-name');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-long-name');
  await openTab(page, 'Home');
  await replaceName(page, 'Studio', RIGHT_TO_LEFT_NAME);
  await linkAccount(page, 'Flickr', 'Studio');
  await getButton(page, 'Manage accounts').click();
  await captureScreen(page, 'accounts-long-names');
});
