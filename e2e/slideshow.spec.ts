import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton } from './support/library';
import { connectExternalDisplay, startExploreSlideshow } from './support/viewer';

const REMOTE_HEADING = /on the external display$/;

/** Returns the URL of the decoded slide on top, which is the same object URL in both windows. */
async function getSlideUrl(page: Page): Promise<string | undefined> {
  const urls = await page
    .locator('img[src^="blob:"]')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.filter((image) => image.naturalWidth > 0).map((image) => image.src),
    );
  return urls.at(-1);
}

test('acceptance 12: the photo shows on the external display and the device shows the controls', async ({
  page,
}) => {
  const display = await connectExternalDisplay(page);
  await startExploreSlideshow(page);

  await expect(display.getByRole('img').last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: REMOTE_HEADING })).toBeVisible();
  await expect(page.getByText('Up next')).toBeVisible();

  await getButton(page, 'Pause').tap();
  await expect.poll(() => getSlideUrl(display)).toBeDefined();
  const pausedUrl = await getSlideUrl(display);
  await getButton(page, 'Next photo').tap();
  await expect.poll(() => getSlideUrl(display)).not.toBe(pausedUrl);
});

test('connecting and disconnecting a display keeps the position', async ({ page }) => {
  await startExploreSlideshow(page);
  await getButton(page, 'Pause').tap();
  await getButton(page, 'Next photo').tap();
  await expect(page.getByText(/^2 of /)).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);

  const display = await connectExternalDisplay(page);
  await expect(page.getByRole('heading', { name: REMOTE_HEADING })).toBeVisible();
  await expect(display.getByRole('img')).toHaveAttribute('src', (await getSlideUrl(page)) ?? '');

  await display.close({ runBeforeUnload: true });
  await expect(page.getByRole('heading', { name: REMOTE_HEADING })).toBeHidden();
  await expect(page.getByText(/^2 of /)).toBeVisible();
});

test('the slideshow advances by itself', async ({ page }) => {
  await startExploreSlideshow(page);
  await page.getByRole('radio', { name: '3 seconds' }).tap();
  await expect(page.getByText(/^2 of /)).toBeAttached();
});

test('ending the slideshow releases the display', async ({ page }) => {
  const display = await connectExternalDisplay(page);
  await startExploreSlideshow(page);
  await expect(display.getByRole('img').first()).toBeVisible();

  await getButton(page, 'End slideshow').tap();

  await expect(display.getByRole('img')).toHaveCount(0);
});
