import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';

import { getPhotoTiles } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton, openLibrary } from './support/library';
import { linkAccount } from './support/linkAccount';
import {
  choosePrivacy,
  createPhotoFile,
  getDoneJobs,
  openComposer,
  openUploads,
  stallStaging,
  submitComposer,
  throttleUploads,
  uploadPhotos,
  type UploadFile,
} from './support/uploads';

const FIELDS = { title: 'Test', privacy: 'Only me' };
const SLOW_BYTES_PER_SECOND = 60_000;
const UPLOAD_TIMEOUT = { timeout: 45_000 };

const getHash = ({ buffer }: UploadFile) => createHash('sha256').update(buffer).digest('hex');

async function getPercent(page: Page): Promise<number> {
  return Number(
    await page.getByRole('progressbar', { name: 'Upload of Test' }).getAttribute('aria-valuenow'),
  );
}

/** Queues one large photo on a slow connection. Returns the function that restores the speed. */
async function startSlowUpload(page: Page): Promise<() => Promise<void>> {
  const file = await createPhotoFile(page, 'large.jpg', { width: 1200 });
  const restoreSpeed = await throttleUploads(page, SLOW_BYTES_PER_SECOND);
  await uploadPhotos(page, [file], FIELDS);
  return restoreSpeed;
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Studio');
});

test('acceptance 7: two library photos arrive private, unchanged and with their EXIF date', async ({
  page,
  getSimulator,
}) => {
  const exifValues = {
    dateTimeOriginal: '2019:08:21 11:21:36',
    location: { lat: 43.46, lon: 11.88 },
  };
  const files = [
    await createPhotoFile(page, 'one.jpg', exifValues),
    await createPhotoFile(page, 'two.jpg', exifValues),
  ];

  await uploadPhotos(page, files, FIELDS);
  await openUploads(page);

  await expect(getDoneJobs(page)).toHaveCount(2, UPLOAD_TIMEOUT);
  const uploads = await getSimulator('flickr').listUploads();
  expect(uploads.map(({ sha256 }) => sha256).sort()).toEqual(files.map(getHash).sort());
  for (const { metadata } of uploads) {
    expect(metadata).toMatchObject({
      title: 'Test',
      privacy: 'private',
      takenAt: '2019-08-21T11:21:36',
    });
  }
});

test('acceptance 8: progress keeps updating after going back to the grid', async ({ page }) => {
  await openLibrary(page, 'Studio');
  await startSlowUpload(page);
  await expect(getPhotoTiles(page).first()).toBeVisible();

  await getButton(page, /Open Uploads$/).click();
  const firstPercent = await getPercent(page);
  await getButton(page, 'Back').click();
  await expect(getPhotoTiles(page).first()).toBeVisible();
  await getButton(page, /Open Uploads$/).click();

  await expect.poll(() => getPercent(page)).toBeGreaterThan(firstPercent);
});

test('acceptance 9: an upload fails in airplane mode and finishes after it', async ({
  page,
  network,
  getSimulator,
}) => {
  const restoreSpeed = await startSlowUpload(page);
  await openUploads(page);
  await expect.poll(() => getPercent(page)).toBeGreaterThan(0);

  await network.disconnect();
  await expect(page.getByText(/^Connection lost\. Retrying/)).toBeVisible();
  await network.reconnect();
  await restoreSpeed();

  await expect(getDoneJobs(page)).toHaveCount(1, UPLOAD_TIMEOUT);
  expect(await getSimulator('flickr').listUploads()).toHaveLength(1);
});

test('an upload finishes after the app is closed during its transfer', async ({
  page,
  getSimulator,
}) => {
  const restoreSpeed = await startSlowUpload(page);
  await openUploads(page);
  await expect.poll(() => getPercent(page)).toBeGreaterThan(0);

  await page.reload();
  await restoreSpeed();
  await openUploads(page);

  await expect(getDoneJobs(page)).toHaveCount(1, UPLOAD_TIMEOUT);
  expect(await getSimulator('flickr').listUploads()).toHaveLength(1);
});

