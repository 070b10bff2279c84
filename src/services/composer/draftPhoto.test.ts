import {
  createDraftPhoto,
  PHOTO_SERVICE_CAPABILITY,
} from '../../../dev/test-support/uploads/createDraftPhoto';
import { describeLocationChoice, describeSelection } from './describeDraft';
import { getDraftIssue, getOverrides, MAX_UPLOAD_BYTE_COUNT, type DraftPhoto } from './draftPhoto';

const GEOTAGGED_PHOTO = createDraftPhoto({
  takenAt: '2026-05-01T09:30:00',
  location: { lat: 1, lon: 2 },
});

describe('getDraftIssue', () => {
  const getIssue = (photo: DraftPhoto) =>
    getDraftIssue(photo, PHOTO_SERVICE_CAPABILITY, (fingerprint) => fingerprint === 'sent');
  const oversizedFile = { ...createDraftPhoto().file, byteCount: MAX_UPLOAD_BYTE_COUNT + 1 };

  it.each([
    ['an accepted format', createDraftPhoto(), null],
    ['HEIC that the server converts', createDraftPhoto({ mimeType: 'image/heic' }), null],
    ['a refused format', createDraftPhoto({ mimeType: 'image/x-adobe-dng' }), 'unsupported'],
    ['a file that is no image', createDraftPhoto({ mimeType: null }), 'unsupported'],
    ['an oversized file', createDraftPhoto({}, { file: oversizedFile }), 'too_large'],
    ['a file that was sent before', createDraftPhoto({ fingerprint: 'sent' }), 'duplicate'],
  ])('classifies %s', (_description, photo, expectedIssue) => {
    expect(getIssue(photo)).toBe(expectedIssue);
  });
});

describe('getOverrides', () => {
  it('keeps only what differs from the batch', () => {
    const batchValues = { title: 'River', caption: '', location: { mode: 'exif' } } as const;

    expect(
      getOverrides({ title: 'Otter', caption: '', location: { mode: 'exif' } }, batchValues),
    ).toEqual({ title: 'Otter' });
  });
});

describe('describeSelection', () => {
  it('names the data that the files carry', () => {
    expect(describeSelection(Array(3).fill(GEOTAGGED_PHOTO))).toBe(
      '3 originals · 24 MB · camera data and GPS kept',
    );
  });

  it('claims nothing for a file without metadata', () => {
    expect(describeSelection([createDraftPhoto()])).toBe('1 original · 8 MB');
  });
});

describe('describeLocationChoice', () => {
  it('counts the photos without a location in a mixed batch', () => {
    expect(describeLocationChoice([GEOTAGGED_PHOTO, createDraftPhoto()], 'exif')).toContain(
      'No location was found in 1 photo',
    );
  });

  it.each(['manual', 'none'] as const)('says that the file keeps its GPS in mode %s', (mode) => {
    expect(describeLocationChoice([GEOTAGGED_PHOTO], mode)).toContain('keeps its GPS');
  });
});
