import { useEffect } from 'react';
import { usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Size } from '../../types/size';
import {
  clampZoom,
  getDoubleTapZoom,
  IDENTITY_ZOOM,
  scaleAboutFocal,
  type Point,
  type Zoom,
  type ZoomLayout,
} from '../../utils/zoomGeometry';

const ZOOM_TIMING = { duration: 220 };
const DOUBLE_TAP_MAX_DELAY_MS = 250;

/** One zoom serves the whole pager, and applies only to the page at `pageIndex`. */
export type ZoomValues = Record<keyof Zoom | 'pageIndex', SharedValue<number>>;

function setZoom(values: ZoomValues, zoom: Zoom): void {
  'worklet';
  values.scale.set(zoom.scale);
  values.x.set(zoom.x);
  values.y.set(zoom.y);
}

function animateZoom(values: ZoomValues, zoom: Zoom): void {
  'worklet';
  values.scale.set(withTiming(zoom.scale, ZOOM_TIMING));
  values.x.set(withTiming(zoom.x, ZOOM_TIMING));
  values.y.set(withTiming(zoom.y, ZOOM_TIMING));
}

export function getPageZoom(values: ZoomValues, pageIndex: number): Zoom {
  'worklet';
  if (values.pageIndex.get() !== pageIndex) return IDENTITY_ZOOM;
  return { scale: values.scale.get(), x: values.x.get(), y: values.y.get() };
}

/** Assigns the zoom to the page at `pageIndex` for a gesture, and returns its starting value. */
export function acquireZoom(values: ZoomValues, pageIndex: number): Zoom {
  'worklet';
  const zoom = getPageZoom(values, pageIndex);
  setZoom(values, zoom);
  values.pageIndex.set(pageIndex);
  return zoom;
}

function toCentredPoint(x: number, y: number, viewport: Size): Point {
  'worklet';
  return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
}

type ZoomOptions = { index: number; layout: ZoomLayout; isEnabled: boolean };

/** The pinch and double-tap gestures of the page at `index`. */
export function useZoom({ index, layout, isEnabled }: ZoomOptions) {
  const zoom = useZoomValues({ index, layout, isEnabled });
  const pinchStart = useSharedValue({ zoom: IDENTITY_ZOOM, focal: { x: 0, y: 0 } });

  const pinch = usePinchGesture({
    testID: 'viewer-pinch',
    enabled: isEnabled,
    onActivate: (event) => {
      'worklet';
      const focal = toCentredPoint(event.focalX, event.focalY, layout.viewport);
      pinchStart.set({ zoom: acquireZoom(zoom, index), focal });
    },
    onUpdate: (event) => {
      'worklet';
      // When one finger lifts, the reported focal point jumps to the other finger.
      if (event.numberOfPointers < 2) return;
      const start = pinchStart.get();
      const focal = toCentredPoint(event.focalX, event.focalY, layout.viewport);
      const nextZoom = scaleAboutFocal(start.zoom, event.scale, start.focal, focal);
      setZoom(zoom, clampZoom(nextZoom, layout));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'viewer-double-tap',
    enabled: isEnabled,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MAX_DELAY_MS,
    onActivate: (event) => {
      'worklet';
      const point = toCentredPoint(event.x, event.y, layout.viewport);
      animateZoom(zoom, getDoubleTapZoom(acquireZoom(zoom, index), point, layout));
    },
  });

  return { zoom, pinch, doubleTap };
}

function useZoomValues({ index, layout, isEnabled }: ZoomOptions): ZoomValues {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const pageIndex = useSharedValue(index);

  // A page change resets the zoom, and a rotation moves the edges that bound it.
  useEffect(() => {
    const values = { scale, x, y, pageIndex };
    const zoom = isEnabled ? clampZoom(getPageZoom(values, index), layout) : IDENTITY_ZOOM;
    animateZoom(values, zoom);
  }, [scale, x, y, pageIndex, index, layout, isEnabled]);

  return { scale, x, y, pageIndex };
}
