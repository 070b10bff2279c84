import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { SharingAdapter } from '../sharing';

const IS_WRITE_ONLY = true;
const ANDROID_11_API_LEVEL = 30;

export const nativeSharing: SharingAdapter = {
  // expo-sharing takes local files only, and Android drops the `url` field of Share.share.
  async shareText(text, subject) {
    await Share.share({ message: text, title: subject }, { subject });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async requestSavePermission() {
    // From Android 11 saving needs no permission, and the request would ask to read the library.
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
    return (await requestPermissionsAsync(IS_WRITE_ONLY)).granted;
  },
  async saveToLibrary(uri) {
    await Asset.create(uri);
  },
};
