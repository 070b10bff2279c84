import { expect, type Locator, type Page } from '@playwright/test';

/** Presses `trigger`, which opens a simulator's sign-in page, then presses `buttonName` there. */
export async function signIn(page: Page, trigger: Locator, buttonName: string): Promise<void> {
  const popupOpened = page.waitForEvent('popup');
  await trigger.click();
  const popup = await popupOpened;
  const popupClosed = popup.waitForEvent('close');
  await popup.getByRole('button', { name: buttonName, exact: true }).click({ noWaitAfter: true });
  await popupClosed;
}

/** Goes from Home to the list of services. */
export async function openAddAccount(page: Page): Promise<void> {
  const switcher = page.getByRole('button', { name: /^Switch account/ });
  const addButton = page.getByRole('button', { name: 'Add account' });
  await expect(switcher.or(addButton).first()).toBeVisible();
  if (await switcher.isVisible()) {
    await switcher.click();
    await page.getByRole('dialog').getByRole('button', { name: 'Add account' }).click();
  } else {
    await addButton.first().click();
  }
}

export function getServiceRow(page: Page, serviceName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${serviceName}, Browse`) });
}

/** Links a test login through the screens, from Home back to Home. It becomes the active account. */
export async function linkAccount(
  page: Page,
  serviceName: string,
  loginName: string,
): Promise<void> {
  await openAddAccount(page);
  await signIn(page, getServiceRow(page, serviceName), loginName);
  await expect(page.getByRole('heading', { name: 'Add account' })).toBeHidden();
}
