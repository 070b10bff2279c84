import type { Account } from '../../src/types/api';
import { createDefaultData, getSessionToken, type FakeData } from './data';
import { findRecord, RouteError, type Method, type Path, type Route } from './route';
import { accountRoutes } from './routes/accounts';
import { browsingRoutes } from './routes/browsing';
import { editingRoutes } from './routes/editing';

export const FAKE_API_URL = 'https://api.test';

export type LoggedRequest = {
  method: Method;
  /** The template, such as `/photos/{id}`. */
  path: Path;
  id: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
};

export type Fault = {
  /** Without `method` or `path`, the fault matches all of them, `/health` included. */
  method?: Method;
  path?: Path;
  /** The number of requests that fail. Without it, the fault lasts until `clearFaults`. */
  count?: number;
} & (
  | { kind: 'unreachable' }
  | { kind: 'stall' }
  | { kind: 'html'; status: number }
  | { kind: 'error'; error: RouteError }
);

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-process API for Jest: pass its `fetch` wherever the app takes one. */
export function createFakeServer(initialData: Partial<FakeData> = {}) {
  const data: FakeData = { ...createDefaultData(), ...initialData };
  const routes: Route[] = [...browsingRoutes, ...editingRoutes, ...accountRoutes];
  const requests: LoggedRequest[] = [];
  const shutdown = new AbortController();
  let faults: Fault[] = [];

  function takeFault({ method, path }: LoggedRequest): Fault | undefined {
    const fault = faults.find(
      (item) =>
        item.count !== 0 && (item.method ?? method) === method && (item.path ?? path) === path,
    );
    if (fault?.count) fault.count -= 1;
    return fault;
  }

  async function fetch(input: string | URL | Request, init?: RequestInit): Promise<Response> {
    const request = new Request(input, init);
    const { route, loggedRequest } = await matchRequest(routes, request);
    requests.push(loggedRequest);
    try {
      const fault = takeFault(loggedRequest);
      if (fault) return await applyFault(fault, [request.signal, shutdown.signal]);
      const account = authenticateRequest(data, loggedRequest);
      const body = await route.handle({ ...loggedRequest, data, account });
      return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
    } catch (error) {
      if (!(error instanceof RouteError)) throw error;
      const { code, message, fieldErrors, status } = error;
      return Response.json({ code, message, detail: null, fieldErrors }, { status });
    }
  }

  return {
    data,
    fetch,
    listRequests: (method: Method, path: Path) =>
      requests.filter((request) => request.method === method && request.path === path),
    /** Adds routes, which take precedence over the existing ones. */
    addRoutes: (...addedRoutes: Route[]) => void routes.unshift(...addedRoutes),
    addFault: (fault: Fault) => void faults.push({ ...fault }),
    clearFaults: () => void (faults = []),
    /** Rejects the stalled requests, whose timeouts would otherwise outlive the test. */
    close: () => shutdown.abort(),
    /** The account's requests get a 401 until it signs in again. */
    expireAccount(accountId: string): void {
      const expiredAccount: Account = {
        ...findRecord(data.accounts, accountId),
        status: 'expired',
      };
      data.accounts = data.accounts.map((item) => (item.id === accountId ? expiredAccount : item));
    },
  };
}

async function matchRequest(routes: Route[], request: Request) {
  const url = new URL(request.url);
  const method = request.method.toLowerCase();
  for (const route of routes) {
    const match = new RegExp(`^${route.path.replace(/\{\w+\}/, '([^/]+)')}$`).exec(url.pathname);
    if (route.method !== method || !match) continue;
    const bodyText = await request.text();
    const loggedRequest: LoggedRequest = {
      method: route.method,
      path: route.path,
      id: decodeURIComponent(match[1] ?? ''),
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    return { route, loggedRequest };
  }
  throw new Error(`The fake server has no route for ${request.method} ${url.pathname}.`);
}

function authenticateRequest(data: FakeData, { path, query, headers }: LoggedRequest) {
  if (query.account === undefined) return null;
  const account = data.accounts.find(({ id }) => id === query.account);
  if (!account || headers.get('Authorization') !== `Bearer ${getSessionToken(account.id)}`) {
    throw new RouteError(401, 'unauthorized', 'Sign in again.');
  }
  // An expired account can still be listed and removed, and can read its tickets.
  const needsService = !path.startsWith('/accounts') && !path.startsWith('/uploads/');
  if (needsService && account.status !== 'active') {
    throw new RouteError(401, `account_${account.status}`, 'Sign in again.');
  }
  return account;
}

async function applyFault(fault: Fault, signals: AbortSignal[]): Promise<Response> {
  switch (fault.kind) {
    case 'unreachable':
      throw new TypeError('Network request failed');
    case 'stall':
      return new Promise((_resolve, reject) =>
        signals.forEach((signal) => {
          signal.throwIfAborted();
          signal.addEventListener('abort', () => reject(signal.reason));
        }),
      );
    case 'html':
      return new Response('<html><body>Gateway</body></html>', { status: fault.status });
    case 'error':
      throw fault.error;
  }
}
