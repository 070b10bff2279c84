import type { Account } from '../../src/types/api';
import type { paths } from '../../src/types/api.generated';
import type { FakeData } from './data';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type Path = keyof paths;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

type RequestBody<Operation> = Operation extends { requestBody?: infer Message }
  ? JsonContent<NonNullable<Message>>
  : never;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type RouteContext<Body = unknown> = {
  data: FakeData;
  /** The authenticated account that the `account` parameter names; null for a guest. */
  account: Account | null;
  /** The value of the path's one parameter, `id` or `ticket`. */
  id: string;
  query: Partial<Record<string, string>>;
  body: Body;
};

export type Route = { method: Method; path: Path; handle: (context: RouteContext) => unknown };

/** Declares a route whose request and response bodies are checked against `openapi.json`. */
export function defineRoute<RouteMethod extends Method, RoutePath extends Path>(
  method: RouteMethod,
  path: RoutePath,
  handle: (
    context: RouteContext<RequestBody<paths[RoutePath][RouteMethod]>>,
  ) =>
    | SuccessBody<paths[RoutePath][RouteMethod]>
    | Promise<SuccessBody<paths[RoutePath][RouteMethod]>>,
): Route {
  return { method, path, handle: handle as Route['handle'] };
}

/** Throw it from a route to respond with the API's error shape. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors: Record<string, string[]> = {},
  ) {
    super(message);
  }
}

export function findRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new RouteError(404, 'not_found', 'This is no longer available.');
  return item;
}
