import type { ImageCache } from '../../src/device/imageCache';

export type FakeImageCache = ImageCache & {
  byteCount: number;
  fileUrisByUrl: Map<string, string>;
  prefetchedUrls: string[];
};

export function createFakeImageCache(): FakeImageCache {
  const imageCache: FakeImageCache = {
    byteCount: 0,
    fileUrisByUrl: new Map(),
    prefetchedUrls: [],
    prefetch: async (urls) => imageCache.prefetchedUrls.push(...urls),
    findFileUri: async (url) => imageCache.fileUrisByUrl.get(url) ?? null,
    getByteCount: async () => imageCache.byteCount,
    async clear() {
      imageCache.byteCount = 0;
      imageCache.fileUrisByUrl.clear();
    },
  };
  return imageCache;
}
