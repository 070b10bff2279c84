import { expect, type Locator, type Page } from '@playwright/test';

import { insertExifSegment, type ExifValues } from '../../dev/test-support/uploads/exifSegment';
import { getButton } from './library';

export type UploadFile = { name: string; mimeType: string; buffer: Buffer };

type Source = 'Library' | 'Files';

/** Passing hundreds of files to the page, and reading them, exceeds the default timeouts. */
const FILE_TIMEOUT = { timeout: 120_000 };

type PhotoOptions = ExifValues & {
  /** The image is noise, which takes about 2 MB per million pixels. */
  width?: number;
};

/** Encodes a JPEG of random pixels in the browser, so that every file has its own hash. */
export async function createPhotoFile(
  page: Page,
  name: string,
  { width = 320, ...exifValues }: PhotoOptions = {},
): Promise<UploadFile> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pixels = Uint8ClampedArray.from(
        { length: size.width * size.height * 4 },
        () => Math.random() * 256,
      );
      canvas.getContext('2d')?.putImageData(new ImageData(pixels, size.width), 0, 0);
      return canvas.toDataURL('image/jpeg', 1);
    },
    { width, height: width * 0.75 },
  );
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name, mimeType: 'image/jpeg', buffer: insertExifSegment(jpeg, exifValues) };
}

/** Presses a source in the composer and answers the file chooser that stands in for it. */
export async function chooseFiles(page: Page, source: Source, files: UploadFile[]): Promise<void> {
  const chooserOpened = page.waitForEvent('filechooser');
  await getButton(page, new RegExp(`^${source},`)).click();
  await (await chooserOpened).setFiles(files, FILE_TIMEOUT);
}

/** Opens the composer from the tab bar and chooses `files`. */
export async function openComposer(
  page: Page,
  files: UploadFile[],
  source: Source = 'Library',
): Promise<void> {
  await page.getByRole('tab', { name: 'Upload' }).click();
  await chooseFiles(page, source, files);
  await expect(page.getByText(/^[\d,]+ originals? ·/)).toBeVisible(FILE_TIMEOUT);
}

export async function choosePrivacy(page: Page, label: string): Promise<void> {
  await getButton(page, /^Who can see this/).click();
  await page.getByRole('radio', { name: label, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function submitComposer(page: Page): Promise<void> {
  await getButton(page, /^Upload [\d,]+ photos?$/).click();
  await expect(page.getByRole('heading', { name: 'Upload', exact: true })).toBeHidden();
}

/** Queues `files` for the active account. Give `title` and `privacy` only where the service has them. */
export async function uploadPhotos(
  page: Page,
  files: UploadFile[],
  { title, privacy }: { title?: string; privacy?: string } = {},
): Promise<void> {
  await openComposer(page, files);
  if (title) await page.getByRole('textbox', { name: 'Title' }).fill(title);
  if (privacy) await choosePrivacy(page, privacy);
  await submitComposer(page);
}

export async function openUploads(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Uploads,/).click();
}

/** The rows of the Uploads screen whose job is done. */
export function getDoneJobs(page: Page): Locator {
  return getButton(page, /, uploaded$/);
}

/**
 * Limits the page's upload speed, so that a transfer lasts long enough to observe or interrupt.
 * Returns the function that lifts the limit, which also resets `navigator.onLine` to true.
 */
export async function throttleUploads(
  page: Page,
  bytesPerSecond: number,
): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  const conditions = { offline: false, latency: 0, downloadThroughput: -1 };
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    ...conditions,
    uploadThroughput: bytesPerSecond,
  });
  return () => session.detach();
}

/** Makes every copy after the first `afterFileCount` hang, until the page reloads. */
export async function stallStaging(
  page: Page,
  { afterFileCount }: { afterFileCount: number },
): Promise<void> {
  await page.evaluate((remainingCount) => {
    // The preview's file system keeps its files in Cache Storage.
    const { put } = Cache.prototype;
    Cache.prototype.put = function (request, response) {
      const isStalled = String(request).includes('uploads') && remainingCount-- <= 0;
      return isStalled ? new Promise(() => undefined) : put.call(this, request, response);
    };
  }, afterFileCount);
}
