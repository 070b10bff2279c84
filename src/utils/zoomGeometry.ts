import type { Size } from '../types/size';

export const MAX_ZOOM_SCALE = 4;
const DOUBLE_TAP_MIN_SCALE = 2.5;

/** Relative to the centre of the viewport. */
export type Point = { x: number; y: number };
/** A scale about the centre of the viewport, followed by a translation. */
export type Zoom = Point & { scale: number };
/** `content` is the photo's size at scale 1. */
export type ZoomLayout = { viewport: Size; content: Size };

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the largest size with the aspect ratio of `image` that fits inside `viewport`. */
export function fitSize(image: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Returns how far the photo can move on each axis before its edge enters the viewport. */
export function getPanLimits(scale: number, { viewport, content }: ZoomLayout): Point {
  'worklet';
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2),
    y: Math.max(0, (content.height * scale - viewport.height) / 2),
  };
}

export function clampZoom(zoom: Zoom, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale, 1, MAX_ZOOM_SCALE);
  const limits = getPanLimits(scale, layout);
  return {
    scale,
    x: clampValue(zoom.x, -limits.x, limits.x),
    y: clampValue(zoom.y, -limits.y, limits.y),
  };
}

/** Scales `start` by `factor` so that the content under `startFocal` ends under `focal`. */
export function scaleAboutFocal(
  start: Zoom,
  factor: number,
  startFocal: Point,
  focal: Point,
): Zoom {
  'worklet';
  const scale = clampValue(start.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = scale / start.scale;
  return {
    scale,
    x: focal.x - (startFocal.x - start.x) * ratio,
    y: focal.y - (startFocal.y - start.y) * ratio,
  };
}

/** Zooms out when zoomed in. Otherwise zooms in on `point`, far enough to fill the viewport. */
export function getDoubleTapZoom(current: Zoom, point: Point, layout: ZoomLayout): Zoom {
  'worklet';
  if (current.scale > 1) return IDENTITY_ZOOM;
  const { viewport, content } = layout;
  const fillScale = Math.max(viewport.width / content.width, viewport.height / content.height);
  const scale = Math.max(DOUBLE_TAP_MIN_SCALE, fillScale);
  return clampZoom(scaleAboutFocal(IDENTITY_ZOOM, scale, point, point), layout);
}
