import type { Metadata } from '../photos/metadataSchema';
import type { StagingItem } from '../uploads/stageUploads';
import type { UploadRequest } from '../uploads/uploadJob';
import type { DraftPhoto, UploadCapability } from './draftPhoto';

export type BatchSettings = {
  accountId: string;
  capability: UploadCapability;
  metadata: Metadata;
  destinationId: string | null;
};

type LocationFields = Pick<UploadRequest, 'locationMode' | 'lat' | 'lon'>;

const FILE_LOCATION: LocationFields = { locationMode: 'exif', lat: null, lon: null };

function getLocationFields(
  { inspection, capture }: DraftPhoto,
  choice: Metadata['location'],
): LocationFields {
  if (choice.mode === 'manual') return { locationMode: 'manual', lat: choice.lat, lon: choice.lon };
  if (choice.mode === 'none') return { ...FILE_LOCATION, locationMode: 'none' };
  return { ...FILE_LOCATION, ...(inspection?.location ? null : capture?.location) };
}

/** Combines the batch's fields with one photo's own, and drops those that the service cannot hold. */
export function buildStagingItem(
  photo: DraftPhoto,
  batchId: string,
  settings: BatchSettings,
): StagingItem {
  const { file, inspection, capture } = photo;
  const { accountId, capability, destinationId } = settings;
  const metadata = { ...settings.metadata, ...photo.overrides };
  const hasField = (field: UploadCapability['fields'][number]) => capability.fields.includes(field);

  return {
    sourceUri: file.uri,
    isTemporary: file.isTemporary,
    request: {
      accountId,
      batchId,
      fileName: file.name,
      byteCount: file.byteCount,
      mimeType: inspection?.mimeType ?? 'application/octet-stream',
      fingerprint: inspection?.fingerprint ?? file.uri,
      title: hasField('title') ? metadata.title : '',
      caption: hasField('caption') ? metadata.caption : '',
      tags: hasField('tags') ? metadata.tags : [],
      albumIds: hasField('albums') ? metadata.albums.map(({ id }) => id) : [],
      newAlbumTitles: hasField('albums') ? metadata.newAlbumTitles : [],
      groupIds: hasField('groups') ? metadata.groups.map(({ id }) => id) : [],
      privacy: hasField('privacy') ? metadata.privacy : null,
      destinationId: capability.destination === 'none' ? null : destinationId,
      takenAt: inspection?.takenAt ? null : (capture?.takenAt ?? null),
      ...(hasField('location') ? getLocationFields(photo, metadata.location) : FILE_LOCATION),
    },
  };
}
