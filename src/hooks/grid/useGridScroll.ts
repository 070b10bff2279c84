import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

import { findRowIndex, listPhotoIds, type GridRow } from '../../utils/gridRows';

/** Scrolls a grid by photo, because a photo's row and offset change with `rowWidth`. */
export function useGridScroll(rows: GridRow[], rowWidth: number) {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const anchorPhotoId = useRef<string | undefined>(undefined);
  const isRestoringAnchor = useRef(false);

  function listVisiblePhotoIds(): string[] {
    if (!listRef.current) return [];
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    return rows.slice(startIndex, endIndex + 1).flatMap(listPhotoIds);
  }

  async function scrollToPhoto(photoId: string, viewPosition: number): Promise<void> {
    const index = findRowIndex(rows, photoId);
    if (index >= 0) await listRef.current?.scrollToIndex({ index, viewPosition });
  }

  /** Centres a photo that is off screen. */
  function revealPhoto(photoId: string): void {
    if (!listVisiblePhotoIds().includes(photoId)) void scrollToPhoto(photoId, 0.5);
  }

  /** Call it before `rowWidth` changes, to choose the photo that stays on screen. */
  function recordAnchor(): void {
    if (isRestoringAnchor.current) return;
    const list = listRef.current;
    const isPastHeader = list && list.getAbsoluteLastScrollOffset() > list.getFirstItemOffset();
    const photoIds = isPastHeader ? listVisiblePhotoIds() : [];
    // Keeping an anchor that is still visible stops repeated rotations from drifting upwards.
    anchorPhotoId.current = photoIds.find((id) => id === anchorPhotoId.current) ?? photoIds[0];
  }

  const restoreAnchor = useEffectEvent(async (signal: AbortSignal) => {
    const photoId = anchorPhotoId.current;
    if (!photoId) return;
    isRestoringAnchor.current = true;
    // The first scroll uses the old row heights, and makes the list measure the new ones.
    await scrollToPhoto(photoId, 0);
    if (signal.aborted) return;
    await scrollToPhoto(photoId, 0);
    if (!signal.aborted) isRestoringAnchor.current = false;
  });
  useEffect(() => {
    const controller = new AbortController();
    void restoreAnchor(controller.signal);
    return () => controller.abort();
  }, [rowWidth]);

  return { listRef, revealPhoto, recordAnchor };
}
