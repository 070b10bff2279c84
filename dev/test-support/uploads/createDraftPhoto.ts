import type { DraftPhoto, UploadCapability } from '../../../src/services/composer/draftPhoto';
import type { PhotoInspection } from '../../../src/services/uploads/inspectPhoto';

export const PHOTO_SERVICE_CAPABILITY: UploadCapability = {
  fields: ['title', 'caption', 'tags', 'albums', 'groups', 'location', 'privacy'],
  destination: 'none',
  acceptedTypes: ['image/jpeg'],
  convertsHeic: true,
};

export function createDraftPhoto(
  inspection: Partial<PhotoInspection> = {},
  overrides: Partial<DraftPhoto> = {},
): DraftPhoto {
  return {
    file: {
      uri: 'file:///card/IMG_1.jpg',
      name: 'IMG_1.jpg',
      byteCount: 8_000_000,
      isTemporary: false,
    },
    origin: 'library',
    inspection: {
      mimeType: 'image/jpeg',
      takenAt: null,
      location: null,
      size: null,
      fingerprint: 'abc',
      ...inspection,
    },
    capture: null,
    overrides: {},
    ...overrides,
  };
}
