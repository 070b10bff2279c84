import { expect, type Locator, type Page } from '@playwright/test';

import { getPhotoTiles, openExplore, openTab, searchPhotos } from './browsing';

export function getPager(page: Page): Locator {
  return page.getByRole('slider').filter({ has: page.getByTestId(/^viewer-page-/) });
}

export function getInfoPanel(page: Page): Locator {
  return page.getByRole('region', { name: 'Photo info' });
}

/** Returns the transform that zooming and panning have given the page at `index`. */
export function getPageTransform(page: Page, index: number) {
  return page.getByTestId(`viewer-page-${index}`).evaluate((element) => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: matrix.a, x: matrix.e, y: matrix.f };
  });
}

export async function openExplorePhoto(page: Page, index = 0): Promise<void> {
  await openExplore(page);
  await getPhotoTiles(page).nth(index).tap();
  await expect(getPager(page)).toBeVisible();
}

/** Opens the first result of a search for `text`, from Home. */
export async function openSearchResult(page: Page, text: string): Promise<void> {
  await openTab(page, 'Search');
  await searchPhotos(page, text);
  await getPhotoTiles(page).first().tap();
  await expect(getPager(page)).toBeVisible();
}

export async function startExploreSlideshow(page: Page): Promise<void> {
  await openExplore(page);
  await page.getByRole('button', { name: /slideshow/i }).tap();
  await expect(page.getByText(/^1 of /)).toBeVisible();
}

/** Opens the preview's stand-in for a TV. Closing the returned page disconnects it. */
export async function connectExternalDisplay(page: Page): Promise<Page> {
  const display = await page.context().newPage();
  await display.setViewportSize({ width: 1280, height: 720 });
  await display.goto('/display.html');
  await page.bringToFront();
  return display;
}
