import { buildPhoto } from '../../dev/fake-server/records';
import { getPhotoRowsByMonth } from './gridRows';

function describeRows(addedAtValues: (string | null)[]) {
  const photos = addedAtValues.map((addedAt, index) => buildPhoto(index, { addedAt }));
  const rows = getPhotoRowsByMonth(photos, { rowWidth: 1000, targetHeight: 130 });
  return rows.map((row) => (row.kind === 'month' ? row.title : row.tiles.length));
}

test('starts a heading and a new row for each month', () => {
  const dates = ['2027-01-20T12:00:00Z', '2027-01-10T12:00:00Z', '2026-01-15T12:00:00Z'];

  expect(describeRows(dates)).toEqual(['January 2027', 2, 'January 2026', 1]);
});

test('gives undated photos no heading', () => {
  expect(describeRows([null, null])).toEqual([2]);
});
