import type { Photo } from '../types/api';
import { formatMonth } from './formatDate';
import { layOutRows, type JustifiedRow, type RowOptions } from './justifiedRows';

export type PhotoRow = JustifiedRow<Photo> & { kind: 'photos'; key: string };
export type GridRow = PhotoRow | { kind: 'month'; key: string; title: string };
export type GridOptions = RowOptions & { hasMonthHeadings: boolean };
export type GridLayout = { photos: Photo[]; options: GridOptions; rows: GridRow[] };

export function createGridLayout(photos: Photo[], options: GridOptions): GridLayout {
  const getRows = options.hasMonthHeadings ? getPhotoRowsByMonth : getPhotoRows;
  return { photos, options, rows: getRows(photos, options) };
}

/**
 * Equals `createGridLayout(photos, options)`. Appended photos can change only the last row, so the
 * rows before it are reused. Returns `layout` itself when nothing has changed.
 */
export function updateGridLayout(
  layout: GridLayout,
  photos: Photo[],
  options: GridOptions,
): GridLayout {
  if (!isContinuation(layout, photos, options)) return createGridLayout(photos, options);
  if (photos.length === layout.photos.length) return layout;
  const lastRow = layout.rows.at(-1);
  if (lastRow?.kind !== 'photos') return createGridLayout(photos, options);

  const tail = createGridLayout(photos.slice(layout.photos.length - lastRow.tiles.length), options);
  // The heading of the last row's month is among the reused rows.
  const tailRows = tail.rows[0]?.kind === 'month' ? tail.rows.slice(1) : tail.rows;
  return { photos, options, rows: layout.rows.slice(0, -1).concat(tailRows) };
}

/** Returns -1 when no row holds the photo. */
export function findRowIndex(rows: GridRow[], photoId: string): number {
  return rows.findIndex((row) => listPhotoIds(row).includes(photoId));
}

export function listPhotoIds(row: GridRow): string[] {
  return row.kind === 'photos' ? row.tiles.map((tile) => tile.item.id) : [];
}

function isContinuation(layout: GridLayout, photos: Photo[], options: GridOptions): boolean {
  return (
    layout.options.rowWidth === options.rowWidth &&
    layout.options.targetHeight === options.targetHeight &&
    layout.options.hasMonthHeadings === options.hasMonthHeadings &&
    (layout.photos === photos || layout.photos.every((photo, index) => photo === photos[index]))
  );
}

function getPhotoRows(photos: Photo[], options: RowOptions): GridRow[] {
  return layOutRows(photos, options).map((row) => ({
    ...row,
    kind: 'photos',
    key: row.tiles[0]?.item.id ?? '',
  }));
}

/** Lays out `photos`, which are ordered by `addedAt`, under one heading per month. */
function getPhotoRowsByMonth(photos: Photo[], options: RowOptions): GridRow[] {
  return splitByMonth(photos).flatMap((monthPhotos) => {
    const rows = getPhotoRows(monthPhotos, options);
    const [first] = monthPhotos;
    if (!first?.addedAt) return rows;
    const title = formatMonth(new Date(first.addedAt));
    return [{ kind: 'month', key: `month:${first.id}`, title }, ...rows];
  });
}

function splitByMonth(photos: Photo[]): Photo[][] {
  const groups: Photo[][] = [];
  let previousMonthIndex: number | null | undefined;
  for (const photo of photos) {
    const monthIndex = getMonthIndex(photo);
    if (monthIndex !== previousMonthIndex) groups.push([]);
    groups.at(-1)?.push(photo);
    previousMonthIndex = monthIndex;
  }
  return groups;
}

function getMonthIndex({ addedAt }: Photo): number | null {
  if (!addedAt) return null;
  const date = new Date(addedAt);
  return date.getFullYear() * 12 + date.getMonth();
}
