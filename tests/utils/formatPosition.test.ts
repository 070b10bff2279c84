import { formatPosition } from '../../src/utils/formatPosition';

const items = Array.from({ length: 50 });

test.each([
  ['the total while pages remain', 1284, true, '5 of 1,284'],
  ['a lower bound when the total is unknown', null, true, '5 of 50+'],
  ['the loaded count after the last page', 53, false, '5 of 50'],
])('shows %s', (_name, totalCount, hasNextPage, expected) => {
  expect(formatPosition(4, { items, totalCount, hasNextPage })).toBe(expected);
});
