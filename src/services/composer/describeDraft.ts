import { formatBytes, formatCount, formatNumber } from '../../utils/formatNumber';
import { joinSummary } from '../../utils/summaries';
import { sumValues } from '../../utils/sumValues';
import { getDraftLocation, isInspected, type DraftPhoto } from './draftPhoto';

const FORMAT_NAMES: Record<string, string> = {
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/gif': 'GIF',
  'image/tiff': 'TIFF',
  'image/bmp': 'BMP',
  'image/webp': 'WebP',
  'image/avif': 'AVIF',
  'image/heic': 'HEIC',
  'image/x-adobe-dng': 'DNG',
  'image/x-dcraw': 'RAW',
};

export function getFormatName({ inspection }: DraftPhoto): string | null {
  return FORMAT_NAMES[inspection?.mimeType ?? ''] ?? null;
}

/** Claims only what the files carry: "3 originals · 24 MB · camera data and GPS kept". */
export function describeSelection(photos: DraftPhoto[]): string {
  const readCount = photos.filter(isInspected).length;
  if (readCount < photos.length)
    return `Reading ${formatNumber(readCount + 1)} of ${formatNumber(photos.length)}…`;

  const byteCount = sumValues(photos.map(({ file }) => file.byteCount));
  const keptData = [
    photos.some(({ inspection }) => inspection?.takenAt) && 'camera data',
    photos.some(({ inspection }) => inspection?.location) && 'GPS',
  ].filter(Boolean);
  return joinSummary([
    formatCount(photos.length, 'original'),
    formatBytes(byteCount),
    keptData.length > 0 && `${keptData.join(' and ')} kept`,
  ]);
}

/** Explains what the location choice does to these files, or returns null if it is self-evident. */
export function describeLocationChoice(
  photos: DraftPhoto[],
  mode: 'exif' | 'manual' | 'none',
): string | null {
  if (!photos.every(isInspected)) return null;
  if (mode !== 'exif') {
    const hasGps = photos.some(({ inspection }) => inspection?.location);
    return hasGps
      ? 'The file itself keeps its GPS, so anyone who can download the original can read it.'
      : null;
  }
  const missingCount = photos.filter(
    (photo) => !getDraftLocation(photo) && !photo.overrides.location,
  ).length;
  if (missingCount === 0) return null;
  if (missingCount < photos.length) {
    return `No location was found in ${formatCount(missingCount, 'photo')}. Tap a photo to give it a pin.`;
  }
  return `No location was found in ${missingCount === 1 ? 'this photo' : 'these photos'}. Tap Location to drop a pin.`;
}
