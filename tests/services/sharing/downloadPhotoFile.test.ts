import * as fc from 'fast-check';

import { buildFileName } from '../../../src/services/sharing/downloadPhotoFile';

test.each([
  ['Größe 東京 📷 #1+50%', 'Größe-東京-1-50.jpeg'],
  ['IMG_0042.JPG', 'IMG-0042.jpeg'],
  ['', 'Untitled.jpeg'],
  ['📷', 'Photo.jpeg'],
])('the title "%s" gives the file name %s', (title, expected) => {
  expect(buildFileName(title, 'image/jpeg')).toBe(expected);
});

test('any title gives one path segment within the 255-byte limit of file systems', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 255, size: 'max' }), (title) => {
      const fileName = buildFileName(title, 'image/png');
      expect(fileName).toMatch(/^[^/\\.%#?]+\.png$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
