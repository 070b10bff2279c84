import { createFakeFileSystem } from '../../../dev/fake-device/fileSystem';
import { createFakeFileTransfer, createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { createFakeKeyValueStore } from '../../../dev/fake-device/keyValueStore';
import { createFakeNetwork, WIFI } from '../../../dev/fake-device/network';
import { buildPhoto } from '../../../dev/fake-server/records';
import { createStackStore } from '../../../src/services/stack/stackStore';
import { createStackThumbnails } from '../../../src/services/stack/stackThumbnails';

const photo = buildPhoto(1);

async function createStackWithPhoto() {
  const fileSystem = createFakeFileSystem();
  const device = {
    fileSystem,
    fileTransfer: createFakeFileTransfer(fileSystem),
    network: createFakeNetwork(),
  };
  const getAccounts = () => [];
  const stack = createStackStore({ keyValueStore: createFakeKeyValueStore(), getAccounts });
  const stackThumbnails = createStackThumbnails({
    ...device,
    stack,
    getAccounts,
    getImageRequest: (uri) => ({ uri }),
  });
  await stack.addItem(photo);
  const getThumbnailPath = () => stack.store.getState().items[0]?.thumbnailPath;
  return { device, stack, stackThumbnails, getThumbnailPath };
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

test('saves an item’s thumbnail on the device', async () => {
  const { device, stackThumbnails, getThumbnailPath } = await createStackWithPhoto();

  await stackThumbnails.saveThumbnail(photo.id);

  expect([...device.fileSystem.files.keys()]).toEqual([getThumbnailPath()]);
});

test('saves a thumbnail that failed once the connection returns', async () => {
  const { device, stackThumbnails, getThumbnailPath } = await createStackWithPhoto();
  device.fileTransfer.handleDownload = () => Promise.reject(new Error('offline'));
  stackThumbnails.start();
  await flushPromises();

  device.fileTransfer.handleDownload = async () => createJpegBytes();
  device.network.setState(WIFI);
  await flushPromises();

  expect(getThumbnailPath()).toMatch(/^stack\//);
});

test('repair deletes the thumbnail of a removed item', async () => {
  const { device, stack, stackThumbnails } = await createStackWithPhoto();
  await stackThumbnails.saveThumbnail(photo.id);
  await stack.removeItem(photo.id);

  await stackThumbnails.repairThumbnails();

  expect(device.fileSystem.files.size).toBe(0);
});

test('repair forgets a thumbnail whose file is missing', async () => {
  const { device, stackThumbnails, getThumbnailPath } = await createStackWithPhoto();
  await stackThumbnails.saveThumbnail(photo.id);
  device.fileSystem.files.clear();

  await stackThumbnails.repairThumbnails();

  expect(getThumbnailPath()).toBeNull();
});
