import { formatNumber } from './formatNumber';

type CountedList = { items: unknown[]; totalCount: number | null; hasNextPage: boolean };

/** Formats a position in a paged list: "5 of 1,284", or "5 of 50+" when the total is unknown. */
export function formatPosition(index: number, list: CountedList): string {
  const { items, totalCount, hasNextPage } = list;
  // A service's total can be wrong, so the loaded count wins once the last page has arrived.
  const count = hasNextPage ? Math.max(items.length, totalCount ?? 0) : items.length;
  const suffix = hasNextPage && totalCount === null ? '+' : '';
  return `${formatNumber(index + 1)} of ${formatNumber(count)}${suffix}`;
}
