import { createStore } from 'zustand/vanilla';

import type { Photo } from '../../types/api';
import {
  createSequence,
  stepBack,
  stepForward,
  updatePlaylist,
  type Playlist,
  type Random,
  type Sequence,
} from './sequence';
import { createSlideLoader } from './slideLoader';

export const INTERVALS_SECONDS = [3, 5, 10] as const;
export const MAX_CONSECUTIVE_FAILURES = 20;

export type IntervalSeconds = (typeof INTERVALS_SECONDS)[number];
export type Slide<Image> = { serialNumber: number; photo: Photo; image: Image };

export type PlayerState<Image> = {
  sequence: Sequence | null;
  /** The slide on screen. It stays there while the next one loads. */
  slide: Slide<Image> | null;
  previousSlide: Slide<Image> | null;
  /** `waiting`: the next photo is on a page that has not loaded. `failed`: no photo loads. */
  status: 'loading' | 'showing' | 'waiting' | 'failed';
  isPaused: boolean;
  isShuffled: boolean;
  intervalSeconds: IntervalSeconds;
};

type PlayerDependencies<Image> = {
  startPhotoId: string | undefined;
  loadImage: (photo: Photo) => Promise<Image>;
  random: Random;
};

const INITIAL_STATE: PlayerState<never> = {
  sequence: null,
  slide: null,
  previousSlide: null,
  status: 'loading',
  isPaused: false,
  isShuffled: false,
  intervalSeconds: 5,
};

/** Plays photos in turn. It starts when `setPhotos` first receives one, and runs until `stop`. */
export function createSlideshowPlayer<Image>(dependencies: PlayerDependencies<Image>) {
  const { startPhotoId, loadImage, random } = dependencies;
  const store = createStore<PlayerState<Image>>(() => INITIAL_STATE);
  const loader = createSlideLoader(loadImage);
  let photosById = new Map<string, Photo>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let serialNumber = 0;
  let failureCount = 0;

  function restartInterval(): void {
    clearTimeout(timer);
    const { status, isPaused, intervalSeconds } = store.getState();
    if (status === 'showing' && !isPaused) timer = setTimeout(showNext, intervalSeconds * 1000);
  }

  function preloadNext({ currentId, upcoming: [nextId] }: Sequence): void {
    loader.retain([currentId, nextId]);
    const nextPhoto = nextId && photosById.get(nextId);
    if (nextPhoto) void loader.load(nextPhoto);
  }

  /** Shows the current photo of `sequence`, or calls `skip` when it does not load. */
  async function showCurrent(sequence: Sequence, skip: () => void): Promise<void> {
    clearTimeout(timer);
    const requestNumber = ++serialNumber;
    store.setState({ sequence, status: 'loading' });
    const photo = photosById.get(sequence.currentId);
    const image = photo && (await loader.load(photo));
    if (requestNumber !== serialNumber) return;

    if (photo && image) {
      failureCount = 0;
      const slide = { serialNumber, photo, image };
      store.setState((state) => ({ slide, previousSlide: state.slide, status: 'showing' }));
      preloadNext(store.getState().sequence ?? sequence);
      restartInterval();
    } else if (++failureCount >= MAX_CONSECUTIVE_FAILURES) {
      store.setState({ status: 'failed' });
    } else {
      skip();
    }
  }

  function showNext(): void {
    const { sequence } = store.getState();
    const nextSequence = sequence && stepForward(sequence, random);
    if (nextSequence) void showCurrent(nextSequence, showNext);
    else store.setState({ status: 'waiting' });
  }

  function showPrevious(): void {
    const { sequence } = store.getState();
    const previousSequence = sequence && stepBack(sequence);
    if (!previousSequence) return;
    void showCurrent(previousSequence, previousSequence.history.length ? showPrevious : showNext);
  }

  function setPhotos(photos: Photo[], isComplete: boolean): void {
    // A list is briefly empty while it switches to saved photos, which must not lose the position.
    if (photos.length === 0) return;
    photosById = new Map(photos.map((photo) => [photo.id, photo]));
    const { sequence, status, isShuffled } = store.getState();
    const playlist: Playlist = { ids: [...photosById.keys()], isComplete, isShuffled };
    if (sequence) {
      store.setState({ sequence: updatePlaylist(sequence, playlist, random) });
      if (status === 'waiting') showNext();
      return;
    }
    const firstSequence = createSequence(playlist, startPhotoId, random);
    if (firstSequence) void showCurrent(firstSequence, showNext);
  }

  /** Starts a new cycle from the current photo. */
  function setShuffled(isShuffled: boolean): void {
    const { sequence: previous, status } = store.getState();
    const sequence =
      previous && createSequence({ ...previous.playlist, isShuffled }, previous.currentId, random);
    store.setState({ isShuffled, sequence });
    if (sequence) preloadNext(sequence);
    if (status === 'waiting') showNext();
  }

  return {
    store,
    setPhotos,
    setShuffled,
    showNext,
    showPrevious,
    setPaused(isPaused: boolean): void {
      store.setState((state) => ({
        isPaused,
        status: state.status === 'waiting' && state.slide ? 'showing' : state.status,
      }));
      restartInterval();
    },
    setIntervalSeconds(intervalSeconds: IntervalSeconds): void {
      store.setState({ intervalSeconds });
      restartInterval();
    },
    retry(): void {
      failureCount = 0;
      loader.retain([]);
      showNext();
    },
    stop(): void {
      clearTimeout(timer);
      serialNumber += 1;
      store.setState(INITIAL_STATE);
    },
  };
}

export type SlideshowPlayer<Image> = ReturnType<typeof createSlideshowPlayer<Image>>;
