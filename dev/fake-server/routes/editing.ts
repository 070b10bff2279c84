import { buildPhotoDetails } from '../records';
import { defineRoute } from '../route';
import { findPhoto, presentPhoto } from './browsing';

export const editingRoutes = [
  defineRoute('patch', '/photos/{id}', (context) => {
    const { body, data } = context;
    const photo = findPhoto(context);
    photo.title = body.title ?? photo.title;
    photo.caption = body.caption ?? photo.caption;
    photo.tags = body.tags ?? photo.tags;
    photo.privacy = body.privacy ?? photo.privacy;
    if (body.location !== undefined) {
      photo.lat = body.location?.lat ?? null;
      photo.lon = body.location?.lon ?? null;
    }
    photo.albums = [
      ...(photo.albums ?? []).filter(({ id }) => !body.removeAlbumIds?.includes(id)),
      ...data.albums.filter(({ id }) => body.addAlbumIds?.includes(id)),
      ...(body.newAlbumTitles ?? []).map((title) => ({ id: `${photo.service}:${title}`, title })),
    ];
    photo.groups = [
      ...(photo.groups ?? []).filter(({ id }) => !body.removeGroupIds?.includes(id)),
      ...data.groups.filter(({ id }) => body.addGroupIds?.includes(id)),
    ];
    return { photo: buildPhotoDetails(presentPhoto(photo, context)), failures: [], notices: [] };
  }),

  defineRoute('put', '/photos/{id}/favourite', (context) => {
    findPhoto(context).isFavourite = true;
  }),
  defineRoute('delete', '/photos/{id}/favourite', (context) => {
    findPhoto(context).isFavourite = false;
  }),
];
