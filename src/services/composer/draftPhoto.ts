import type { PickedFile } from '../../device/photoSources';
import type { Capabilities } from '../../types/api';
import type { Coordinates } from '../../types/coordinates';
import type { Metadata } from '../photos/metadataSchema';
import type { PhotoInspection } from '../uploads/inspectPhoto';

export const OVERRIDABLE_FIELDS = ['title', 'caption', 'location'] as const;

export type UploadCapability = NonNullable<Capabilities['upload']>;
export type PhotoOrigin = 'library' | 'camera' | 'files' | 'recovered';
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

export function isInspected({ inspection }: DraftPhoto): boolean {
  return inspection !== null;
}

/** Only Files can reach a card or a drive. */
export function hasRemovableSource(photos: DraftPhoto[]): boolean {
  return photos.some(({ origin }) => origin === 'files');
}

export function getDraftLocation({ inspection, capture }: DraftPhoto): Coordinates | null {
  return inspection?.location ?? capture?.location ?? null;
}

export function isConvertedToJpeg(
  { inspection }: DraftPhoto,
  capability: UploadCapability,
): boolean {
  return capability.convertsHeic && inspection?.mimeType === 'image/heic';
}

/**
 * Keeps the values that differ from the batch's, so that the others still follow it. An earlier
 * override that was not edited also stays, even if the batch has since taken the same value.
 */
export function getOverrides(
  values: Required<PhotoOverrides>,
  batchValues: Required<PhotoOverrides>,
  earlierOverrides: PhotoOverrides,
): PhotoOverrides {
  const isEqual = (first: unknown, second: unknown) =>
    JSON.stringify(first) === JSON.stringify(second);
  const overriddenFields = OVERRIDABLE_FIELDS.filter(
    (field) =>
      !isEqual(values[field], batchValues[field]) ||
      isEqual(values[field], earlierOverrides[field]),
  );
  return Object.fromEntries(overriddenFields.map((field) => [field, values[field]]));
}
