import type { ImageCache } from '../../../src/device/imageCache';

/** In a browser expo-image uses the HTTP cache, which a page can neither measure nor clear. */
export const previewImageCache: ImageCache = {
  getByteCount: async () => 0,
  clear: async () => {},
};
