import { Image } from 'expo-image';

import type { ImageCache } from '../../../src/device/imageCache';

/** In a browser expo-image uses the HTTP cache, which a page cannot read, measure or clear. */
export const previewImageCache: ImageCache = {
  findFileUri: async () => null,
  prefetch: (urls, headers) => Image.prefetch(urls, { headers }),
  getByteCount: async () => 0,
  clear: async () => {},
};
