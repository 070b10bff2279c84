import { act, screen, waitFor } from '@testing-library/react-native';

import { OFFLINE, WIFI } from '../../../dev/fake-device/network';
import {
  buildAccount,
  buildAlbum,
  buildPhoto,
  buildPhotos,
  getOwnerFields,
} from '../../../dev/fake-server/records';
import { buildAlbumData, getSummary } from '../../../dev/test-support/offline/offlineHarness';
import {
  getAlbumRoute,
  listImageUris,
  listTileLabels,
  OFFLINE_BANNER,
  relaunchOffline,
  saveAlbumInApp,
  setConnection,
} from '../../../dev/test-support/offline/screenHelpers';
import { pressButton } from '../../../dev/test-support/pressButton';
import { renderApp, type RenderedApp, type TestRoute } from '../../../dev/test-support/renderApp';

const album = buildAlbum(1);
const ALBUM_DATA = buildAlbumData([buildPhotos(3)]);
const EXPLORE: TestRoute = { name: 'Explore' };

function viewPhoto({ services }: RenderedApp, index: number): Promise<void> {
  return act(() => services.offline.cachePolicy.recordViewedPhoto(buildPhoto(index)));
}

describe('an album screen', () => {
  test('saves the album and says so', async () => {
    await renderApp({ route: getAlbumRoute(album), data: ALBUM_DATA });

    await pressButton('Save album for offline');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Saved for offline' })).toBeOnTheScreen();
  });

  test('keeps a late photo in the viewer when the connection returns', async () => {
    const app = await renderApp({ data: buildAlbumData([buildPhotos(120)]) });
    await saveAlbumInApp(app, album);
    const source = { kind: 'album', accountId: null, albumId: album.id } as const;
    const { server, services } = await relaunchOffline(app, {
      name: 'Viewer',
      params: { source, photoId: buildPhoto(100).id },
    });
    await screen.findByText('100 of 120');

    await setConnection(app, WIFI);

    await waitFor(() => expect(server.listRequests('get', '/albums/{id}/photos')).toHaveLength(2));
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    expect(screen.getByText('100 of 120')).toBeOnTheScreen();
  });

  test('updates its saved copy on pull-to-refresh', async () => {
    const app = await renderApp({
      route: getAlbumRoute(album),
      data: buildAlbumData([buildPhotos(1)]),
    });
    await saveAlbumInApp(app, album);
    app.server.data.photosByCollectionId[album.id] = buildPhotos(2);

    await act(screen.getByTestId('photo-grid').props.refreshControl.props.onRefresh);

    await waitFor(() => expect(getSummary(app.services, album)?.savedCount).toBe(2));
  });

  test('shows saved files while online too', async () => {
    const app = await renderApp({ data: ALBUM_DATA });
    await saveAlbumInApp(app, album);

    await app.relaunch({ route: getAlbumRoute(album) });

    await waitFor(() => expect(listTileLabels()).toHaveLength(3));
    expect(listImageUris()).toEqual(Array(3).fill(expect.stringMatching(/^file:/)));
  });
});

describe('offline', () => {
  test('a grid lists only the photos that can be opened', async () => {
    const app = await renderApp({ route: EXPLORE });
    await screen.findByRole('button', { name: 'Photo 1' });
    await viewPhoto(app, 2);

    await relaunchOffline(app, EXPLORE);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    await waitFor(() => expect(listTileLabels()).toEqual(['Photo 2']));
  });

  test('a grid with nothing saved loads by itself once the connection returns', async () => {
    const app = await renderApp({
      route: EXPLORE,
      prepare: ({ device }) => device.network.setState(OFFLINE),
    });
    await screen.findByText('Not available offline');

    await setConnection(app, WIFI);

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('an account’s albums are only the saved ones', async () => {
    const account = buildAccount();
    const ownerFields = getOwnerFields(account);
    const app = await renderApp({
      route: { name: 'Library', params: { accountId: account.id } },
      data: { accounts: [account], ...buildAlbumData([buildPhotos(1), []], ownerFields) },
    });
    await saveAlbumInApp(app, buildAlbum(1, { ...ownerFields, accountId: account.id, count: 1 }));
    await pressButton('Albums', 'tab');
    await screen.findByRole('button', { name: /^Album 2/ });

    await setConnection(app, OFFLINE);

    expect(screen.getByRole('button', { name: 'Album 1, 1 photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Album 2/ })).toBeNull();
  });

  test('Home opens a saved album', async () => {
    const app = await renderApp({ data: ALBUM_DATA });
    await saveAlbumInApp(app, album);
    await relaunchOffline(app);

    await pressButton('Album 1, 3 photos');

    await waitFor(() => expect(listTileLabels()).toEqual(['Photo 1', 'Photo 2', 'Photo 3']));
  });

  test('Home lists viewed photos that no stored page holds', async () => {
    const app = await renderApp();
    await viewPhoto(app, 99);
    await relaunchOffline(app);

    await pressButton('Recently viewed, 1 photo');

    await waitFor(() => expect(listTileLabels()).toEqual(['Photo 99']));
  });

  test('Home explains itself when nothing is saved', async () => {
    await renderApp({ prepare: ({ device }) => device.network.setState(OFFLINE) });

    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Explore, / })).toBeNull();
  });
});

describe('at launch', () => {
  test('the last first page shows before any request returns', async () => {
    const app = await renderApp({ route: EXPLORE });
    await screen.findByRole('button', { name: 'Photo 1' });
    app.server.addFault({ kind: 'stall' });

    await app.relaunch({ route: EXPLORE });

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('the stored page is then refreshed', async () => {
    const app = await renderApp({ route: EXPLORE });
    await screen.findByRole('button', { name: 'Photo 1' });
    app.server.data.photos = [buildPhoto(7)];

    await app.relaunch({ route: EXPLORE });

    await waitFor(() => expect(listTileLabels()).toEqual(['Photo 7']));
  });
});
