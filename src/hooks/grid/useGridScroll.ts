import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

import { findRowIndex, listPhotoIds, type GridRow } from '../../utils/gridRows';

/** Scrolls a grid by photo, because a photo's row and offset change with `rowWidth`. */
export function useGridScroll(rows: GridRow[], rowWidth: number) {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const anchorPhotoId = useRef<string | undefined>(undefined);

  function listVisiblePhotoIds(): string[] {
    if (!listRef.current) return [];
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    return rows.slice(startIndex, endIndex + 1).flatMap(listPhotoIds);
  }

  function scrollToPhoto(photoId: string, viewPosition: number): void {
    const index = findRowIndex(rows, photoId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition });
  }

  /** Centres a photo that is off screen. */
  function revealPhoto(photoId: string): void {
    if (!listVisiblePhotoIds().includes(photoId)) scrollToPhoto(photoId, 0.5);
  }

  /** Call it before `rowWidth` changes, to choose the photo that stays on screen. */
  function recordAnchor(): void {
    const list = listRef.current;
    const isPastHeader = list && list.getAbsoluteLastScrollOffset() > list.getFirstItemOffset();
    const photoIds = isPastHeader ? listVisiblePhotoIds() : [];
    // Keeping an anchor that is still visible stops repeated rotations from drifting upwards.
    anchorPhotoId.current = photoIds.find((id) => id === anchorPhotoId.current) ?? photoIds[0];
  }

  const restoreAnchor = useEffectEvent(() => {
    if (anchorPhotoId.current) scrollToPhoto(anchorPhotoId.current, 0);
  });
  useEffect(() => restoreAnchor(), [rowWidth]);

  return { listRef, revealPhoto, recordAnchor };
}
