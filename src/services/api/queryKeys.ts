import type { RemotePhotoSource } from '../photos/photoSource';

type AccountId = string | null;

function getAccountKey(accountId: AccountId) {
  return ['account', accountId ?? 'guest'] as const;
}

/** Every key starts with its account, so cached data never shows under another account. */
export const queryKeys = {
  account: getAccountKey,
  photoLists: (accountId: AccountId) => [...getAccountKey(accountId), 'photos'] as const,
  photoList: (source: RemotePhotoSource) =>
    [...getAccountKey(source.accountId), 'photos', source] as const,
  photoDetails: (accountId: AccountId, photoId: string) =>
    [...getAccountKey(accountId), 'photo', photoId] as const,
  photoMetadata: (accountId: AccountId, photoId: string) =>
    [...getAccountKey(accountId), 'photo', photoId, 'metadata'] as const,
  albumLists: (accountId: AccountId) => [...getAccountKey(accountId), 'albums'] as const,
  albumList: (accountId: AccountId, ownerId?: string) =>
    [...getAccountKey(accountId), 'albums', ownerId ?? 'me'] as const,
  album: (accountId: AccountId, albumId: string) =>
    [...getAccountKey(accountId), 'album', albumId] as const,
  groupList: (accountId: AccountId, searchText?: string) =>
    [...getAccountKey(accountId), 'groups', searchText ?? null] as const,
  group: (accountId: AccountId, groupId: string) =>
    [...getAccountKey(accountId), 'group', groupId] as const,
  contactList: (accountId: AccountId) => [...getAccountKey(accountId), 'contacts'] as const,
  person: (accountId: AccountId, personId: string) =>
    [...getAccountKey(accountId), 'person', personId] as const,
};

/** Whether `queryKey` is that of one photo's details or of one album. */
export function isItemDetailsKey([, , resource]: readonly unknown[]): boolean {
  return resource === 'photo' || resource === 'album';
}
