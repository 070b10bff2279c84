import type {
  Account,
  Album,
  Contact,
  Group,
  Person,
  Photo,
  PhotoDetails,
  Service,
} from '../../src/types/api';
import { buildPerson, buildPhotos, buildService } from './records';

const DEFAULT_PHOTO_COUNT = 6;

const LIMITED_CAPABILITIES: Service['capabilities'] = {
  tabs: ['photos', 'albums'],
  publicBrowsing: false,
  search: false,
  edit: false,
  favourite: false,
  monthJump: false,
  upload: null,
};

export type StoredPhoto = Photo & Partial<PhotoDetails>;

/** What the fake server answers with. A test may change it at any time. */
export type FakeData = {
  services: Service[];
  accounts: Account[];
  /** Explore and search list them all; the Photos tab lists those whose `ownerId` matches. */
  photos: StoredPhoto[];
  albums: Album[];
  groups: Group[];
  contacts: Contact[];
  people: Person[];
  /** The photos of each album and group pool, by the id of the album or group. */
  photosByCollectionId: Record<string, StoredPhoto[]>;
};

export function createDefaultData(): FakeData {
  return {
    services: [
      buildService(),
      buildService({
        service: 'dropbox',
        name: 'Dropbox',
        kind: 'storage',
        capabilities: {
          ...LIMITED_CAPABILITIES,
          upload: { fields: [], destination: 'directory', acceptedTypes: [], convertsHeic: false },
        },
      }),
      buildService({
        service: 'instagram',
        name: 'Instagram',
        kind: 'social',
        capabilities: { ...LIMITED_CAPABILITIES, tabs: ['photos'] },
      }),
    ],
    accounts: [],
    photos: buildPhotos(DEFAULT_PHOTO_COUNT),
    albums: [],
    groups: [],
    contacts: [],
    people: [buildPerson()],
    photosByCollectionId: {},
  };
}

export function getSessionToken(accountId: string): string {
  return `session-token-${accountId}`;
}
