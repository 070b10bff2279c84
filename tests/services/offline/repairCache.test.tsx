import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { OFFLINE } from '../../../dev/fake-device/network';
import { buildAlbum, buildPhotos } from '../../../dev/fake-server/records';
import {
  buildAlbumData,
  createOfflineHarness,
  getSummary,
  launchServices,
  listFilePaths,
  saveAlbum,
  waitUntil,
} from '../../../dev/test-support/offline/offlineHarness';
import { loadServices } from '../../../dev/test-support/testServices';

const album = buildAlbum(1);

async function createSavedAlbum() {
  const harness = await createOfflineHarness(buildAlbumData([buildPhotos(3)]));
  await saveAlbum(harness.services, album);
  const paths = listFilePaths(harness.device, 'offline/photos');
  const deleteOneImage = () =>
    harness.device.fileSystem.deleteFile(paths.find((path) => path.endsWith('large.jpg')) ?? '');
  return { ...harness, paths, deleteOneImage };
}

test('a missing file makes its album incomplete', async () => {
  const harness = await createSavedAlbum();
  await harness.deleteOneImage();
  harness.device.network.setState(OFFLINE);

  const { services } = await launchServices(harness);

  expect(getSummary(services, album)).toMatchObject({ status: 'paused', savedCount: 2 });
});

test('a missing file of a saved album is downloaded again', async () => {
  const harness = await createSavedAlbum();
  await harness.deleteOneImage();

  const { services, device } = await launchServices(harness);

  await waitUntil(() => getSummary(services, album)?.status === 'saved');
  expect(listFilePaths(device, 'offline/photos')).toHaveLength(harness.paths.length);
});

test('orphaned and partial files are deleted', async () => {
  const harness = await createSavedAlbum();
  harness.device.fileSystem.files.set('offline/photos/orphan.large.jpg', createJpegBytes());
  harness.device.fileSystem.files.set('offline/photos/next.large.jpg.partial', createJpegBytes());

  const { device } = await launchServices(harness);

  expect(listFilePaths(device, 'offline/photos')).toEqual(harness.paths);
});

test('a damaged index is rebuilt from the files, without a connection', async () => {
  const harness = await createSavedAlbum();
  const { values } = harness.device.keyValueStore;
  [...values.keys()]
    .filter((key) => key.startsWith('offline/index'))
    .forEach((key) => values.set(key, '{"vers'));
  harness.device.network.setState(OFFLINE);

  const { services } = await launchServices(harness);

  expect(getSummary(services, album)).toMatchObject({ status: 'saved', savedCount: 3 });
});

test('a damaged manifest leaves its photos as recently viewed ones', async () => {
  const harness = await createSavedAlbum();
  const [manifestPath = ''] = listFilePaths(harness.device, 'offline/albums');
  await harness.device.fileSystem.writeText(manifestPath, '{"version":1,"value":{}}');

  const { services, index } = await launchServices(harness);

  expect(getSummary(services, album)).toBeUndefined();
  expect(index.listEntries()).toHaveLength(3);
});

test('the launch does not list the photo directory', async () => {
  const { device } = await createSavedAlbum();
  const listFiles = jest.spyOn(device.fileSystem, 'listFiles');

  await loadServices(device);

  expect(listFiles).not.toHaveBeenCalledWith('offline/photos');
});
