import type { ImageCache } from '../../src/device/imageCache';

export type FakeImageCache = ImageCache & { byteCount: number };

export function createFakeImageCache(): FakeImageCache {
  const imageCache: FakeImageCache = {
    byteCount: 0,
    getByteCount: async () => imageCache.byteCount,
    async clear() {
      imageCache.byteCount = 0;
    },
  };
  return imageCache;
}
