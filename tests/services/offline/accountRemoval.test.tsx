import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { buildAccount, buildAlbum, buildPhoto } from '../../../dev/fake-server/records';
import {
  buildAlbumData,
  createOfflineHarness,
  listFilePaths,
  saveAlbum,
} from '../../../dev/test-support/offline/offlineHarness';
import { queryKeys } from '../../../src/services/api/queryKeys';

const account = buildAccount();
const otherAccount = buildAccount({ displayName: 'Studio' });
const photo = buildPhoto(1, { accountId: account.id });

async function createHarness() {
  const harness = await createOfflineHarness({
    accounts: [account, otherAccount],
    ...buildAlbumData([[buildPhoto(2)]]),
  });
  return {
    ...harness,
    removeAccount: () => harness.services.accountStore.removeAccount(account.id),
  };
}

describe('removing an account', () => {
  test('deletes its viewed photos, saved albums and stored pages', async () => {
    const { cachePolicy, device, removeAccount, services, storedPages } = await createHarness();
    await cachePolicy.recordViewedPhoto(photo);
    await saveAlbum(services, buildAlbum(1, { accountId: account.id }));
    await storedPages.savePage(queryKeys.albumList(account.id), {
      items: [],
      nextPageToken: null,
      totalCount: 0,
    });

    await removeAccount();

    expect(listFilePaths(device, 'offline')).toEqual([]);
  });

  test('clears the image library’s cache', async () => {
    const { device, removeAccount } = await createHarness();
    device.imageCache.byteCount = 5000;

    await removeAccount();

    expect(device.imageCache.byteCount).toBe(0);
  });

  test('deletes the file that was last shared', async () => {
    const { device, removeAccount } = await createHarness();
    await device.fileSystem.writeText('export/Photo-1.jpeg', 'image');

    await removeAccount();

    expect(listFilePaths(device, 'export')).toEqual([]);
  });

  test('keeps another account’s copy of the same photo', async () => {
    const { cachePolicy, index, removeAccount } = await createHarness();
    await cachePolicy.recordViewedPhoto(photo);
    await cachePolicy.recordViewedPhoto({ ...photo, accountId: otherAccount.id });

    await removeAccount();

    expect(index.listEntries().map((entry) => entry.accountId)).toEqual([otherAccount.id]);
  });

  test('keeps its stack items', async () => {
    const { removeAccount, services } = await createHarness();
    await services.stack.addItem(photo);
    await saveAlbum(services, null);

    await removeAccount();

    expect(services.stack.store.getState().items).toHaveLength(1);
  });

  test('discards a photo that was downloading at that moment', async () => {
    const { cachePolicy, device, removeAccount } = await createHarness();
    device.fileTransfer.handleDownload = async () => {
      await removeAccount();
      return createJpegBytes();
    };

    await cachePolicy.recordViewedPhoto(photo);

    expect(listFilePaths(device, 'offline')).toEqual([]);
  });
});
