import { getNextMonthStart, listYears } from '../../src/utils/months';

test('the range covers the months of both ends and nothing beyond', () => {
  const years = listYears(new Date(2025, 10, 30), new Date(2026, 1, 1));

  const starts = years.flatMap(({ months }) =>
    months.filter((month) => month.isInRange).map((month) => month.start),
  );
  expect(starts).toEqual([
    new Date(2026, 0),
    new Date(2026, 1),
    new Date(2025, 10),
    new Date(2025, 11),
  ]);
});

test('an earliest date after the latest still lists the latest year', () => {
  expect(listYears(new Date(2027, 0), new Date(2026, 5)).map(({ year }) => year)).toEqual([2026]);
});

test('the month after 31 December starts in the next year', () => {
  expect(getNextMonthStart(new Date(2026, 11, 31))).toEqual(new Date(2027, 0, 1));
});
