import { screen, waitFor } from '@testing-library/react-native';

import type { StoredPhoto } from '../../../dev/fake-server/data';
import { buildAccount, buildAlbum, buildPhoto } from '../../../dev/fake-server/records';
import { buildAlbumData } from '../../../dev/test-support/offline/offlineHarness';
import { getAlbumRoute } from '../../../dev/test-support/offline/screenHelpers';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';
import { renderViewer } from '../../../dev/test-support/viewer';

const account = buildAccount();
const LINK = 'https://photos.test/photos/photo-1';
const ENCODED_LINK = encodeURIComponent(LINK);

async function openShareSheet(overrides: Partial<StoredPhoto> = {}) {
  const photos = [{ ...buildPhoto(1), downloadUrl: '/media/original', ...overrides }];
  const app = await renderViewer({ data: { accounts: [account], photos } });
  await pressButton('Share');
  await screen.findByRole('heading', { name: 'Share photo' });
  return app;
}

async function pressFileAction(name: string): Promise<void> {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}

test.each([
  ['Email', `mailto:?subject=Photo%201&body=Photo%201%0D%0A${ENCODED_LINK}`],
  ['Facebook', `https://www.facebook.com/sharer/sharer.php?u=${ENCODED_LINK}`],
  ['X', `https://x.com/intent/tweet?text=Photo%201&url=${ENCODED_LINK}`],
])('%s receives the photo’s web page', async (target, expectedUrl) => {
  const { device } = await openShareSheet();
  await pressButton(target);
  expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('other apps receive the title and the link', async () => {
  const { device } = await openShareSheet();
  await pressButton('Other apps');
  expect(device.sharing.shareText).toHaveBeenCalledWith(`Photo 1\n${LINK}`, 'Photo 1');
});

test('without a mail app it offers the share sheet', async () => {
  const { device } = await openShareSheet();
  device.links.openUrl.mockRejectedValue(new Error('No handler.'));
  await pressButton('Email');
  await pressButton('Share instead');
  expect(device.sharing.shareText).toHaveBeenCalledWith(`Photo 1\n${LINK}`, 'Photo 1');
});

test('says who can open a non-public photo', async () => {
  await openShareSheet({ privacy: 'family' });
  expect(screen.getByText(/Only its owner’s family can open the link/)).toBeOnTheScreen();
});

test('offers no link targets for a photo without a web page', async () => {
  await openShareSheet({ link: null });
  expect(screen.queryByRole('button', { name: 'Email' })).not.toBeOnTheScreen();
});

test('offers no file when the owner forbids downloads', async () => {
  await openShareSheet({ downloadUrl: null });
  await screen.findByText('Downloads aren’t allowed for this photo.');
  expect(screen.queryByRole('button', { name: 'Share the file' })).not.toBeOnTheScreen();
});

test('saves the downloaded file to the library', async () => {
  const { device } = await openShareSheet();
  await pressFileAction('Save to photo library');
  await screen.findByText('Saved to your photo library');
  const expectedUri = device.fileSystem.getUri('export/Photo-1.jpeg');
  expect(device.sharing.saveToLibrary).toHaveBeenCalledWith(expectedUri);
});

test('shares the downloaded file with its type', async () => {
  const { device } = await openShareSheet();
  await pressFileAction('Share the file');
  const expectedUri = device.fileSystem.getUri('export/Photo-1.jpeg');
  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(expectedUri, 'image/jpeg'),
  );
});

test('a denied library permission leads to the settings', async () => {
  const { device } = await openShareSheet();
  device.sharing.requestSavePermission.mockResolvedValue(false);
  await pressFileAction('Save to photo library');
  await pressButton('Settings');
  expect(device.links.openSettings).toHaveBeenCalled();
});

test('an error page is not saved as a photo', async () => {
  const { device } = await openShareSheet();
  device.fileTransfer.handleDownload = async () => Buffer.from('<html>Sign in to Wi-Fi</html>');
  await pressFileAction('Save to photo library');
  await screen.findByText(/That didn’t work/);
  expect(device.sharing.saveToLibrary).not.toHaveBeenCalled();
});

describe('for an album', () => {
  const album = buildAlbum(1);

  async function openAlbumShareSheet() {
    const data = buildAlbumData([[buildPhoto(1)]]);
    const app = await renderApp({ route: getAlbumRoute(album), data });
    await pressButton(/^Share/);
    await screen.findByRole('heading', { name: 'Share album' });
    return app;
  }

  test('other apps receive the album’s web page', async () => {
    const { device } = await openAlbumShareSheet();
    await pressButton('Other apps');
    expect(device.sharing.shareText).toHaveBeenCalledWith(`Album 1\n${album.link}`, 'Album 1');
  });

  test('no file is offered', async () => {
    await openAlbumShareSheet();
    expect(screen.queryByRole('button', { name: 'Share the file' })).not.toBeOnTheScreen();
  });
});
