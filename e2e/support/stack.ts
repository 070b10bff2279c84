import { expect, type Locator, type Page } from '@playwright/test';

import { getPhotoTiles } from './browsing';
import { longPress } from './touch';

export function getStackItems(page: Page): Locator {
  return page.getByTestId('stack-item').filter({ visible: true });
}

/** Long-presses the first `count` tiles of the current grid, and returns their titles. */
export async function stackPhotos(page: Page, count: number): Promise<string[]> {
  const titles: string[] = [];
  for (let index = 0; index < count; index += 1) {
    const tile = getPhotoTiles(page).nth(index);
    titles.push((await tile.getAttribute('aria-label')) ?? '');
    await longPress(tile);
    await expect(tile).toHaveAccessibleName(/, in stack$/);
  }
  return titles;
}
