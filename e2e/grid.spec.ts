import type { Locator, Page } from '@playwright/test';

import { getPhotoTiles, openExplore } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton } from './support/library';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const SCROLL_OFFSET = 6000;

/** Scrolls Explore by about seven screens, and returns the first tile on screen. */
async function scrollExplore(page: Page): Promise<Locator> {
  await openExplore(page);
  const grid = page.getByTestId('photo-grid');
  const scrollAndReadTitle = () =>
    grid.evaluate((element, offset) => {
      element.scrollTop = offset;
      if (element.scrollTop < offset) return null;
      const { left, top } = element.getBoundingClientRect();
      const tile = document.elementFromPoint(left + 10, top + 10)?.closest('[aria-label]');
      return tile?.getAttribute('aria-label') ?? null;
    }, SCROLL_OFFSET);
  await expect.poll(scrollAndReadTitle).not.toBeNull();
  return getPhotoTiles(page).and(getButton(page, (await scrollAndReadTitle()) ?? ''));
}

async function rotateGrid(page: Page, size: typeof PORTRAIT): Promise<void> {
  await page.setViewportSize(size);
  const getRightmostEdge = () =>
    getPhotoTiles(page).evaluateAll((tiles) =>
      Math.max(...tiles.map((tile) => tile.getBoundingClientRect().right)),
    );
  await expect.poll(getRightmostEdge).toBeCloseTo(size.width, -1);
}

test('a rotation keeps the first visible photo on screen', async ({ page }) => {
  const tile = await scrollExplore(page);

  await rotateGrid(page, LANDSCAPE);

  await expect(tile).toBeInViewport();
});

test('repeated rotations return to the same photo', async ({ page }) => {
  const tile = await scrollExplore(page);

  for (const size of [LANDSCAPE, PORTRAIT, LANDSCAPE, PORTRAIT]) {
    await rotateGrid(page, size);
    await expect(tile).toBeInViewport();
  }
});
