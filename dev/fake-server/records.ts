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

const IMAGE_ORIGIN = 'https://images.test';
const WEB_ORIGIN = 'https://photos.test';

const DEFAULT_OWNER = { ownerId: 'flickr:night-walks', ownerName: 'Night Walks' };

/** Builds a public photo titled "Photo <index>", with the id `flickr:photo-<index>`. */
export function buildPhoto(index: number, overrides: Partial<Photo> = {}): Photo {
  const remoteId = `photo-${index}`;
  const getUrl = (width: number) => `${IMAGE_ORIGIN}/${remoteId}-${width}.jpg`;
  return {
    ...DEFAULT_OWNER,
    id: `flickr:${remoteId}`,
    accountId: null,
    service: 'flickr',
    remoteId,
    title: `Photo ${index}`,
    caption: '',
    tags: [],
    thumbUrl: getUrl(320),
    largeUrl: getUrl(2048),
    renditions: [320, 640, 2048].map((width) => ({
      url: getUrl(width),
      width,
      height: width * 0.75,
    })),
    width: 4000,
    height: 3000,
    takenAt: '2026-05-14T09:30:00',
    takenAtOffset: null,
    addedAt: '2026-05-15T12:00:00Z',
    lat: null,
    lon: null,
    privacy: 'public',
    isOwn: false,
    link: `${WEB_ORIGIN}/photos/${remoteId}`,
    ...overrides,
  };
}

/** Builds the photos with the indexes 1 to `count`. */
export function buildPhotos(count: number, overrides: Partial<Photo> = {}): Photo[] {
  return Array.from({ length: count }, (_, index) => buildPhoto(index + 1, overrides));
}

/** Fills in the fields of the details that `photo` lacks. */
export function buildPhotoDetails(photo: Photo & Partial<PhotoDetails>): PhotoDetails {
  return {
    exif: {},
    camera: {
      model: null,
      lens: null,
      aperture: null,
      shutter: null,
      iso: null,
      focalLength: null,
    },
    locationName: null,
    albums: [],
    groups: [],
    licence: null,
    isFavourite: false,
    downloadUrl: null,
    ownerAvatarUrl: null,
    ...photo,
  };
}

export function buildAlbum(index: number, overrides: Partial<Album> = {}): Album {
  const remoteId = `album-${index}`;
  return {
    ...DEFAULT_OWNER,
    id: `flickr:${remoteId}`,
    accountId: null,
    service: 'flickr',
    remoteId,
    title: `Album ${index}`,
    count: 0,
    coverUrl: `${IMAGE_ORIGIN}/${remoteId}.jpg`,
    link: `${WEB_ORIGIN}/albums/${remoteId}`,
    privacy: null,
    ...overrides,
  };
}

export function buildGroup(index: number, overrides: Partial<Group> = {}): Group {
  const remoteId = `group-${index}`;
  return {
    id: `flickr:${remoteId}`,
    remoteId,
    name: `Group ${index}`,
    description: '',
    iconUrl: null,
    memberCount: 120,
    photoCount: 3400,
    canPost: true,
    link: `${WEB_ORIGIN}/groups/${remoteId}`,
    ...overrides,
  };
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: DEFAULT_OWNER.ownerId,
    name: DEFAULT_OWNER.ownerName,
    description: '',
    location: '',
    avatarUrl: null,
    photoCount: null,
    link: `${WEB_ORIGIN}/people/night-walks`,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: DEFAULT_OWNER.ownerId,
    accountId: 'account-field-notes',
    remoteUserId: 'night-walks',
    name: DEFAULT_OWNER.ownerName,
    avatarUrl: null,
    ...overrides,
  };
}

/** Derives the ids from `displayName`: "Field Notes" has the id `account-field-notes`. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  const { displayName = 'Field Notes', service = 'flickr' } = overrides;
  const remoteUserId = displayName.toLowerCase().replaceAll(' ', '-');
  return {
    id: `account-${remoteUserId}`,
    service,
    remoteUserId,
    personId: `${service}:${remoteUserId}`,
    displayName,
    avatarUrl: null,
    status: 'active',
    addedAt: '2026-06-01T12:00:00Z',
    firstAddedAt: '2025-01-15T12:00:00Z',
    nonPublicPhotoLimit: null,
    ...overrides,
  };
}

/** Returns the overrides that make a photo or an album belong to `account`. */
export function getOwnerFields({ personId, displayName, service }: Account) {
  return { ownerId: personId, ownerName: displayName, service };
}

export function buildService(overrides: Partial<Service> = {}): Service {
  return {
    service: 'flickr',
    name: 'Flickr',
    kind: 'photo_sharing',
    restriction: null,
    capabilities: {
      tabs: ['photos', 'albums', 'favourites', 'contacts', 'groups'],
      publicBrowsing: true,
      search: true,
      edit: true,
      favourite: true,
      monthJump: true,
      upload: {
        fields: ['title', 'caption', 'tags', 'albums', 'groups', 'location', 'privacy'],
        destination: 'none',
        acceptedTypes: ['image/jpeg', 'image/png', 'image/gif'],
        convertsHeic: true,
      },
    },
    ...overrides,
  };
}
