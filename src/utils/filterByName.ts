/** Keeps the items whose name contains every word of `filterText`, ignoring case and accents. */
export function filterByName<Item>(
  items: Item[],
  filterText: string,
  getName: (item: Item) => string,
): Item[] {
  const words = foldText(filterText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const name = foldText(getName(item));
    return words.every((word) => name.includes(word));
  });
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
