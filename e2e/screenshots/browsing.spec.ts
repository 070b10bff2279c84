import { getPhotoTiles, openExplore, openTab, searchPhotos } from '../support/browsing';
import { expect, test } from '../support/fixtures';
import { getStackItems, stackPhotos } from '../support/stack';
import { captureScreen } from './captureScreen';

test('guest home and Explore', async ({ page }) => {
  await openExplore(page);
  await captureScreen(page, 'explore');
  await page.getByRole('button', { name: 'Back' }).tap();
  await captureScreen(page, 'home-guest');
});

test('groups', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Groups/ }).tap();
  await page.getByRole('button', { name: 'Landscape', exact: true }).tap();
  const group = page.getByRole('button', { name: /^Landscape Photography/ });
  await expect(group).toBeVisible();
  await captureScreen(page, 'group-search');
  await group.tap();
  await expect(getPhotoTiles(page).first()).toBeVisible();
  await captureScreen(page, 'group');
});

test('search', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Search');
  await searchPhotos(page, 'no such subject');
  await expect(page.getByText('No photos found')).toBeVisible();
  await captureScreen(page, 'search-empty');
  await page.getByRole('button', { name: 'Clear search' }).tap();
  await captureScreen(page, 'search-start');
  await searchPhotos(page, 'bridge');
  await expect(getPhotoTiles(page).first()).toBeVisible();
  await captureScreen(page, 'search-results');
  await page.getByRole('button', { name: 'Location', exact: true }).tap();
  await page.getByTestId('map').tap();
  await captureScreen(page, 'search-where');
});

test('stack', async ({ page }) => {
  await openExplore(page);
  await openTab(page, 'Stack');
  await captureScreen(page, 'stack-empty');
  await openTab(page, 'Home');
  await stackPhotos(page, 4);
  await captureScreen(page, 'grid-marked');
  await openTab(page, 'Stack');
  await expect(getStackItems(page)).toHaveCount(4);
  await captureScreen(page, 'stack');
  await page.getByRole('button', { name: 'Clear stack' }).tap();
  await captureScreen(page, 'stack-clear');
});

test('settings and About', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: /^About/ }).tap();
  await captureScreen(page, 'about');
});
