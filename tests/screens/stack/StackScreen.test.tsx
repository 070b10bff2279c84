import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildAccount,
  buildAlbum,
  buildPhoto,
  buildPhotos,
} from '../../../dev/fake-server/records';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp } from '../../../dev/test-support/renderApp';
import { loadServices } from '../../../dev/test-support/testServices';
import type { StackTarget } from '../../../src/services/stack/stackItem';
import type { Account } from '../../../src/types/api';

const ROW_HEIGHT = 78;

function renderStack(targets: StackTarget[], accounts: Account[] = []) {
  return renderApp({
    route: { name: 'Tabs', params: { screen: 'StackTab' } },
    data: { accounts, albums: [buildAlbum(1)] },
    async prepare({ device }) {
      const { stack } = await loadServices(device);
      for (const target of targets) await stack.addItem(target);
    },
  });
}

function getTitles({ services }: Awaited<ReturnType<typeof renderStack>>) {
  return services.stack.store.getState().items.map((item) => item.title);
}

test('an empty stack says how to fill it', async () => {
  await renderStack([]);

  expect(await screen.findByText('Long-press any photo to add it here.')).toBeOnTheScreen();
});

test('groups photos and albums under headings', async () => {
  await renderStack([buildAlbum(1), buildPhoto(1)]);

  expect(await screen.findByRole('heading', { name: 'Photos' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Albums' })).toBeOnTheScreen();
});

test('an item names its source', async () => {
  await renderStack([buildPhoto(1)]);

  const item = await screen.findByTestId('stack-item');

  expect(await within(item).findByText('Night Walks · Flickr')).toBeOnTheScreen();
});

test('Undo puts a removed item back at its position', async () => {
  const app = await renderStack(buildPhotos(3));
  await pressButton('Remove Photo 2');

  await pressButton('Undo');

  expect(getTitles(app)).toEqual(['Photo 1', 'Photo 2', 'Photo 3']);
});

test('clears the stack only after confirmation', async () => {
  const app = await renderStack(buildPhotos(2));

  await pressButton('Clear stack');
  expect(getTitles(app)).toHaveLength(2);

  await pressButton('Remove all');
  expect(await screen.findByText('Your stack is empty')).toBeOnTheScreen();
});

test('dragging a handle reorders the items', async () => {
  const app = await renderStack(buildPhotos(3));
  await screen.findByText('Photo 1');

  await act(() =>
    fireGestureHandler(getByGestureTestId(`drag-handle-${buildPhoto(1).id}`), [
      { translationY: 0 },
      { translationY: 4 },
      { translationY: ROW_HEIGHT * 2 },
    ]),
  );

  expect(getTitles(app)).toEqual(['Photo 2', 'Photo 3', 'Photo 1']);
});

test('a screen reader action reorders the items', async () => {
  const app = await renderStack(buildPhotos(2));
  const item = await screen.findByRole('button', { name: /^Photo 1/ });

  await fireEvent(item, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

  expect(getTitles(app)).toEqual(['Photo 2', 'Photo 1']);
});

test('an item opens with the account that marked it, not the active one', async () => {
  const studio = buildAccount({ displayName: 'Studio' });
  const { server } = await renderStack(
    [buildAlbum(1, { accountId: studio.id })],
    [buildAccount(), studio],
  );

  await pressButton(/^Album 1/);

  await waitFor(() =>
    expect(server.listRequests('get', '/albums/{id}/photos')).toMatchObject([
      { query: { account: studio.id } },
    ]),
  );
});

test('a private item outlives its account and says that it needs a sign-in', async () => {
  const account = buildAccount();
  const photo = buildPhoto(1, { accountId: account.id, privacy: 'private' });
  const { services } = await renderStack([photo], [account]);

  await act(() => services.accountStore.removeAccount(account.id));

  expect(await screen.findByText('Sign in to open · Flickr')).toBeOnTheScreen();
});
