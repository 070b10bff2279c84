import type { PhotoDetails, PhotoEdit, PhotoEditResult } from '../../types/api';
import type { LocationChoice, Metadata } from './metadataSchema';
import { areTagsEqual } from './tags';

export function getPhotoMetadata(photo: PhotoDetails): Metadata {
  const { title, caption, tags, albums, groups, lat, lon } = photo;
  const privacy = photo.privacy === 'unlisted' ? null : photo.privacy;
  const location: LocationChoice =
    lat === null || lon === null ? { mode: 'none' } : { mode: 'manual', lat, lon };
  return { title, caption, tags, privacy, albums, newAlbumTitles: [], groups, location };
}

/**
 * Returns only the fields in which `edited` differs from `saved`. A caption arrives as text, so
 * sending it back unchanged would strip its links.
 */
export function buildPhotoEdit(saved: Metadata, edited: Metadata): PhotoEdit {
  const edit: PhotoEdit = {};
  if (edited.title !== saved.title) edit.title = edited.title;
  if (edited.caption !== saved.caption) edit.caption = edited.caption;
  if (edited.privacy && edited.privacy !== saved.privacy) edit.privacy = edited.privacy;
  if (!areTagsEqual(edited.tags, saved.tags)) edit.tags = edited.tags;

  const savedPin = getPin(saved.location);
  const editedPin = getPin(edited.location);
  if (editedPin?.lat !== savedPin?.lat || editedPin?.lon !== savedPin?.lon)
    edit.location = editedPin;

  const listChanges = {
    addAlbumIds: subtractIds(edited.albums, saved.albums),
    removeAlbumIds: subtractIds(saved.albums, edited.albums),
    newAlbumTitles: edited.newAlbumTitles,
    addGroupIds: subtractIds(edited.groups, saved.groups),
    removeGroupIds: subtractIds(saved.groups, edited.groups),
  };
  const nonEmptyChanges = Object.entries(listChanges).filter(([, values]) => values.length > 0);
  return { ...edit, ...Object.fromEntries(nonEmptyChanges) };
}

/**
 * After a partly failed save, turns each new album that was created into an existing one, so that
 * saving again does not create it twice.
 */
export function adoptCreatedAlbums(
  edited: Metadata,
  savedAlbums: Metadata['albums'],
): Pick<Metadata, 'albums' | 'newAlbumTitles'> {
  const unknownIds = subtractIds(savedAlbums, edited.albums);
  const createdAlbums = savedAlbums.filter(
    ({ id, title }) => unknownIds.includes(id) && edited.newAlbumTitles.includes(title),
  );
  return {
    albums: [...edited.albums, ...createdAlbums],
    newAlbumTitles: edited.newAlbumTitles.filter(
      (title) => !createdAlbums.some((album) => album.title === title),
    ),
  };
}

export function getPin(location: LocationChoice): { lat: number; lon: number } | null {
  return location.mode === 'manual' ? { lat: location.lat, lon: location.lon } : null;
}

function subtractIds(items: { id: string }[], excludedItems: { id: string }[]): string[] {
  const excludedIds = new Set(excludedItems.map(({ id }) => id));
  return items.map(({ id }) => id).filter((id) => !excludedIds.has(id));
}

/** Names the parts of a save that failed, and why. */
export function describeFailures(failures: PhotoEditResult['failures']): string {
  const fields = new Set(failures.map(({ field }) => field));
  const reasons = new Set(failures.map(({ message }) => message));
  return `Couldn’t save: ${[...fields].join(', ')}. ${[...reasons].join(' ')} Any other changes were saved.`;
}
