import { expect, test } from '../support/fixtures';
import { getButton, openLibrary } from '../support/library';
import { linkAccount } from '../support/linkAccount';
import {
  choosePrivacy,
  getDoneJobs,
  openComposer,
  openUploads,
  stallStaging,
  throttleUploads,
  uploadPhotos,
} from '../support/uploads';
import { captureScreen } from './captureScreen';
import { readSamplePhotos, TEXT_FILE } from './uploadFiles';

test.beforeEach(({ page }) => page.goto('/'));

test('empty queue', async ({ page }) => {
  await openUploads(page);
  await captureScreen(page, 'uploads-empty');
});

test('queue', async ({ page, network }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openLibrary(page, 'Field Notes');
  await uploadPhotos(page, readSamplePhotos(19), { title: 'Red hibiscus', privacy: 'Only me' });
  await expect(getButton(page, /Open Uploads$/)).toBeHidden();

  const restoreSpeed = await throttleUploads(page, 6000);
  await uploadPhotos(page, [TEXT_FILE, ...readSamplePhotos(16, 1, 17)], {
    title: 'Morning at the river',
  });
  await captureScreen(page, 'upload-progress-pill');

  await getButton(page, /Open Uploads$/).click();
  await expect(getDoneJobs(page).first()).toBeVisible();
  await captureScreen(page, 'uploads');

  await restoreSpeed();
  await network.disconnect();
  const status = page.getByText('Waiting for a connection').filter({ visible: true });
  await expect(status.first()).toBeVisible();
  await captureScreen(page, 'uploads-offline');
});

test('queue of an expired account', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Studio');
  await openLibrary(page, 'Studio');
  await page.route('**/uploads?*', (route) =>
    route.fulfill({ status: 401, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await uploadPhotos(page, readSamplePhotos(5, 6), {
    title: 'غروب الشمس فوق النهر في مساء صيفي طويل وهادئ',
    privacy: 'Family',
  });
  await getButton(page, /Open Uploads$/).click();
  await expect(page.getByText('Uploads to Studio are paused.')).toBeVisible();
  await captureScreen(page, 'uploads-expired');
});

test('interrupted copy', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Studio');
  await openComposer(page, readSamplePhotos(2, 3, 4, 7, 8, 9), 'Files');
  await choosePrivacy(page, 'Only me');
  await stallStaging(page, { afterFileCount: 2 });
  await getButton(page, 'Upload 6 photos').click();
  await expect(page.getByText('Copying 3 of 6')).toBeVisible();
  await captureScreen(page, 'composer-copying');

  await page.reload();
  await getButton(page, 'Some photos weren’t uploaded. Open Uploads').click();
  await captureScreen(page, 'uploads-interrupted');
});

test('an uploaded photo that fails to open', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await uploadPhotos(page, readSamplePhotos(19), { title: 'Red hibiscus', privacy: 'Only me' });
  await openUploads(page);
  await page.route('**/photos/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Not found.' } }),
  );
  await getDoneJobs(page).first().click();
  await expect(page.getByRole('heading', { name: 'Photos', exact: true })).toBeVisible();
  await captureScreen(page, 'viewer-list-error');

  await getButton(page, 'Close').click();
  await page.route('**/photos/*', () => {});
  await getDoneJobs(page).first().click();
  await captureScreen(page, 'viewer-list-loading');
});
