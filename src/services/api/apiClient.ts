import createClient, { type Client } from 'openapi-fetch';

import type { Fetch } from '../../device/deviceAdapters';
import type { paths } from '../../types/api.generated';
import { ApiError, createTransportError, parseApiError } from './apiError';
import { fetchWithTimeout } from './fetchWithTimeout';

export const REQUEST_TIMEOUT_MS = 30_000;
const ACCOUNT_REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

type ApiClientDependencies = {
  apiUrl: string;
  fetch: Fetch;
  getSessionToken: (accountId: string) => string | null;
  onUnauthorized: (accountId: string) => void;
};

/** Creates the typed client. A request with an `account` parameter carries that account's token. */
export function createApiClient(dependencies: ApiClientDependencies): ApiClient {
  const { apiUrl, fetch, getSessionToken, onUnauthorized } = dependencies;

  async function sendRequest(request: Request): Promise<Response> {
    const accountId = new URL(request.url).searchParams.get('account');
    const sessionToken = accountId && getSessionToken(accountId);
    if (sessionToken) request.headers.set('Authorization', `Bearer ${sessionToken}`);

    const isAccountRoute = request.url.startsWith(`${apiUrl}/accounts`);
    const timeoutMs = isAccountRoute ? ACCOUNT_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const response = await fetchWithTimeout(fetch, request, timeoutMs);

    // A 401 for a token that a new sign-in has since replaced says nothing about the account.
    if (response.status === 401 && accountId && sessionToken === getSessionToken(accountId)) {
      onUnauthorized(accountId);
    }
    return response;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Resolves to the data of a client call, or rejects with an `ApiError`. */
export async function unwrapResponse<Data>(call: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw cause instanceof ApiError ? cause : createTransportError('malformed_response');
  });
  if (!response.ok) throw parseApiError(response.status, error);
  return data as Data;
}
