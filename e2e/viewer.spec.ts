import type { Page } from '@playwright/test';

import { getPhotoTiles } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton, openLibrary } from './support/library';
import { linkAccount } from './support/linkAccount';
import { doubleTap, dragBy, pinch, swipe } from './support/touch';
import {
  getInfoPanel,
  getPager,
  getPageTransform,
  openExplorePhoto,
  openSearchResult,
} from './support/viewer';

// A pinch zooms by less than its nominal scale, because recognition uses up the first 45 points.

const MAX_RENDITION_WIDTH = 2048;

function pollScale(page: Page, index: number) {
  return expect.poll(async () => (await getPageTransform(page, index)).scale);
}

async function expectPageShown(page: Page, index: number): Promise<void> {
  await expect(getPager(page)).toHaveAttribute('aria-valuenow', String(index + 1));
  await expect(page.getByTestId(`viewer-page-${index}`)).toBeInViewport({ ratio: 0.99 });
}

test('acceptance 5: after a pinch, a swipe resets the zoom and shows the next photo', async ({
  page,
}) => {
  await openExplorePhoto(page);

  await pinch(getPager(page), 4);
  await pollScale(page, 0).toBeGreaterThan(1.5);
  await swipe(getPager(page), 'left');

  await expectPageShown(page, 1);
  await pollScale(page, 1).toBe(1);
  await pollScale(page, 0).toBe(1);
});

test('a pinch stops at 4x', async ({ page }) => {
  await openExplorePhoto(page);
  await pinch(getPager(page), 5);
  await pinch(getPager(page), 5);
  await pollScale(page, 0).toBe(4);
});

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  await openExplorePhoto(page);
  await doubleTap(getPager(page));
  await pollScale(page, 0).toBeGreaterThanOrEqual(2.5);
  await doubleTap(getPager(page));
  await pollScale(page, 0).toBe(1);
});

test('a short drag pans a zoomed photo without turning the page', async ({ page }) => {
  await openExplorePhoto(page);
  await pinch(getPager(page), 5);
  await dragBy(getPager(page), { x: -100, y: 0 });
  await expect.poll(async () => (await getPageTransform(page, 0)).x).toBeLessThan(-50);
  await expect(getPager(page)).toHaveAttribute('aria-valuenow', '1');
});

test('a tap hides the controls', async ({ page }) => {
  await openExplorePhoto(page);
  await getPager(page).tap();
  await expect(getButton(page, 'Share')).toBeHidden();
});

test('a drag down closes the viewer', async ({ page }) => {
  await openExplorePhoto(page);
  await dragBy(getPager(page), { x: 0, y: 200 });
  await expect(getPager(page)).toBeHidden();
});

test('a drag up opens the info panel, and a drag down then closes only the panel', async ({
  page,
}) => {
  await openExplorePhoto(page);
  await dragBy(getPager(page), { x: 0, y: -200 });
  await expect(getInfoPanel(page).getByRole('heading')).toBeInViewport();

  await dragBy(getInfoPanel(page).getByRole('heading'), { x: 0, y: 300 });
  await expect(getInfoPanel(page)).toBeHidden();
  await expectPageShown(page, 0);
});

test('a rotation keeps the photo', async ({ page }) => {
  await openExplorePhoto(page, 2);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectPageShown(page, 2);
});

test('with Reduce Motion, pages fade in place', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openExplorePhoto(page);
  await swipe(getPager(page), 'left');

  await expectPageShown(page, 1);
  const previousPage = page.getByTestId('viewer-page-0').locator('..');
  await expect(previousPage).toHaveCSS('opacity', '0');
  await expect(previousPage).toHaveCSS('transform', 'none');
});

test('closing scrolls the grid to a photo that was reached on a later page', async ({ page }) => {
  await openExplorePhoto(page);
  await page.setViewportSize({ width: 1180, height: 820 });
  const filmstrip = page.getByRole('tablist', { name: 'Nearby photos' });
  for (let index = 5; index <= 55; index += 5) {
    await expect(filmstrip.getByRole('tab')).toHaveCount(index === 5 ? 6 : 11);
    await filmstrip.getByRole('tab').last().tap();
    await expectPageShown(page, index);
  }
  const title = (await getPager(page).getAttribute('aria-label')) ?? '';

  await getButton(page, 'Close').tap();

  await expect(getPhotoTiles(page).and(getButton(page, title))).toBeInViewport();
});

test('swiping through panoramas loads only bounded renditions', async ({ page }) => {
  await page.goto('/');
  await openSearchResult(page, 'Panorama,');

  for (const index of [0, 1, 2]) {
    await expectPageShown(page, index);
    const image = page.getByTestId(`viewer-page-${index}`).locator('img').last();
    const getWidth = () => image.evaluate((element: HTMLImageElement) => element.naturalWidth);
    await expect.poll(getWidth).toBe(MAX_RENDITION_WIDTH);
    await swipe(getPager(page), 'left');
  }
});

for (const timezoneId of ['UTC', 'America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the info panel shows the camera’s own date and time', async ({ page }) => {
      await page.goto('/');
      await openSearchResult(page, 'Pacific afternoon');
      await getButton(page, 'Info').tap();

      await expect(getInfoPanel(page).getByText('Aperture')).toBeVisible();
      await expect(getInfoPanel(page)).toContainText('30 November 2023, 16:09');
    });
  });
}

test('a favourite made in the viewer appears in Favourites', async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Studio');
  await openSearchResult(page, 'Pacific afternoon');

  await getButton(page, 'Favourite').tap();
  await expect(page.getByText('Added to Favourites')).toBeVisible();

  await page.goto('/');
  await openLibrary(page, 'Studio');
  await page.getByRole('tab', { name: 'Favourites' }).tap();
  await expect(getButton(page, 'Pacific afternoon')).toBeVisible();
});

test('an owner saves a photo’s file from the share sheet', async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openSearchResult(page, 'Suspension bridge at dusk');
  await getButton(page, 'Share').tap();

  const downloadStarted = page.waitForEvent('download');
  await getButton(page, 'Save to photo library').tap();

  expect(await (await downloadStarted).failure()).toBeNull();
  await expect(page.getByText('Saved to your photo library')).toBeVisible();
});
