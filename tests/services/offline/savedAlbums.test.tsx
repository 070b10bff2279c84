import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { OFFLINE, WIFI } from '../../../dev/fake-device/network';
import { getSessionToken } from '../../../dev/fake-server/data';
import {
  buildAccount,
  buildAlbum,
  buildPhoto,
  buildPhotos,
} from '../../../dev/fake-server/records';
import {
  buildAlbumData,
  createOfflineHarness,
  getSummary,
  launchServices,
  listFilePaths,
  saveAlbum,
  waitUntil,
  type OfflineHarness,
} from '../../../dev/test-support/offline/offlineHarness';
import { getManifestId } from '../../../src/services/offline/manifests';
import { DiskFullError, RESERVED_DISK_BYTES } from '../../../src/services/offline/photoCache';
import { readSavedPhotos } from '../../../src/services/offline/readSavedPhotos';

const [album, otherAlbum] = [buildAlbum(1), buildAlbum(2)];
const [first, second, third] = [buildPhoto(1), buildPhoto(2), buildPhoto(3)];
const ALBUM_SOURCE = { kind: 'album', accountId: null, albumId: album.id } as const;

/** Starts saving an album of three photos, and returns once the first two are on disk. */
async function saveUntilThirdPhoto(): Promise<OfflineHarness> {
  const harness = await createOfflineHarness(buildAlbumData([[first, second, third]]));
  const { fileTransfer } = harness.device;
  fileTransfer.handleDownload = ({ url }) =>
    url === third.largeUrl ? new Promise(() => {}) : Promise.resolve(createJpegBytes());
  await harness.savedAlbums.saveAlbum(album);
  await waitUntil(() => getSummary(harness.services, album)?.savedCount === 2);
  fileTransfer.handleDownload = async () => createJpegBytes();
  fileTransfer.downloadRequests.length = 0;
  return harness;
}

function listLargeDownloads({ device }: OfflineHarness): string[] {
  return device.fileTransfer.downloadRequests
    .map(({ url }) => url)
    .filter((url) => url.includes('2048'));
}

test('saves all 1,200 photos of an album once each, in order, above the size limit', async () => {
  const photos = buildPhotos(1200);
  const harness = await createOfflineHarness(buildAlbumData([[...photos, first]]));
  await harness.cachePolicy.setLimit(100_000);
  await saveAlbum(harness.services, album);
  harness.device.network.setState(OFFLINE);

  const { services } = await launchServices(harness);

  expect(await readSavedPhotos(services.offline, ALBUM_SOURCE)).toEqual(photos);
});

test('stores a photo of two albums once, and keeps it until both are removed', async () => {
  const harness = await createOfflineHarness(buildAlbumData([[first, second], [second]]));
  await saveAlbum(harness.services, album);
  await saveAlbum(harness.services, otherAlbum);
  expect(listLargeDownloads(harness)).toEqual([first.largeUrl, second.largeUrl]);

  await harness.savedAlbums.removeAlbum(getManifestId(album));
  expect(harness.listCachedPhotoIds()).toEqual([second.id]);

  await harness.savedAlbums.removeAlbum(getManifestId(otherAlbum));
  expect(listFilePaths(harness.device, 'offline')).toEqual([]);
});

describe('an unfinished download', () => {
  test('reports its progress', async () => {
    const { services } = await saveUntilThirdPhoto();

    expect(getSummary(services, album)).toMatchObject({
      status: 'saving',
      savedCount: 2,
      photoCount: 3,
    });
  });

  test('leaves no file when it is cancelled', async () => {
    const { savedAlbums, device } = await saveUntilThirdPhoto();

    await savedAlbums.removeAlbum(getManifestId(album));

    expect(listFilePaths(device, 'offline')).toEqual([]);
  });

  test('pauses offline, and then fetches only the missing photo', async () => {
    const harness = await saveUntilThirdPhoto();
    harness.device.network.setState(OFFLINE);
    expect(getSummary(harness.services, album)?.status).toBe('paused');

    harness.device.network.setState(WIFI);

    await waitUntil(() => getSummary(harness.services, album)?.status === 'saved');
    expect(listLargeDownloads(harness)).toEqual([third.largeUrl]);
  });

  test('resumes after a restart', async () => {
    const harness = await launchServices(await saveUntilThirdPhoto());

    await waitUntil(() => getSummary(harness.services, album)?.status === 'saved');

    expect(listLargeDownloads(harness)).toEqual([third.largeUrl]);
  });
});

