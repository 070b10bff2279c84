import { createFakeFileSystem } from '../../../dev/fake-device/fileSystem';
import { createFakeFileTransfer, createJpegBytes } from '../../../dev/fake-device/fileTransfer';
import { createUploadRequest } from '../../../dev/test-support/uploads/createUploadRequest';
import type { FileUploadResponse } from '../../../src/device/fileTransfer';
import { createApiClient } from '../../../src/services/api/apiClient';
import { createHttpUploadTransport } from '../../../src/services/uploads/httpUploadTransport';
import { createUploadJob, type UploadRequest } from '../../../src/services/uploads/uploadJob';

const API_URL = 'https://api.test';

const createErrorBody = (code: string, message: string) => JSON.stringify({ code, message });

function createTransport(request: Partial<UploadRequest> = {}) {
  const job = createUploadJob(createUploadRequest(request), {
    id: 'job-1',
    position: 1,
    createdAt: 0,
    localPath: 'uploads/job-1',
  });
  const fileSystem = createFakeFileSystem();
  fileSystem.files.set(job.localPath, createJpegBytes());
  const fileTransfer = createFakeFileTransfer(fileSystem);
  const fetch = jest.fn<Promise<Response>, [url: string, init: RequestInit]>();
  const connection = { apiUrl: API_URL, getSessionToken: () => 'token' };
  const api = createApiClient({ ...connection, fetch, onUnauthorized: jest.fn() });
  const transport = createHttpUploadTransport({
    ...connection,
    api,
    fileTransfer,
    watchTickets: jest.fn(),
  });

  function sendFile(response: Partial<FileUploadResponse> = {}) {
    fileTransfer.handleUpload = async () => ({ status: 200, headers: {}, body: '{}', ...response });
    return transport.sendFile(job, { signal: new AbortController().signal, onProgress: jest.fn() });
  }
  return { transport, job, fileTransfer, fetch, sendFile };
}

describe('sendFile', () => {
  it('sends the job id as the idempotency key, with the token of its account', async () => {
    const { sendFile, fileTransfer } = createTransport();
    await sendFile();

    expect(fileTransfer.uploadRequests).toMatchObject([
      {
        url: `${API_URL}/uploads?account=field-notes`,
        headers: { 'Idempotency-Key': 'job-1', Authorization: 'Bearer token' },
      },
    ]);
  });

  it('sends text unchanged, lists as JSON and no null field', async () => {
    const fileName = 'Größe 東京 📷 #1+50%.jpg';
    const { sendFile, fileTransfer } = createTransport({ fileName, tags: ['New York'] });
    await sendFile();

    const fields = fileTransfer.uploadRequests[0]?.fields;
    expect(fields).toMatchObject({ fileName, tags: '["New York"]', albumIds: '[]' });
    expect(fields).not.toHaveProperty('lat');
  });

  it.each([
    [502, '<html>Bad gateway</html>', { kind: 'transient' }],
    [408, '', { kind: 'transient' }],
    [401, createErrorBody('account_expired', 'Sign in.'), { kind: 'unauthorized' }],
    [415, createErrorBody('unsupported', 'No DNG.'), { kind: 'refused', message: 'No DNG.' }],
    [429, createErrorBody('rate_limited', 'Wait.'), { kind: 'rate_limited', retryAfterMs: 60_000 }],
  ])('classifies status %d', async (status, body, expected) => {
    expect(await createTransport().sendFile({ status, body })).toMatchObject(expected);
  });

  it('honours Retry-After in any letter case', async () => {
    const result = await createTransport().sendFile({
      status: 429,
      headers: { 'retry-after': '7' },
    });

    expect(result).toMatchObject({ retryAfterMs: 7000 });
  });
});

describe('getTicket', () => {
  it('returns null for a ticket that the server does not know', async () => {
    const { transport, job, fetch } = createTransport();
    fetch.mockResolvedValue(
      new Response(createErrorBody('not_found', 'Unknown.'), { status: 404 }),
    );

    expect(await transport.getTicket(job)).toEqual({ kind: 'success', value: null });
  });

  it('reports an unreachable server as transient', async () => {
    const { transport, job, fetch } = createTransport();
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    expect(await transport.getTicket(job)).toMatchObject({ kind: 'transient' });
  });
});

describe('sendLocation', () => {
  it('patches the location of the photo', async () => {
    const { transport, job, fetch } = createTransport();
    fetch.mockResolvedValue(new Response(null, { status: 204 }));

    await transport.sendLocation(job, 'flickr:1', { lat: 51.48, lon: 0 });

    expect(fetch).toHaveBeenCalledWith(
      `${API_URL}/photos/flickr%3A1/location?account=field-notes`,
      expect.objectContaining({ method: 'PATCH', body: '{"lat":51.48,"lon":0}' }),
    );
  });
});
