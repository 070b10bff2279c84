import { createReader, type ExpandedTags } from 'exifreader/core';
import { allFormats } from 'exifreader/formats';
import * as groups from 'exifreader/groups';

import type { Coordinates } from '../../types/coordinates';
import type { Size } from '../../types/size';
import { MAX_DEGREES } from '../../utils/coordinates';

const INITIAL_PREFIX_BYTE_COUNT = 256 * 1024;
const MAX_PREFIX_BYTE_COUNT = 16 * 1024 * 1024;
const PREFIX_GROWTH_FACTOR = 4;
const EXIF_DATE_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const REDUCED_RESOLUTION_SUBFILE = 1;
const FIRST_TRANSPOSED_ORIENTATION = 5;

export type PhotoMetadata = {
  mimeType: string | null;
  /** The camera's local time, without a zone. */
  takenAt: string | null;
  location: Coordinates | null;
  /** As displayed. Null for camera RAW files, whose first image is only a preview. */
  size: Size | null;
};

export const NO_METADATA: PhotoMetadata = {
  mimeType: null,
  takenAt: null,
  location: null,
  size: null,
};

type ReadPrefix = (byteCount: number) => Promise<Uint8Array>;

// The package's default entry would add an XML parser to the bundle.
const reader = createReader({ formats: allFormats, groups: [groups.exif, groups.gps] });

/** Unreadable metadata never prevents an upload. */
function parseTags(bytes: Uint8Array): Promise<ExpandedTags> {
  return reader.load(bytes, { includeOffsets: true }).catch(() => ({}));
}

/** Reads a growing prefix, because HEIC, WebP and TIFF files may keep their EXIF after the image. */
async function readTags(readPrefix: ReadPrefix): Promise<ExpandedTags> {
  for (let byteCount = INITIAL_PREFIX_BYTE_COUNT; ; byteCount *= PREFIX_GROWTH_FACTOR) {
    const prefix = await readPrefix(byteCount);
    const tags = await parseTags(prefix);
    // A PNG is never reported as complete before its last chunk, but its EXIF precedes the image.
    const isComplete =
      Boolean(tags.png) || (tags.metadataRange?.complete ?? Boolean(tags.exif?.ImageWidth));
    if (isComplete || prefix.length < byteCount || byteCount >= MAX_PREFIX_BYTE_COUNT) return tags;
  }
}

function parseExifDate(text = ''): string | null {
  const match = EXIF_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const takenAt = `${year}-${month}-${day}T${time}`;
  return Number.isNaN(Date.parse(`${takenAt}Z`)) ? null : takenAt;
}

function getLocation({ gps }: ExpandedTags): Coordinates | null {
  const { Latitude: lat = NaN, Longitude: lon = NaN } = gps ?? {};
  const isInRange = Math.abs(lat) <= MAX_DEGREES.lat && Math.abs(lon) <= MAX_DEGREES.lon;
  // Cameras without a fix write 0, 0.
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

function getDisplayedSize(tags: ExpandedTags, mimeType: string): PhotoMetadata['size'] {
  const { exif, riff } = tags;
  const container = tags.png ?? tags.gif ?? tags.file;
  // EXIF sizes come last, because editors leave them unchanged after a resize.
  const width = (
    container?.['Image Width'] ??
    riff?.ImageWidth ??
    exif?.ImageWidth ??
    exif?.PixelXDimension
  )?.value;
  const height = (
    container?.['Image Height'] ??
    riff?.ImageHeight ??
    exif?.ImageLength ??
    exif?.PixelYDimension
  )?.value;
  if (!width || !height) return null;

  // Decoders of HEIF containers apply the container's rotation and ignore the EXIF orientation.
  const isHeif = mimeType === 'image/heic' || mimeType === 'image/avif';
  const isTransposed = isHeif
    ? (tags.file?.Rotation?.value ?? 0) % 180 !== 0
    : (exif?.Orientation?.value ?? 1) >= FIRST_TRANSPOSED_ORIENTATION;
  return isTransposed ? { width: height, height: width } : { width, height };
}

/** Camera RAW files are TIFF containers. The types are those that the server detects. */
function getRawType({ exif }: ExpandedTags, signatureType: string): string | null {
  if (signatureType !== 'image/tiff') return null;
  if (exif?.DNGVersion) return 'image/x-adobe-dng';
  return exif?.SubfileType?.value === REDUCED_RESOLUTION_SUBFILE ? 'image/x-dcraw' : null;
}

export async function readPhotoMetadata(
  readPrefix: ReadPrefix,
  signatureType: string,
): Promise<PhotoMetadata> {
  const tags = await readTags(readPrefix);
  const rawType = getRawType(tags, signatureType);
  return {
    mimeType: rawType ?? signatureType,
    takenAt:
      parseExifDate(tags.exif?.DateTimeOriginal?.description) ??
      parseExifDate(tags.exif?.DateTimeDigitized?.description),
    location: getLocation(tags),
    size: rawType ? null : getDisplayedSize(tags, signatureType),
  };
}
