import { expect, type Page, type ViewportSize } from '@playwright/test';
import path from 'node:path';
import { listAccessibilityViolations } from '../support/accessibility';
import { REPOSITORY_DIRECTORY } from '../support/settings';

type Display = { viewport: ViewportSize; fontScale?: number };

const DEFAULT_DISPLAY: Display = { viewport: { width: 390, height: 844 } };
const DISPLAYS: Record<string, Display> = {
  'phone-390': DEFAULT_DISPLAY,
  'phone-large-text': { ...DEFAULT_DISPLAY, fontScale: 2 },
  'phone-320': { viewport: { width: 320, height: 568 } },
  'phone-landscape': { viewport: { width: 844, height: 390 } },
  'tablet-portrait': { viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 } },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Between them, these two cover both palettes and both layouts. */
const AUDITED_VARIANTS = ['phone-390-light', 'tablet-landscape-dark'];

const LAYOUT_DELAY_MS = 500;
const IMAGE_FADE_DELAY_MS = 200;
const IMAGE_TIMEOUT_MS = 3000;
const JPEG_QUALITY = 92;

const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

async function applyDisplay(page: Page, { viewport, fontScale = 1 }: Display): Promise<void> {
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => globalThis.setPreviewFontScale(scale), fontScale);
  await waitForRender(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
}

/** The first frame delivers the browser's events, and the second shows what React made of them. */
async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Has a timeout, because a loading or offline state may never load its images. */
async function waitForImages(page: Page): Promise<void> {
  const imagesLoaded = page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...Array.from(document.images)
        .filter((image) => !image.complete && image.checkVisibility())
        .map((image) => image.decode()),
    ]),
  );
  await Promise.race([imagesLoaded, page.waitForTimeout(IMAGE_TIMEOUT_MS)]);
  await page.waitForTimeout(IMAGE_FADE_DELAY_MS);
}

/**
 * Saves the current screen as `screenshots/<variant>/<screenName>.jpg` for every display and colour
 * scheme, checks its accessibility, then restores the display. One visit serves all variants, as
 * rotation would.
 */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  await expect(page.getByTestId('toast')).toBeHidden();
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    const colorSchemes = COLOR_SCHEMES.filter((scheme) =>
      variantPattern.test(`${displayName}-${scheme}`),
    );
    if (colorSchemes.length === 0) continue;
    await applyDisplay(page, display);
    await waitForImages(page);
    for (const colorScheme of colorSchemes) {
      await applyColorScheme(page, colorScheme);
      await captureVariant(page, screenName, `${displayName}-${colorScheme}`);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await applyDisplay(page, DEFAULT_DISPLAY);
}

async function captureVariant(page: Page, screenName: string, variant: string): Promise<void> {
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots', variant, `${screenName}.jpg`),
    // A PNG would take three times as long.
    quality: JPEG_QUALITY,
  });
  if (AUDITED_VARIANTS.includes(variant)) {
    expect.soft(await listAccessibilityViolations(page), `${screenName} in ${variant}`).toEqual([]);
  }
}
