import type { Photo } from '../../types/api';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';

export const SLIDE_LOAD_TIMEOUT_MS = 15_000;

export type SlideLoader<Image> = {
  /** Resolves to null when the image fails or times out. Repeated calls share one load. */
  load: (photo: Photo) => Promise<Image | null>;
  /** Forgets every other image, so that a long slideshow holds only a few in memory. */
  retain: (ids: (string | undefined)[]) => void;
};

export function createSlideLoader<Image>(
  loadImage: (photo: Photo) => Promise<Image>,
): SlideLoader<Image> {
  const loads = new Map<string, Promise<Image | null>>();

  function loadWithTimeout(photo: Photo): Promise<Image | null> {
    return rejectAfterTimeout(loadImage(photo), SLIDE_LOAD_TIMEOUT_MS).catch(() => null);
  }

  return {
    load(photo) {
      const load = loads.get(photo.id) ?? loadWithTimeout(photo);
      loads.set(photo.id, load);
      return load;
    },
    retain(ids) {
      for (const id of loads.keys()) {
        if (!ids.includes(id)) loads.delete(id);
      }
    },
  };
}
