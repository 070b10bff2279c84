import { createFakeFileSystem } from '../../../dev/fake-device/fileSystem';
import { createFakeFileTransfer } from '../../../dev/fake-device/fileTransfer';
import { createFakeNetwork, OFFLINE, WIFI } from '../../../dev/fake-device/network';
import {
  createFakeServer,
  FAKE_API_URL,
  type Fault,
} from '../../../dev/fake-server/createFakeServer';
import { monitorUploads } from '../../../src/services/offline/monitorUploads';
import {
  createReachability,
  PROBE_INTERVAL_MS,
  PROBE_TIMEOUT_MS,
  SLOW_REQUEST_MS,
} from '../../../src/services/offline/reachability';

const PHOTOS_URL = `${FAKE_API_URL}/photos?tab=explore`;
const UPLOAD_REQUEST = {
  url: `${FAKE_API_URL}/uploads`,
  path: 'uploads/original.jpg',
  mimeType: 'image/jpeg',
  headers: {},
  fields: {},
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => void jest.useRealTimers());

async function startReachability({
  fault,
  state = WIFI,
}: { fault?: Fault; state?: typeof WIFI } = {}) {
  const server = createFakeServer();
  if (fault) server.addFault(fault);
  const network = createFakeNetwork(state);
  const reachability = createReachability({ apiUrl: FAKE_API_URL, fetch: server.fetch, network });
  await reachability.load();
  const stop = reachability.start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    reachability,
    server,
    network,
    stop,
    isOffline: () => reachability.store.getState().isOffline,
    requestPhotos: () =>
      reachability.fetch(PHOTOS_URL, { method: 'GET' }).then(
        () => 'resolved',
        () => 'rejected',
      ),
  };
}

test('is online when the server answers', async () => {
  const { isOffline } = await startReachability();

  expect(isOffline()).toBe(false);
});

test('is offline without a connection, and sends nothing', async () => {
  const { isOffline, requestPhotos, server } = await startReachability({ state: OFFLINE });

  expect(await requestPhotos()).toBe('rejected');

  expect(isOffline()).toBe(true);
  expect(server.listRequests('get', '/health')).toEqual([]);
  expect(server.listRequests('get', '/photos')).toEqual([]);
});

test.each<[string, Fault]>([
  ['refuses connections', { kind: 'unreachable' }],
  ['never answers', { kind: 'stall' }],
  ['is behind a failing proxy', { kind: 'html', status: 502 }],
  ['is replaced by a captive portal', { kind: 'html', status: 200 }],
])('is offline when the server %s', async (_description, fault) => {
  const { isOffline } = await startReachability({ fault });

  await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS);

  expect(isOffline()).toBe(true);
});

test('stays online when only the photo service is slow', async () => {
  const { isOffline, requestPhotos } = await startReachability({
    fault: { kind: 'stall', path: '/photos' },
  });

  void requestPhotos();
  await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS + PROBE_TIMEOUT_MS);

  expect(isOffline()).toBe(false);
});

test('stays online when the probe times out while another request succeeds', async () => {
  const { isOffline, requestPhotos } = await startReachability({
    fault: { kind: 'stall', path: '/health' },
  });

  await requestPhotos();
  await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS);

  expect(isOffline()).toBe(false);
});

test('stays online when the probe times out while an upload makes progress', async () => {
  const { isOffline, reachability } = await startReachability({ fault: { kind: 'stall' } });
  const fileTransfer = createFakeFileTransfer(createFakeFileSystem());
  const uploadFile = jest.spyOn(fileTransfer, 'uploadFile').mockReturnValue(new Promise(() => {}));
  void monitorUploads(fileTransfer, reachability).uploadFile(UPLOAD_REQUEST);

  uploadFile.mock.lastCall?.[0].onProgress(0.5);
  await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS);

  expect(isOffline()).toBe(false);
});

test('is offline once a captive portal starts to answer in the server’s place', async () => {
  const { isOffline, requestPhotos, server } = await startReachability();
  server.addFault({ kind: 'html', status: 200 });

  await requestPhotos();
  await jest.advanceTimersByTimeAsync(0);

  expect(isOffline()).toBe(true);
});

test('rejects a waiting request once the server proves unreachable', async () => {
  const { requestPhotos, server } = await startReachability();
  server.addFault({ kind: 'stall' });

  const outcome = requestPhotos();
  await jest.advanceTimersByTimeAsync(SLOW_REQUEST_MS + PROBE_TIMEOUT_MS);

  expect(await outcome).toBe('rejected');
});

test('notices unprompted that the server is back', async () => {
  const { isOffline, server } = await startReachability({ fault: { kind: 'unreachable' } });
  expect(isOffline()).toBe(true);

  server.clearFaults();
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(isOffline()).toBe(false);
});

test('is online again when the connection returns', async () => {
  const { isOffline, network } = await startReachability({ state: OFFLINE });

  network.setState(WIFI);
  await jest.advanceTimersByTimeAsync(0);

  expect(isOffline()).toBe(false);
});

test('sends no probe after it has stopped', async () => {
  const { server, stop } = await startReachability({ fault: { kind: 'unreachable' } });

  stop();
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS * 2);

  expect(server.listRequests('get', '/health')).toHaveLength(1);
});
