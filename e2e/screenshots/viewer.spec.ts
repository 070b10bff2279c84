import { expect, test } from '../support/fixtures';
import { getButton } from '../support/library';
import { linkAccount } from '../support/linkAccount';
import {
  connectExternalDisplay,
  getInfoPanel,
  getPager,
  openExplorePhoto,
  openSearchResult,
  startExploreSlideshow,
} from '../support/viewer';
import { captureScreen } from './captureScreen';

test('viewer and info panel', async ({ page }) => {
  await openExplorePhoto(page, 4);
  await captureScreen(page, 'viewer');
  await getButton(page, 'Add to stack').tap();
  await getButton(page, 'Info').tap();
  await expect(getInfoPanel(page).getByText('Licence')).toBeAttached();
  await captureScreen(page, 'viewer-info');
});

test('info panel loading and error', async ({ page, getSimulator }) => {
  await openExplorePhoto(page, 1);
  await getSimulator('flickr').addFault({ kind: 'status', status: 502, count: null });
  await getButton(page, 'Info').tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'viewer-info-error');
  await page.route('**/photos/*', () => {});
  await getButton(page, 'Try again').tap();
  await captureScreen(page, 'viewer-info-loading');
});

test('own private photo, its menu and its share sheet', async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openSearchResult(page, 'Under the bridge');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'viewer-own');
  await getButton(page, 'Info').tap();
  await expect(getInfoPanel(page).getByText('Licence')).toBeAttached();
  await captureScreen(page, 'viewer-info-location');
  await getPager(page).tap({ position: { x: 195, y: 200 } });
  await expect(getInfoPanel(page)).toBeHidden();
  await getButton(page, 'More').tap();
  await captureScreen(page, 'viewer-menu');
  await page.getByRole('button', { name: 'Close sheet' }).tap({ position: { x: 10, y: 10 } });
  await getButton(page, 'Share').tap();
  await expect(getButton(page, 'Share the file')).toBeEnabled();
  await captureScreen(page, 'share-sheet');
});

test('a photo that fails to load', async ({ page }) => {
  await page.route('**/*_k.jpg', (route) => route.abort());
  await page.goto('/');
  await openSearchResult(page, 'Panorama,');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'viewer-image-error');
});

test('slideshow', async ({ page }) => {
  await startExploreSlideshow(page);
  await getButton(page, 'Pause').tap();
  await captureScreen(page, 'slideshow');
  await connectExternalDisplay(page);
  await expect(page.getByText('Up next')).toBeVisible();
  await captureScreen(page, 'slideshow-remote');
});
