import { act, screen, userEvent } from '@testing-library/react-native';

import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { OFFLINE } from '../../../dev/fake-device/network';
import {
  buildAccount,
  buildAlbum,
  buildPhoto,
  buildPhotos,
  getOwnerFields,
} from '../../../dev/fake-server/records';
import {
  buildAlbumData,
  getDirectoryBytes,
} from '../../../dev/test-support/offline/offlineHarness';
import { saveAlbumInApp, setConnection } from '../../../dev/test-support/offline/screenHelpers';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';
import { formatBytes } from '../../../src/utils/formatNumber';

const account = buildAccount();
const album = buildAlbum(1, { accountId: account.id, count: 3 });

function renderStorage({ imageCacheBytes = 0 } = {}) {
  return renderApp({
    route: { name: 'OfflineStorage' },
    data: { accounts: [account], ...buildAlbumData([buildPhotos(3), []], getOwnerFields(account)) },
    prepare: ({ device }) => (device.imageCache.byteCount = imageCacheBytes),
  });
}

test('shows the size of what is on the disk, the thumbnail cache included', async () => {
  const app = await renderStorage({ imageCacheBytes: 40_000 });
  await saveAlbumInApp(app, album);
  await act(() => app.services.offline.cachePolicy.recordViewedPhoto(buildPhoto(9)));

  const diskBytes = getDirectoryBytes(app.device, 'offline') + 40_000;

  expect(screen.getByText(formatBytes(diskBytes))).toBeOnTheScreen();
  expect(screen.getByText('of 500 MB')).toBeOnTheScreen();
});

test('changes the size limit', async () => {
  await renderStorage();

  await pressButton('Size limit, 500 MB');
  await pressButton('2 GB', 'radio');

  expect(await screen.findByText('of 2 GB')).toBeOnTheScreen();
});

test('shows an estimate before it downloads the chosen album', async () => {
  const { device } = await renderStorage();

  await pressButton('Save album for offline');
  await pressButton('Album 1, 3 photos');

  expect(await screen.findByText('3 photos · about 2.7 MB')).toBeOnTheScreen();
  expect(device.fileTransfer.downloadRequests).toEqual([]);
});

test('lists the chosen album once it is saved', async () => {
  await renderStorage();
  await pressButton('Save album for offline');
  await pressButton('Album 1, 3 photos');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Album 1, 3 photos · \d+ KB$/ }),
  ).toBeOnTheScreen();
});

test('filters the albums to choose from by name', async () => {
  await renderStorage();
  await pressButton('Save album for offline');
  await screen.findByRole('button', { name: 'Album 1, 3 photos' });

  await userEvent.type(screen.getByLabelText('Filter albums by name'), '2');

  expect(screen.getByRole('button', { name: 'Album 2, 0 photos' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Album 1, 3 photos' })).toBeNull();
});

test('tells a guest where albums come from', async () => {
  await renderApp({ route: { name: 'OfflineStorage' } });

  await pressButton('Save album for offline');

  expect(await screen.findByText('No albums of your own')).toBeOnTheScreen();
});

test('says that a download continues when online', async () => {
  const app = await renderStorage();
  app.device.fileTransfer.handleDownload = ({ url }) =>
    url.includes('photo-3') ? new Promise(() => {}) : Promise.resolve(createJpegBytes());
  await act(() => app.services.offline.savedAlbums.saveAlbum(album));
  await screen.findByText('2 of 3 · saving');

  await setConnection(app, OFFLINE);

  expect(screen.getByText('2 of 3 · continues when online')).toBeOnTheScreen();
});

test('explains a full disk, and finishes on a retry', async () => {
  const app = await renderStorage();
  app.device.fileSystem.freeByteCount = 0;
  await saveAlbumInApp(app, album);
  await pressButton(/This device is full/);

  app.device.fileSystem.freeByteCount = 1e9;
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Check for changes' })).toBeOnTheScreen();
});

test('removes a saved album', async () => {
  const app = await renderStorage();
  await saveAlbumInApp(app, album);

  await pressButton(/^Album 1, 3 photos/);
  await pressButton('Remove from this device');

  expect(await screen.findByText(/^None yet/)).toBeOnTheScreen();
  expect(getDirectoryBytes(app.device, 'offline/photos')).toBe(0);
});

test('clears the cache after a confirmation, and keeps saved albums', async () => {
  const app = await renderStorage({ imageCacheBytes: 40_000 });
  await saveAlbumInApp(app, album);

  await pressButton('Clear cache');
  await pressButton(/^Clear \d+ KB$/);

  expect(await screen.findByText('Recently viewed 0 KB')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Album 1, 3 photos/ })).toBeOnTheScreen();
});
