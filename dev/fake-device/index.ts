import { randomUUID } from 'node:crypto';

import type { DeviceAdapters, Fetch } from '../../src/device/deviceAdapters';
import { createFakeExternalDisplay } from './externalDisplay';
import { createFakeFileSystem } from './fileSystem';
import { createFakeFileTransfer } from './fileTransfer';
import { createFakeHaptics } from './haptics';
import { createFakeImageCache } from './imageCache';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeLinks } from './links';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakePhotoSources } from './photoSources';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSharing } from './sharing';
import { createFakeSignInBrowser } from './signInBrowser';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice(fetch: Fetch) {
  const fileSystem = createFakeFileSystem();
  return {
    createId: () => randomUUID(),
    fetch,
    externalDisplay: createFakeExternalDisplay(),
    fileSystem,
    fileTransfer: createFakeFileTransfer(fileSystem),
    haptics: createFakeHaptics(),
    imageCache: createFakeImageCache(),
    keyValueStore: createFakeKeyValueStore(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    photoSources: createFakePhotoSources(fileSystem),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    signInBrowser: createFakeSignInBrowser(),
  } satisfies DeviceAdapters;
}
