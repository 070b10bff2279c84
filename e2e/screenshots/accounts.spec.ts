import { getPhotoTiles } from '../support/browsing';
import { expect, test } from '../support/fixtures';
import { getButton, openEditor, openLibrary } from '../support/library';
import { linkAccount, openAddAccount } from '../support/linkAccount';
import { API_URL } from '../support/settings';
import { captureScreen } from './captureScreen';

test.beforeEach(({ page }) => page.goto('/'));

test('accounts', async ({ page, getSimulator }) => {
  await openAddAccount(page);
  await captureScreen(page, 'add-account');
  await getButton(page, 'Back').click();
  await linkAccount(page, 'Flickr', 'Studio');
  await linkAccount(page, 'Dropbox', 'Field Notes');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await captureScreen(page, 'home');

  await openLibrary(page, 'Studio');
  await getSimulator('flickr').revokeTokens('studio');
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(getButton(page, 'Sign in again').first()).toBeVisible();
  await captureScreen(page, 'library-expired');

  await getButton(page, /^Switch account/).click();
  await captureScreen(page, 'account-switcher');
  await getButton(page, 'Manage accounts').click();
  await captureScreen(page, 'accounts');
  await getButton(page, 'Sign out of Studio, Flickr').click();
  await captureScreen(page, 'accounts-sign-out');
});

test('library', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openLibrary(page, 'Field Notes');
  for (const name of ['Albums', 'Favourites', 'Contacts', 'Groups', 'Photos']) {
    await page.getByRole('tab', { name }).click();
    await expect(
      page.getByRole('progressbar', { name: /^Loading( albums| photos)?$/ }),
    ).toHaveCount(0);
    await captureScreen(page, `library-${name.toLowerCase()}`);
  }
  await getButton(page, 'Jump to a month').click();
  await captureScreen(page, 'library-month-picker');
});

test('empty and storage libraries', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Empty Account');
  await openLibrary(page, 'Empty Account');
  await captureScreen(page, 'library-empty');
  await getButton(page, 'Back').click();

  await page.route(`${API_URL}/photos?*tab=photos*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isSyncing: true } });
  });
  await linkAccount(page, 'Dropbox', 'Field Notes');
  await openLibrary(page, 'Field Notes', 'Dropbox');
  await captureScreen(page, 'library-syncing');
});

test('edit', async ({ page, getSimulator }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openLibrary(page, 'Field Notes');
  await getPhotoTiles(page).first().click();
  await openEditor(page);
  await captureScreen(page, 'edit');

  await getButton(page, /^Who can see this/).click();
  await captureScreen(page, 'edit-privacy');
  await page.getByRole('radio', { name: 'Only me' }).click();
  await getButton(page, /^Albums, /).click();
  await captureScreen(page, 'edit-albums');
  await getButton(page, 'Done').click();
  await getButton(page, /^Location, /).click();
  await page.getByRole('dialog').getByTestId('map').click();
  await captureScreen(page, 'edit-location');
  await getButton(page, 'Use this location').click();
  await getButton(page, /^Groups, /).click();
  await page.getByRole('checkbox', { name: /^One a Day/ }).click();
  await captureScreen(page, 'edit-groups');
  await getButton(page, 'Done').click();

  await getSimulator('flickr').addFault({
    kind: 'api_error',
    code: 5,
    operation: 'flickr.groups.pools.add',
  });
  await getButton(page, 'Save changes').click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-partial-failure');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'edit-discard');
});
