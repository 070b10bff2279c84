import { expect, test } from './support/fixtures';
import { getButton, openLibrary } from './support/library';
import { linkAccount } from './support/linkAccount';
import { createPhotoFile, openComposer, submitComposer } from './support/uploads';

test('a batch goes into one new folder', async ({ page, getSimulator }) => {
  const dropbox = getSimulator('dropbox');
  await page.goto('/');
  await linkAccount(page, 'Dropbox', 'Studio');
  await openComposer(page, [
    await createPhotoFile(page, 'one.jpg'),
    await createPhotoFile(page, 'two.jpg'),
  ]);

  await getButton(page, 'Folder, Default').click();
  await page.getByLabel('Find or create a folder').fill('Lisbon trip');
  await getButton(page, 'Create “Lisbon trip”').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await submitComposer(page);

  await expect.poll(() => dropbox.listUploads()).toHaveLength(2);
  await expect(getButton(page, /Open Uploads$/)).toBeHidden();
  await openLibrary(page, 'Studio', 'Dropbox');
  await page.getByRole('tab', { name: 'Albums' }).click();
  await expect(getButton(page, /Lisbon trip, 2 photos/)).toHaveCount(1);
});