test('photos that were not copied when the app closed are reported', async ({ page }) => {
  const files = [await createPhotoFile(page, 'one.jpg'), await createPhotoFile(page, 'two.jpg')];
  await openComposer(page, files, 'Files');
  await choosePrivacy(page, 'Only me');
  await stallStaging(page, { afterFileCount: 1 });
  await getButton(page, 'Upload 2 photos').click();
  await expect(page.getByText('Copying 2 of 2')).toBeVisible();

  await page.reload();
  await getButton(page, /Open Uploads$/).click();

  await expect(page.getByText('1 photo wasn’t added')).toBeVisible();
  await expect(getDoneJobs(page)).toHaveCount(1, UPLOAD_TIMEOUT);
});

test('a lost response leaves exactly one photo', async ({ page, getSimulator }) => {
  const file = await createPhotoFile(page, 'one.jpg');
  await page.route(
    (url) => url.pathname === '/uploads',
    async (route) => {
      // Chromium does not give an intercepted request's file, so the same file is posted again.
      const { authorization = '', 'idempotency-key': key = '' } = route.request().headers();
      const headers = { authorization, 'idempotency-key': key };
      await page.request.post(route.request().url(), { headers, multipart: { file } });
      await route.abort('connectionreset');
    },
  );

  await uploadPhotos(page, [file], FIELDS);
  await openUploads(page);

  await expect(getDoneJobs(page)).toHaveCount(1, UPLOAD_TIMEOUT);
  expect(await getSimulator('flickr').listUploads()).toHaveLength(1);
});

test('a finished job opens its photo, with a Unicode title intact', async ({ page }) => {
  const title = 'Größe 東京 📷 #1+50%.jpg';
  await uploadPhotos(page, [await createPhotoFile(page, title)], { ...FIELDS, title });
  await openUploads(page);

  await getDoneJobs(page).click(UPLOAD_TIMEOUT);

  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(page.getByText(title).last()).toBeVisible();
});

test('a moved pin replaces the location that the service imported', async ({
  page,
  getSimulator,
}) => {
  const flickr = getSimulator('flickr');
  await flickr.updateSettings({ importsExifLocation: true });
  await openComposer(page, [
    await createPhotoFile(page, 'home.jpg', { location: { lat: 43.46, lon: 11.88 } }),
  ]);
  await choosePrivacy(page, 'Only me');

  await getButton(page, 'Location, From photo').click();
  await page.getByTestId('map').click({ position: { x: 40, y: 40 } });
  await getButton(page, 'Use this location').click();
  const pinText = await page
    .getByText(/° N, .*° E$/)
    .first()
    .innerText();
  await submitComposer(page);
  await openUploads(page);

  await expect(getDoneJobs(page)).toHaveCount(1, UPLOAD_TIMEOUT);
  const [lat = NaN, lon = NaN] = pinText.split(', ').map(parseFloat);
  expect(lat).not.toBeCloseTo(43.46, 3);
  expect(await flickr.listUploads()).toMatchObject([
    { metadata: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) } },
  ]);
});

test('a refused file fails once and the rest of its batch finishes', async ({ page }) => {
  const textFile = {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  };
  await openComposer(page, [textFile, await createPhotoFile(page, 'one.jpg')], 'Files');
  await choosePrivacy(page, 'Only me');
  await submitComposer(page);
  await openUploads(page);

  await expect(getDoneJobs(page)).toHaveCount(1, UPLOAD_TIMEOUT);
  await expect(getButton(page, 'Retry notes.jpg')).toBeVisible();
  await expect(page.getByText(/Retrying/)).toBeHidden();
});

test('an uploaded photo appears in the grid without a refresh', async ({ page }) => {
  await openLibrary(page, 'Studio');

  await uploadPhotos(page, [await createPhotoFile(page, 'one.jpg')], FIELDS);

  await expect(getPhotoTiles(page).and(getButton(page, 'Test'))).toBeInViewport(UPLOAD_TIMEOUT);
});

test('the composer lists 600 files without rendering them all', async ({ page }) => {
  test.slow();
  const { buffer, mimeType } = await createPhotoFile(page, 'card.jpg', { width: 40 });
  const files = Array.from({ length: 600 }, (_, index) => ({
    name: `${index}.jpg`,
    mimeType,
    buffer,
  }));

  await openComposer(page, files, 'Files');

  await expect(getButton(page, 'Upload 600 photos')).toBeVisible();
  expect(await getButton(page, /^Details of/).count()).toBeLessThan(30);
});
