import {
  createDraftPhoto,
  PHOTO_SERVICE_CAPABILITY,
} from '../../../dev/test-support/uploads/createDraftPhoto';
import { findDraftIssues, MAX_UPLOAD_BYTE_COUNT } from '../../../src/services/composer/draftIssues';
import type { DraftPhoto } from '../../../src/services/composer/draftPhoto';

const OVERSIZED_FILE = { ...createDraftPhoto().file, byteCount: MAX_UPLOAD_BYTE_COUNT + 1 };

function listIssues(...photos: DraftPhoto[]) {
  const wasSent = (fingerprint: string) => fingerprint === 'sent';
  const issues = findDraftIssues(photos, PHOTO_SERVICE_CAPABILITY, wasSent);
  return photos.map((photo) => issues.get(photo) ?? null);
}

describe('findDraftIssues', () => {
  it.each([
    ['an accepted format', createDraftPhoto(), null],
    ['HEIC that the server converts', createDraftPhoto({ mimeType: 'image/heic' }), null],
    ['a refused format', createDraftPhoto({ mimeType: 'image/x-adobe-dng' }), 'unsupported'],
    ['a file that is no image', createDraftPhoto({ mimeType: null }), 'unreadable'],
    ['an oversized file', createDraftPhoto({}, { file: OVERSIZED_FILE }), 'too_large'],
    ['a file that was sent before', createDraftPhoto({ fingerprint: 'sent' }), 'already_sent'],
  ])('classifies %s', (_description, photo, expectedIssue) => {
    expect(listIssues(photo)).toEqual([expectedIssue]);
  });

  it('flags only the second of two files with the same content', () => {
    expect(listIssues(createDraftPhoto(), createDraftPhoto())).toEqual([null, 'repeated']);
  });
});
