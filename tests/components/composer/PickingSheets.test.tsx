import { screen } from '@testing-library/react-native';

import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderUploadApp } from '../../../dev/test-support/uploads/renderUploadApp';
import type { LibraryAccess } from '../../../src/device/photoSources';

async function openBrowsableLibrary(access: LibraryAccess) {
  const changeLimitedAccess = jest.fn(async () => undefined);
  const app = await renderUploadApp({
    route: { name: 'Composer' },
    prepare: ({ device: { photoSources } }) => {
      photoSources.library = {
        kind: 'browsable',
        changeLimitedAccess,
        requestAccess: async () => access,
        listAssets: async () =>
          ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => ({ id: name, name, thumbnailUri: name })),
        getOriginal: async ({ name }) =>
          photoSources.addFile(name, Uint8Array.of(...createJpegBytes(), ...Buffer.from(name))),
      };
    },
  });
  await pressButton(/^Library,/);
  return { ...app, changeLimitedAccess };
}

test('adds the photos that are selected in the library grid, in that order', async () => {
  await openBrowsableLibrary('all');

  await pressButton('c.jpg', 'checkbox');
  await pressButton('a.jpg', 'checkbox');
  await pressButton('Add 2 photos');

  const tiles = await screen.findAllByRole('button', { name: /^Details of/ });
  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual([
    'Details of c.jpg',
    'Details of a.jpg',
  ]);
});

test('lets a user with limited access change it', async () => {
  const { changeLimitedAccess } = await openBrowsableLibrary('limited');

  await pressButton('Change');

  expect(changeLimitedAccess).toHaveBeenCalled();
});

test('links to the settings when library access is denied', async () => {
  const { device } = await openBrowsableLibrary('denied');
  expect(await screen.findByText('Allow access to your photos')).toBeOnTheScreen();

  await pressButton('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('explains a denied camera permission', async () => {
  const { device } = await renderUploadApp({ route: { name: 'Composer' } });
  device.photoSources.nextResult = { status: 'denied' };

  await pressButton(/^Camera,/);

  expect(await screen.findByText('Allow access to the camera')).toBeOnTheScreen();
});

test('says so when a picker fails', async () => {
  const { device } = await renderUploadApp({ route: { name: 'Composer' } });
  device.photoSources.pickFiles = () => Promise.reject(new Error('The picker failed.'));

  await pressButton(/^Files,/);

  expect(await screen.findByText('Those photos couldn’t be opened. Try again.')).toBeOnTheScreen();
});
