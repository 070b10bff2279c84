import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Opens an account from Home. */
export async function openLibrary(
  page: Page,
  loginName: string,
  serviceName = 'Flickr',
): Promise<void> {
  await getButton(page, `${loginName}, ${serviceName}`).click();
}

/** Opens Edit from the viewer, and waits for the form. */
export async function openEditor(page: Page): Promise<void> {
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
}
