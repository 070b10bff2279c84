import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getAutoScrollStep } from '../utils/autoScroll';
import { clampValue } from '../utils/zoomGeometry';

const AUTO_SCROLL_INTERVAL_MS = 16;

export type DragStart<Item> = {
  item: Item;
  /** The item's index among the `count` rows that it can move between. */
  index: number;
  count: number;
  /** The row's offset in the list's content. */
  contentTop: number;
};
export type Drag<Item> = DragStart<Item> & { targetIndex: number };

type DragReorderOptions<Item> = {
  rowHeight: number;
  viewportHeight: number;
  getScrollOffset: () => number;
  scrollToOffset: (offset: number) => void;
  onDrop: (item: Item, index: number) => void;
};

export type DragReorder<Item> = {
  drag: Drag<Item> | null;
  /** The dragged row's offset in the list's viewport. */
  dragTop: SharedValue<number>;
  startDrag: (start: DragStart<Item>) => void;
  updateDrag: (translationY: number) => void;
  endDrag: () => void;
};

/** Tracks a drag in a list of equal-height rows, scrolling while the row is near an edge. */
export function useDragReorder<Item>(options: DragReorderOptions<Item>): DragReorder<Item> {
  const { rowHeight, viewportHeight, getScrollOffset, scrollToOffset, onDrop } = options;
  const [drag, setDrag] = useState<Drag<Item> | null>(null);
  // Gesture events can arrive faster than renders, so they read this instead of `drag`.
  const gesture = useRef<{ start: DragStart<Item>; startTop: number; top: number } | null>(null);
  const edgeFrameCount = useRef(0);
  const dragTop = useSharedValue(0);

  const getTargetIndex = (start: DragStart<Item>, top: number): number => {
    const rowOffset = Math.round((top + getScrollOffset() - start.contentTop) / rowHeight);
    return clampValue(start.index + rowOffset, 0, start.count - 1);
  };

  const publishTargetIndex = (): void => {
    if (!gesture.current) return;
    const { start, top } = gesture.current;
    const targetIndex = getTargetIndex(start, top);
    setDrag((current) =>
      current?.targetIndex === targetIndex ? current : { ...start, targetIndex },
    );
  };

  const scrollNearEdge = useEffectEvent(() => {
    if (!gesture.current) return;
    const { top, startTop } = gesture.current;
    const overshoot = top - clampValue(top, rowHeight / 2, viewportHeight - rowHeight * 1.5);
    const isMovingOutwards = overshoot * (top - startTop) > 0;
    edgeFrameCount.current = isMovingOutwards ? edgeFrameCount.current + 1 : 0;
    if (!isMovingOutwards) return;
    const step = getAutoScrollStep(overshoot, edgeFrameCount.current);
    scrollToOffset(Math.max(0, getScrollOffset() + step));
    publishTargetIndex();
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return {
    drag,
    dragTop,
    startDrag(start) {
      const top = start.contentTop - getScrollOffset();
      gesture.current = { start, startTop: top, top };
      edgeFrameCount.current = 0;
      dragTop.set(top);
      publishTargetIndex();
    },
    updateDrag(translationY) {
      if (!gesture.current) return;
      gesture.current.top = gesture.current.startTop + translationY;
      dragTop.set(gesture.current.top);
      publishTargetIndex();
    },
    endDrag() {
      if (!gesture.current) return;
      const { start, top } = gesture.current;
      const targetIndex = getTargetIndex(start, top);
      gesture.current = null;
      setDrag(null);
      if (targetIndex !== start.index) onDrop(start.item, targetIndex);
    },
  };
}

/** Returns how many rows the row at `index` moves to make room for the dragged row. */
export function getRowShift(
  { index: startIndex, targetIndex }: Drag<unknown>,
  index: number,
): number {
  if (index > startIndex && index <= targetIndex) return -1;
  return index < startIndex && index >= targetIndex ? 1 : 0;
}
