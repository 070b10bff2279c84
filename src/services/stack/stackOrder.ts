import type { StackItem } from './stackItem';

/** Orders items as the Stack screen lists them: photos, then albums, each by position. */
export function sortItems(items: StackItem[]): StackItem[] {
  return [...items].sort(
    (first, second) =>
      getKindRank(first) - getKindRank(second) ||
      first.position - second.position ||
      (first.id < second.id ? -1 : 1),
  );
}

function getKindRank(item: StackItem): number {
  return item.kind === 'photo' ? 0 : 1;
}

export function getNextPosition(items: StackItem[]): number {
  return items.reduce((maximum, item) => Math.max(maximum, item.position), 0) + 1;
}

/**
 * Returns the items to store so that `item` is at `index` among the items of its kind. That is
 * usually `item` alone, halfway between its neighbours; all of them when no number lies between.
 */
export function getMoveChanges(items: StackItem[], item: StackItem, index: number): StackItem[] {
  const others = items.filter(({ id, kind }) => kind === item.kind && id !== item.id);
  const boundedIndex = Math.min(Math.max(index, 0), others.length);
  const lowerPosition = others[boundedIndex - 1]?.position ?? 0;
  const upperPosition = others[boundedIndex]?.position ?? lowerPosition + 2;
  const position = (lowerPosition + upperPosition) / 2;
  if (position > lowerPosition && position < upperPosition) return [{ ...item, position }];

  const reordered = [...others.slice(0, boundedIndex), item, ...others.slice(boundedIndex)];
  return reordered.map((entry, entryIndex) => ({ ...entry, position: entryIndex + 1 }));
}
