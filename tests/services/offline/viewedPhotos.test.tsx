import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { getSessionToken } from '../../../dev/fake-server/data';
import {
  buildAccount,
  buildAlbum,
  buildPhoto,
  buildPhotoDetails,
  buildPhotos,
} from '../../../dev/fake-server/records';
import {
  buildAlbumData,
  createOfflineHarness,
  getDirectoryBytes,
  launchServices,
  listFilePaths,
  saveAlbum,
  type OfflineHarness,
} from '../../../dev/test-support/offline/offlineHarness';
import { getOfflineId, sumBytes } from '../../../src/services/offline/cacheEntry';
import type { Photo } from '../../../src/types/api';

const IMAGE_BYTES = 100_000;
/** Each photo has two images, so this limit holds two photos and not three. */
const TWO_PHOTO_LIMIT_BYTES = IMAGE_BYTES * 5;

const [first, second, third] = [buildPhoto(1), buildPhoto(2), buildPhoto(3)];

async function createHarness(...parameters: Parameters<typeof createOfflineHarness>) {
  const harness = await createOfflineHarness(...parameters);
  harness.device.fileTransfer.handleDownload = async () => createJpegBytes(IMAGE_BYTES);
  return harness;
}

async function viewPhotos({ cachePolicy }: OfflineHarness, photos: Photo[]): Promise<void> {
  for (const photo of photos) await cachePolicy.recordViewedPhoto(photo);
}

beforeEach(() => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
});
afterEach(() => void jest.restoreAllMocks());

describe('a viewed photo', () => {
  test('is saved as its large image and a thumbnail, never the original', async () => {
    const harness = await createHarness();

    await viewPhotos(harness, [first]);

    expect(harness.device.fileTransfer.downloadRequests.map(({ url }) => url)).toEqual([
      'https://images.test/photo-1-2048.jpg',
      'https://images.test/photo-1-640.jpg',
    ]);
  });

  test('is copied from the image library’s cache instead of being downloaded again', async () => {
    const harness = await createHarness();
    const { fileSystem, fileTransfer, imageCache } = harness.device;
    imageCache.fileUrisByUrl.set(first.largeUrl, 'file:///cache/1');
    fileSystem.externalFiles.set('file:///cache/1', createJpegBytes());

    await viewPhotos(harness, [first]);

    expect(harness.isCached(first)).toBe(true);
    expect(fileTransfer.downloadRequests.map(({ url }) => url)).not.toContain(first.largeUrl);
  });

  test('is downloaded when the image library has just evicted its file', async () => {
    const harness = await createHarness();
    harness.device.imageCache.fileUrisByUrl.set(first.largeUrl, 'file:///cache/missing');

    await viewPhotos(harness, [first]);

    expect(harness.isCached(first)).toBe(true);
  });

  test('resolves to its thumbnail only where that covers the size', async () => {
    const harness = await createHarness();
    await viewPhotos(harness, [first]);
    const findUri = (width: number) =>
      harness.photoCache.findImageUri(getOfflineId(first), { width, height: 300 });

    expect(findUri(640)).toMatch(/thumbnail\.jpg$/);
    expect(findUri(641)).toMatch(/large\.jpg$/);
  });

  test('is downloaded once when it is viewed twice at the same time', async () => {
    const harness = await createHarness();

    await Promise.all([viewPhotos(harness, [first]), viewPhotos(harness, [first])]);

    expect(harness.device.fileTransfer.downloadRequests).toHaveLength(2);
  });

  test('keeps its details through a later view without them, and a restart', async () => {
    const harness = await createHarness();
    const details = buildPhotoDetails({ ...first, exif: { Make: 'Fujifilm' } });
    await harness.cachePolicy.recordViewedPhoto(first, details);
    await viewPhotos(harness, [first]);

    const { photoCache } = await launchServices(harness);

    expect(await photoCache.readRecord(getOfflineId(first))).toEqual({ photo: first, details });
  });

  test('replaces its files when the service has replaced the photo', async () => {
    const harness = await createHarness();
    await viewPhotos(harness, [first]);
    const oldPaths = listFilePaths(harness.device, 'offline/photos');

    await viewPhotos(harness, [{ ...first, width: first.height, height: first.width }]);

    const newPaths = listFilePaths(harness.device, 'offline/photos');
    expect(newPaths).toHaveLength(oldPaths.length);
    expect(newPaths.filter((path) => oldPaths.includes(path))).toEqual([]);
  });

  test('is fetched from our server with its own account’s token', async () => {
    const account = buildAccount();
    const harness = await createHarness({ accounts: [account] });

    await viewPhotos(harness, [buildPhoto(1, { accountId: account.id, largeUrl: '/media/1' })]);

    expect(harness.device.fileTransfer.downloadRequests.map(({ headers }) => headers)).toEqual([
      { Authorization: `Bearer ${getSessionToken(account.id)}` },
      undefined,
    ]);
  });

  test('is not stored when the response is an error page', async () => {
    const harness = await createHarness();
    harness.device.fileTransfer.handleDownload = async ({ url }) =>
      url === first.largeUrl ? createJpegBytes() : new TextEncoder().encode('<html>Sign in</html>');

    await expect(viewPhotos(harness, [first])).rejects.toThrow('is not an image');

    expect(harness.isCached(first)).toBe(false);
    expect(listFilePaths(harness.device, 'offline')).toEqual([]);
  });
});

