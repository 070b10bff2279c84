import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto, buildPhotos } from '../../../dev/fake-server/records';
import { renderApp } from '../../../dev/test-support/renderApp';

const route = { name: 'Explore' } as const;
const MALFORMED_REPLY = { path: '/photos', kind: 'html', status: 200 } as const;

function findTile(name: string) {
  return screen.findByRole('button', { name });
}

async function pullToRefresh() {
  await act(() => screen.getByTestId('photo-grid').props.refreshControl.props.onRefresh());
}

test('shows the first page of photos', async () => {
  await renderApp({ route });

  expect(await findTile('Photo 1')).toBeOnTheScreen();
});

test('shows the empty state when there are no photos', async () => {
  await renderApp({ route, data: { photos: [] } });

  expect(await screen.findByText('Nothing to explore yet')).toBeOnTheScreen();
});

test('loads the photos on Try again after a failure', async () => {
  const { server } = await renderApp({
    route,
    prepare: (environment) => environment.server.addFault(MALFORMED_REPLY),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.clearFaults();

  await fireEvent.press(retryButton);

  expect(await findTile('Photo 1')).toBeOnTheScreen();
});

test('keeps the loaded photos and offers a retry when a later page fails', async () => {
  const { server } = await renderApp({ route, data: { photos: buildPhotos(120) } });
  await findTile('Photo 1');
  server.addFault(MALFORMED_REPLY);

  await fireEvent(screen.getByTestId('photo-grid'), 'endReached');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(await findTile('Photo 1')).toBeOnTheScreen();
});

test('pull-to-refresh shows new photos', async () => {
  const { server } = await renderApp({ route });
  await findTile('Photo 1');
  server.data.photos = [buildPhoto(99)];

  await pullToRefresh();

  expect(await findTile('Photo 99')).toBeOnTheScreen();
});

test('a failed refresh keeps the photos and shows a toast', async () => {
  const { server } = await renderApp({ route });
  await findTile('Photo 1');
  server.addFault(MALFORMED_REPLY);

  await pullToRefresh();

  await waitFor(() => expect(screen.getByTestId('toast')).toBeOnTheScreen());
  expect(await findTile('Photo 1')).toBeOnTheScreen();
});

test('a long-press marks the tile with a haptic tick', async () => {
  const { device } = await renderApp({ route });

  await fireEvent(await findTile('Photo 1'), 'longPress');

  expect(await findTile('Photo 1, in stack')).toBeOnTheScreen();
  expect(device.haptics.playTick).toHaveBeenCalledTimes(1);
});

test('the screen reader action unmarks a marked tile', async () => {
  await renderApp({ route });
  await fireEvent(await findTile('Photo 1'), 'longPress');

  await fireEvent(await findTile('Photo 1, in stack'), 'accessibilityAction');

  expect(await findTile('Photo 1')).toBeOnTheScreen();
});
