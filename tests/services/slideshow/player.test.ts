import { buildPhotos } from '../../../dev/fake-server/records';
import {
  createSlideshowPlayer,
  MAX_CONSECUTIVE_FAILURES,
} from '../../../src/services/slideshow/player';
import { SLIDE_LOAD_TIMEOUT_MS } from '../../../src/services/slideshow/slideLoader';
import type { Photo } from '../../../src/types/api';

const DEFAULT_INTERVAL_MS = 5000;

type PlayerOptions = { photoCount?: number; isComplete?: boolean; startPhotoId?: string };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `loadPhoto` decides how the load of each photo ends. */
async function startPlayer(
  loadPhoto: (photo: Photo) => Promise<unknown> | void = () => {},
  { photoCount = 4, isComplete = true, startPhotoId }: PlayerOptions = {},
) {
  const requestedTitles: string[] = [];
  async function loadImage(photo: Photo): Promise<string> {
    requestedTitles.push(photo.title);
    await loadPhoto(photo);
    return photo.largeUrl;
  }
  const player = createSlideshowPlayer({ startPhotoId, loadImage, random: () => 0.99 });
  player.setPhotos(buildPhotos(photoCount), isComplete);
  await jest.advanceTimersByTimeAsync(0);
  return { player, requestedTitles, getTitle: () => player.store.getState().slide?.photo.title };
}

function failPhoto(title: string) {
  return (photo: Photo): void => {
    if (photo.title === title) throw new Error(`${title} is unavailable.`);
  };
}

test.each([3, 5, 10] as const)('shows each photo for %d seconds', async (seconds) => {
  const { player, getTitle } = await startPlayer();
  player.setIntervalSeconds(seconds);
  await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(getTitle()).toBe('Photo 1');
  await jest.advanceTimersByTimeAsync(1);
  expect(getTitle()).toBe('Photo 2');
});

test('starts the interval only once the photo is shown', async () => {
  const loadMs = 4000;
  const { getTitle } = await startPlayer(() => new Promise((done) => setTimeout(done, loadMs)));
  await jest.advanceTimersByTimeAsync(loadMs + DEFAULT_INTERVAL_MS - 1);
  expect(getTitle()).toBe('Photo 1');
});

test('preloads only the next photo, and loads it once', async () => {
  const { requestedTitles } = await startPlayer();
  expect(requestedTitles).toEqual(['Photo 1', 'Photo 2']);
  await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS);
  expect(requestedTitles).toEqual(['Photo 1', 'Photo 2', 'Photo 3']);
});

test('skips a photo that fails', async () => {
  const { getTitle } = await startPlayer(failPhoto('Photo 2'));
  await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS);
  expect(getTitle()).toBe('Photo 3');
});

test('skips a failed photo backwards when going back', async () => {
  const options = { startPhotoId: 'flickr:photo-3' };
  const { player, getTitle } = await startPlayer(failPhoto('Photo 2'), options);
  player.showPrevious();
  await jest.advanceTimersByTimeAsync(0);
  expect(getTitle()).toBe('Photo 1');
});

test('skips a photo that never arrives', async () => {
  const { getTitle } = await startPlayer((photo) =>
    photo.title === 'Photo 1' ? new Promise(() => {}) : undefined,
  );
  await jest.advanceTimersByTimeAsync(SLIDE_LOAD_TIMEOUT_MS);
  expect(getTitle()).toBe('Photo 2');
});

test('gives up after a run of failures instead of requesting the whole list', async () => {
  const rejectLoad = () => Promise.reject(new Error('Offline.'));
  const { player, requestedTitles } = await startPlayer(rejectLoad, { photoCount: 100 });
  expect(player.store.getState().status).toBe('failed');
  expect(requestedTitles).toHaveLength(MAX_CONSECUTIVE_FAILURES);
});

test('a retry loads failed photos again', async () => {
  const loadPhoto = jest.fn().mockRejectedValue(new Error('Offline.'));
  const { player } = await startPlayer(loadPhoto);
  loadPhoto.mockResolvedValue(undefined);
  player.retry();
  await jest.advanceTimersByTimeAsync(0);
  expect(player.store.getState().status).toBe('showing');
});

test('stays paused after a manual step', async () => {
  const { player, getTitle } = await startPlayer();
  player.setPaused(true);
  player.showNext();
  await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS * 3);
  expect(getTitle()).toBe('Photo 2');
});

test('a slow photo does not replace the one that the user skipped to', async () => {
  const { player, getTitle } = await startPlayer((photo) =>
    photo.title === 'Photo 1' ? new Promise((done) => setTimeout(done, 1000)) : undefined,
  );
  player.showNext();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getTitle()).toBe('Photo 2');
});

test('waits for the next page, then continues with it', async () => {
  const { player, getTitle } = await startPlayer(undefined, { photoCount: 1, isComplete: false });
  await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS * 2);
  player.setPhotos(buildPhotos(2), true);
  await jest.advanceTimersByTimeAsync(0);
  expect(getTitle()).toBe('Photo 2');
});

test('keeps its position when the list is briefly empty', async () => {
  const { player, getTitle } = await startPlayer(undefined, { startPhotoId: 'flickr:photo-3' });
  player.setPhotos([], true);
  player.setPhotos(buildPhotos(4), true);
  await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS);
  expect(getTitle()).toBe('Photo 4');
});

test('turning shuffle on keeps the current photo and reorders the rest', async () => {
  const { player, getTitle } = await startPlayer();
  player.setShuffled(true);
  expect(getTitle()).toBe('Photo 1');
  await jest.advanceTimersByTimeAsync(DEFAULT_INTERVAL_MS);
  expect(getTitle()).toBe('Photo 4');
});

test('leaves no timer after stopping', async () => {
  const { player } = await startPlayer();
  player.stop();
  expect(jest.getTimerCount()).toBe(0);
});
