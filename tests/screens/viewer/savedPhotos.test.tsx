import { act, screen, waitFor } from '@testing-library/react-native';

import { WIFI } from '../../../dev/fake-device/network';
import { buildPhoto, buildPhotoDetails } from '../../../dev/fake-server/records';
import { relaunchOffline, setConnection } from '../../../dev/test-support/offline/screenHelpers';
import { pressButton } from '../../../dev/test-support/pressButton';
import type { RenderedApp, TestRoute } from '../../../dev/test-support/renderApp';
import { finishImageLoad, renderViewer } from '../../../dev/test-support/viewer';
import { getOfflineId } from '../../../src/services/offline/cacheEntry';
import type { Photo, PhotoDetails } from '../../../src/types/api';

const photo = buildPhoto(1);
const camera = { ...buildPhotoDetails(photo).camera, model: 'X-T5' };

function getViewerRoute({ accountId, id }: Photo): TestRoute {
  return { name: 'Viewer', params: { source: { kind: 'explore', accountId }, photoId: id } };
}

function savePhoto(app: RenderedApp, savedPhoto: Photo, details?: PhotoDetails): Promise<void> {
  return act(() => app.services.offline.cachePolicy.recordViewedPhoto(savedPhoto, details));
}

function readRecord({ services }: RenderedApp) {
  return services.offline.photoCache.readRecord(getOfflineId(photo));
}

test('a photo is saved with its details once its large image has loaded', async () => {
  const app = await renderViewer({ data: { photos: [{ ...photo, camera }] } });
  await pressButton('Info');

  await finishImageLoad(0, 'load');

  await waitFor(async () => expect((await readRecord(app))?.details?.camera).toEqual(camera));
});

test('a saved photo that its service no longer has is evicted', async () => {
  const app = await renderViewer();
  await savePhoto(app, photo);
  app.server.data.photos = [];

  await pressButton('Info');

  await waitFor(async () => expect(await readRecord(app)).toBeNull());
});

test('saved details never offer a download that the owner has since forbidden', async () => {
  const app = await renderViewer();
  await savePhoto(app, photo, buildPhotoDetails({ ...photo, downloadUrl: '/media/original' }));
  app.server.addFault({ kind: 'stall', path: '/photos/{id}' });
  await app.relaunch({ route: getViewerRoute(photo) });

  await pressButton('Share');

  expect(await screen.findByRole('button', { name: 'Share the file' })).toBeDisabled();
});

describe('offline', () => {
  async function openSavedPhoto(details?: PhotoDetails): Promise<RenderedApp> {
    const app = await renderViewer({ data: { photos: [{ ...photo, camera }] } });
    await savePhoto(app, photo, details);
    return relaunchOffline(app, getViewerRoute(photo));
  }

  test('the info panel shows the saved details', async () => {
    await openSavedPhoto(buildPhotoDetails({ ...photo, camera }));

    await pressButton('Info');

    expect(await screen.findByText('X-T5')).toBeOnTheScreen();
  });

  test('the info panel says why details that were never loaded are missing', async () => {
    await openSavedPhoto();

    await pressButton('Info');

    expect(await screen.findByText(/load when you’re back online/)).toBeOnTheScreen();
  });

  test('the info panel loads its details when the connection returns', async () => {
    const app = await openSavedPhoto();
    await pressButton('Info');
    await screen.findByText(/load when you’re back online/);

    await setConnection(app, WIFI);

    expect(await screen.findByText('X-T5')).toBeOnTheScreen();
  });

  test('a large image that failed loads again when the connection returns', async () => {
    const app = await openSavedPhoto();
    await finishImageLoad(0, 'error');

    await setConnection(app, WIFI);

    expect(await screen.findByTestId('viewer-image-0')).toBeOnTheScreen();
  });
});
