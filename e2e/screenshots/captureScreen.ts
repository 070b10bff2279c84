import { expect, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';
import { listAccessibilityViolations } from '../support/accessibility';
import { REPOSITORY_DIRECTORY } from '../support/settings';

const VIEWPORTS = {
  'phone-320': { width: 320, height: 568 },
  'phone-390': { width: 390, height: 844 },
  'phone-landscape': { width: 844, height: 390 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Between them, these two cover both palettes and both layouts. */
const AUDITED_VARIANTS = ['phone-390-light', 'tablet-landscape-dark'];

/** Covers sheet animations and the images' fade. */
const SETTLE_DELAY_MS = 400;
const RESIZE_DELAY_MS = 300;
const IMAGE_TIMEOUT_MS = 3000;

const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

const variants = Object.entries(VIEWPORTS)
  .flatMap(([device, viewport]) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${device}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  )
  .filter(({ name }) => variantPattern.test(name));

async function applyVariant(page: Page, viewport: ViewportSize, colorScheme: 'light' | 'dark') {
  await page.setViewportSize(viewport);
  // react-native-web misses a change of colour scheme that arrives while a resize renders.
  await page.waitForTimeout(RESIZE_DELAY_MS);
  await page.emulateMedia({ colorScheme });
}

/** Waits for images up to a timeout, because a loading or offline state may never load them. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const imagesLoaded = page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...Array.from(document.images, (image) => image.decode()),
    ]),
  );
  await Promise.race([imagesLoaded, page.waitForTimeout(IMAGE_TIMEOUT_MS)]);
}

/**
 * Saves the current screen as `screenshots/<variant>/<screenName>.png` for every device size and
 * colour scheme, checks its accessibility, then restores the viewport. One visit serves all
 * variants, as rotation would.
 */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  const initialViewport = page.viewportSize();
  for (const { name, viewport, colorScheme } of variants) {
    await applyVariant(page, viewport, colorScheme);
    await waitUntilSettled(page);
    await page.screenshot({
      path: path.join(REPOSITORY_DIRECTORY, 'screenshots', name, `${screenName}.png`),
    });
    if (AUDITED_VARIANTS.includes(name)) {
      expect.soft(await listAccessibilityViolations(page), `${screenName} in ${name}`).toEqual([]);
    }
  }
  if (initialViewport) await applyVariant(page, initialViewport, 'light');
}
