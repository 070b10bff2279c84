import type { ExternalDisplayAdapter } from './externalDisplay';
import type { FileSystem } from './fileSystem';
import type { FileTransfer } from './fileTransfer';
import type { HapticsAdapter } from './haptics';
import type { ImageCache } from './imageCache';
import type { KeyValueStore } from './keyValueStore';
import type { LinksAdapter } from './links';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { Network } from './network';
import type { PhotoSources } from './photoSources';
import type { SecureStorage } from './secureStorage';
import type { SharingAdapter } from './sharing';
import type { SignInBrowser } from './signInBrowser';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export type DeviceAdapters = {
  /** Returns a random UUID. */
  createId: () => string;
  fetch: Fetch;
  externalDisplay: ExternalDisplayAdapter;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  haptics: HapticsAdapter;
  imageCache: ImageCache;
  keyValueStore: KeyValueStore;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: Network;
  photoSources: PhotoSources;
  secureStorage: SecureStorage;
  sharing: SharingAdapter;
  signInBrowser: SignInBrowser;
};
