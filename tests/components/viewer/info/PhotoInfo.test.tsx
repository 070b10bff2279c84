import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { StoredPhoto } from '../../../../dev/fake-server/data';
import { buildPhoto } from '../../../../dev/fake-server/records';
import { pressButton } from '../../../../dev/test-support/pressButton';
import { dragPager, renderViewer } from '../../../../dev/test-support/viewer';

const PHOTO: StoredPhoto = {
  ...buildPhoto(1),
  caption: 'Taken from the <east> bank',
  tags: ['bridge', 'São Paulo'],
  takenAt: '2023-11-30T16:09:00',
  takenAtOffset: '-08:00',
  lat: 51.48,
  lon: 0,
  privacy: 'friends',
  exif: { 'White balance': 'Daylight' },
  camera: {
    model: 'X-T5',
    lens: '23 mm F2',
    aperture: 'f/8',
    shutter: '4 s',
    iso: '200',
    focalLength: '23 mm',
  },
  albums: [{ id: 'flickr:album-1', title: 'Cincinnati' }],
  groups: [{ id: 'flickr:group-1', name: 'Bridges' }],
  licence: { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
};

async function openInfo(photo: StoredPhoto = PHOTO) {
  const app = await renderViewer({ data: { photos: [photo] } });
  await pressButton('Info');
  return app;
}

test('requests no details until it is opened by a drag up', async () => {
  const { server } = await renderViewer({ data: { photos: [PHOTO] } });
  expect(server.listRequests('get', '/photos/{id}')).toHaveLength(0);

  await dragPager(0, -200);

  expect(await screen.findByText('X-T5 · 23 mm F2')).toBeOnTheScreen();
});

test('makes one request, for the metadata only', async () => {
  const { server } = await openInfo();

  await screen.findByText('X-T5 · 23 mm F2');

  expect(server.listRequests('get', '/photos/{id}')).toMatchObject([
    { query: { metadata_only: 'true' } },
  ]);
});

test('shows the photo’s description, settings, collections and licence', async () => {
  await openInfo();
  await screen.findByText('ƒ/8');
  for (const text of [
    PHOTO.caption,
    'São Paulo',
    'Friends',
    'Cincinnati',
    'Bridges',
    'CC BY 4.0',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows the camera’s local time without applying its offset', async () => {
  await openInfo();
  expect(await screen.findByText('30 November 2023, 16:09')).toBeOnTheScreen();
});

test('keeps the pin of a photo on the prime meridian', async () => {
  await openInfo();
  expect(await screen.findByLabelText(/^Map with a pin at 51\.4800° N/)).toBeOnTheScreen();
});

test('a photo without metadata has no map and says that it has no camera data', async () => {
  await openInfo(buildPhoto(1));
  expect(await screen.findByText('No camera data')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Map with a pin/)).not.toBeOnTheScreen();
});

test('expands to all the camera data', async () => {
  await openInfo();
  await pressButton('All camera data');
  expect(screen.getByText('Daylight')).toBeOnTheScreen();
});

test('a tag opens its search', async () => {
  const { server } = await openInfo();
  await userEvent.press(await screen.findByRole('link', { name: 'São Paulo' }));
  await waitFor(() =>
    expect(server.listRequests('get', '/search')[0]?.query.q).toContain('São Paulo'),
  );
});

test('the owner opens their page', async () => {
  const { server } = await openInfo();
  await userEvent.press(await screen.findByRole('link', { name: /Night Walks/ }));
  await waitFor(() =>
    expect(server.listRequests('get', '/people/{id}')[0]?.id).toBe(PHOTO.ownerId),
  );
});

test('links to the photo’s page on its service', async () => {
  const { device } = await openInfo();
  await userEvent.press(await screen.findByRole('link', { name: 'View on Flickr' }));
  expect(device.links.openUrl).toHaveBeenCalledWith(PHOTO.link);
});

test('failed details can be requested again', async () => {
  const { server } = await renderViewer({ data: { photos: [PHOTO] } });
  server.addFault({ kind: 'html', status: 500, path: '/photos/{id}', count: 1 });
  await pressButton('Info');

  await pressButton('Try again');

  expect(await screen.findByText('ƒ/8')).toBeOnTheScreen();
});
