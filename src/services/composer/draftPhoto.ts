import type { PickedFile } from '../../device/photoSources';
import type { Capabilities } from '../../types/api';
import type { Coordinates } from '../../types/coordinates';
import type { Metadata } from '../photos/metadataSchema';
import type { PhotoInspection } from '../uploads/inspectPhoto';

export const MAX_UPLOAD_BYTE_COUNT = 200_000_000;

export const OVERRIDABLE_FIELDS = ['title', 'caption', 'location'] as const;

export type UploadCapability = NonNullable<Capabilities['upload']>;
export type PhotoOrigin = 'library' | 'camera' | 'files';
export type PhotoOverrides = Partial<Pick<Metadata, (typeof OVERRIDABLE_FIELDS)[number]>>;

/** One file in the composer. */
export type DraftPhoto = {
  file: PickedFile;
  origin: PhotoOrigin;
  /** Null until the file has been read. */
  inspection: PhotoInspection | null;
  /** When and where the in-app camera took it. iOS writes neither to the file. */
  capture: { takenAt: string; location: Coordinates | null } | null;
  overrides: PhotoOverrides;
};

export type DraftIssue = 'unsupported' | 'too_large' | 'duplicate';

export function getDraftLocation({ inspection, capture }: DraftPhoto): Coordinates | null {
  return inspection?.location ?? capture?.location ?? null;
}

export function isConvertedToJpeg(
  { inspection }: DraftPhoto,
  capability: UploadCapability,
): boolean {
  return capability.convertsHeic && inspection?.mimeType === 'image/heic';
}

/** `isKnownFingerprint` tells whether this device has uploaded or queued a file for the account. */
export function getDraftIssue(
  photo: DraftPhoto,
  capability: UploadCapability,
  isKnownFingerprint: (fingerprint: string) => boolean,
): DraftIssue | null {
  if (!photo.inspection) return null;
  const { mimeType, fingerprint } = photo.inspection;
  const isAccepted = mimeType !== null && capability.acceptedTypes.includes(mimeType);
  if (!isAccepted && !isConvertedToJpeg(photo, capability)) return 'unsupported';
  if (photo.file.byteCount > MAX_UPLOAD_BYTE_COUNT) return 'too_large';
  return isKnownFingerprint(fingerprint) ? 'duplicate' : null;
}

/** Keeps only the values that differ from the batch's, so that the others still follow it. */
export function getOverrides(
  values: Required<PhotoOverrides>,
  batchValues: Required<PhotoOverrides>,
): PhotoOverrides {
  const changedFields = OVERRIDABLE_FIELDS.filter(
    (field) => JSON.stringify(values[field]) !== JSON.stringify(batchValues[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, values[field]]));
}
