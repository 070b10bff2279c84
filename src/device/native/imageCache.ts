import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { ImageCache } from '../imageCache';

// expo-image reports no size, so the default directory of SDWebImage or Glide is measured.
const CACHE_DIRECTORY_NAME =
  Platform.OS === 'ios' ? 'com.hackemist.SDImageCache' : 'image_manager_disk_cache';

export const nativeImageCache: ImageCache = {
  async findFileUri(url) {
    const path = await Image.getCachePathAsync(url);
    return path === null ? null : `file://${path}`;
  },

  prefetch: (urls, headers) => Image.prefetch(urls, { cachePolicy: 'disk', headers }),

  async getByteCount() {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  async clear() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
