import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../sharing';

const IS_WRITE_ONLY = true;

export const nativeSharing: SharingAdapter = {
  // expo-sharing takes local files only, and Android drops the `url` field of Share.share.
  async shareText(text, subject) {
    await Share.share({ message: text, title: subject }, { subject });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async requestSavePermission() {
    return (await requestPermissionsAsync(IS_WRITE_ONLY)).granted;
  },
  async saveToLibrary(uri) {
    await Asset.create(uri);
  },
};
