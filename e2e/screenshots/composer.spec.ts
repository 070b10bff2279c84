import { devices } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/library';
import { linkAccount } from '../support/linkAccount';
import { chooseFiles, choosePrivacy, openComposer, uploadPhotos } from '../support/uploads';
import { captureScreen } from './captureScreen';
import { readSamplePhotos, TEXT_FILE } from './uploadFiles';

test.beforeEach(({ page }) => page.goto('/'));

test('composer as a guest', async ({ page }) => {
  await page.getByRole('tab', { name: 'Upload' }).click();
  await captureScreen(page, 'composer-no-account');
});

test('composer', async ({ page, context }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await page.getByRole('tab', { name: 'Upload' }).click();
  await captureScreen(page, 'composer-sources');

  // Chromium denies every permission that is not granted.
  await context.grantPermissions(['geolocation']);
  await getButton(page, /^Camera,/).click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'composer-camera-denied');
  await getButton(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await chooseFiles(page, 'Library', readSamplePhotos(16, 1, 17));
  await page.getByRole('textbox', { name: 'Title' }).fill('Morning at the river');
  await page.getByRole('textbox', { name: 'Tags' }).fill('wildlife, Ohio River,');
  await choosePrivacy(page, 'Only me');
  await captureScreen(page, 'composer');

  await getButton(page, 'Details of IMG_4116.jpg').click();
  await captureScreen(page, 'composer-photo-details');
});

test('composer with warnings', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Studio');
  await uploadPhotos(page, readSamplePhotos(2), { privacy: 'Family' });
  await openComposer(page, [TEXT_FILE, ...readSamplePhotos(2, 3, 4, 7, 8, 9)], 'Files');
  await captureScreen(page, 'composer-warnings');
});

test('composer for a storage service', async ({ page }) => {
  await linkAccount(page, 'Dropbox', 'Studio');
  await openComposer(page, readSamplePhotos(11, 12));
  await captureScreen(page, 'composer-storage');

  await getButton(page, 'Folder, Default').click();
  await captureScreen(page, 'composer-destination');
});

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('library', async ({ page }) => {
    await linkAccount(page, 'Flickr', 'Field Notes');
    await page.getByRole('tab', { name: 'Upload' }).click();
    await chooseFiles(page, 'Library', []);
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await captureScreen(page, 'composer-library-denied');
    await getButton(page, 'Not now').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await chooseFiles(page, 'Library', readSamplePhotos(...Array(17).keys()));
    await page.getByRole('checkbox', { name: 'IMG_4104.jpg' }).click();
    await page.getByRole('checkbox', { name: 'IMG_4101.jpg' }).click();
    await captureScreen(page, 'composer-library');
  });
});
