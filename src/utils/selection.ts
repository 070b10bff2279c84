export function includesId(items: { id: string }[], id: string): boolean {
  return items.some((item) => item.id === id);
}

/** Removes `item` from `items` if its id is there, and appends it otherwise. */
export function toggleItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return includesId(items, item.id) ? items.filter(({ id }) => id !== item.id) : [...items, item];
}

/** Describes a selection in a row's limited space: "None", "Wildlife", "Wildlife +2". */
export function summarizeNames([firstName, ...otherNames]: string[]): string {
  if (firstName === undefined) return 'None';
  return otherNames.length === 0 ? firstName : `${firstName} +${otherNames.length}`;
}

export function listSelectedFirst<Item extends { id: string }>(
  items: Item[],
  selection: { id: string }[],
): Item[] {
  const isSelected = (item: Item): boolean => includesId(selection, item.id);
  return [...items.filter(isSelected), ...items.filter((item) => !isSelected(item))];
}
