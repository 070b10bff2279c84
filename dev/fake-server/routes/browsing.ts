import type { Album } from '../../../src/types/api';
import type { StoredPhoto } from '../data';
import { buildPhotoDetails } from '../records';
import { defineRoute, findRecord, type RouteContext } from '../route';

const DEFAULT_PAGE_SIZE = 50;

function getPage<Item>(items: Item[], { query }: RouteContext) {
  const pageNumber = Number(query.page ?? 1);
  const pageSize = Number(query.per_page ?? DEFAULT_PAGE_SIZE);
  const endIndex = pageNumber * pageSize;
  return {
    items: items.slice(endIndex - pageSize, endIndex),
    nextPageToken: endIndex < items.length ? String(pageNumber + 1) : null,
    totalCount: items.length,
    isSyncing: false,
  };
}

/** Sets the fields that depend on who asks, as the real server does. */
export function presentPhoto(photo: StoredPhoto, { account }: RouteContext): StoredPhoto {
  return { ...photo, accountId: account?.id ?? null, isOwn: photo.ownerId === account?.personId };
}

function presentAlbum(album: Album, { account }: RouteContext): Album {
  return { ...album, accountId: account?.id ?? null };
}

function getPhotoPage(photos: StoredPhoto[], context: RouteContext) {
  return getPage(
    photos.map((photo) => presentPhoto(photo, context)),
    context,
  );
}

export function findPhoto({ data, id }: RouteContext): StoredPhoto {
  return findRecord([...data.photos, ...Object.values(data.photosByCollectionId).flat()], id);
}

function filterByOwner<Item extends { ownerId: string }>(items: Item[], context: RouteContext) {
  const { account, data, query } = context;
  const owner = query.tab === 'contacts' ? 'contacts' : (query.owner ?? 'me');
  if (owner === 'anyone') return items;
  const contactIds = data.contacts.map((contact) => contact.id);
  const ownerIds = owner === 'contacts' ? contactIds : [owner === 'me' ? account?.personId : owner];
  return items.filter((item) => ownerIds.includes(item.ownerId));
}

function listTabPhotos(context: RouteContext): StoredPhoto[] {
  const { photos } = context.data;
  if (context.query.tab === 'explore') return photos;
  if (context.query.tab === 'favourites') return photos.filter((photo) => photo.isFavourite);
  return filterByOwner(photos, context);
}

function containsKeyword(texts: string[], { query }: RouteContext): boolean {
  return texts.some((text) => text.toLowerCase().includes((query.q ?? '').toLowerCase()));
}

function getCollectionPage(collections: { id: string }[], context: RouteContext) {
  const { id } = findRecord(collections, context.id);
  return getPhotoPage(context.data.photosByCollectionId[id] ?? [], context);
}

export const browsingRoutes = [
  defineRoute('get', '/health', () => ({ status: 'ok' })),
  defineRoute('get', '/services', ({ data }) => ({ items: data.services })),

  defineRoute('get', '/photos', (context) => getPhotoPage(listTabPhotos(context), context)),
  defineRoute('get', '/photos/{id}', (context) => {
    const details = buildPhotoDetails(presentPhoto(findPhoto(context), context));
    if (!context.query.metadata_only) return details;
    return { ...details, renditions: [], width: null, height: null, downloadUrl: null };
  }),
  defineRoute('get', '/search', (context) => {
    const { photos } = context.data;
    const matches = photos.filter(({ title, tags }) => containsKeyword([title, ...tags], context));
    return getPhotoPage(context.query.owner ? filterByOwner(matches, context) : matches, context);
  }),

  defineRoute('get', '/albums', (context) => {
    const albums = filterByOwner(context.data.albums, context);
    return getPage(
      albums.map((album) => presentAlbum(album, context)),
      context,
    );
  }),
  defineRoute('get', '/albums/{id}', (context) =>
    presentAlbum(findRecord(context.data.albums, context.id), context),
  ),
  defineRoute('get', '/albums/{id}/photos', (context) =>
    getCollectionPage(context.data.albums, context),
  ),

  defineRoute('get', '/groups', (context) =>
    getPage(
      context.data.groups.filter(({ name }) => containsKeyword([name], context)),
      context,
    ),
  ),
  defineRoute('get', '/groups/{id}', ({ data, id }) => findRecord(data.groups, id)),
  defineRoute('get', '/groups/{id}/photos', (context) =>
    getCollectionPage(context.data.groups, context),
  ),

  defineRoute('get', '/contacts', (context) => getPage(context.data.contacts, context)),
  defineRoute('get', '/people/{id}', ({ data, id }) => findRecord(data.people, id)),
];
