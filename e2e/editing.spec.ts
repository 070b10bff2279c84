import type { Page } from '@playwright/test';

import { getPhotoTiles } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton, openEditor, openLibrary } from './support/library';
import { linkAccount } from './support/linkAccount';

async function openNewestPhoto(page: Page): Promise<void> {
  await openLibrary(page, 'Field Notes');
  await getPhotoTiles(page).first().click();
}

async function replaceTags(page: Page, typedText: string): Promise<void> {
  const chips = getButton(page, /^Remove tag /);
  while ((await chips.count()) > 0) await chips.first().click();
  await page.getByRole('textbox', { name: 'Tags' }).pressSequentially(typedText);
}

async function saveChanges(page: Page): Promise<void> {
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Edit photo' })).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openNewestPhoto(page);
  await openEditor(page);
});

test('acceptance 10: edited tags are shown after a refresh', async ({ page }) => {
  await replaceTags(page, 'Ohio River, #heron');
  await saveChanges(page);

  await page.reload();
  await openNewestPhoto(page);
  await getButton(page, 'Info').click();

  await expect(page.getByText('Ohio River', { exact: true })).toBeVisible();
  await expect(page.getByText('heron', { exact: true })).toBeVisible();
});

test('each pasted line becomes a tag', async ({ page }) => {
  await replaceTags(page, '');

  await page.getByRole('textbox', { name: 'Tags' }).fill('New York\nSão Paulo');

  await expect(getButton(page, /^Remove tag /)).toHaveText([/^New York/, /^São Paulo/]);
});

test('tags keep their spelling through two edits', async ({ page }) => {
  await replaceTags(page, 'New York, São Paulo, 東京');
  await saveChanges(page);
  await openEditor(page);

  await page.getByRole('textbox', { name: 'Tags' }).fill('night');
  await saveChanges(page);

  await openEditor(page);
  await expect(getButton(page, /^Remove tag /)).toHaveText([
    /^New York/,
    /^São Paulo/,
    /^東京/,
    /^night/,
  ]);
});

test('a new title makes one write to Flickr and shows in the grid', async ({
  page,
  getSimulator,
}) => {
  await getSimulator('flickr').clearCallCounts();

  await page.getByRole('textbox', { name: 'Title' }).fill('Größe 東京 📷');
  await saveChanges(page);

  const operations = Object.keys(await getSimulator('flickr').getCallCounts());
  const writeMethods = operations.filter(
    (name) => name.startsWith('flickr.') && !name.includes('.get'),
  );
  expect(writeMethods).toEqual(['flickr.photos.setMeta']);
  await getButton(page, 'Close').click();
  await expect(getPhotoTiles(page).first()).toHaveAccessibleName('Größe 東京 📷');
});

test('a new album appears in the Albums tab with the photo', async ({ page }) => {
  await getButton(page, /^Albums, /).click();
  await page.getByRole('searchbox').fill('Herons');
  await getButton(page, 'Create “Herons”').click();
  await getButton(page, 'Done').click();
  await saveChanges(page);

  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Albums' }).click();
  await page.getByRole('searchbox').fill('Herons');

  await expect(getButton(page, 'Herons, 1 photo')).toBeVisible();
});

test('a partly failed save names the part, and saving again completes it', async ({
  page,
  getSimulator,
}) => {
  await getSimulator('flickr').addFault({
    kind: 'api_error',
    code: 2,
    operation: 'flickr.photos.setTags',
  });
  await page.getByRole('textbox', { name: 'Title' }).fill('Heron');
  await replaceTags(page, 'wader,');

  await getButton(page, 'Save changes').click();
  await expect(page.getByText(/^Couldn’t save: tags\./)).toBeVisible();
  await saveChanges(page);

  await openEditor(page);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Heron');
  await expect(getButton(page, /^Remove tag /)).toHaveText([/^wader/]);
});
