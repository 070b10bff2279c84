import type { Page } from '@playwright/test';

import { openExplore, openTab } from './support/browsing';
import { expect, test } from './support/fixtures';
import { seedStack } from './support/seedStack';
import { getStackItems, stackPhotos } from './support/stack';
import { dragBy } from './support/touch';

const ROW_HEIGHT = 78;

async function relaunchOnStack(page: Page) {
  await page.reload();
  await openTab(page, 'Stack');
}

test('acceptance 2: a long-pressed photo is in the stack, also after a restart', async ({
  page,
}) => {
  await openExplore(page);
  const titles = await stackPhotos(page, 1);

  await openTab(page, 'Stack');
  await expect(getStackItems(page)).toHaveCount(1);

  await relaunchOnStack(page);
  await expect(getStackItems(page)).toHaveCount(1);
  await expect(getStackItems(page)).toContainText(titles);
});

test('acceptance 3: "Email all" opens the composer with three links', async ({ page }) => {
  const openedUrls: string[] = [];
  await page.exposeFunction('open', (url: string) => openedUrls.push(url));
  await openExplore(page);
  await stackPhotos(page, 3);
  await openTab(page, 'Stack');

  await page.getByRole('button', { name: 'Email all' }).tap();

  await expect.poll(() => openedUrls).toEqual([expect.stringMatching(/^mailto:/)]);
  const body = new URL(openedUrls[0] ?? '').searchParams.get('body');
  expect(new Set(body?.match(/https?:\S+\/photos\/\S+/g)).size).toBe(3);
});

test('a dragged item keeps its new position after a restart', async ({ page }) => {
  await openExplore(page);
  const [first = '', second = '', third = ''] = await stackPhotos(page, 3);
  await openTab(page, 'Stack');

  await dragBy(page.getByTestId(/^drag-handle/).first(), { x: 0, y: ROW_HEIGHT * 2 });

  await relaunchOnStack(page);
  await expect(getStackItems(page)).toContainText([second, third, first]);
});

test.describe('a stack of 2,000 items', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await seedStack(page, 2000);
    await relaunchOnStack(page);
    await expect(getStackItems(page).first()).toContainText('Photo 1');
  });

  test('scrolls to its end with a bounded number of rows', async ({ page }) => {
    await getStackItems(page).first().hover();

    await page.mouse.wheel(0, 2000 * ROW_HEIGHT);

    await expect(page.getByText('Photo 2000', { exact: true })).toBeInViewport();
    expect(await getStackItems(page).count()).toBeLessThan(60);
  });

  test('scrolls while a dragged item rests at the edge, and drops it there', async ({ page }) => {
    const getTitle = (index: number) => page.getByText(`Photo ${index}`, { exact: true });
    await page.getByTestId('drag-handle-flickr:photo-1').hover();
    await page.mouse.down();

    await page.mouse.move(360, 720, { steps: 40 });
    await expect(getTitle(2)).toBeHidden();
    await page.mouse.move(360, 400, { steps: 5 });
    await page.mouse.up();

    await expect(page.getByRole('button', { name: /^Photo 1,/ })).toBeInViewport();
    await relaunchOnStack(page);
    await expect(getStackItems(page).first()).toContainText('Photo 2');
  });
});

test('the stack shows its thumbnails after a restart without a network', async ({
  page,
  network,
}) => {
  await openExplore(page);
  await stackPhotos(page, 1);
  await openTab(page, 'Stack');
  const thumbnail = getStackItems(page).locator('img').last();
  await expect(thumbnail).toHaveAttribute('src', /^blob:/);

  await network.disconnect();
  await relaunchOnStack(page);

  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});

test('no request to the server carries a stack item', async ({ page }) => {
  await openExplore(page);
  const apiRequests: string[] = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET' || /flickr(:|%3A)/.test(request.url())) {
      apiRequests.push(request.url());
    }
  });

  await stackPhotos(page, 2);
  await relaunchOnStack(page);

  await expect(getStackItems(page)).toHaveCount(2);
  expect(apiRequests).toEqual([]);
});
