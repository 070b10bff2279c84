import { formatBytes, formatCount } from '../../utils/formatNumber';
import { getFormatName } from './describeDraft';
import { isConvertedToJpeg, type DraftPhoto, type UploadCapability } from './draftPhoto';

export const MAX_UPLOAD_BYTE_COUNT = 200_000_000;

export const DRAFT_ISSUES = [
  'unreadable',
  'unsupported',
  'too_large',
  'already_sent',
  'repeated',
] as const;

export type DraftIssue = (typeof DRAFT_ISSUES)[number];
export type IssuesByPhoto = ReadonlyMap<DraftPhoto, DraftIssue>;

type TargetNames = { serviceName: string; accountName: string };

function findRefusal(photo: DraftPhoto, capability: UploadCapability): DraftIssue | null {
  const mimeType = photo.inspection?.mimeType;
  if (!mimeType) return 'unreadable';
  const isAccepted = capability.acceptedTypes.includes(mimeType);
  if (!isAccepted && !isConvertedToJpeg(photo, capability)) return 'unsupported';
  return photo.file.byteCount > MAX_UPLOAD_BYTE_COUNT ? 'too_large' : null;
}

/**
 * `wasSent` tells whether this device has uploaded or queued a file for the account. Repeats are
 * found by content, because the iOS pickers return a new URI each time that a photo is picked.
 */
export function findDraftIssues(
  photos: DraftPhoto[],
  capability: UploadCapability,
  wasSent: (fingerprint: string) => boolean,
): IssuesByPhoto {
  const issues = new Map<DraftPhoto, DraftIssue>();
  const earlierFingerprints = new Set<string>();
  for (const photo of photos) {
    if (!photo.inspection) continue;
    const { fingerprint } = photo.inspection;
    const refusal = findRefusal(photo, capability);
    if (refusal) issues.set(photo, refusal);
    else if (wasSent(fingerprint)) issues.set(photo, 'already_sent');
    else if (earlierFingerprints.has(fingerprint)) issues.set(photo, 'repeated');
    earlierFingerprints.add(fingerprint);
  }
  return issues;
}

export function describeIssue(issue: DraftIssue, photos: DraftPhoto[], names: TargetNames): string {
  const count = photos.length;
  switch (issue) {
    case 'unreadable':
      return `${formatCount(count, 'file isn’t a photo', 'files aren’t photos')} that Lightstack can read.`;
    case 'unsupported': {
      const formats = [...new Set(photos.map(getFormatName))].join(' or ');
      return `${formatCount(count, 'photo')} can’t be uploaded. ${names.serviceName} doesn’t take ${formats} files.`;
    }
    case 'too_large':
      return `${formatCount(count, 'file is', 'files are')} over the ${formatBytes(MAX_UPLOAD_BYTE_COUNT)} limit.`;
    case 'already_sent':
      return `${formatCount(count, 'photo was', 'photos were')} already sent to ${names.accountName} from this device.`;
    case 'repeated':
      return `${formatCount(count, 'photo repeats', 'photos repeat')} another in this selection.`;
  }
}
