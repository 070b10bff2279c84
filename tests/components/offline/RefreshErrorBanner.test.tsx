import { screen, waitFor } from '@testing-library/react-native';

import { buildAlbum, buildPhoto, buildPhotos } from '../../../dev/fake-server/records';
import { buildAlbumData } from '../../../dev/test-support/offline/offlineHarness';
import { getAlbumRoute, listTileLabels } from '../../../dev/test-support/offline/screenHelpers';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp, type RenderedApp } from '../../../dev/test-support/renderApp';

const route = getAlbumRoute(buildAlbum(1));

async function storeFirstPage(): Promise<RenderedApp> {
  const app = await renderApp({ route, data: buildAlbumData([buildPhotos(1)]) });
  await screen.findByRole('button', { name: 'Photo 1' });
  return app;
}

async function relaunchWithFailedRefresh(): Promise<RenderedApp> {
  const app = await storeFirstPage();
  app.server.addFault({ kind: 'html', status: 500, path: '/albums/{id}/photos', count: 1 });
  return app.relaunch({ route });
}

test('a stored page stays, with a notice, when its refresh fails', async () => {
  await relaunchWithFailedRefresh();

  expect(await screen.findByText('This list couldn’t be refreshed.')).toBeOnTheScreen();
  expect(listTileLabels()).toEqual(['Photo 1']);
});

test('Try again replaces the stored page', async () => {
  const { server } = await relaunchWithFailedRefresh();
  server.data.photosByCollectionId[buildAlbum(1).id] = [buildPhoto(7)];

  await pressButton('Try again');

  await waitFor(() => expect(listTileLabels()).toEqual(['Photo 7']));
});

test('the stored page of a deleted album is withdrawn', async () => {
  const app = await storeFirstPage();
  Object.assign(app.server.data, buildAlbumData([]));

  await app.relaunch({ route });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(listTileLabels()).toEqual([]);
});
