import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceAdapters } from '../../../src/device/deviceAdapters';
import { previewExternalDisplay } from './externalDisplay';
import { previewFileSystem } from './fileSystem';
import { previewFileTransfer } from './fileTransfer';
import { previewHaptics } from './haptics';
import { previewImageCache } from './imageCache';
import { previewLinks } from './links';
import { previewLocation } from './location';
import { previewMap } from './map';
import { previewNetwork } from './network';
import { previewPhotoSources } from './photoSources';
import { previewSecureStorage } from './secureStorage';
import { previewSharing } from './sharing';
import { previewSignInBrowser } from './signInBrowser';

export const previewAdapters: DeviceAdapters = {
  createId: () => crypto.randomUUID(),
  fetch: (url, init) => fetch(url, init),
  externalDisplay: previewExternalDisplay,
  fileSystem: previewFileSystem,
  fileTransfer: previewFileTransfer,
  haptics: previewHaptics,
  imageCache: previewImageCache,
  keyValueStore: AsyncStorage,
  links: previewLinks,
  location: previewLocation,
  map: previewMap,
  network: previewNetwork,
  photoSources: previewPhotoSources,
  secureStorage: previewSecureStorage,
  sharing: previewSharing,
  signInBrowser: previewSignInBrowser,
};
