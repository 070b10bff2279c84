import { act, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE } from '../../../dev/fake-device/network';
import {
  buildAccount,
  buildPhoto,
  buildPhotos,
  getOwnerFields,
} from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';
import { getPager, renderViewer } from '../../../dev/test-support/viewer';

const account = buildAccount();
const ownPhotos = buildPhotos(2, getOwnerFields(account));

function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

test('adding a photo that is already in the stack changes nothing', async () => {
  const { services } = await renderViewer();
  await pressButton('Add to stack');

  await pressButton('In stack');

  expect(await screen.findByText('Already in stack')).toBeOnTheScreen();
  expect(services.stack.store.getState().items).toHaveLength(1);
});

test('a guest can neither edit nor favourite', async () => {
  await renderViewer();
  expect([queryButton('Edit'), queryButton('Favourite')]).toEqual([null, null]);
});

test('Edit opens the form for an own photo', async () => {
  await renderViewer({ data: { accounts: [account], photos: ownPhotos } });
  await pressButton('Edit');
  expect(await screen.findByDisplayValue('Photo 1')).toBeOnTheScreen();
});

test('another person’s photo has no Edit', async () => {
  await renderViewer({ data: { accounts: [account] } });
  expect(queryButton('Edit')).toBeNull();
});

test('a service that cannot edit has no Edit', async () => {
  const dropbox = buildAccount({ service: 'dropbox' });
  const photos = [buildPhoto(1, getOwnerFields(dropbox))];
  await renderViewer({ data: { accounts: [dropbox], photos } });
  expect(queryButton('Edit')).toBeNull();
});

test('an expired account has Sign in again in place of Edit', async () => {
  const { services } = await renderViewer({ data: { accounts: [account], photos: ownPhotos } });

  await act(() => services.accountStore.markExpired(account.id));

  expect(queryButton('Edit')).toBeNull();
  expect(queryButton('Sign in again')).toBeOnTheScreen();
});

test('offline, Edit gives the reason that it is unavailable', async () => {
  const app = await renderViewer({ data: { accounts: [account], photos: ownPhotos } });
  await pressButton('Add to stack');
  await act(() => app.device.network.setState(OFFLINE));
  const params = { source: { kind: 'stack' }, photoId: 'flickr:photo-1' } as const;
  await app.relaunch({ route: { name: 'Viewer', params } });

  await pressButton('Edit');

  expect(screen.getByText('Go online to edit this photo.')).toBeOnTheScreen();
});

test('Favourite saves the favourite on the service', async () => {
  const { server } = await renderViewer({ data: { accounts: [account] } });

  await pressButton('Favourite');

  await screen.findByText('Added to Favourites');
  expect(queryButton('Favourited')).toBeOnTheScreen();
  expect(server.data.photos[0]?.isFavourite).toBe(true);
});

test('a photo in the loaded Favourites list shows as a favourite in other lists', async () => {
  await renderApp({
    route: { name: 'Library', params: { accountId: account.id } },
    data: { accounts: [account], photos: [{ ...buildPhoto(1), isFavourite: true }] },
  });
  await pressButton('Favourites', 'tab');
  await screen.findByRole('button', { name: 'Photo 1' });
  await pressButton('Back');
  await pressButton(/^Explore/);

  await pressButton('Photo 1');

  expect(await screen.findByRole('button', { name: 'Favourited' })).toBeOnTheScreen();
});

test('a photo opened from Favourites shows as a favourite without a request', async () => {
  const { server } = await renderViewer({
    data: { accounts: [account], photos: [{ ...buildPhoto(1), isFavourite: true }] },
    source: { kind: 'favourites', accountId: account.id },
  });

  expect(queryButton('Favourited')).toBeOnTheScreen();
  expect(server.listRequests('get', '/photos/{id}')).toEqual([]);
});

test('a failed favourite is reported and undone', async () => {
  const { server } = await renderViewer({ data: { accounts: [account] } });
  server.addFault({ kind: 'html', status: 500, path: '/photos/{id}/favourite' });

  await pressButton('Favourite');

  await screen.findByText(/Try again in a moment/);
  expect(await screen.findByRole('button', { name: 'Favourite' })).toBeOnTheScreen();
});

test('unfavouriting in Favourites moves on to the next photo', async () => {
  const photos = buildPhotos(3).map((photo) => ({ ...photo, isFavourite: true }));
  const source = { kind: 'favourites', accountId: account.id } as const;
  await renderViewer({ data: { accounts: [account], photos }, source, photoId: 'flickr:photo-2' });

  await pressButton('Favourited');

  await waitFor(() => expect(getPager()).toHaveAccessibleName('Photo 3'));
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});
