import type { StackItem, StackItemKind } from '../services/stack/stackItem';

const SECTIONS: { kind: StackItemKind; title: string }[] = [
  { kind: 'photo', title: 'Photos' },
  { kind: 'album', title: 'Albums' },
];

export type StackItemEntry = {
  type: 'item';
  key: string;
  item: StackItem;
  /** The item's index among the `count` items of its section. */
  index: number;
  count: number;
  contentTop: number;
};
export type StackEntry = StackItemEntry | { type: 'heading'; key: string; title: string };

/** Lists each non-empty section's heading and items, with each item's offset in the list. */
export function getStackEntries(
  items: StackItem[],
  { rowHeight, headingHeight }: { rowHeight: number; headingHeight: number },
): StackEntry[] {
  const entries: StackEntry[] = [];
  let contentTop = 0;
  for (const { kind, title } of SECTIONS) {
    const sectionItems = items.filter((item) => item.kind === kind);
    if (sectionItems.length === 0) continue;
    entries.push({ type: 'heading', key: kind, title });
    contentTop += headingHeight;
    sectionItems.forEach((item, index) => {
      entries.push({
        type: 'item',
        key: item.id,
        item,
        index,
        count: sectionItems.length,
        contentTop,
      });
      contentTop += rowHeight;
    });
  }
  return entries;
}
