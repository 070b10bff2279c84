const CACHE_NAME = 'lightstack-files';
const KEY_ORIGIN = 'https://files.invalid/';

type StoredBlob = { blob: Blob; objectUrl: string };

// Cache Storage survives a reload. This mirror of it lets `getUri` answer synchronously.
const blobsByPath = new Map<string, StoredBlob>();

// Fetching an object URL costs a round trip to the browser process, which adds up over many files.
const blobsByUrl = new Map<string, Blob>();

export function createBlobUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  blobsByUrl.set(url, blob);
  return url;
}

export function revokeBlobUrl(url: string): void {
  URL.revokeObjectURL(url);
  blobsByUrl.delete(url);
}

export function resolveBlobUrl(url: string): Blob {
  const blob = blobsByUrl.get(url);
  if (!blob) throw new Error(`No file exists at URI "${url}".`);
  return blob;
}

const toCacheKey = (path: string) => KEY_ORIGIN + encodeURIComponent(path);

function forgetBlob(path: string): void {
  const stored = blobsByPath.get(path);
  if (stored) revokeBlobUrl(stored.objectUrl);
  blobsByPath.delete(path);
}

function rememberBlob(path: string, blob: Blob): void {
  forgetBlob(path);
  blobsByPath.set(path, { blob, objectUrl: createBlobUrl(blob) });
}

/** Restores the files of earlier page loads. The entry point awaits it before it renders the app. */
export async function loadPreviewFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const restoreFile = async (request: Request) => {
    const response = await cache.match(request);
    const path = decodeURIComponent(request.url.slice(KEY_ORIGIN.length));
    if (response) rememberBlob(path, await response.blob());
  };
  await Promise.all((await cache.keys()).map(restoreFile));
}

export function findBlob(path: string): StoredBlob | undefined {
  return blobsByPath.get(path);
}

export function getBlob(path: string): Blob {
  const stored = blobsByPath.get(path);
  if (!stored) throw new Error(`No file exists at path "${path}".`);
  return stored.blob;
}

export function listPaths(directoryPath: string): string[] {
  return [...blobsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
}

export async function putBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(toCacheKey(path), new Response(blob));
  rememberBlob(path, blob);
}

export async function deleteBlob(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(toCacheKey(path));
  forgetBlob(path);
}
