import * as fc from 'fast-check';

import { formatCoordinates, parseDegrees } from '../../src/utils/coordinates';

test.each([
  ['-84.51', -84.51],
  ['−84,51', -84.51],
  [' 84.51° w ', -84.51],
  ['+84.51E', 84.51],
  ['0', 0],
  ['.5', 0.5],
  ['180', 180],
])('reads the longitude "%s"', (text, expectedDegrees) => {
  expect(parseDegrees(text, 'lon')).toBe(expectedDegrees);
});

test.each(['', '-', 'north', '90.1', '39.1 W', '-39.1 S', '39.1, -84.5', '1e1'])(
  'refuses the latitude "%s"',
  (text) => {
    expect(parseDegrees(text, 'lat')).toBeNull();
  },
);

test('reads back what it formats', () => {
  const createDegrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(createDegrees(90), createDegrees(180), (lat, lon) => {
      const [latText = '', lonText = ''] = formatCoordinates({ lat, lon }).split(', ');
      expect(parseDegrees(latText, 'lat')).toBeCloseTo(lat, 3);
      expect(parseDegrees(lonText, 'lon')).toBeCloseTo(lon, 3);
    }),
  );
});
