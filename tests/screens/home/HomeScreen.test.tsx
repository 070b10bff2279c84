import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildPhoto,
  buildPhotos,
  getOwnerFields,
} from '../../../dev/fake-server/records';
import { renderApp, TABLET_WINDOW } from '../../../dev/test-support/renderApp';

const fieldNotes = buildAccount();
const studio = buildAccount({ displayName: 'Studio' });
const data = {
  accounts: [fieldNotes, studio],
  photos: [buildPhoto(1, getOwnerFields(fieldNotes)), buildPhoto(2, getOwnerFields(studio))],
};

test('a guest is offered Add account', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Add account' })).toBeOnTheScreen();
});

test('the Explore tile opens the public photos', async () => {
  await renderApp();

  await fireEvent.press(await screen.findByRole('button', { name: /^Explore, / }));

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('a guest’s Home prefetches the first screen of Explore and no more', async () => {
  const photos = buildPhotos(50);
  const { device } = await renderApp({ data: { photos } });

  await screen.findByRole('button', { name: 'Popular: Photo 2' });

  expect(device.imageCache.prefetchedUrls).toContain(photos[0]?.renditions[1]?.url);
  expect(device.imageCache.prefetchedUrls.length).toBeLessThan(photos.length);
});

test('Home prefetches no images for an account', async () => {
  const { device } = await renderApp({ data: { ...data, photos: buildPhotos(50) } });

  await screen.findByRole('button', { name: 'Popular: Photo 2' });

  expect(device.imageCache.prefetchedUrls).toEqual([]);
});

test('an account’s tile opens its photos', async () => {
  await renderApp({ data });

  await fireEvent.press(await screen.findByRole('button', { name: 'Studio, Flickr' }));

  expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
});

test('the tablet’s sidebar sets the active account', async () => {
  const { services } = await renderApp({ data, window: TABLET_WINDOW });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Studio, Flickr' }));

  expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
  expect(services.accountStore.store.getState().activeAccountId).toBe(studio.id);
});

test('Search and Upload are hidden while a social account is active', async () => {
  await renderApp({ data: { accounts: [buildAccount({ service: 'instagram' })] } });

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(['Home', 'Stack', 'Settings']);
});

test('popular photos that failed to load can be retried', async () => {
  await renderApp({
    prepare: ({ server }) =>
      server.addFault({ kind: 'html', status: 500, path: '/photos', count: 1 }),
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Popular: Photo 2' })).toBeOnTheScreen();
});
