import type { Photo } from '../types/api';
import { formatMonth } from './formatDate';
import { layOutRows, type JustifiedRow, type RowOptions } from './justifiedRows';

export type PhotoRow = JustifiedRow<Photo> & { kind: 'photos'; key: string };
export type GridRow = PhotoRow | { kind: 'month'; key: string; title: string };

export function getPhotoRows(photos: Photo[], options: RowOptions): GridRow[] {
  return layOutRows(photos, options).map((row) => ({
    ...row,
    kind: 'photos',
    key: row.tiles[0]?.item.id ?? '',
  }));
}

/** Lays out `photos`, which are ordered by `addedAt`, under one heading per month. */
export function getPhotoRowsByMonth(photos: Photo[], options: RowOptions): GridRow[] {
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
