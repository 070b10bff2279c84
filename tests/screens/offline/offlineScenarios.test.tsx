import { act, screen, waitFor } from '@testing-library/react-native';

import { createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { OFFLINE, WIFI } from '../../../dev/fake-device/network';
import { buildAlbum, buildPhoto, buildPhotos } from '../../../dev/fake-server/records';
import { buildAlbumData, listFilePaths } from '../../../dev/test-support/offline/offlineHarness';
import {
  getAlbumRoute,
  listImageUris,
  listTileLabels,
  OFFLINE_BANNER,
  saveAlbumInApp,
  setConnection,
} from '../../../dev/test-support/offline/screenHelpers';
import { pressButton } from '../../../dev/test-support/pressButton';
import type { RenderedApp, TestRoute } from '../../../dev/test-support/renderApp';
import { createUploadRequest } from '../../../dev/test-support/uploads/createUploadRequest';
import { FIELD_NOTES, renderUploadApp } from '../../../dev/test-support/uploads/renderUploadApp';
import { PROBE_TIMEOUT_MS } from '../../../src/services/offline/reachability';
import { formatBytes } from '../../../src/utils/formatNumber';

const LARGE_UPLOAD_BYTES = 50_000_000;

const account = FIELD_NOTES;
const album = buildAlbum(1, { accountId: account.id });

async function renderWithSavedAlbum(route?: TestRoute) {
  const app = await renderUploadApp({ route, data: buildAlbumData([buildPhotos(3)]) });
  await saveAlbumInApp(app, album);
  return app;
}

const listJobs = ({ services }: RenderedApp) => services.uploadQueue.store.getState().jobs;
const listJobStates = (app: RenderedApp) => listJobs(app).map(({ state }) => state);

describe('after an update has moved the document directory', () => {
  const NEW_ROOT_URI = 'file:///new-container/.lightstack/';

  async function relaunchInNewDirectory(): Promise<RenderedApp> {
    const app = await renderWithSavedAlbum();
    await act(() => app.services.stack.addItem(buildPhoto(9, { accountId: account.id })));
    await saveAlbumInApp(app, null);
    await setConnection(app, OFFLINE);
    await app.enqueuePhotos({}, {});
    app.acceptUploads();
    app.device.fileSystem.rootUri = NEW_ROOT_URI;
    return app.relaunch({ route: getAlbumRoute(album) });
  }

  test('a saved album displays offline', async () => {
    await relaunchInNewDirectory();

    await waitFor(() => expect(listTileLabels()).toHaveLength(3));
    expect(listImageUris()).toEqual(Array(3).fill(expect.stringContaining(NEW_ROOT_URI)));
  });

  test('queued uploads finish once online', async () => {
    const app = await relaunchInNewDirectory();

    await setConnection(app, WIFI);

    await waitFor(() => expect(listJobStates(app)).toEqual(['done', 'done']));
  });

  test('storage holds only relative paths', async () => {
    const { device } = await relaunchInNewDirectory();

    const jsonPaths = listFilePaths(device, 'offline').filter((path) => path.endsWith('.json'));
    const fileTexts = await Promise.all(jsonPaths.map((path) => device.fileSystem.readText(path)));
    const storedText = [...fileTexts, ...device.keyValueStore.values.values()].join();

    expect(storedText).toContain('offline/photos/');
    expect(storedText).not.toContain('file:');
  });
});

describe('when the server accepts connections but never answers', () => {
  async function relaunchWithStalledServer(route?: TestRoute): Promise<RenderedApp> {
    const app = await renderWithSavedAlbum();
    await act(() => app.services.stack.addItem(buildPhoto(2, { accountId: account.id })));
    app.server.addFault({ kind: 'stall' });
    return app.relaunch({ route });
  }

  test('a saved album and its photos open without awaiting a request', async () => {
    await relaunchWithStalledServer(getAlbumRoute(album));

    await pressButton('Photo 3');

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
    expect(listImageUris('viewer-page-2')).toContainEqual(expect.stringMatching(/^file:.*large/));
  });

  test('the stack opens', async () => {
    await relaunchWithStalledServer({ name: 'Tabs', params: { screen: 'StackTab' } });

    expect(await screen.findByRole('button', { name: /^Photo 2/ })).toBeOnTheScreen();
  });

  test('the banner appears', async () => {
    await relaunchWithStalledServer();

    expect(
      await screen.findByText(OFFLINE_BANNER, {}, { timeout: PROBE_TIMEOUT_MS * 3 }),
    ).toBeOnTheScreen();
  });
});

test('an upload stays queued while the server is unreachable', async () => {
  const app = await renderWithSavedAlbum();
  app.server.addFault({ kind: 'unreachable' });
  await act(() => app.services.reachability.checkServer());

  await app.enqueuePhotos({});

  expect(listJobStates(app)).toEqual(['queued']);
  expect(app.device.fileTransfer.uploadRequests).toEqual([]);
});

test('a 50 MB upload that fails four times and is cancelled leaves no copy', async () => {
  const app = await renderWithSavedAlbum({ name: 'OfflineStorage' });
  const { fileSystem, fileTransfer } = app.device;
  const countCopies = () =>
    [...fileSystem.files.values()].filter(({ length }) => length === LARGE_UPLOAD_BYTES).length;
  fileTransfer.handleUpload = () => Promise.reject(new Error('The connection was reset.'));
  const sourceUri = 'file:///card/large.jpg';
  fileSystem.externalFiles.set(sourceUri, createJpegBytes(LARGE_UPLOAD_BYTES));
  const request = createUploadRequest({ accountId: account.id, byteCount: LARGE_UPLOAD_BYTES });
  await act(() => app.services.uploadQueue.enqueue([{ sourceUri, isTemporary: false, request }]));
  const jobId = listJobs(app)[0]?.id ?? '';

  for (let attempt = 1; attempt <= 4; attempt += 1) {
    if (attempt > 1) await act(() => app.services.uploadQueue.retryJob(jobId));
    await waitFor(() => expect(fileTransfer.uploadRequests).toHaveLength(attempt));
    await waitFor(() => expect(listJobStates(app)).toEqual(['failed']));
    expect(countCopies()).toBe(1);
  }
  await act(() => app.services.uploadQueue.cancelJob(jobId));
  await pressButton('Clear cache');
  await pressButton(/^Clear \d+ KB$/);

  await screen.findByText('Cache cleared');
  await waitFor(() => expect(countCopies()).toBe(0));
  const diskBytes = [...fileSystem.files.values()].reduce((total, { length }) => total + length, 0);
  expect(screen.getByText(formatBytes(diskBytes))).toBeOnTheScreen();
});
