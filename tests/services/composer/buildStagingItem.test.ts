import { buildAlbum } from '../../../dev/fake-server/records';
import {
  createDraftPhoto,
  PHOTO_SERVICE_CAPABILITY,
} from '../../../dev/test-support/uploads/createDraftPhoto';
import {
  buildStagingItem,
  type BatchSettings,
} from '../../../src/services/composer/buildStagingItem';
import type { DraftPhoto } from '../../../src/services/composer/draftPhoto';
import { EMPTY_METADATA } from '../../../src/services/photos/metadataSchema';

const PIN = { lat: 51.48, lon: 0 };
const CAPTURE = { takenAt: '2026-05-01T09:30:00', location: PIN };
const SETTINGS: BatchSettings = {
  accountId: 'field-notes',
  capability: PHOTO_SERVICE_CAPABILITY,
  destination: { kind: 'existing', album: buildAlbum(1, { id: 'directory-1' }) },
  metadata: { ...EMPTY_METADATA, title: 'River', tags: ['otter'], privacy: 'family' },
};

function buildRequest(photo: DraftPhoto, settings: Partial<BatchSettings> = {}) {
  return buildStagingItem(photo, 'batch-1', { ...SETTINGS, ...settings }).request;
}

describe('buildStagingItem', () => {
  it('applies the fields of the batch', () => {
    expect(buildRequest(createDraftPhoto())).toMatchObject({
      title: 'River',
      tags: ['otter'],
      privacy: 'family',
      destinationId: null,
    });
  });

  it('prefers the title and pin of the photo itself', () => {
    const photo = createDraftPhoto(
      {},
      { overrides: { title: 'Otter', location: { mode: 'manual', ...PIN } } },
    );

    expect(buildRequest(photo)).toMatchObject({ title: 'Otter', locationMode: 'manual', ...PIN });
  });

  it('drops the fields that the service cannot hold', () => {
    const photo = createDraftPhoto({}, { overrides: { location: { mode: 'none' } } });
    const capability: BatchSettings['capability'] = {
      ...PHOTO_SERVICE_CAPABILITY,
      fields: [],
      destination: 'directory',
    };

    expect(buildRequest(photo, { capability })).toMatchObject({
      title: '',
      tags: [],
      privacy: null,
      locationMode: 'exif',
      destinationId: 'directory-1',
    });
  });

  it('withholds any location from a file in which the composer found none', () => {
    expect(buildRequest(createDraftPhoto({ location: null })).locationMode).toBe('none');
  });

  it('sends the time and position of a capture whose file has neither', () => {
    expect(buildRequest(createDraftPhoto({}, { capture: CAPTURE }))).toMatchObject({
      takenAt: CAPTURE.takenAt,
      locationMode: 'exif',
      ...PIN,
    });
  });

  it('leaves the time and position to a file that has its own', () => {
    const photo = createDraftPhoto(
      { takenAt: '2026-05-01T09:29:58', location: { lat: 1, lon: 2 } },
      { capture: CAPTURE },
    );

    expect(buildRequest(photo)).toMatchObject({ takenAt: null, lat: null, lon: null });
  });

  it('sends no position for a capture whose location was removed', () => {
    const photo = createDraftPhoto(
      {},
      { capture: CAPTURE, overrides: { location: { mode: 'none' } } },
    );

    expect(buildRequest(photo)).toMatchObject({ locationMode: 'none', lat: null, lon: null });
  });
});
