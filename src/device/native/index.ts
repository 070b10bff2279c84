import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../deviceAdapters';
import { nativeExternalDisplay } from './externalDisplay';
import { nativeFileSystem } from './fileSystem';
import { nativeFileTransfer } from './fileTransfer';
import { nativeHaptics } from './haptics';
import { nativeImageCache } from './imageCache';
import { nativeLinks } from './links';
import { nativeLocation } from './location';
import { nativeMap } from './map';
import { nativeNetwork } from './network';
import { nativePhotoSources } from './photoSources';
import { nativeSecureStorage } from './secureStorage';
import { nativeSharing } from './sharing';
import { nativeSignInBrowser } from './signInBrowser';

export const nativeAdapters: DeviceAdapters = {
  createId: randomUUID,
  fetch: (url, init) => fetch(url, init),
  externalDisplay: nativeExternalDisplay,
  fileSystem: nativeFileSystem,
  fileTransfer: nativeFileTransfer,
  haptics: nativeHaptics,
  imageCache: nativeImageCache,
  keyValueStore: AsyncStorage,
  links: nativeLinks,
  location: nativeLocation,
  map: nativeMap,
  network: nativeNetwork,
  photoSources: nativePhotoSources,
  secureStorage: nativeSecureStorage,
  sharing: nativeSharing,
  signInBrowser: nativeSignInBrowser,
};
