import { useLayoutEffect } from 'react';
import { usePanGesture, type PanGestureActiveEvent } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dampPosition, getPageStep, getVerticalSwipe } from '../../utils/dragGeometry';
import {
  clampValue,
  clampZoom,
  getPanLimits,
  IDENTITY_ZOOM,
  type ZoomLayout,
} from '../../utils/zoomGeometry';
import { acquireZoom, type ZoomValues } from './useZoom';

export const PAGE_GAP = 24;

/** With Reduce Motion the same animation drives a cross-fade, so it must still run. */
const SETTLE_TIMING = {
  duration: 260,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

type PagerDragOptions = {
  index: number;
  lastIndex: number;
  layout: ZoomLayout;
  zoom: ZoomValues;
  dragY: SharedValue<number>;
  isDismissible: boolean;
  onIndexChange: (index: number) => void;
  onVerticalSwipe: (direction: 'up' | 'down') => void;
};

/** The one-finger drag: it pans a zoomed photo, turns pages, or swipes up or down. */
export function usePagerDrag(options: PagerDragOptions) {
  const { index, lastIndex, layout, zoom, dragY, isDismissible } = options;
  const { onIndexChange, onVerticalSwipe } = options;
  const { position, targetIndex } = usePagerPosition(index);
  const mode = useSharedValue<'undecided' | 'pan' | 'vertical'>('undecided');
  const start = useSharedValue({ zoom: IDENTITY_ZOOM, position: 0 });
  const pageWidth = layout.viewport.width + PAGE_GAP;

  /** Pans the photo as far as its edges allow, and returns the horizontal distance left over. */
  const panPhoto = ({ translationX, translationY }: PanGestureActiveEvent): number => {
    'worklet';
    const { scale, x, y } = start.get().zoom;
    const nextZoom = clampZoom({ scale, x: x + translationX, y: y + translationY }, layout);
    zoom.x.set(nextZoom.x);
    zoom.y.set(nextZoom.y);
    return x + translationX - nextZoom.x;
  };

  const finishPan = (event: PanGestureActiveEvent, isCancelled: boolean): void => {
    'worklet';
    const { translationX: translation, velocityX: velocity } = event;
    const release = { translation, velocity, overflow: panPhoto(event), pageWidth };
    const nextIndex = clampValue(index + (isCancelled ? 0 : getPageStep(release)), 0, lastIndex);
    targetIndex.set(nextIndex);
    position.set(withTiming(nextIndex, SETTLE_TIMING));
    if (nextIndex !== index) return scheduleOnRN(onIndexChange, nextIndex);
    if (isCancelled) return;

    const limits = getPanLimits(start.get().zoom.scale, layout);
    zoom.x.set(withDecay({ velocity, clamp: [-limits.x, limits.x] }));
    zoom.y.set(withDecay({ velocity: event.velocityY, clamp: [-limits.y, limits.y] }));
  };

  const finishVerticalDrag = (event: PanGestureActiveEvent, isCancelled: boolean): void => {
    'worklet';
    const direction = isCancelled ? null : getVerticalSwipe(event.translationY, event.velocityY);
    if (direction) scheduleOnRN(onVerticalSwipe, direction);
    if (direction !== 'down' || !isDismissible) dragY.set(withTiming(0, SETTLE_TIMING));
  };

  const pan = usePanGesture({
    testID: 'viewer-pan',
    maxPointers: 1,
    onActivate: () => {
      'worklet';
      start.set({ zoom: acquireZoom(zoom, index), position: position.get() });
      mode.set(start.get().zoom.scale > 1 ? 'pan' : 'undecided');
    },
    onUpdate: (event) => {
      'worklet';
      const { translationX, translationY } = event;
      // The translation restarts from zero on activation, so the first movement picks the axis.
      if (mode.get() === 'undecided' && (translationX !== 0 || translationY !== 0)) {
        mode.set(Math.abs(translationX) >= Math.abs(translationY) ? 'pan' : 'vertical');
      }
      if (mode.get() === 'pan') {
        position.set(dampPosition(start.get().position - panPhoto(event) / pageWidth, lastIndex));
      } else if (isDismissible) {
        dragY.set(Math.max(0, translationY));
      }
    },
    onDeactivate: (event) => {
      'worklet';
      if (mode.get() === 'pan') finishPan(event, event.canceled);
      else finishVerticalDrag(event, event.canceled);
    },
  });

  return { position, pan };
}

/** `position` is measured in pages, so a rotation does not change it. */
function usePagerPosition(index: number) {
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);

  useLayoutEffect(() => {
    const isSettlingFromSwipe = targetIndex.get() === index;
    if (isSettlingFromSwipe) return;
    targetIndex.set(index);
    position.set(index);
  }, [index, position, targetIndex]);

  return { position, targetIndex };
}
