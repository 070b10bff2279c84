import type { UploadRequest } from '../../../src/services/uploads/uploadJob';

export function createUploadRequest(overrides: Partial<UploadRequest> = {}): UploadRequest {
  return {
    accountId: 'field-notes',
    batchId: 'batch-1',
    fileName: 'IMG_0001.jpg',
    mimeType: 'image/jpeg',
    byteCount: 1000,
    fingerprint: '1000-a-b',
    title: 'Morning at the river',
    caption: '',
    tags: [],
    albumIds: [],
    newAlbumTitles: [],
    groupIds: [],
    privacy: 'private',
    destinationId: null,
    locationMode: 'exif',
    lat: null,
    lon: null,
    takenAt: null,
    ...overrides,
  };
}
