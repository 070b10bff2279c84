import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { pressButton } from '../../dev/test-support/pressButton';
import { renderApp } from '../../dev/test-support/renderApp';
import { renderUploadApp } from '../../dev/test-support/uploads/renderUploadApp';

const addAppStateListener = jest.mocked(AppState.addEventListener);

async function setAppState(state: AppStateStatus): Promise<void> {
  await act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => addAppStateListener.mockClear());

test('an upload that failed in the background restarts in the foreground', async () => {
  const { device, enqueuePhotos, listJobs } = await renderUploadApp();
  device.fileTransfer.handleUpload = () => Promise.reject(new Error('Connection reset'));
  await setAppState('background');
  await enqueuePhotos({});
  await waitFor(() => expect(listJobs()).toMatchObject([{ state: 'failed' }]));
  device.fileTransfer.handleUpload = () => new Promise(() => undefined);

  await setAppState('active');

  expect(listJobs()).toMatchObject([{ state: 'uploading', attempts: 0 }]);
});

test('"Near me" is enabled after the permission was granted in the system settings', async () => {
  const { device } = await renderApp({
    route: { name: 'Tabs', params: { screen: 'SearchTab' } },
    prepare: ({ device }) => device.location.getPermission.mockResolvedValue('denied'),
  });
  await pressButton('Location');
  await screen.findByRole('button', { name: 'Open settings' });
  device.location.getPermission.mockResolvedValue('granted');

  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Near me' })).toBeEnabled();
});
