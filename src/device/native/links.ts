import * as Linking from 'expo-linking';

import type { LinksAdapter } from '../links';

export const nativeLinks: LinksAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings,
};
