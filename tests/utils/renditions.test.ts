import { selectRenditionUrl } from '../../src/utils/renditions';

const photo = {
  largeUrl: 'large',
  renditions: [
    { url: 'small', width: 320, height: 213 },
    { url: 'medium', width: 640, height: 427 },
  ],
};

test('selects the smallest rendition that covers the tile', () => {
  expect(selectRenditionUrl(photo, { width: 300, height: 200 })).toBe('small');
});

test('requires the rendition to cover the height too', () => {
  expect(selectRenditionUrl(photo, { width: 300, height: 300 })).toBe('medium');
});

test('falls back to the large image when no rendition covers the tile', () => {
  expect(selectRenditionUrl(photo, { width: 900, height: 600 })).toBe('large');
});
