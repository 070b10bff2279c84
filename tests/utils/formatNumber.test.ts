import { formatBytes, formatCount } from '../../src/utils/formatNumber';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1284, '1,284 photos'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'photo')).toBe(expectedText);
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [5_100_000, '5.1 MB'],
  [312_400_000, '312 MB'],
  [2_000_000_000, '2 GB'],
])('formats %i bytes as "%s"', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});
