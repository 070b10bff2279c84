import type { Services } from '../../../src/services/createServices';
import { getOfflineId } from '../../../src/services/offline/cacheEntry';
import { getManifestId } from '../../../src/services/offline/manifests';
import { summarizeSavedAlbum } from '../../../src/services/offline/savedAlbumSummary';
import type { Album, Photo } from '../../../src/types/api';
import type { FakeDevice } from '../../fake-device';
import type { FakeData } from '../../fake-server/data';
import { buildAlbum } from '../../fake-server/records';
import { createTestEnvironment, loadServices, type TestEnvironment } from '../testServices';

const WAIT_TIMEOUT_MS = 30_000;

export type OfflineHarness = Awaited<ReturnType<typeof launchServices>>;

const stopFunctions: (() => void)[] = [];

function stopServices(): void {
  stopFunctions.splice(0).forEach((stop) => stop());
}

afterEach(stopServices);

export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!condition()) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting until ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}

/** Returns the server data for the albums "Album 1", "Album 2" and so on, one per photo list. */
export function buildAlbumData(photoLists: Photo[][], overrides: Partial<Album> = {}) {
  const albums = photoLists.map(({ length }, index) =>
    buildAlbum(index + 1, { count: length, ...overrides }),
  );
  const entries = albums.map(({ id }, index) => [id, photoLists[index] ?? []] as const);
  return { albums, photosByCollectionId: Object.fromEntries(entries) } satisfies Partial<FakeData>;
}

export function listFilePaths({ fileSystem }: FakeDevice, directoryPath: string): string[] {
  return [...fileSystem.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
}

export function getDirectoryBytes(device: FakeDevice, directoryPath: string): number {
  const files = listFilePaths(device, directoryPath).map((path) =>
    device.fileSystem.files.get(path),
  );
  return files.reduce((total, bytes) => total + (bytes?.length ?? 0), 0);
}

export function getSummary({ offline }: Services, album: Album | null) {
  const manifest = offline.manifests.getManifest(getManifestId(album));
  const download = offline.savedAlbums.store.getState().downloads[getManifestId(album)];
  return (
    manifest && summarizeSavedAlbum(manifest, offline.index.store.getState().entries, download)
  );
}

/** Saves `album`, or the stack for null, and waits until its download has ended either way. */
export async function saveAlbum(services: Services, album: Album | null): Promise<void> {
  await services.offline.savedAlbums.saveAlbum(album);
  await waitUntil(() => getSummary(services, album)?.status !== 'saving');
}

/** Starts the app's services without rendering. A second call for `environment` is a relaunch. */
export async function launchServices(environment: TestEnvironment) {
  stopServices();
  const services = await loadServices(environment.device);
  stopFunctions.push(services.start());
  const { offline } = services;
  await offline.photoCache.ensureRepaired();

  return {
    ...environment,
    ...offline,
    services,
    isCached: (photo: Photo) => offline.index.getEntry(getOfflineId(photo)) !== undefined,
    listCachedPhotoIds: () =>
      offline.index
        .listEntries()
        .map((entry) => entry.photoId)
        .sort(),
  };
}

export async function createOfflineHarness(data?: Partial<FakeData>): Promise<OfflineHarness> {
  return launchServices(await createTestEnvironment(data));
}
