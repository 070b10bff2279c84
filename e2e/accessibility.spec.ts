import type { Page } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { getPhotoTiles, openExplore, openTab } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton, openLibrary } from './support/library';
import { linkAccount } from './support/linkAccount';
import { stackPhotos } from './support/stack';
import { getInfoPanel, openExplorePhoto, startExploreSlideshow } from './support/viewer';

async function openSettingsPage(page: Page, name: RegExp) {
  await page.goto('/');
  await openTab(page, 'Settings');
  await getButton(page, name).tap();
}

const SCREENS: Record<string, (page: Page) => Promise<unknown>> = {
  async Home(page) {
    await page.goto('/');
    await page.getByTestId('popular-photo').first().waitFor();
  },
  async 'Search with the location sheet'(page) {
    await page.goto('/');
    await openTab(page, 'Search');
    await getButton(page, 'Location').tap();
    await page.getByTestId('map').tap();
  },
  async Stack(page) {
    await openExplore(page);
    await stackPhotos(page, 1);
    await openTab(page, 'Stack');
  },
  async 'the viewer with its info panel'(page) {
    await openExplorePhoto(page);
    await getButton(page, 'Info').tap();
    await getInfoPanel(page).getByText('Aperture').waitFor();
  },
  Slideshow: startExploreSlideshow,
  async Library(page) {
    await page.goto('/');
    await linkAccount(page, 'Flickr', 'Field Notes');
    await openLibrary(page, 'Field Notes');
    await getPhotoTiles(page).first().waitFor();
  },
  Uploads: (page) => openSettingsPage(page, /^Uploads/),
  'Offline storage': (page) => openSettingsPage(page, /^Offline storage/),
};

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  test(`${screenName} has no serious accessibility violation`, async ({ page }) => {
    await openScreen(page);

    // Contrast is only right once a fade has ended.
    await expect.poll(() => listAccessibilityViolations(page)).toEqual([]);
  });
}
