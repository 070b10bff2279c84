import type { Page } from '@playwright/test';

import { getPhotoTiles, openTab } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton, openLibrary } from './support/library';
import { getServiceRow, linkAccount, openAddAccount, signIn } from './support/linkAccount';

const STUDIO_TITLE = /^Study: /;

function listStoredTokens(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('secure/')));
}

async function signOut(page: Page, loginName: string): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^Accounts/).click();
  await getButton(page, `Sign out of ${loginName}, Flickr`).click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 4: "bridge" with a 5 km pin and owner "Me" finds only own photos near the pin', async ({
  page,
}) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await page.getByRole('tab', { name: 'Search' }).click();

  await page.getByRole('searchbox').fill('bridge');
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await getButton(page, 'Location').click();
  await page.getByTestId('map').click();
  await getButton(page, 'Search here').click();

  await expect(getButton(page, 'Location, within 5 km')).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await expect(getButton(page, 'Suspension bridge at dusk')).toBeVisible();
  await expect(getButton(page, 'Under the bridge')).toBeVisible();
});

test('acceptance 6: after switching accounts, the Photos tab shows the second account’s photos', async ({
  page,
}) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await linkAccount(page, 'Flickr', 'Studio');
  await openLibrary(page, 'Field Notes');
  const fieldNotesTitle = await getPhotoTiles(page).first().getAttribute('aria-label');

  await getButton(page, 'Switch account, Field Notes').click();
  await page.getByRole('radio', { name: 'Studio, Flickr' }).click();

  await expect(page.getByRole('tab', { name: 'Photos' })).toHaveAttribute('aria-selected', 'true');
  await expect(getPhotoTiles(page).first()).toHaveAccessibleName(STUDIO_TITLE);
  await expect(getButton(page, `${fieldNotesTitle}`)).toHaveCount(0);
});

test('the accounts and the active one survive a restart', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Studio');
  await linkAccount(page, 'Flickr', 'Field Notes');

  await page.reload();

  await expect(getButton(page, 'Switch account, Field Notes')).toBeVisible();
  await openLibrary(page, 'Studio');
  await expect(getPhotoTiles(page).first()).toHaveAccessibleName(STUDIO_TITLE);
});

test('cancelling on the sign-in page shows a toast and stores nothing', async ({ page }) => {
  await openAddAccount(page);

  await signIn(page, getServiceRow(page, 'Flickr'), 'Cancel');

  await expect(page.getByText('Sign-in cancelled')).toBeVisible();
  expect(await listStoredTokens(page)).toEqual([]);
});

test('linking the same login again keeps one account', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Studio');

  await linkAccount(page, 'Flickr', 'Studio');

  await expect(page.getByText('Already linked')).toBeVisible();
  expect(await listStoredTokens(page)).toHaveLength(1);
});

test('a revoked account is repaired in place by signing in again', async ({
  page,
  getSimulator,
}) => {
  await linkAccount(page, 'Flickr', 'Studio');
  await openLibrary(page, 'Studio');
  await expect(getPhotoTiles(page).first()).toBeVisible();
  await getSimulator('flickr').revokeTokens('studio');
  await page.getByRole('tab', { name: 'Groups' }).click();

  await signIn(page, getButton(page, 'Sign in again').first(), 'Studio');

  await expect(getButton(page, /^Landscape Photography/)).toBeVisible();
  await expect(getButton(page, 'Sign in again')).toHaveCount(0);
  expect(await listStoredTokens(page)).toHaveLength(1);
});

test('signing in again as someone else adds a separate account', async ({ page, getSimulator }) => {
  await linkAccount(page, 'Flickr', 'Studio');
  await openLibrary(page, 'Studio');
  await getSimulator('flickr').expireTokens('studio');
  await page.getByRole('tab', { name: 'Groups' }).click();

  await signIn(page, getButton(page, 'Sign in again').first(), 'Field Notes');

  await expect(page.getByText('Field Notes added')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Studio, Sign in again')).toBeVisible();
  await expect(getButton(page, 'Field Notes, Flickr')).toBeVisible();
});

test('signing out deletes the account’s token and keeps the other account', async ({ page }) => {
  await linkAccount(page, 'Flickr', 'Field Notes');
  await linkAccount(page, 'Flickr', 'Studio');

  await signOut(page, 'Studio');

  await expect(page.getByTestId('account-row')).toHaveText([/Field Notes/]);
  await expect.poll(() => listStoredTokens(page)).toHaveLength(1);
});

test('signing out offline keeps the token only until the server confirms', async ({
  page,
  network,
}) => {
  await linkAccount(page, 'Flickr', 'Studio');
  await network.disconnect();

  await signOut(page, 'Studio');
  await expect(page.getByRole('heading', { name: 'No accounts yet' })).toBeVisible();
  expect(await listStoredTokens(page)).toHaveLength(1);

  await network.reconnect();
  await expect.poll(() => listStoredTokens(page)).toEqual([]);
});
