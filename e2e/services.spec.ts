import type { Locator, Page } from '@playwright/test';
import { createHash } from 'node:crypto';

import { getPhotoTiles } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton } from './support/library';
import { getServiceRow, linkAccount, openAddAccount } from './support/linkAccount';
import type { SimulatedService } from './support/simulators';
import {
  choosePrivacy,
  createPhotoFile,
  getDoneJobs,
  openComposer,
  openUploads,
  submitComposer,
} from './support/uploads';

const LOGIN_NAME = 'Field Notes';

type ServiceCase = { service: SimulatedService; name: string };
type UploadCase = ServiceCase & { fillForm?: (page: Page) => Promise<void> };

const UPLOAD_SERVICES: UploadCase[] = [
  { service: 'flickr', name: 'Flickr', fillForm: (page) => choosePrivacy(page, 'Only me') },
  { service: 'smugmug', name: 'SmugMug', fillForm: (page) => chooseDestination(page, /^Album, /) },
  { service: 'dropbox', name: 'Dropbox', fillForm: (page) => chooseDestination(page, /^Folder, /) },
  { service: 'google_drive', name: 'Google Drive' },
  { service: 'onedrive', name: 'OneDrive' },
  { service: 'box', name: 'Box' },
  { service: 'nextcloud', name: 'Nextcloud' },
  { service: 'pcloud', name: 'pCloud' },
];
const SOCIAL_SERVICES: ServiceCase[] = [
  { service: 'facebook', name: 'Facebook' },
  { service: 'instagram', name: 'Instagram' },
];

/** Some services name an account by its email address, so only the service's name is matched. */
async function openOnlyAccount(page: Page, serviceName: string): Promise<void> {
  await getButton(page, new RegExp(`, ${serviceName}$`)).click();
}

async function chooseDestination(page: Page, rowName: RegExp): Promise<void> {
  await getButton(page, rowName).click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

function countDecodedImages(scope: Locator): Promise<number> {
  return scope
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
}

test.beforeEach(({ page }) => page.goto('/'));

for (const { name } of [...UPLOAD_SERVICES, ...SOCIAL_SERVICES]) {
  test(`${name}: an account links, lists its photos and opens one`, async ({ page }) => {
    await linkAccount(page, name, LOGIN_NAME);
    await openOnlyAccount(page, name);
    const tile = getPhotoTiles(page).first();
    await expect.poll(() => countDecodedImages(tile)).toBeGreaterThan(0);

    await tile.click();

    await expect.poll(() => countDecodedImages(page.getByRole('slider'))).toBeGreaterThan(0);
  });
}

for (const { service, name, fillForm } of UPLOAD_SERVICES) {
  test(`${name}: an upload arrives with its original bytes`, async ({ page, getSimulator }) => {
    const simulator = getSimulator(service);
    await linkAccount(page, name, LOGIN_NAME);
    const file = await createPhotoFile(page, 'Heron.jpg');

    await openComposer(page, [file]);
    await fillForm?.(page);
    await submitComposer(page);
    await openUploads(page);

    await expect(getDoneJobs(page)).toHaveCount(1);
    const sha256 = createHash('sha256').update(file.buffer).digest('hex');
    expect(await simulator.listUploads()).toMatchObject([{ sha256 }]);
  });
}

for (const { name } of SOCIAL_SERVICES) {
  test(`${name}: search, upload and editing are hidden`, async ({ page }) => {
    await linkAccount(page, name, LOGIN_NAME);
    await openOnlyAccount(page, name);
    await expect(page.getByRole('tab', { name: /^(Search|Upload)$/ })).toHaveCount(0);

    await getPhotoTiles(page).first().click();

    await expect(getButton(page, 'Info')).toBeVisible();
    await expect(getButton(page, 'Edit')).toHaveCount(0);
  });
}

test('Instagram: a sign-in with several accounts asks which to add', async ({ page }) => {
  await openAddAccount(page);
  const popupOpened = page.waitForEvent('popup');
  await getServiceRow(page, 'Instagram').click();
  const popup = await popupOpened;

  await getButton(popup, 'Two Accounts').click();
  await popup.getByRole('link', { name: /studio/i }).click({ noWaitAfter: true });

  await expect(getButton(page, /^studio, Instagram$/i)).toBeVisible();
});
