import { expect, type Locator, type Page } from '@playwright/test';

/** Screens below the current one stay in the page, so only visible tiles count. */
export function getPhotoTiles(page: Page): Locator {
  return page.getByTestId('photo-tile').filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

export async function openExplore(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: /^Explore, / }).tap();
  await expect(getPhotoTiles(page).first()).toBeVisible();
}

export async function searchPhotos(page: Page, text: string): Promise<void> {
  const field = page.getByRole('searchbox', { name: 'Search Flickr', exact: true });
  await field.fill(text);
  await field.press('Enter');
}

/** Searches within the default 5 km of the position that the test's context was given. */
export async function searchNearMe(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Location', exact: true }).tap();
  await page.getByRole('button', { name: 'Near me' }).tap();
  await page.getByRole('button', { name: 'Search here' }).tap();
}