describe('the size limit', () => {
  test('evicts the photo that was viewed longest ago', async () => {
    const harness = await createHarness();
    await harness.cachePolicy.setLimit(TWO_PHOTO_LIMIT_BYTES);

    await viewPhotos(harness, [first, second, first, third]);

    expect(harness.listCachedPhotoIds()).toEqual([first.id, third.id]);
  });

  test('evicts at once when it is lowered', async () => {
    const harness = await createHarness();
    await viewPhotos(harness, [first, second, third]);

    await harness.cachePolicy.setLimit(TWO_PHOTO_LIMIT_BYTES);

    expect(harness.listCachedPhotoIds()).toEqual([second.id, third.id]);
    expect(getDirectoryBytes(harness.device, 'offline/photos')).toBe(
      sumBytes(harness.index.listEntries()),
    );
  });

  test('survives a restart', async () => {
    const harness = await createHarness();
    await harness.cachePolicy.setLimit(TWO_PHOTO_LIMIT_BYTES);

    const { cachePolicy } = await launchServices(harness);

    expect(cachePolicy.store.getState().limitBytes).toBe(TWO_PHOTO_LIMIT_BYTES);
  });

  test('clears an image cache that has outgrown its share', async () => {
    const { cachePolicy, device } = await createHarness();
    device.imageCache.byteCount = TWO_PHOTO_LIMIT_BYTES / 2;

    await cachePolicy.setLimit(TWO_PHOTO_LIMIT_BYTES);

    expect(device.imageCache.byteCount).toBe(0);
  });

  test('stops the download of viewed photos while saved albums fill it', async () => {
    const harness = await createHarness(buildAlbumData([buildPhotos(3)]));
    await harness.cachePolicy.setLimit(TWO_PHOTO_LIMIT_BYTES);
    await saveAlbum(harness.services, buildAlbum(1));
    harness.device.fileTransfer.downloadRequests.length = 0;

    await viewPhotos(harness, [buildPhoto(4)]);

    expect(harness.device.fileTransfer.downloadRequests).toEqual([]);
  });
});

describe('clearing the cache', () => {
  test('deletes viewed photos and keeps saved albums', async () => {
    const harness = await createHarness(buildAlbumData([[first]]));
    await saveAlbum(harness.services, buildAlbum(1));
    await viewPhotos(harness, [first, second]);

    await harness.cachePolicy.clearCache();

    expect(harness.listCachedPhotoIds()).toEqual([first.id]);
  });

  test('keeps the files of the stack and of queued uploads', async () => {
    const { cachePolicy, device } = await createHarness();
    await device.fileSystem.writeText('stack/thumbnail.jpg', 'image');
    await device.fileSystem.writeText('uploads/original.jpg', 'image');

    await cachePolicy.clearCache();

    expect([...device.fileSystem.files.keys()]).toEqual([
      'stack/thumbnail.jpg',
      'uploads/original.jpg',
    ]);
  });
});
