import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { io } from 'socket.io-client';

import { CELLULAR } from '../../../dev/fake-device/network';
import { pressButton } from '../../../dev/test-support/pressButton';
import { FIELD_NOTES, renderUploadApp } from '../../../dev/test-support/uploads/renderUploadApp';

jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ on: jest.fn(), disconnect: jest.fn() })),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const renderUploads = () => renderUploadApp({ route: { name: 'Uploads' } });

beforeEach(() => jest.clearAllMocks());

test('offers to upload when the queue is empty', async () => {
  await renderUploads();

  await pressButton('Upload photos');

  expect(await screen.findByText('Choose photos')).toBeOnTheScreen();
});

test('shows the progress of a transfer', async () => {
  const { enqueuePhotos, device } = await renderUploads();
  await enqueuePhotos({ title: 'Otter' });

  await act(() => device.fileTransfer.uploadRequests[0]?.onProgress(0.4));

  expect(screen.getByRole('progressbar', { name: 'Upload of Otter' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('keeps the screen awake only once uploads run, and says why', async () => {
  const { enqueuePhotos } = await renderUploads();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await enqueuePhotos({});

  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.getByText(/The screen stays on/)).toBeOnTheScreen();
});

test('connects to the server by WebSocket while a job is processing', async () => {
  const { enqueuePhotos, acceptUploads } = await renderUploads();
  acceptUploads({ state: 'processing' });

  await enqueuePhotos({});

  expect(await screen.findByText('Flickr is processing it')).toBeOnTheScreen();
  expect(io).toHaveBeenCalledWith(
    'https://api.test',
    expect.objectContaining({ path: '/socket.io', transports: ['websocket'] }),
  );
});

test.each([
  [true, 'Field Notes · Only me · Verified'],
  [false, 'Field Notes · Only me'],
])('says "Verified" only if a hash was compared (%s)', async (isVerified, expectedText) => {
  const { enqueuePhotos, acceptUploads } = await renderUploads();
  acceptUploads({ isVerified });

  await enqueuePhotos({});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the notice of a finished job', async () => {
  const { enqueuePhotos, acceptUploads } = await renderUploads();
  acceptUploads({ notices: ['Sent as a JPEG.'] });

  await enqueuePhotos({});

  expect(await screen.findByText('Sent as a JPEG.')).toBeOnTheScreen();
});

test('counts down to a retry after a 502, and leaves the account active', async () => {
  const { enqueuePhotos, device } = await renderUploads();
  device.fileTransfer.handleUpload = async () => ({
    status: 502,
    headers: {},
    body: '<html></html>',
  });

  await enqueuePhotos({});

  expect(
    await screen.findByText(/^The server had a problem\. Retrying in \d+ s$/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Sign in again')).not.toBeOnTheScreen();
});

test('asks to sign in again after a 401', async () => {
  const { enqueuePhotos, device, server } = await renderUploads();
  server.expireAccount(FIELD_NOTES.id);
  device.fileTransfer.handleUpload = async () => ({ status: 401, headers: {}, body: '' });

  await enqueuePhotos({});

  expect(await screen.findByText('Uploads to Field Notes are paused.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('names the file that was refused', async () => {
  const { enqueuePhotos, acceptUploads } = await renderUploads();
  acceptUploads({ state: 'failed', error: 'Flickr does not take DNG.' });

  await enqueuePhotos({ title: 'River', fileName: 'IMG_7.dng' });

  expect(await screen.findByText('IMG_7.dng: Flickr does not take DNG.')).toBeOnTheScreen();
});

test('retries every failed job', async () => {
  const { enqueuePhotos, acceptUploads, listJobs } = await renderUploads();
  acceptUploads({ state: 'failed', error: 'Your account is full.' });
  await enqueuePhotos({}, {});
  await screen.findByText('2 uploads failed');

  acceptUploads();
  await pressButton('Retry all');

  await waitFor(() => expect(listJobs()).toMatchObject([{ state: 'done' }, { state: 'done' }]));
});

test('pauses and resumes the queue', async () => {
  const { enqueuePhotos, listJobs } = await renderUploads();
  await enqueuePhotos({});

  await pressButton('Pause all');
  expect(await screen.findByText('Paused')).toBeOnTheScreen();

  await pressButton('Resume all');
  await waitFor(() => expect(listJobs()).toMatchObject([{ state: 'uploading' }]));
});

test('cancels everything only after a confirmation', async () => {
  const { enqueuePhotos, listJobs } = await renderUploads();
  await enqueuePhotos({});

  await pressButton('Cancel all');
  expect(listJobs()).toMatchObject([{ state: 'uploading' }]);

  await pressButton('Cancel uploads');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('waits for Wi-Fi on mobile data when Wi-Fi only is on', async () => {
  const { enqueuePhotos, device } = await renderUploads();
  await act(() => device.network.setState(CELLULAR));

  await fireEvent(
    screen.getByRole('switch', { name: 'Upload on Wi-Fi only' }),
    'valueChange',
    true,
  );
  await enqueuePhotos({});

  expect(screen.getAllByText('Waiting for Wi-Fi')).not.toHaveLength(0);
  expect(device.fileTransfer.uploadRequests).toEqual([]);
});

test('opens from the progress indicator above the tab bar', async () => {
  const { enqueuePhotos } = await renderUploadApp();
  await enqueuePhotos({}, {});

  await pressButton('Uploading 1 of 2 · 0%. Open Uploads');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});