describe('a failure', () => {
  test('of one photo saves the others, and the album does not count as saved', async () => {
    const { services, device } = await createOfflineHarness(
      buildAlbumData([[first, second, third]]),
    );
    device.fileTransfer.handleDownload = async ({ url }) => {
      if (url === second.largeUrl) throw new Error('The status is 404.');
      return createJpegBytes();
    };

    await saveAlbum(services, album);

    expect(getSummary(services, album)).toMatchObject({ status: 'failed', savedCount: 2 });
  });

  test('that does not recur needs no action', async () => {
    const { services, device } = await createOfflineHarness(buildAlbumData([buildPhotos(3)]));
    jest
      .spyOn(device.fileTransfer, 'handleDownload')
      .mockRejectedValueOnce(new Error('The connection was reset.'));

    await saveAlbum(services, album);

    expect(getSummary(services, album)?.status).toBe('saved');
  });

  test('of every download stops before it has tried the whole album', async () => {
    const { services, device } = await createOfflineHarness(buildAlbumData([buildPhotos(100)]));
    device.fileTransfer.handleDownload = () => Promise.reject(new Error('The status is 503.'));

    await saveAlbum(services, album);

    expect(device.fileTransfer.downloadRequests.length).toBeLessThan(20);
  });

  test('from a full disk stops the download and names the reason', async () => {
    const { services, device } = await createOfflineHarness(buildAlbumData([buildPhotos(3)]));
    device.fileSystem.freeByteCount = RESERVED_DISK_BYTES - 1;

    await saveAlbum(services, album);

    expect(getSummary(services, album)).toMatchObject({
      status: 'failed',
      error: expect.any(DiskFullError),
    });
    expect(device.fileTransfer.downloadRequests).toEqual([]);
  });

  test('from an expired sign-in is retried once the user signs in again', async () => {
    const account = buildAccount();
    const ownAlbum = buildAlbum(1, { accountId: account.id });
    const { server, services } = await createOfflineHarness({
      accounts: [account],
      ...buildAlbumData([[first]]),
    });
    server.expireAccount(account.id);
    await saveAlbum(services, ownAlbum);
    expect(getSummary(services, ownAlbum)?.status).toBe('failed');

    server.data.accounts = [account];
    await services.accountStore.saveAccount(account, getSessionToken(account.id));

    await waitUntil(() => getSummary(services, ownAlbum)?.status !== 'saving');
    expect(getSummary(services, ownAlbum)?.status).toBe('saved');
  });

  test('to reach the server pauses the download instead of failing it', async () => {
    const { services, server } = await createOfflineHarness(buildAlbumData([buildPhotos(3)]));
    await services.reachability.checkServer();
    server.addFault({ kind: 'unreachable' });

    await saveAlbum(services, album);

    expect(getSummary(services, album)?.status).toBe('paused');
  });
});

describe('updating a saved album', () => {
  test('adds and removes what changed', async () => {
    const harness = await createOfflineHarness(buildAlbumData([[first, second]]));
    await saveAlbum(harness.services, album);
    harness.server.data.photosByCollectionId[album.id] = [third, second];

    await harness.savedAlbums.updateAlbum(getManifestId(album));

    expect(await readSavedPhotos(harness.services.offline, ALBUM_SOURCE)).toEqual([third, second]);
    expect(harness.isCached(first)).toBe(false);
    expect(listLargeDownloads(harness)).toHaveLength(3);
  });

  test('keeps every photo when the listing fails', async () => {
    const harness = await createOfflineHarness(buildAlbumData([[first, second]]));
    await saveAlbum(harness.services, album);
    harness.server.addFault({ kind: 'html', status: 502, path: '/albums/{id}/photos' });

    await harness.savedAlbums.updateAlbum(getManifestId(album));

    expect(getSummary(harness.services, album)).toMatchObject({
      status: 'saved',
      savedCount: 2,
      error: expect.any(Error),
    });
  });
});

describe('the saved stack', () => {
  async function saveStack(): Promise<OfflineHarness> {
    const harness = await createOfflineHarness(buildAlbumData([[first]]));
    await harness.services.stack.addItem(first);
    await saveAlbum(harness.services, null);
    return harness;
  }

  test('gains a photo that is added to the stack', async () => {
    const harness = await saveStack();

    await harness.services.stack.addItem(second);

    await waitUntil(() => getSummary(harness.services, null)?.status === 'saved');
    expect(harness.listCachedPhotoIds()).toEqual([first.id, second.id]);
  });

  test('loses a photo that is removed from the stack while offline', async () => {
    const harness = await saveStack();
    harness.device.network.setState(OFFLINE);

    await harness.services.stack.removeItem(first.id);

    await waitUntil(() => getSummary(harness.services, null)?.status === 'saved');
    expect(harness.listCachedPhotoIds()).toEqual([]);
  });

  test('does not replace an album’s full record with its abridged one', async () => {
    const harness = await saveStack();
    await saveAlbum(harness.services, album);

    await harness.savedAlbums.updateAlbum(getManifestId(null));

    expect(await readSavedPhotos(harness.services.offline, ALBUM_SOURCE)).toEqual([first]);
  });
});
