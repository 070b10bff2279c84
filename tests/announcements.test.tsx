import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { OFFLINE } from '../dev/fake-device/network';
import { buildAlbum, buildPhotos } from '../dev/fake-server/records';
import { buildAlbumData } from '../dev/test-support/offline/offlineHarness';
import { saveAlbumInApp } from '../dev/test-support/offline/screenHelpers';
import { pressButton } from '../dev/test-support/pressButton';
import { renderApp } from '../dev/test-support/renderApp';
import { renderUploadApp } from '../dev/test-support/uploads/renderUploadApp';
import { finishImageLoad, renderViewer } from '../dev/test-support/viewer';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces a toast', async () => {
  await renderViewer();

  await pressButton('Add to stack');

  await screen.findByText('Added to stack');
  expect(announce).toHaveBeenCalledWith('Added to stack');
});

test('announces a lost connection once', async () => {
  const { device } = await renderApp({ route: { name: 'Explore' } });

  await act(() => device.network.setState(OFFLINE));

  expect(announce.mock.calls).toEqual([['You’re offline']]);
});

test('announces that uploads wait for a connection', async () => {
  const { device, enqueuePhotos } = await renderUploadApp();
  await enqueuePhotos({}, {}, {});

  await act(() => device.network.setState(OFFLINE));

  await waitFor(() => expect(announce).toHaveBeenCalledWith('Waiting for a connection'));
});

test('announces the end of the upload queue', async () => {
  const { acceptUploads, enqueuePhotos } = await renderUploadApp();
  acceptUploads();

  await enqueuePhotos({});

  await waitFor(() => expect(announce).toHaveBeenCalledWith('No uploads left'));
});

test('announces a saved album once', async () => {
  const app = await renderApp({ data: buildAlbumData([buildPhotos(3)]) });

  await saveAlbumInApp(app, buildAlbum(1));

  expect(announce.mock.calls).toEqual([['Album 1 is saved for offline']]);
});

test('announces a photo that failed to load', async () => {
  await renderViewer();

  await finishImageLoad(0, 'error');

  await waitFor(() => expect(announce).toHaveBeenCalledWith('The full-size photo didn’t load.'));
});
