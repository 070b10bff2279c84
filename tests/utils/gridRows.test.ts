import * as fc from 'fast-check';

import { buildPhoto, buildPhotos } from '../../dev/fake-server/records';
import { createGridLayout, updateGridLayout } from '../../src/utils/gridRows';

const OPTIONS = { rowWidth: 1000, targetHeight: 130, hasMonthHeadings: true };

const photosArbitrary = fc
  .array(
    fc.record({
      width: fc.integer({ min: 100, max: 9000 }),
      addedAt: fc.constantFrom('2027-01-20T12:00:00Z', '2026-12-20T12:00:00Z', null),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((records) => records.map((record, index) => buildPhoto(index, record)));

function describeRows(addedAtValues: (string | null)[]) {
  const photos = addedAtValues.map((addedAt, index) => buildPhoto(index, { addedAt }));
  const { rows } = createGridLayout(photos, OPTIONS);
  return rows.map((row) => (row.kind === 'month' ? row.title : row.tiles.length));
}

test('starts a heading and a new row for each month', () => {
  const dates = ['2027-01-20T12:00:00Z', '2027-01-10T12:00:00Z', '2026-01-15T12:00:00Z'];

  expect(describeRows(dates)).toEqual(['January 2027', 2, 'January 2026', 1]);
});

test('gives undated photos no heading', () => {
  expect(describeRows([null, null])).toEqual([2]);
});

test('appending photos gives the same rows as a new layout', () => {
  fc.assert(
    fc.property(photosArbitrary, fc.nat(60), fc.boolean(), (photos, count, hasMonthHeadings) => {
      const options = { ...OPTIONS, hasMonthHeadings };
      const layout = createGridLayout(photos.slice(0, count), options);

      expect(updateGridLayout(layout, photos, options)).toEqual(createGridLayout(photos, options));
    }),
  );
});

test('appending photos reuses the earlier rows', () => {
  const photos = buildPhotos(40);
  const layout = createGridLayout(photos.slice(0, 20), OPTIONS);

  expect(updateGridLayout(layout, photos, OPTIONS).rows[1]).toBe(layout.rows[1]);
});

test('keeps the layout for a copy of the same photos', () => {
  const layout = createGridLayout(buildPhotos(20), OPTIONS);

  expect(updateGridLayout(layout, [...layout.photos], { ...OPTIONS })).toBe(layout);
});

test('lays out again when an earlier photo is removed', () => {
  const photos = buildPhotos(40);
  const layout = createGridLayout(photos.slice(0, 20), OPTIONS);

  expect(updateGridLayout(layout, photos.slice(1), OPTIONS)).toEqual(
    createGridLayout(photos.slice(1), OPTIONS),
  );
});

test('lays out again when the width changes', () => {
  const layout = createGridLayout(buildPhotos(20), OPTIONS);
  const options = { ...OPTIONS, rowWidth: 390 };

  expect(updateGridLayout(layout, layout.photos, options)).toEqual(
    createGridLayout(layout.photos, options),
  );
});
