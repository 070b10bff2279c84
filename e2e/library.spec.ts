import { getPhotoTiles } from './support/browsing';
import { expect, test } from './support/fixtures';
import { getButton, openLibrary } from './support/library';
import { linkAccount } from './support/linkAccount';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await linkAccount(page, 'Flickr', 'Field Notes');
  await openLibrary(page, 'Field Notes');
  await expect(getPhotoTiles(page).first()).toBeVisible();
});

test('the month picker reaches the oldest of 40,000 photos in one call', async ({
  page,
  getSimulator,
}) => {
  await getButton(page, 'Jump to a month').click();
  const oldestMonth = page.getByRole('radio', { name: /2014$/, disabled: false }).first();
  await page.getByRole('radio').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(oldestMonth).toBeInViewport({ timeout: 500 });
  }).toPass();
  const monthName = await oldestMonth.getAttribute('aria-label');
  await getSimulator('flickr').clearCallCounts();

  await oldestMonth.click();

  await expect(page.getByRole('heading', { name: `${monthName}` })).toBeVisible();
  const callCounts = Object.entries(await getSimulator('flickr').getCallCounts());
  const apiCallCounts = callCounts.filter(([operation]) => operation.startsWith('flickr.'));
  expect(apiCallCounts).toEqual([[expect.any(String), 1]]);
});

test('the album filter finds an album by name', async ({ page }) => {
  await page.getByRole('tab', { name: 'Albums' }).click();

  await page.getByRole('searchbox').fill('grand tour');

  await expect(page.getByTestId('album-card')).toHaveText([/Grand Tour/]);
});

test('a contact opens on their own page', async ({ page }) => {
  await page.getByRole('tab', { name: 'Contacts' }).click();

  await getButton(page, 'See all contacts').click();
  await getButton(page.getByRole('dialog'), 'Night Walks').click();

  await expect(page.getByRole('heading', { name: 'Night Walks' }).first()).toBeVisible();
  await expect(getPhotoTiles(page).first()).toBeVisible();
});
