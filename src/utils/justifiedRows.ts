import { sumValues } from './sumValues';

export const TILE_GAP = 2;
export const MIN_TILE_SIZE = 48;
const MIN_ASPECT_RATIO = 1 / 3;
const MAX_ASPECT_RATIO = 4;

type Sized = { width: number | null; height: number | null };

export type Tile<Item> = { item: Item; width: number };
export type JustifiedRow<Item> = { tiles: Tile<Item>[]; height: number };
export type RowOptions = { rowWidth: number; targetHeight: number };

/** Splits `items` into rows that fill `rowWidth`. A last row that is too short is not stretched. */
export function layOutRows<Item extends Sized>(
  items: Item[],
  options: RowOptions,
): JustifiedRow<Item>[] {
  const rows: JustifiedRow<Item>[] = [];
  let rowItems: Item[] = [];
  for (const item of items) {
    if (rowItems.length > 0 && !isBetterWithItem(rowItems, item, options)) {
      rows.push(justifyRow(rowItems, options.rowWidth));
      rowItems = [];
    }
    rowItems.push(item);
  }
  if (rowItems.length > 0) rows.push(layOutLastRow(rowItems, options));
  return rows;
}

function getAspectRatio({ width, height }: Sized): number {
  if (!width || !height) return 1;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

function getWidthWithoutGaps(tileCount: number, rowWidth: number): number {
  return rowWidth - TILE_GAP * (tileCount - 1);
}

function getJustifiedHeight(items: Sized[], rowWidth: number): number {
  return getWidthWithoutGaps(items.length, rowWidth) / sumValues(items.map(getAspectRatio));
}

/** Whether adding `item` brings the row's height closer to the target, by ratio. */
function isBetterWithItem(rowItems: Sized[], item: Sized, options: RowOptions): boolean {
  const { rowWidth, targetHeight } = options;
  const tileCount = rowItems.length + 1;
  if (getWidthWithoutGaps(tileCount, rowWidth) < tileCount * MIN_TILE_SIZE) return false;
  const heightWithout = getJustifiedHeight(rowItems, rowWidth);
  const heightWith = getJustifiedHeight([...rowItems, item], rowWidth);
  return heightWith >= MIN_TILE_SIZE && targetHeight / heightWith < heightWithout / targetHeight;
}

/** Every tile gets the minimum width, and the remainder is shared by how much more each needs. */
function justifyRow<Item extends Sized>(items: Item[], rowWidth: number): JustifiedRow<Item> {
  const height = getJustifiedHeight(items, rowWidth);
  const getExtraWidth = (item: Item) => Math.max(0, getAspectRatio(item) * height - MIN_TILE_SIZE);
  const remainder = getWidthWithoutGaps(items.length, rowWidth) - items.length * MIN_TILE_SIZE;
  const totalExtraWidth = sumValues(items.map(getExtraWidth));
  const scale = totalExtraWidth > 0 ? remainder / totalExtraWidth : 0;
  return {
    height: Math.round(height),
    tiles: items.map((item) => ({ item, width: MIN_TILE_SIZE + getExtraWidth(item) * scale })),
  };
}

function layOutLastRow<Item extends Sized>(items: Item[], options: RowOptions): JustifiedRow<Item> {
  const { rowWidth, targetHeight } = options;
  const tiles = items.map((item) => ({
    item,
    width: Math.max(MIN_TILE_SIZE, getAspectRatio(item) * targetHeight),
  }));
  const totalWidth = sumValues(tiles.map((tile) => tile.width));
  const isOverflowing = totalWidth > getWidthWithoutGaps(items.length, rowWidth);
  return isOverflowing ? justifyRow(items, rowWidth) : { tiles, height: targetHeight };
}
