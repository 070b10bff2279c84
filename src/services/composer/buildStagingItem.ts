import type { Album } from '../../types/api';
import type { Metadata } from '../photos/metadataSchema';
import type { StagingItem } from '../uploads/stageUploads';
import type { UploadRequest } from '../uploads/uploadJob';
import type { DraftPhoto, UploadCapability } from './draftPhoto';

export type Destination =
  { kind: 'default' } | { kind: 'existing'; album: Album } | { kind: 'new'; title: string };

export type BatchSettings = {
  accountId: string;
  capability: UploadCapability;
  metadata: Metadata;
  destination: Destination;
};

type LocationFields = Pick<UploadRequest, 'locationMode' | 'lat' | 'lon'>;

const FILE_LOCATION: LocationFields = { locationMode: 'exif', lat: null, lon: null };
const NO_LOCATION: LocationFields = { locationMode: 'none', lat: null, lon: null };

function getLocationFields(
  { inspection, capture }: DraftPhoto,
  choice: Metadata['location'],
): LocationFields {
  if (choice.mode === 'manual') return { locationMode: 'manual', lat: choice.lat, lon: choice.lon };
  if (choice.mode === 'none') return NO_LOCATION;
  if (inspection?.location) return FILE_LOCATION;
  // The composer showed no location, so the service must not import one that the app could not read.
  return capture?.location ? { ...FILE_LOCATION, ...capture.location } : NO_LOCATION;
}

/** Where the service has a destination, the server creates a new one from `newAlbumTitles`. */
function getDestinationFields(destination: Destination): Partial<UploadRequest> {
  if (destination.kind === 'existing') return { destinationId: destination.album.id };
  return destination.kind === 'new' ? { newAlbumTitles: [destination.title] } : {};
}

/** Combines the batch's fields with one photo's own, and drops those that the service cannot hold. */
export function buildStagingItem(
  photo: DraftPhoto,
  batchId: string,
  settings: BatchSettings,
): StagingItem {
  const { file, inspection, capture } = photo;
  const { accountId, capability, destination } = settings;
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
      destinationId: null,
      ...(capability.destination !== 'none' && getDestinationFields(destination)),
      takenAt: inspection?.takenAt ? null : (capture?.takenAt ?? null),
      ...(hasField('location') ? getLocationFields(photo, metadata.location) : FILE_LOCATION),
    },
  };
}
