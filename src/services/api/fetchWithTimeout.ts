import type { Fetch } from '../../device/deviceAdapters';
import { createTransportError } from './apiError';

/** Sends `request` and reads the whole body within `timeoutMs`. Rejects with an `ApiError`. */
export async function fetchWithTimeout(
  fetch: Fetch,
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  request.signal.addEventListener('abort', abort);
  if (request.signal.aborted) abort();

  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: Object.fromEntries(request.headers),
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch {
    const hasTimedOut = controller.signal.aborted && !request.signal.aborted;
    throw createTransportError(hasTimedOut ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}
