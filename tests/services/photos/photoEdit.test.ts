import type { Metadata } from '../../../src/services/photos/metadataSchema';
import { adoptCreatedAlbums, buildPhotoEdit } from '../../../src/services/photos/photoEdit';
import type { PhotoEdit } from '../../../src/types/api';

const BRIDGES = { id: 'album-1', title: 'Bridges' };
const RIVERS = { id: 'album-2', title: 'Rivers' };
const SAVED: Metadata = {
  title: 'Bridge',
  caption: 'Seen from the bank',
  tags: ['bridge', 'night'],
  privacy: 'public',
  albums: [BRIDGES],
  newAlbumTitles: [],
  groups: [{ id: 'group-1', name: 'Night Walks' }],
  location: { mode: 'manual', lat: 51.48, lon: 0 },
};

describe('buildPhotoEdit', () => {
  test.each<[string, Partial<Metadata>, PhotoEdit]>([
    ['no change', {}, {}],
    ['a new title', { title: 'Tower' }, { title: 'Tower' }],
    ['a cleared caption', { caption: '' }, { caption: '' }],
    ['cleared tags', { tags: [] }, { tags: [] }],
    ['a new audience', { privacy: 'family' }, { privacy: 'family' }],
    [
      'a moved pin',
      { location: { mode: 'manual', lat: 51.48, lon: 1 } },
      { location: { lat: 51.48, lon: 1 } },
    ],
    ['a removed pin', { location: { mode: 'none' } }, { location: null }],
    [
      'a replaced album',
      { albums: [RIVERS] },
      { addAlbumIds: [RIVERS.id], removeAlbumIds: [BRIDGES.id] },
    ],
    ['a new album', { newAlbumTitles: ['Towers'] }, { newAlbumTitles: ['Towers'] }],
    ['a removed group', { groups: [] }, { removeGroupIds: ['group-1'] }],
  ])('holds only what %s requires', (_, overrides, expectedEdit) => {
    expect(buildPhotoEdit(SAVED, { ...SAVED, ...overrides })).toStrictEqual(expectedEdit);
  });
});

describe('adoptCreatedAlbums', () => {
  test('keeps only the albums that were not created as new', () => {
    const edited = { ...SAVED, newAlbumTitles: ['Rivers', 'Towers'] };

    expect(adoptCreatedAlbums(edited, [BRIDGES, RIVERS])).toEqual({
      albums: [BRIDGES, RIVERS],
      newAlbumTitles: ['Towers'],
    });
  });

  test('does not restore an album whose removal failed', () => {
    expect(adoptCreatedAlbums({ ...SAVED, albums: [] }, [BRIDGES]).albums).toEqual([]);
  });
});
