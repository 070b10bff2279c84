import { createDraftPhoto } from '../../../dev/test-support/uploads/createDraftPhoto';
import {
  describeLocationChoice,
  describeSelection,
} from '../../../src/services/composer/describeDraft';
import { getOverrides } from '../../../src/services/composer/draftPhoto';

const GEOTAGGED_PHOTO = createDraftPhoto({
  takenAt: '2026-05-01T09:30:00',
  location: { lat: 1, lon: 2 },
});

describe('getOverrides', () => {
  const batchValues = { title: 'River', caption: '', location: { mode: 'none' } } as const;
  const values = { ...batchValues, title: 'Otter' };

  it('keeps only what differs from the batch', () => {
    expect(getOverrides(values, batchValues, {})).toEqual({ title: 'Otter' });
  });

  it('keeps a removed location that the batch has since removed too', () => {
    expect(getOverrides(values, batchValues, { location: { mode: 'none' } })).toEqual({
      title: 'Otter',
      location: { mode: 'none' },
    });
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
