import type { Coordinates } from '../../types/coordinates';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 32;

export type SearchArea = Coordinates & { radiusKm: number };

export type SearchCriteria = {
  text: string;
  area: SearchArea | null;
  /** `anyone`, `me`, `contacts` or one contact's id. */
  owner: string;
};

/** `accountId` is null for a guest. */
export type RemotePhotoSource = { accountId: string | null } & (
  | { kind: 'explore' | 'favourites' | 'contacts' }
  | { kind: 'photos'; ownerId?: string; addedBefore?: string }
  | { kind: 'album'; albumId: string }
  | { kind: 'group'; groupId: string }
  | { kind: 'search'; criteria: SearchCriteria }
  | { kind: 'photo'; photoId: string }
);

/** The photos that the offline cache holds outside saved albums, of every account. */
export type RecentPhotoSource = { kind: 'recent'; accountId: null };

/** Names a list of photos. It is serialisable, so it serves as a route parameter and a cache key. */
export type PhotoSource = RemotePhotoSource | RecentPhotoSource | { kind: 'stack' };
