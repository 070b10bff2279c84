import type { Fetch } from '../../../src/device/deviceAdapters';
import {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  unwrapResponse,
} from '../../../src/services/api/apiClient';

const EMPTY_PAGE = { items: [], nextPageToken: null, totalCount: 0 };
const EXPIRED_ERROR = { code: 'account_expired', message: 'Sign in again.' };

function createClient(respond: Fetch) {
  const fetch = jest.fn(respond);
  const onUnauthorized = jest.fn();
  const tokens = new Map([['a', 'token-a']]);
  const getSessionToken = (accountId: string) => tokens.get(accountId) ?? null;
  const api = createApiClient({
    apiUrl: 'http://api.test',
    fetch,
    getSessionToken,
    onUnauthorized,
  });
  const fetchPhotos = (account?: string) =>
    unwrapResponse(api.GET('/photos', { params: { query: { account, tab: 'explore' } } }));
  return { api, fetch, fetchPhotos, onUnauthorized, tokens };
}

const neverRespond: Fetch = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));

afterEach(() => jest.useRealTimers());

test('sends the token of the request’s account', async () => {
  const { fetch, fetchPhotos } = createClient(async () => Response.json(EMPTY_PAGE));

  await fetchPhotos('a');

  expect(fetch.mock.calls[0]?.[1].headers).toMatchObject({ authorization: 'Bearer token-a' });
});

test('sends no token for a guest', async () => {
  const { fetch, fetchPhotos } = createClient(async () => Response.json(EMPTY_PAGE));

  await fetchPhotos();

  expect(fetch.mock.calls[0]?.[1].headers).not.toHaveProperty('authorization');
});

test('rejects with the server’s code, message and field errors', async () => {
  const body = { code: 'validation_failed', message: 'Check it.', fieldErrors: { q: ['Long.'] } };
  const { fetchPhotos } = createClient(async () => Response.json(body, { status: 422 }));

  await expect(fetchPhotos()).rejects.toMatchObject({ ...body, status: 422 });
});

test('reports the account of a 401', async () => {
  const client = createClient(async () => Response.json(EXPIRED_ERROR, { status: 401 }));

  await expect(client.fetchPhotos('a')).rejects.toMatchObject({ status: 401 });

  expect(client.onUnauthorized).toHaveBeenCalledWith('a');
});

test('ignores a 401 for a token that was replaced during the request', async () => {
  const client = createClient(async () => {
    client.tokens.set('a', 'new-token');
    return Response.json(EXPIRED_ERROR, { status: 401 });
  });

  await expect(client.fetchPhotos('a')).rejects.toMatchObject({ status: 401 });

  expect(client.onUnauthorized).not.toHaveBeenCalled();
});

test.each([200, 502])('reports an HTML page with status %i as malformed', async (status) => {
  const { fetchPhotos } = createClient(async () => new Response('<html></html>', { status }));

  await expect(fetchPhotos()).rejects.toMatchObject({ code: 'malformed_response' });
});

test('reports a failed connection as unreachable', async () => {
  const { fetchPhotos } = createClient(() => Promise.reject(new TypeError('Failed to fetch')));

  await expect(fetchPhotos()).rejects.toMatchObject({ code: 'unreachable' });
});

test('times out after 30 s', async () => {
  jest.useFakeTimers();
  const result = createClient(neverRespond)
    .fetchPhotos()
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('times out an account call after 15 s', async () => {
  jest.useFakeTimers();
  const { api } = createClient(neverRespond);
  const body = { service: 'flickr', returnUrl: 'lightstack://link' } as const;
  const result = unwrapResponse(api.POST('/accounts/link/start', { body })).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});
